module.exports = ({ ios }) => ({
	type: "watch",
	name: "SpeedsWatch",
	displayName: "Key speeds",
	bundleIdentifier: ".watch",
	icon: "../../assets/images/icon.png",
	entitlements: { "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`] },
});
