// Keeps the Android widget's native code out of a build with no extensions: see app.config.ts.
module.exports = {
	dependencies:
		process.env.NATIVE_EXTENSIONS === "1"
			? {}
			: { "react-native-android-widget": { platforms: { android: null } } },
};
