import type { ComponentType } from "react";
import type { IconName } from "@/components/ui/Icon";
import type { Role } from "@/domain/school";

/** In the order in which the Tools tab lists them. */
export const toolGroups = [
	"planning",
	"calculators",
	"reference",
	"practice",
	"instructor",
] as const;

export type Tool = {
	/** Its folder in tools/, and its address: /tool/<id>. */
	id: string;
	group: (typeof toolGroups)[number];
	icon: IconName;
	title: string;
	hint: string;
	/** Only this role sees it or can open it. */
	role?: Role;
	/** `lazy(() => import("./<id>"))`, so that a tool costs nothing until it is opened. */
	Screen: ComponentType;
};
