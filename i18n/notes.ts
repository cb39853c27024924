export const notesText = {
	eyebrow: "Our study note · not the rule",
	origin: "Model-written, and it leaves out exceptions. Fly by the official text.",
	withheld: "This summary is withheld until it is checked against the section's present wording.",
	keyTerms: "Key terms",
	keyTermsHint: "In our own words, model-written. They are not the legal definitions.",
	list: "Study notes",
	listHint: "Our own summaries and key terms, model-written. Search finds the rest.",
};
