export const contractionsText = {
	title: "Contractions",
	hint: "Decode weather reports and NOTAMs, or find the short form",
	search: "Search by contraction or meaning",
	noMatchHint: "Check the spelling, or try one word of the meaning.",
};
