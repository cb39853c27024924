import { readerText } from "./reader";

export const searchText = {
	box: "Search by word or section",
	scope: "Search in",
	everything: "All",
	scopes: { regulation: "Regulations", aim: "AIM", glossary: "Glossary" },
	kinds: { ...readerText.kinds, note: "Study note" },
	results: "Search results",
	corrected: (query: string) => `Showing results for “${query}”`,
	fromNote: "Our study note: ",
	inTable: "In a table. ",
	more: "Show more results",
	nothing: "Nothing found",
	nothingHint: "Try fewer or other words, or a section number such as 91.155 or AIM 4-3-13.",
	searchEverything: "Search everything",
	failed: (cause: string) => `The library could not be searched. ${cause}`,
	recent: "Recent searches",
	forget: "Clear",
	confirmForget: "Clear your recent searches?",
	choose: "Choose a section",
	chooseHint: "Search by number (91.155), by word (cloud clearance) or with a whole question.",
} as const;
