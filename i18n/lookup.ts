export const lookupText = {
	noMatch: "Nothing matches",
	corrected: (query: string) => `Showing results for “${query}”`,
	absent: (name: string) => `${name}: not in this build`,
	absentHint: "Whoever builds the app can add the text with npm run content:fetch.",
};
