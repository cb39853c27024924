export const contractionsText = {
	title: "Contractions",
	hint: "Decode weather reports and NOTAMs, or find the short form",
	search: "Search by contraction or meaning",
	transcribed: "This copy is model-transcribed and has not been compared with FAA Order JO 7340.2.",
	noMatchHint: "Check the spelling, or try one word of the meaning.",
};
