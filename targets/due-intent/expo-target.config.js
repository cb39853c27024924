module.exports = ({ ios }) => ({
	type: "app-intent",
	name: "DueIntent",
	bundleIdentifier: ".intent",
	entitlements: { "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`] },
});
