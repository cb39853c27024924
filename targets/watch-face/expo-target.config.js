// This folder's name must sort after the watch app's, or the plugin embeds it in the tablet app.
module.exports = ({ ios }) => ({
	type: "watch-widget",
	name: "SpeedsFace",
	displayName: "Key speeds",
	bundleIdentifier: ".watch.face",
	entitlements: { "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`] },
});
