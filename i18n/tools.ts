export const toolsText = {
	search: "Search tools",
	noMatch: "No tool matches",
	routes: {
		title: "Routes",
		hint: "Approved cross-country routes from each base, and what they count for",
	},
	groups: {
		planning: "Planning",
		calculators: "Calculators",
		reference: "Reference",
		practice: "Practice",
		instructor: "Instructor",
	},
};
