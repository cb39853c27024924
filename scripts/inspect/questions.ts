import type { Command } from "commander";
import { ask } from "@/domain/questions/asking";
import { renderQuestions } from "@/domain/questions/render";
import { builtDocument, print, requireAirplane } from "./support";

export function addQuestionCommands(program: Command): void {
	program
		.command("questions")
		.description("the study questions, rendered for one airplane")
		.argument("[procedures...]", "only those of these procedures")
		.requiredOption("--airplane <model>", "a model or a tail")
		.action(async (ids: string[], options: { airplane: string }) => {
			const school = await builtDocument("school");
			const airplane = requireAirplane(school, options.airplane);
			const guide = await builtDocument("guide");
			const unknown = ids.find((wanted) => !guide.some(({ id }) => id === wanted));
			if (unknown) throw new Error(`The guide has no procedure "${unknown}".`);
			const questions = await builtDocument("questions");
			for (const question of renderQuestions(questions, guide, airplane, school)) {
				const { id, procedureId, certificate, format, step, prompt, answer, wrong } = question;
				if (ids.length > 0 && !ids.includes(procedureId)) continue;
				const choices = format === "choice" ? ask(question).choices : undefined;
				print(
					{ id, procedureId, stepId: step.id, certificate, format, prompt, answer, choices },
					() =>
						[
							`${id} (${certificate}; ${format}; step ${step.number})`,
							`  ${prompt}`,
							`  Right: ${answer}`,
							...wrong.map((choice) => `  Wrong: ${choice}`),
							"",
						].join("\n"),
				);
			}
		});
}
