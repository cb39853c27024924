import { readdirSync } from "node:fs";
import { join } from "node:path";
import { commonText } from "@/i18n/common";
import {
	airplaneChip,
	expect,
	expectAccessible,
	needsSources,
	openApp,
	shown,
	tails,
	test,
} from "./support";

needsSources("cfr");

/** For each file in app/, an address and words that show once its content has loaded. */
const visits: Record<string, [address: string, words: string | RegExp]> = {
	"(tabs)/(procedures)/index": ["/", "Preflight inspection"],
	"(tabs)/study": ["/study", "Pre-solo check"],
	"(tabs)/library": ["/library", "Federal Aviation Regulations"],
	"(tabs)/aircraft": ["/aircraft", tails.C172R],
	"(tabs)/tools": ["/tools", "Holding planner"],
	"+not-found": ["/nowhere", commonText.notFound],
	"acs/[id]": ["/acs/PA.V.A", "Procedures that cite this"],
	"airplane/[id]": [`/airplane/${tails.Arrow}`, "Filing information"],
	"checklist/[id]": [`/checklist/difficult-start?tail=${tails.C172S}`, "Do the one case that fits"],
	"checklists/[id]": [`/checklists/${tails.C152}`, "Normal checklists"],
	compare: [`/compare?from=${tails.C172R}`, "C172R to C172S"],
	"document/[id]": ["/document/afh-8?page=8-1", /^Airplane Flying Handbook, chapter 8/],
	due: ["/due", "0 due, 20 new"],
	"glance/[id]": [`/glance/${tails.C172S}`, "74 KIAS"],
	"grade-sheet/[id]": ["/grade-sheet/pre-solo", "Not recited"],
	inbox: ["/inbox", /^Sign in to see the reports/],
	"knowledge-check": ["/knowledge-check", "Start check"],
	"procedure/[id]": ["/procedure/normal-takeoff", "55 KIAS"],
	"reg/[id]": ["/reg/14 CFR 91.155", "Basic VFR weather minimums"],
	report: ["/report", "Study days"],
	review: ["/review", "20 left"],
	"route/[id]": ["/route/hef-cho-ofp", "Approved by the school"],
	"rule-notices": ["/rule-notices", /^(No notices|Rules published recently)/],
	"scenario/[id]": ["/scenario/fading-power", "Show discussion points"],
	settings: ["/settings", commonText.disclaimer],
	"shared-report/[id]": ["/shared-report/unknown", /^Sign in to see the reports/],
	"stan-eval": ["/stan-eval", "Grade sheets"],
	"tool/[id]": ["/tool/wind-triangle", "True airspeed"],
};

test("every route opens and is accessible, light on a tablet and dark on a phone @phone", async ({
	page,
}, { project }) => {
	test.slow();
	const routes = readdirSync(join(__dirname, "../app"), { recursive: true, encoding: "utf8" })
		.filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
		.map((file) => file.replace(/\.tsx$/, "").replaceAll("\\", "/"));
	expect(Object.keys(visits).sort(), "each route needs a visit").toEqual(routes.sort());

	const theme = project.name === "phone" ? "dark" : "light";
	await openApp(page, "/", { role: "instructor", theme });
	for (const [address, words] of Object.values(visits)) {
		await test.step(address, async () => {
			// Through the browser's history, which spares a start of the app for each route.
			await page.evaluate((to) => {
				history.pushState(null, "", to);
				dispatchEvent(new PopStateEvent("popstate"));
			}, address);
			await expect(airplaneChip(page)).toBeVisible();
			await expect(shown(page, words).first()).toBeVisible();
			await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
			await expectAccessible(page);
		});
	}
});
