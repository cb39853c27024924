import type { Href } from "expo-router";
import type { Target } from "@/domain/library/paths";

export function sectionRoute({ id, at }: Target): Href {
	return { pathname: "/reg/[id]", params: at ? { id, at } : { id } };
}
