import { lazy } from "react";
import type { Role } from "@/domain/school";
import { toolsText } from "@/i18n/tools";
import type { Tool } from "./types";

const tools: Tool[] = [
	{
		id: "routes",
		group: "planning",
		icon: "map-outline",
		...toolsText.routes,
		Screen: lazy(() => import("./routes")),
	},
];

export function toolsFor(role: Role): Tool[] {
	return tools.filter((tool) => (tool.role ?? role) === role);
}
