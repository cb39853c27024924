import { readAcs } from "@/scripts/acs/readAcs";
import type { Problems } from "@/scripts/shared/problems";
import { readSourceFolder } from "@/scripts/shared/readSourceFolder";
import type { GuideEntry } from "./readGuide";

/** Every task that a procedure names must exist in the standards, when they are at hand. */
export function checkAcsCodes(guide: GuideEntry[], problems: Problems): void {
	if (guide.every(({ procedure }) => procedure.acs.length === 0)) return;
	const known = new Set(readSourceFolder("acs", readAcs, problems).map(({ code }) => code));
	if (known.size === 0) return;
	for (const { procedure, placeOf } of guide) {
		for (const [index, code] of procedure.acs.entries())
			if (!known.has(code)) problems.error(placeOf("acs", index), `the ACS has no task ${code}`);
	}
}
