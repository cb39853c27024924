import "expo-router/entry";
// Android wakes the widget's handler without loading any route, so it must be registered here.
import "./device/homeWidget";
import "./store/startingSettings";

// The web build loads routes on demand. These make the first screen, so they go in its first script.
if (process.env.EXPO_OS === "web") {
	require("./app/_layout");
	require("./app/(tabs)/_layout");
	require("./app/(tabs)/index");
}
