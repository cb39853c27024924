const { getAndroidPreset, getIOSPreset } = require("jest-expo/config/getPlatformPreset");

const shared = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/(dist|generated|public|e2e)/"],
};

const esmOnly = "p-retry|p-throttle|is-network-error|d3-[a-z]+|internmap|kysely";

/** The app's screens, compiled as Metro compiles them for that platform. */
function tablet(platform, { watchPlugins: _, ...preset }) {
	const babel = (isNodeModule) => [
		"babel-jest",
		{
			configFile: false,
			presets: ["expo/internal/babel-preset"],
			plugins: ["@babel/plugin-transform-dynamic-import"],
			caller: {
				name: "metro",
				bundler: "jest",
				platform,
				isNodeModule,
				supportsReactCompiler: !isNodeModule,
			},
		},
	];
	return {
		...preset,
		displayName: platform,
		testMatch: ["<rootDir>/**/*.test.tsx"],
		resolver: "react-native-worklets/jest/resolver",
		moduleNameMapper: {
			...preset.moduleNameMapper,
			"^expo-sqlite$": "<rootDir>/testing/tablet/expoSqlite.ts",
		},
		modulePathIgnorePatterns: ["<rootDir>/(dist|generated/native|public|e2e)/"],
		transform: {
			"\\.db$": "<rootDir>/testing/tablet/assetPath.js",
			"/node_modules/.+\\.[jt]sx?$": babel(true),
			...preset.transform,
			"\\.[jt]sx?$": babel(false),
			"\\.mjs$": "@swc/jest",
		},
		transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", `(?!(${esmOnly}|@shopify/flash-list|`),
		),
		setupFilesAfterEnv: ["<rootDir>/testing/tablet/setup.ts"],
	};
}

module.exports = {
	projects: [
		{
			...shared,
			displayName: "logic",
			testMatch: ["<rootDir>/**/*.test.ts"],
			transform: { "\\.(tsx?|m?js)$": "@swc/jest" },
			transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
		},
		tablet("ios", getIOSPreset()),
		tablet("android", getAndroidPreset()),
	],
	testTimeout: 60_000,
};
