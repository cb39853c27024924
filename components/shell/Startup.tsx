import { loadAsync } from "expo-font";
import { unlockAsync } from "expo-screen-orientation";
import { hide } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { fonts, ICON_FONT } from "@/constants/type";
import { finishStartup } from "@/hooks/useAfterStartup";
import { useSettingsRead } from "@/store/startingSettings";

/** The web build's page already declares the fonts. */
const FONTS_DECLARED = Platform.OS === "web" && !__DEV__;

function loadFonts(): Promise<void> {
	return loadAsync({
		[fonts.regular]: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
		[fonts.semibold]: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
		[fonts.bold]: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
		[ICON_FONT]: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"),
	}).catch(console.warn);
}

/** Holds the splash screen until the fonts, the settings and the filters have been read. */
export default function Startup({ children }: { children: ReactNode }) {
	const [fontsLoaded, setFontsLoaded] = useState(FONTS_DECLARED);
	const ready = useSettingsRead() && fontsLoaded;

	useEffect(() => {
		if (!FONTS_DECLARED) loadFonts().then(() => setFontsLoaded(true));
	}, []);

	useEffect(() => {
		if (!ready) return;
		hide();
		finishStartup();
		if (Platform.OS !== "web") unlockAsync().catch(console.warn);
	}, [ready]);

	return ready ? children : null;
}
