import { cpSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { compileSchool } from "@/scripts/school/compileSchool";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import { scratchFolder } from "./scratchFolder";

const FLEET_FILES = ["school.yaml", "bases.csv", "models.csv", "figures.csv", "fleet.csv"];

export function procedureFile(steps, { phase = "takeoff", rest = "" } = {}) {
	return `title: Trial\nphase: ${phase}\nplacements: { private: 1 }\nobjective: Try it.\nsteps:\n${steps}\n${rest}`;
}

/** Compiles the sample's fleet with one procedure. `files` maps a name to new text or to an edit of the old. */
export function compileWith(files = {}) {
	const dir = scratchFolder();
	for (const folder of ["procedures", "checklists"]) mkdirSync(join(dir, folder));
	for (const name of FLEET_FILES) cpSync(join(SAMPLE_SCHOOL_DIR, name), join(dir, name));
	const all = {
		"procedures/trial.yaml": procedureFile("  - id: go\n    text: Rotate at {Vr}."),
		...files,
	};
	for (const [name, content] of Object.entries(all)) {
		const file = join(dir, name);
		writeFileSync(
			file,
			typeof content === "function" ? content(readFileSync(file, "utf8")) : content,
		);
	}
	const problems = new Problems();
	const documents = compileSchool(dir, problems);
	return { documents, errors: problems.errors.join("\n"), warnings: problems.warnings.join("\n") };
}
