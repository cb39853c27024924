import type { Equipment } from "./equipment";

export const figureKinds = ["speed", "flaps", "number", "text"] as const;
type FigureKind = (typeof figureKinds)[number];

/** P: seen in the airplane's handbook. S: seen in a secondary source. M: unconfirmed. */
export type SourceMark = "P" | "S" | "M";

export type FigureDefinition = { label: string; kind: FigureKind; unit: string; condition: string };

/** A quantity has equal ends unless the school gives a range. */
export type Quantity = { low: number; high: number; unit: string };

export type Figure = {
	/** As it reads in a sentence: "60–70 KIAS", "10°", "full throttle". */
	text: string;
	quantity?: Quantity;
	mark?: SourceMark;
	note?: string;
};

/** Null means "does not apply to this airplane"; an absent key means that the value is missing. */
export type Figures = Record<string, Figure | null>;

export type Model = {
	id: string;
	name: string;
	speedUnit: string;
	flapStops: number[];
	equipment: Equipment;
	figures: Figures;
};

export type Base = { code: string; name: string };

export type Filing = {
	typeDesignator?: string;
	equipmentCodes?: string;
	surveillanceCodes?: string;
	color?: string;
};

export type Tail = {
	tail: string;
	model: string;
	baseCode: string;
	callSign: string;
	trackingId?: string;
	filing: Filing;
	ownEquipment: Partial<Equipment>;
	ownFigures: Figures;
};

export type Fleet = {
	bases: Base[];
	models: Model[];
	tails: Tail[];
	definitions: Record<string, FigureDefinition>;
};

/** A tail, with its own equipment and figures laid over its model's. */
export type Airplane = Tail & Omit<Model, "id" | "name"> & { modelName: string };
