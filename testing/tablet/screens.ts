import { getMockContext, screen } from "expo-router/testing-library";
import { commonText } from "@/i18n/common";
import { toolsFor } from "@/tools/registry";
import { openApp } from "./app";

/** For each route, an address and a text that only its own content shows. */
const visits = {
	"(tabs)/(procedures)/index": ["/", /^Self-assessment|Preflight inspection/],
	"(tabs)/study": ["/study", "Start review"],
	"(tabs)/library": ["/library", /Federal Aviation Regulations|content:fetch/],
	"(tabs)/aircraft": ["/aircraft", /N018PR/],
	"(tabs)/tools": ["/tools", /Density altitude/],
	"acs/[id]": ["/acs/PA.IV.A", /Normal Takeoff and Climb|content:fetch/],
	"airplane/[id]": ["/airplane/N018PR", "Checklists"],
	"checklist/[id]": ["/checklist/preflight?tail=N011PR", /^0 of \d+ checked/],
	"checklists/[id]": ["/checklists/N011PR", "Preflight"],
	compare: ["/compare?from=N013PR", /79 KIAS/],
	"document/[id]": ["/document/afh-6?page=6-3", /download/i],
	due: ["/due", "Start review"],
	"glance/[id]": ["/glance/N011PR", /^74/],
	"grade-sheet/[id]": ["/grade-sheet/pre-solo?maneuver=normal-takeoff", "Reveal reference steps"],
	inbox: ["/inbox", /Sign in/],
	"knowledge-check": ["/knowledge-check", /^Start/],
	"procedure/[id]": ["/procedure/normal-takeoff", "55 KIAS"],
	"reg/[id]": ["/reg/14 CFR 91.155", /Basic VFR weather minimums|content:fetch/],
	report: ["/report", /Study days/i],
	review: ["/review", /\?$/],
	"route/[id]": ["/route/hef-hwy", "KHEF → KHWY → KHEF"],
	"rule-notices": ["/rule-notices", /offline|connection|server/i],
	"scenario/[id]": ["/scenario/silence-after-takeoff", /engine/i],
	settings: ["/settings", commonText.disclaimer],
	"shared-report/[id]": ["/shared-report/any", /Sign in/],
	"stan-eval": ["/stan-eval", /Pre-solo/],
	"tool/[id]": ["/tool/timers", /^Start/],
	"+not-found": ["/nowhere", commonText.notFound],
};

test("every route is visited", () => {
	const routes = getMockContext("./app")
		.keys()
		.map((file) => file.slice("./".length, -".tsx".length))
		.filter((route) => !route.endsWith("_layout"));
	expect(Object.keys(visits).sort()).toEqual(routes.sort());
});

test.each(Object.values(visits))("%s opens from a link", async (path, text) => {
	await openApp(path, { role: "instructor" });
	expect(screen.getAllByText(text)).not.toEqual([]);
	expect(screen.queryByLabelText(commonText.loading)).toBeNull();
});

test.each(toolsFor("instructor"))("the tool $id opens", async ({ id, title }) => {
	await openApp(`/tool/${id}`, { role: "instructor" });
	expect(screen.getAllByRole("heading", { name: title })).not.toEqual([]);
	expect(screen.queryByLabelText(commonText.loading)).toBeNull();
});

test.each([
	"/inbox",
	"/shared-report/any",
	"/stan-eval",
	"/grade-sheet/pre-solo",
	"/scenario/silence-after-takeoff",
	...toolsFor("instructor").flatMap(({ id, role }) => (role ? `/tool/${id}` : [])),
])("a student finds nothing at %s", async (path) => {
	await openApp(path, { role: "student" });
	expect(screen.getByText(commonText.notFound)).toBeOnTheScreen();
});
