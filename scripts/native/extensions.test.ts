import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { watchTable } from "@/domain/glance/glance";
import { EXPO_CLI, expoEnvironment } from "@/scripts/shared/expo";
import { ROOT } from "@/scripts/shared/paths";
import { school } from "@/testing/sampleSchool";
import { scratchFolder } from "@/testing/scratchFolder";

const TARGETS = ["ExpoWidgetsTarget", "DueIntent", "SpeedsWatch", "SpeedsFace"];
const PROJECT = "ios/FlightTrainingReference.xcodeproj/project.pbxproj";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const PREBUILD_MS = 240_000;

function prebuild(setting, { speeds = true } = {}) {
	const dir = scratchFolder();
	for (const name of ["package.json", "app.json", "app.config.ts", "assets", "targets"])
		cpSync(join(ROOT, name), join(dir, name), { recursive: true });
	symlinkSync(join(ROOT, "node_modules"), join(dir, "node_modules"), "junction");
	for (const target of ["watch", "watch-face"]) {
		const file = join(dir, "targets", target, "watch-speeds.json");
		if (speeds) writeFileSync(file, JSON.stringify(watchTable(school)));
		else rmSync(file, { force: true });
	}
	const template = join(ROOT, "node_modules/expo/template.tgz");
	execFileSync(process.execPath, [EXPO_CLI, "prebuild", "--no-install", "--template", template], {
		cwd: dir,
		env: { ...expoEnvironment, CI: "1", NATIVE_EXTENSIONS: setting, APPLE_TEAM_ID: "ABCDE12345" },
		stdio: "pipe",
	});
	return (name) => (existsSync(join(dir, name)) ? readFileSync(join(dir, name), "utf8") : null);
}

test(
	"with the setting on, prebuild writes every extension",
	() => {
		const read = prebuild("1");
		const project = read(PROJECT);
		for (const target of TARGETS) expect(project).toMatch(new RegExp(`name = "?${target}"?;`));
		const watchApp = project.match(/\/\* SpeedsWatch \*\/ = \{\s+isa = PBXNativeTarget;[^}]+/)[0];
		const embedding = watchApp.match(/(\w+) \/\* Embed Foundation Extensions/)[1];
		expect(project).toMatch(new RegExp(`${embedding} [^=\\n]+= \\{[^}]+SpeedsFace\\.appex`));
		expect(read("ios/ExpoWidgetsTarget/Due.swift")).toContain("What is due");
		for (const target of TARGETS.slice(1)) {
			expect(read(`ios/.targets/${target}/generated.entitlements`)).toContain(
				"group.org.example.flighttraining",
			);
		}
		expect(read(MANIFEST)).toContain('android:name=".widget.Due"');
		expect(read("ios/Podfile") + read("android/settings.gradle")).not.toContain("exclude");
	},
	PREBUILD_MS,
);

test(
	"with the setting off, prebuild writes none and keeps their packages out of the app",
	() => {
		const read = prebuild("", { speeds: false });
		for (const target of TARGETS) expect(read(PROJECT)).not.toContain(target);
		expect(read(MANIFEST)).not.toMatch(/widget/i);
		expect(read("ios/FlightTrainingReference/FlightTrainingReference.entitlements")).not.toMatch(
			/application-groups|aps-environment/,
		);
		expect(read("ios/Podfile")).toContain("use_expo_modules!(exclude: ['expo-widgets'");
		expect(read("android/settings.gradle")).toContain("expoAutolinking.exclude = ['expo-widgets'");
	},
	PREBUILD_MS,
);

test(
	"a release asks only for what the app uses, and allows no cleartext to the internet",
	() => {
		const read = prebuild("", { speeds: false });
		const asked = read(MANIFEST)
			.match(/<uses-permission [^>]+>/g)
			.filter((tag) => !tag.includes('tools:node="remove"'))
			.map((tag) => tag.match(/permission\.(\w+)/)[1]);
		expect(asked.sort()).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS", "RECORD_AUDIO", "VIBRATE"]);
		expect(read(MANIFEST)).not.toContain("usesCleartextTraffic");
		const plist = read("ios/FlightTrainingReference/Info.plist");
		expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
			"NSLocalNetworkUsageDescription",
			"NSMicrophoneUsageDescription",
		]);
		expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
		expect(plist).not.toContain("UIBackgroundModes");
	},
	PREBUILD_MS,
);

test("a watch is never built without its speeds", () => {
	expect(() => prebuild("1", { speeds: false })).toThrow("targets/watch has no speeds");
});

test("the watch app and the complication read the table alike", () => {
	const reader = (target) =>
		readFileSync(join(ROOT, "targets", target, "SpeedTable.swift"), "utf8");
	expect(reader("watch-face")).toBe(reader("watch"));
});
