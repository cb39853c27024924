export const glanceText = {
	title: "Speeds at a glance",
	sampleTag: "SAMPLE",
	notChosen: (tail: string, chosen: string) =>
		`These are the speeds of ${tail}, not of your chosen airplane, ${chosen}.`,
};
