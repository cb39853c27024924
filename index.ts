import "expo-router/entry";
import "./store/startingSettings";
// Android wakes the widget's handler without loading any route, so it must be registered here.
import "./device/homeWidget";
