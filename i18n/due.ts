export const dueText = {
	title: "What is due",
	sayAgain: "Say it again",
	next: (when: string) => `Next: ${when}`,
	tapToReview: "Tap to review",
	unknown: "Open the app",
	unknownHint: "to see what is due",
	spoken: {
		waiting: (due: number, fresh: number, airplane: string) =>
			`${due} ${due === 1 ? "question is" : "questions are"} due and ${fresh} ${fresh === 1 ? "is" : "are"} new for the ${airplane}.`,
		nothing: (airplane: string) => `Nothing is due for the ${airplane}.`,
		next: (when: string) => `The next review is on ${when}.`,
		unknown: "Open the app to see what is due.",
	},
};
