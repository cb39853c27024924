import type { Command } from "commander";
import { format } from "date-fns/format";
import { type RuleNotice, ruleNoticeSchema } from "@/domain/api/notices";
import { makeClient } from "@/scripts/fetch/client";
import { dateSchema } from "@/scripts/shared/schemas";
import {
	addSchoolNotice,
	listNotices,
	removeNotice,
	replaceFederalNotices,
} from "@/server/notices/notices";
import { FEDERAL_REGISTER, fetchRules } from "./federalRegister";
import { checked, print, withDatabase } from "./support";

function printNotice(notice: RuleNotice): void {
	print(notice, `${notice.id}  ${notice.date}  ${notice.title}`);
}

export function addNoticeCommands(program: Command): void {
	const { title, url } = ruleNoticeSchema.shape;

	program
		.command("refresh-notices")
		.description("replace the FAA's rules with the newest; a failure keeps the old ones")
		.option("--from <origin>", "the Federal Register's address", FEDERAL_REGISTER)
		.action(({ from }: { from: string }) =>
			withDatabase(async (db) => {
				const rules = await fetchRules(makeClient(console.error), checked("--from", url, from));
				await replaceFederalNotices(db, rules);
				print({ notices: rules.length }, `${rules.length} notices from the Federal Register.`);
			}),
		);

	program
		.command("add-notice")
		.description("add a notice of the school's own")
		.requiredOption("--title <title>")
		.requiredOption("--url <url>")
		.option("--date <date>", "its date", format(new Date(), "yyyy-MM-dd"))
		.action((options: Record<string, string>) =>
			withDatabase(async (db) => {
				const wording = {
					title: checked("--title", title, options.title),
					date: checked("--date", dateSchema, options.date),
					url: checked("--url", url, options.url),
				};
				printNotice(await addSchoolNotice(db, wording));
			}),
		);

	program
		.command("remove-notice")
		.description("remove a notice")
		.argument("<id>", "as list-notices shows it")
		.action((id: string) =>
			withDatabase(async (db) => {
				if (!(await removeNotice(db, id))) throw new Error(`No notice has the id "${id}".`);
			}),
		);

	program
		.command("list-notices")
		.description("show the notices that the app lists")
		.action(() =>
			withDatabase(async (db) => {
				for (const notice of await listNotices(db)) printNotice(notice);
			}),
		);
}
