import type { Certificate } from "@/domain/school";
import type { Placement } from "./types";

/** A progress check covers its own stage and every stage before it. */
export function coversCheck(
	placements: Placement[],
	certificate: Certificate,
	stage: number,
): boolean {
	return placements.some(
		(placement) => placement.certificate === certificate && placement.stage <= stage,
	);
}
