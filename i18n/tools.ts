export const toolsText = {
	search: "Search tools",
	noMatch: "No tool matches",
	groups: {
		planning: "Planning",
		calculators: "Calculators",
		reference: "Reference",
		practice: "Practice",
		instructor: "Instructor",
	},
};
