export const toolsText = {
	search: "Search tools",
	noMatch: "No tool matches",
	routes: {
		title: "Routes",
		hint: "Approved cross-country routes from each base, and what they count for",
	},
	safetyReports: {
		title: "NASA safety reports",
		hint: "What pilots and controllers reported at the school's airports",
	},
	lightSignals: {
		title: "Light gun signals",
		hint: "The tower's lights, on the ground and in flight",
	},
	inductionIcing: {
		title: "Induction icing",
		hint: "Carburetor and intake ice, from temperature and dew point",
	},
	runwayFlashcards: {
		title: "Runway safety flashcards",
		hint: "Airport signs and markings",
	},
	radioPractice: {
		title: "Radio practice",
		hint: "Calls and readbacks with your call sign, towered and not",
	},
	groups: {
		planning: "Planning",
		calculators: "Calculators",
		reference: "Reference",
		practice: "Practice",
		instructor: "Instructor",
	},
};
