import type { AcsTask } from "@/domain/acs/types";
import { everyTemplate } from "@/domain/templates/branching";
import { readAcs } from "@/scripts/acs/readAcs";
import type { Problems } from "@/scripts/shared/problems";
import { readSourceFolder } from "@/scripts/shared/readSourceFolder";
import type { GuideEntry } from "./readGuide";

/** Each "±100 ft" or "+10/−5 knots" in a text, spelled one way. */
function limitsIn(text: string): string[] {
	const plain = text.replace(/[−–]/g, "-").replace(/feet|foot/g, "ft");
	return Array.from(
		plain.matchAll(/(±|\+ ?\d+ ?\/ ?-) ?(\d+) ?(ft|knots|°)/g),
		([, sign = "", size, unit]) =>
			`${sign.replaceAll(" ", "")}${size}${unit === "°" ? "" : " "}${unit}`,
	);
}

/** A warning only, since a school may hold its students to more than the standards do. */
function checkTolerances({ procedure, placeOf }: GuideEntry, tasks: AcsTask[], problems: Problems) {
	for (const [certificate, lines] of Object.entries(procedure.tolerances)) {
		const published = tasks
			.filter(({ book, code }) => book === certificate && procedure.acs.includes(code))
			.flatMap((task) => task.lines.flatMap(({ text }) => limitsIn(text)));
		for (const [index, line] of lines.entries()) {
			for (const limit of everyTemplate(line).flatMap(limitsIn)) {
				if (published.includes(limit)) continue;
				const message = `${limit} is in no ${certificate} task that "acs" names`;
				problems.warn(placeOf("tolerances", certificate, index), message);
			}
		}
	}
}

/** Every task that a procedure names must exist in the standards, when they are at hand. */
export function checkAcsCodes(guide: GuideEntry[], problems: Problems): void {
	if (guide.every(({ procedure }) => procedure.acs.length === 0)) return;
	const tasks = readSourceFolder("acs", readAcs, problems);
	const known = new Set(tasks.map(({ code }) => code));
	if (known.size === 0) return;
	for (const entry of guide) {
		const { procedure, placeOf } = entry;
		checkTolerances(entry, tasks, problems);
		for (const [index, code] of procedure.acs.entries())
			if (!known.has(code)) problems.error(placeOf("acs", index), `the ACS has no task ${code}`);
	}
}
