import "expo-router/entry";
import "./store/startingSettings";
// Android wakes the widget's handler without loading any route, so it must be registered here.
import "./device/homeWidget";
// The web build loads routes on demand. These make the first screen, so they go in its first script.
import "./app/_layout";
import "./app/(tabs)/_layout";
import "./app/(tabs)/index";
