import { existsSync } from "node:fs";
import { join } from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { withPodfile, withSettingsGradle } from "expo/config-plugins";

const EXTENSION_PACKAGES = ["expo-widgets", "@bacons/apple-targets"];

const widget = { name: "Due", description: "The questions waiting for review." };
const WIDGET_TITLE = "What is due";
const HALF_HOUR_MS = 1_800_000;

function withExtensions(config: ExpoConfig, root: string): ExpoConfig {
	for (const target of ["watch", "watch-face"]) {
		if (!existsSync(join(root, "targets", target, "watch-speeds.json")))
			throw new Error(`targets/${target} has no speeds. Run npm run content -- --force.`);
	}
	const group = `group.${config.ios?.bundleIdentifier}`;
	return {
		...config,
		ios: {
			...config.ios,
			appleTeamId: process.env.APPLE_TEAM_ID,
			entitlements: {
				...config.ios?.entitlements,
				"com.apple.security.application-groups": [group],
			},
		},
		plugins: [
			...(config.plugins ?? []),
			[
				"expo-widgets",
				{
					groupIdentifier: group,
					widgets: [
						{ ...widget, displayName: WIDGET_TITLE, ios: { supportedFamilies: ["systemSmall"] } },
					],
				},
			],
			[
				"react-native-android-widget",
				{
					widgets: [
						{
							...widget,
							label: WIDGET_TITLE,
							minWidth: "180dp",
							minHeight: "110dp",
							resizeMode: "horizontal|vertical",
							updatePeriodMillis: HALF_HOUR_MS,
						},
					],
				},
			],
			"@bacons/apple-targets",
		],
	};
}

/** Autolinking would compile these packages into the app merely because they are installed. */
function withoutExtensions(config: ExpoConfig): ExpoConfig {
	const list = JSON.stringify(EXTENSION_PACKAGES).replaceAll('"', "'");
	const forIos = withPodfile(config, (mod) => {
		mod.modResults.contents = mod.modResults.contents.replace(
			/use_expo_modules!$/m,
			`use_expo_modules!(exclude: ${list})`,
		);
		return mod;
	});
	return withSettingsGradle(forIos, (mod) => {
		if (mod.modResults.contents.includes("expoAutolinking.exclude")) return mod;
		mod.modResults.contents = mod.modResults.contents.replace(
			/^extensions\.configure\(/m,
			`expoAutolinking.exclude = ${list}\n\n$&`,
		);
		return mod;
	});
}

/** Adds to app.json. See docs/releasing.md. */
export default function configure({ config, projectRoot }: ConfigContext): ExpoConfig {
	const base = config as ExpoConfig;
	return process.env.NATIVE_EXTENSIONS === "1"
		? withExtensions(base, projectRoot)
		: withoutExtensions(base);
}
