import { registerRootComponent } from "expo";
// Android wakes the widget's handler without loading any route, so it must be registered here.
import "./device/homeWidget";
import "./store/startingSettings";

if (process.env.EXPO_OS === "web" && !__DEV__) {
	// The web build loads routes on demand. These make the first screen, so they go in its first script.
	require("./app/_layout");
	require("./app/(tabs)/_layout");
	require("./app/(tabs)/(procedures)/index");
	// The router's own entry renders in slices, and the browser restyles an empty page between them.
	registerRootComponent(require("expo-router/build/qualified-entry").App);
} else {
	require("expo-router/entry");
}
