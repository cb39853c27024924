import { commonText, counted } from "./common";

type CertificateKey = keyof typeof commonText.certificates;

const procedures = (count: number): string => counted(count, "procedure");

export const procedureText = {
	procedure: "Procedure",
	count: procedures,
	phases: {
		preflight: "Preflight",
		ground: "Ground",
		takeoff: "Takeoff",
		"climb-cruise": "Climb and cruise",
		maneuvers: "Maneuvers",
		navigation: "Navigation",
		approach: "Approach",
		pattern: "Pattern",
		landing: "Landing",
		postflight: "Postflight",
		emergency: "Emergency",
	},
	stage: (stage: number) => `Stage ${stage}`,
	placement: ({ certificate, stage }: { certificate: CertificateKey; stage: number }) =>
		`${commonText.certificates[certificate]} ${stage}`,

	search: "Search procedures",
	filterNames: {
		certificates: "Certificate",
		stages: "Stage",
		checks: "Progress check",
		phases: "Phase",
		states: "Study state",
		highlightedOnly: "Highlighted",
		query: "Search",
	},
	states: { new: "New", learning: "Learning", solid: "Solid" },
	filters: "Filters",
	emergencies: "Emergencies",
	allEmergencies: "Every emergency, whatever the filters say",
	backToFilters: "Back to my list",
	clear: "Clear",
	clearFilters: "Clear filters",
	noMatch: "No procedures match; clear filters",
	drop: (filter: string, count: number) => `Drop ${filter.toLowerCase()} (${procedures(count)})`,
	closedCourse: (course: string, models: string[]) =>
		`${course} procedures are for the ${models.join("/").replace(/^(\w+)([A-Z])\/\1([A-Z])$/, "$1$2/$3")} only. Change the airplane to see them.`,
	studyThese: "Study these",
	select: "Select",
	selectAll: "All",
	selected: (count: number) => `${count} selected`,

	highlight: (title: string) => `Highlight ${title}`,
	removeHighlight: (title: string) => `Remove the highlight from ${title}`,
	remove: "Remove",
	quickSpeeds: "Quick speeds",
	quickSpeedsFor: (title: string) => `Quick speeds for ${title}`,
	speedsIn: (airplane: string, unit: string) => `${airplane}, ${unit}`,
	speedNames: { Vapp: "Approach" } as Record<string, string>,
	yourAirplane: "Your airplane",
	listHint:
		"Choose a procedure to read it with this airplane's numbers. Swipe a row for its speeds, and hold it to highlight it.",

	memoryItem: "Memory item",
	setup: "Set-up",
	steps: "Steps",
	standardsFor: (certificate: string) => `Standards: ${certificate}`,
	errors: "Common errors",
	pictures: "Handbook figures",
	zoom: (caption: string) => `Enlarge: ${caption}`,
	zoomIn: "Zoom in",
	zoomOut: "Zoom out",
	references: "References",
	handbooks: {
		AFH: "Airplane Flying Handbook",
		PHAK: "Pilot's Handbook of Aeronautical Knowledge",
		IFH: "Instrument Flying Handbook",
		IPH: "Instrument Procedures Handbook",
	},
	handbookPage: (book: string, page: string) => `${book}, page ${page}`,
	downloadToRead: "Download to read",
	study: "Study",
	notForAirplane: (airplane: string) => `This procedure is not for the ${airplane}`,
	appliesTo: (names: string[]) =>
		names.length > 0 ? `It applies to: ${names.join(", ")}.` : "No airplane of the fleet has it.",
	missingValue: (label: string, givenFor: string) =>
		`${label}: the school has given no value for this airplane. ${givenFor}`,

	chairFly: "Chair-fly",
	showAll: "Show all",
	recall: (step: number, of: number) => `Say and touch step ${step} of ${of}, then check it.`,
	reveal: (step: number) => `Reveal step ${step}`,
	again: "Start again",
	chairFlown: "That was the last step.",
};
