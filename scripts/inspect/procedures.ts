import type { Command } from "commander";
import { proceduresFor, type RenderedProcedure, renderProcedure } from "@/domain/procedures/render";
import type { RenderedText } from "@/domain/templates/render";
import { builtDocument, print, requireAirplane } from "./support";

const texts = (lines: RenderedText[]): string[] => lines.map(({ text }) => text);

function toValue({
	procedure,
	placements,
	objective,
	setup,
	steps,
	tolerances,
	errors,
}: RenderedProcedure) {
	const { id, title, phase, acs, handbooks, rules } = procedure;
	return {
		id,
		title,
		certificates: placements.map(({ certificate }) => certificate),
		placements,
		phase,
		objective: objective?.text,
		setup: texts(setup),
		steps: steps.map(({ id, text, memory, why }) => ({ id, text, memory, why: why?.text })),
		tolerances: Object.fromEntries(
			tolerances.map(({ certificate, lines }) => [certificate, texts(lines)]),
		),
		errors: texts(errors),
		acs,
		handbooks,
		rules,
	};
}

function toText(value: ReturnType<typeof toValue>): string {
	return [
		`${value.title} (${value.id}; ${value.phase}; ${value.certificates.join(", ")})`,
		`  ${value.objective ?? ""}`,
		...value.setup.map((line) => `  Set-up: ${line}`),
		...value.steps.map(
			({ text, memory, why }, index) =>
				`  ${index + 1}. ${memory ? "[memory] " : ""}${text}${why ? ` (${why})` : ""}`,
		),
		...Object.entries(value.tolerances).map(
			([certificate, lines]) => `  Standards, ${certificate}: ${lines.join(" ")}`,
		),
		...value.errors.map((line) => `  Common error: ${line}`),
		"",
	].join("\n");
}

export function addProcedureCommands(program: Command): void {
	program
		.command("procedures")
		.description("the guide, rendered for one airplane")
		.argument("[ids...]", "only these procedures")
		.requiredOption("--airplane <model>", "a model or a tail")
		.action(async (ids: string[], options: { airplane: string }) => {
			const school = await builtDocument("school");
			const airplane = requireAirplane(school, options.airplane);
			for (const procedure of proceduresFor(await builtDocument("guide"), airplane, school)) {
				if (ids.length > 0 && !ids.includes(procedure.id)) continue;
				const value = toValue(renderProcedure(procedure, airplane, school));
				print(value, () => toText(value));
			}
		});
}
