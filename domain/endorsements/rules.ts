import { citationOf } from "@/domain/library/paths";
import type { Endorsement } from "./types";

/** The one endorsement that cites `rule`, or the one that cites nothing else. Never a guess among several. */
export function citing(endorsements: Endorsement[], rule: string): Endorsement | undefined {
	const all = endorsements.filter(({ rules }) => rules.map(citationOf).includes(rule));
	const closest = all.length > 1 ? all.filter(({ rules }) => rules.length === 1) : all;
	return closest.length === 1 ? closest[0] : undefined;
}
