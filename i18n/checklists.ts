type Named = { model: string; tail: string };

const airplane = ({ model, tail }: Named) => `${model} ${tail}`;

export const checklistText = {
	checklists: "Checklists",
	checklist: "Checklist",
	airplane,
	kind: "Kind",
	kinds: { normal: "Normal", abnormal: "Abnormal", emergency: "Emergency" },
	ofKind: (kind: string) => `${kind} checklists`,
	none: (tail: string) => `${tail} has no interactive checklist`,
	noneHint: "Use the printed checklist in the airplane.",
	choose: "Choose a checklist",
	otherAirplane: (tail: string) =>
		`These items and figures are for ${tail}, not the airplane chosen at the top.`,
	progress: (done: number, total: number) => `${done} of ${total} checked`,
	progressLabel: "Items checked",
	uses: { "one-of": "Do the one case that fits", "if-needed": "Skip this if it does not apply" },
	oldTicks: "An old run: resume or start over",
	memory: "Memory item",
	fromMemory: (challenge: string) => `[Memory] ${challenge}`,
	next: (title: string) => `Next: ${title}`,
	staleQuestion: (started: string) =>
		`This run began on ${started}. Resume it, or start over? Checking an item starts over.`,
	resume: "Resume",
	startOver: "Start over",
	revised: "The school has changed this checklist. Items that changed are no longer checked.",
	reset: "Reset",
	resetQuestion: (title: string) => `Clear the ticks of ${title}?`,
	resetAll: "Reset all",
	resetAllQuestion: (tail: string) => `Clear the ticks of all ${tail}'s checklists?`,
	send: "Send to flight bag",
	garminPilot: "Garmin Pilot",
	garminPilotHint: (tail: string) => `All of ${tail}'s checklists, as a .gplt file`,
	pdf: "PDF",
	pdfHint: "The same, for any other app or for printing",
	exportName: (named: Named, sample: boolean) =>
		`${airplane(named)} checklists${sample ? " (Sample data)" : ""}`,
};
