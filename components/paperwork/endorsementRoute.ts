import type { Href } from "expo-router";
import type { Fields } from "@/domain/endorsements/types";

/** Opens the endorsement that cites `rule`, with some of its blanks filled in. */
export function endorsementRoute(rule: string, fields: Fields = {}): Href {
	return { pathname: "/tool/[id]", params: { ...fields, id: "endorsements", rule } };
}
