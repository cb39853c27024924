import { counted } from "./common";

const points = (count: number) => `${count} ${Math.abs(count) === 1 ? "point" : "points"}`;

export const riskText = {
	rulesLabel: "Flight rules",
	rules: { vfr: "VFR", ifr: "IFR" },
	groups: {
		pilot: "Pilot",
		conditions: "Conditions",
		airport: "Airports",
		vfr: "VFR flight",
		ifr: "IFR flight",
		approach: "Approach",
	},
	approachQuestion: "Which instrument approach do you expect at the destination?",
	yes: "Yes",
	no: "No",
	signed: (count: number) => (count > 0 ? `+${count}` : `−${-count}`),
	ifYes: (signed: string) => `${signed} for yes`,
	unanswered: (count: number, first: string) =>
		`No result yet: ${counted(count, "item")} to answer. Next: ${first}`,
	levels: { low: "Low risk", caution: "Caution", high: "High risk" },
	score: (level: string, total: number) => `${level}: ${points(total)}`,
	advice: {
		low: "A low total is not a decision to go: one hazard can be reason enough to stay.",
		caution: "Reduce what you can, and talk the flight over with an instructor first.",
		high: "Do not fly this as planned. Change the plan or wait, and talk to an instructor.",
	},
	bands:
		"The school's bands: up to 10 is low, 11 to 20 caution, over 20 high. The items and points follow the FAA Safety Team's tool, restated from a second-hand copy; its own bands differ.",
	kept: (time: string, hours: number) =>
		`Started at ${time}. Unsaved answers are kept for ${hours} hours.`,
	clear: "Start again",
	confirmClear: { title: "Start again?", message: "The answers that you have given are cleared." },
	save: "Save to history",
	saved: "Assessment saved.",
	history: "History",
	noHistory: "No saved assessments",
	noHistoryHint: "Answer every item above, then save the result.",
	whenAndWhat: (when: string, rules: string, tail: string) => `${when} · ${rules} · ${tail}`,
	allNo: "Every answer was no.",
	historyHint: "Tap one to see what added to it.",
	approach: (kind: string) => `Approach: ${kind.toLowerCase()}`,
	deleteOne: (when: string) => `Delete the assessment of ${when}`,
};
