export const icingText = {
	intro: (model: string, engine: string) =>
		`The ${model} has ${engine}. Enter the values for the altitude that you will fly at, if you have them.`,
	engines: { carburetor: "a carburetor", injected: "a fuel-injected engine" },
	dewPointTooHigh: "The dew point cannot be above the temperature. Check both, and their signs.",
	humidity: (percent: number) => `Relative humidity ${percent}%`,
	fields: { temperature: "Outside air temperature", dewPoint: "Dew point" },
	findings: {
		carburetorLikely: {
			title: "High potential for carburetor ice",
			hint: "This is the air in which it forms most readily. Expect it at any power setting, even under a clear sky.",
		},
		carburetorPossible: {
			title: "Carburetor ice is possible",
			hint: "It can be enough to stop the engine. Watch for it in cruise, and most of all at low power.",
		},
		carburetorOffChart: {
			title: "Carburetor ice is not ruled out",
			hint: "This air is drier or hotter than the handbook's chart covers. Ice can still form, above all with the throttle closed, so use carburetor heat as the checklist says.",
		},
		impactPossible: {
			title: "Intake ice is possible in visible moisture",
			hint: "Near or below freezing, cloud, rain or snow can block the air filter of any engine, and ice the airframe too. Stay out of them.",
		},
		impactAloft: {
			title: "Intake ice is not ruled out higher up",
			hint: "There is no carburetor to ice, but the air cools by about 2 °C for each 1,000 ft of climb. Near or below freezing, cloud, rain or snow can block the air filter.",
		},
	},
	advice: (model: string) => `In the ${model}`,
	adviceHint: "The airplane's own handbook and checklist come first.",
	basis: "Where the bands come from",
	bases: [
		"The carburetor bands follow chapter 7 and figure 7-12 of the FAA's Pilot's Handbook of Aeronautical Knowledge. High potential: up to 21 °C (70 °F) with humidity of 80% or more. Possible: up to 38 °C (100 °F) with humidity of 50% or more. The figure stops at −7 °C; here the bands carry on below that.",
		"For intake ice the handbook gives no figure, and warns of icing in visible moisture as the air nears 0 °C. The warning here starts at 10 °C, which is this app's own margin.",
		"No result means that ice cannot form, and none is a forecast of airframe icing.",
	],
};
