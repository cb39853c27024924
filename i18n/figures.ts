export const figureText = {
	condition: "Condition",
	source: "Source",
	ofModel: (model: string) => `The school's figure for the ${model}.`,
	ofTail: (tail: string) => `The school's figure for ${tail} alone.`,
	marks: {
		P: "Seen in the airplane's handbook or a transcription of it.",
		S: "Seen only in a secondary source.",
		M: "Not confirmed against any source.",
	},
	sample: "It is sample data: the airplane's own handbook governs.",
	offset: (offset: number) => `The text ${offset > 0 ? "adds" : "subtracts"} ${Math.abs(offset)}.`,
	missing: "The school has given no value for this airplane",
	givenFor: (names: string[]) =>
		names.length > 0 ? `Given for: ${names.join(", ")}.` : "No airplane has one.",
};
