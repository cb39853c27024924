import type { Role } from "@/domain/school";
import type { Tool } from "./types";

const tools: Tool[] = [];

export function toolsFor(role: Role): Tool[] {
	return tools.filter((tool) => (tool.role ?? role) === role);
}
