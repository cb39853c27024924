const shared = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/(dist|generated|public|e2e)/"],
};

const esmOnly = "p-retry|p-throttle|is-network-error|d3-[a-z]+|internmap|kysely";

module.exports = {
	projects: [
		{
			...shared,
			displayName: "logic",
			testMatch: ["<rootDir>/**/*.test.ts"],
			transform: { "\\.(tsx?|m?js)$": "@swc/jest" },
			transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
		},
	],
	testTimeout: 60_000,
};
