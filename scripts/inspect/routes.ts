import type { Command } from "commander";
import { describeEncounter, encountersAlong } from "@/domain/routes/airspace";
import { arithmetic, formatNm, judgeAll, requirementsMet } from "@/domain/routes/credit";
import { verdictWord } from "@/domain/routes/describe";
import { measureRoute } from "@/domain/routes/measure";
import { indexPlaces, parseRoute, spellRoute } from "@/domain/routes/parseRoute";
import type { Area, RoutePoint } from "@/domain/routes/types";
import { builtDocument, inputLines, print } from "./support";

function toValue(points: RoutePoint[], areas: Area[]) {
	const measures = measureRoute(points);
	const airspace = encountersAlong(points, areas).map(describeEncounter);
	return { ...measures, route: spellRoute(points), meets: requirementsMet(measures), airspace };
}

function toText(value: ReturnType<typeof toValue>): string {
	const { route, legsNm, totalNm, reachNm, airspace } = value;
	return [
		route,
		`  Legs ${legsNm.map(formatNm).join(", ")} NM; total ${formatNm(totalNm)}; reach ${formatNm(reachNm)}`,
		...judgeAll(value).map(
			(verdict) =>
				`  ${verdict.id}: ${verdictWord(verdict)} (${verdict.results.map(arithmetic).join("; ")})`,
		),
		...airspace.map((line) => `  ${line}`),
		"",
	].join("\n");
}

export function addRouteCommands(program: Command): void {
	program
		.command("route")
		.description("what a route counts for")
		.argument("[airports...]", "in order; without any, a route a line on standard input")
		.action(async (words: string[]) => {
			const book = await builtDocument("routes");
			const places = indexPlaces(
				[...(await builtDocument("faaAirports")), ...book.airports],
				book.waypoints,
			);
			for await (const line of inputLines(words)) {
				if (line.trim() === "") continue;
				const parsed = parseRoute(line, places);
				if (parsed.fault === undefined) {
					const value = toValue(parsed.points, book.areas);
					print(value, () => toText(value));
					continue;
				}
				if (words.length > 0) throw new Error(parsed.fault);
				process.exitCode = 1;
				print({ input: line, error: parsed.fault }, () => `${line}\n  ${parsed.fault}\n`);
			}
		});

	program
		.command("routes")
		.description("the school's approved routes")
		.action(async () => {
			const { routes, areas } = await builtDocument("routes");
			for (const route of routes) {
				const value = { ...route, ...toValue(route.points, areas), measures: undefined };
				const status = route.suspended ? "SUSPENDED; was approved" : "approved";
				print(
					value,
					() =>
						`${route.name} (${route.id}), ${status} for ${route.approvedFor.join(", ")}\n${toText(value)}`,
				);
			}
		});
}
