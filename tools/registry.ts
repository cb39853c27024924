import { lazy } from "react";
import { isOpenTo, type Role } from "@/domain/school";
import { acsText } from "@/i18n/acs";
import { calculatorText } from "@/i18n/calculators";
import { contractionsText } from "@/i18n/contractions";
import { documentText } from "@/i18n/documents";
import { instructorToolText } from "@/i18n/instructorTools";
import { planningToolText } from "@/i18n/planningTools";
import { toolsText } from "@/i18n/tools";
import type { Tool } from "./types";

const CalculatorForm = lazy(() => import("./calculators"));

const tools: Tool[] = [
	{
		id: "routes",
		group: "planning",
		icon: "map-outline",
		...toolsText.routes,
		Screen: lazy(() => import("./routes")),
	},
	{
		id: "frat",
		group: "planning",
		icon: "shield-checkmark-outline",
		...planningToolText.frat,
		Screen: lazy(() => import("./frat")),
	},
	{
		id: "minimums",
		group: "planning",
		icon: "partly-sunny-outline",
		...planningToolText.minimums,
		Screen: lazy(() => import("./minimums")),
	},
	{
		id: "holding",
		group: "planning",
		icon: "repeat-outline",
		...planningToolText.holding,
		Screen: lazy(() => import("./holding")),
	},
	{
		id: "timers",
		group: "planning",
		icon: "timer-outline",
		...planningToolText.timers,
		Screen: lazy(() => import("./timers")),
	},
	{
		id: "acs",
		group: "reference",
		icon: "ribbon-outline",
		title: acsText.title,
		hint: acsText.hint,
		Screen: lazy(() => import("./acs")),
	},
	{
		id: "documents",
		group: "reference",
		icon: "download-outline",
		title: documentText.title,
		hint: documentText.hint,
		Screen: lazy(() => import("./documents")),
	},
	{
		id: "contractions",
		group: "reference",
		icon: "text-outline",
		title: contractionsText.title,
		hint: contractionsText.hint,
		Screen: lazy(() => import("./contractions")),
	},
	{
		id: "safety-reports",
		group: "reference",
		icon: "document-text-outline",
		...toolsText.safetyReports,
		Screen: lazy(() => import("./safety-reports")),
	},
	{
		id: "light-signals",
		group: "reference",
		icon: "flashlight-outline",
		...toolsText.lightSignals,
		Screen: lazy(() => import("./light-signals")),
	},
	{
		id: "induction-icing",
		group: "reference",
		icon: "snow-outline",
		...toolsText.inductionIcing,
		Screen: lazy(() => import("./induction-icing")),
	},
	{
		id: "runway-flashcards",
		group: "practice",
		icon: "albums-outline",
		...toolsText.runwayFlashcards,
		Screen: lazy(() => import("./runway-flashcards")),
	},
	{
		id: "radio-practice",
		group: "practice",
		icon: "radio-outline",
		...toolsText.radioPractice,
		Screen: lazy(() => import("./radio-practice")),
	},
	{
		id: "endorsements",
		group: "instructor",
		role: "instructor",
		icon: "create-outline",
		...instructorToolText.endorsements,
		Screen: lazy(() => import("./endorsements")),
	},
	{
		id: "flight-review",
		group: "instructor",
		role: "instructor",
		icon: "calendar-outline",
		...instructorToolText.flightReview,
		Screen: lazy(() => import("./flight-review")),
	},
	{
		id: "ipc",
		group: "instructor",
		role: "instructor",
		icon: "cloud-outline",
		...instructorToolText.ipc,
		Screen: lazy(() => import("./ipc")),
	},
	{
		id: "end-of-course",
		group: "instructor",
		role: "instructor",
		icon: "school-outline",
		...instructorToolText.endOfCourse,
		Screen: lazy(() => import("./end-of-course")),
	},
	{
		id: "stage-check",
		group: "instructor",
		role: "instructor",
		icon: "clipboard-outline",
		...instructorToolText.stageCheck,
		Screen: lazy(() => import("./stage-check")),
	},
	...Object.entries(calculatorText.tools).map(
		([id, names]): Tool => ({
			id,
			group: "calculators",
			icon: "calculator-outline",
			...names,
			Screen: CalculatorForm,
		}),
	),
];

export function toolsFor(role: Role): Tool[] {
	return tools.filter((tool) => isOpenTo(role, tool.role));
}
