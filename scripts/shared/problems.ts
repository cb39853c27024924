import { relative } from "node:path";
import { ROOT } from "./paths";

export type Place = { file: string; line?: number };

type Problem = { level: "error" | "warning"; text: string; airplanes: Set<string> };

/** Collects all that is wrong with the content, so that one run reports everything. */
export class Problems {
	private readonly found = new Map<string, Problem>();

	constructor(private readonly release = false) {}

	/** The same fault in several airplanes is reported once, with their names. */
	error(place: Place, message: string, airplane?: string): void {
		this.add("error", place, message, airplane);
	}

	warn(place: Place, message: string, airplane?: string): void {
		this.add("warning", place, message, airplane);
	}

	/** A source that is absent or damaged: only a release build fails on it. */
	sourceFault(place: Place, message: string): void {
		this.add(this.release ? "error" : "warning", place, message);
	}

	get errors(): string[] {
		return this.lines("error");
	}

	get warnings(): string[] {
		return this.lines("warning");
	}

	private add(
		level: Problem["level"],
		{ file, line }: Place,
		message: string,
		airplane?: string,
	): void {
		const shown = file.startsWith(ROOT) ? relative(ROOT, file) : file;
		const text = `${shown}${line ? `:${line}` : ""}: ${level}: ${message}`;
		const problem = this.found.get(text) ?? { level, text, airplanes: new Set() };
		if (airplane) problem.airplanes.add(airplane);
		this.found.set(text, problem);
	}

	private lines(level: Problem["level"]): string[] {
		return [...this.found.values()]
			.filter((problem) => problem.level === level)
			.map(({ text, airplanes }) =>
				airplanes.size ? `${text} (${[...airplanes].join(", ")})` : text,
			);
	}
}
