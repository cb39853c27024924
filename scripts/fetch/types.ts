import type { Client } from "./client";
import type { Addresses } from "./manifest";

export type Download = {
	url: string;
	/** The files that it becomes. */
	names: string[];
	/** Their contents, in that order. Throws when the build could not use them. */
	read: (bytes: Buffer) => Uint8Array[];
	optional?: boolean;
};

type Plan = { edition: string; note?: string; downloads: Download[] };

/** Files of one edition, which replace the last good copy together or not at all. */
export type SourceSet = {
	/** Its id in editions.json. */
	id: string;
	title: string;
	folder: string;
	/** The files of its folder that a new edition replaces. */
	owns: RegExp;
	/** Too big to download unasked on a first start. */
	large?: boolean;
	plan: (context: { get: Client; addresses: Addresses; today: Date }) => Promise<Plan>;
	/** Checks the downloaded files together, and throws when they will not do. */
	check?: (dir: string) => unknown;
};
