import { z } from "zod";
import { type RuleNotice, ruleNoticeSchema } from "@/domain/api/notices";
import type { Client } from "@/scripts/fetch/client";

export const FEDERAL_REGISTER = "https://www.federalregister.gov";

/**
 * The parts of 14 CFR that govern training and flying light airplanes. Asked for everything, the
 * list would be little but airworthiness directives and amendments to airspace and approaches.
 */
const PARTS = [1, 43, 61, 67, 68, 91, 93, 141];
const NEWEST = 50;

const { id, title, date, url } = ruleNoticeSchema.shape;
const ruleSchema = z.object({ document_number: id, title, publication_date: date, html_url: url });

/** An empty list comes with no `results`. */
const replySchema = z.object({ count: z.int(), results: z.array(ruleSchema).default([]) });

function address(origin: string, part: number): string {
	const query = new URLSearchParams([
		["conditions[type][]", "RULE"],
		["conditions[cfr][title]", "14"],
		["conditions[cfr][part]", String(part)],
		["order", "newest"],
		["per_page", String(NEWEST)],
		...Object.keys(ruleSchema.shape).map((field) => ["fields[]", field]),
	]);
	return `${new URL("/api/v1/documents.json", origin)}?${query}`;
}

function readReply(bytes: Buffer): RuleNotice[] {
	const { data, error } = replySchema.safeParse(JSON.parse(bytes.toString()));
	if (!data) throw new Error(z.prettifyError(error));
	return data.results.map((rule) => ({
		id: rule.document_number,
		title: rule.title,
		date: rule.publication_date,
		url: rule.html_url,
	}));
}

/** The newest final rules that amend any of those parts, each once. */
export async function fetchRules(get: Client, origin: string): Promise<RuleNotice[]> {
	const rules = new Map<string, RuleNotice>();
	for (const part of PARTS) {
		for (const rule of await get(address(origin, part), readReply)) rules.set(rule.id, rule);
	}
	if (rules.size === 0) throw new Error("The Federal Register listed no rules.");
	return [...rules.values()].sort((a, b) => b.date.localeCompare(a.date)).slice(0, NEWEST);
}
