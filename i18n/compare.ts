import { counted } from "./common";

export const compareText = {
	title: "Compare airplanes",
	action: "Compare",
	offer: (from: string, to: string) => `Changed from the ${from} to the ${to}.`,
	seeChanges: "See what changes",
	comingFrom: "Coming from",
	heading: (from: string, to: string) => `${from} to ${to}`,
	summary: (figures: number, procedures: number) =>
		`${counted(figures, "figure")} and ${counted(procedures, "procedure")} differ.`,
	alone: "The fleet has no other kind of airplane to compare with.",
	same: "The steps are the same in both airplanes.",
	wholeGuide: "Compare the whole guide",
	study: "Study the differences",
	figures: "Figures",
	equipment: "Equipment",
	procedures: "Procedures",
	change: (from: string, to: string) => `${from} → ${to}`,
	notApplicable: "n/a",
	only: (airplane: string) => `Only in the ${airplane}`,
	steps: (count: number) => counted(count, "step"),
	kinds: {
		changed: "Changed",
		added: "New step",
		dropped: "Not in this airplane",
		moved: "Different order",
	},
	stepIn: (airplane: string, step: number) => `${airplane}, step ${step}`,
	equipmentNames: {
		induction: "Induction",
		carbHeat: "Carburetor heat",
		alternateAir: "Alternate air",
		primer: "Priming",
		selector: "Fuel selector",
		pump: "Electric fuel pump",
		flapControl: "Flap control",
		shortTakeoff: "Short-field takeoff",
		slips: "Slips",
		gear: "Landing gear",
		prop: "Propeller",
		spins: "Spins",
		spinRecovery: "Spin recovery",
		wing: "Wing",
		doors: "Doors",
		pitchControl: "Pitch control",
		panel: "Panel",
		autopilot: "Autopilot",
	},
	option: (value: string) =>
		/^(on-off|left-right|takeoff-landing)$/.test(value)
			? value.replace("-", "/")
			: value.replaceAll("-", " "),
};
