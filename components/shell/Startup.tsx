import { loadAsync } from "expo-font";
import { unlockAsync } from "expo-screen-orientation";
import { hide } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { fontFiles } from "@/constants/fontFiles";
import { finishStartup } from "@/hooks/useAfterStartup";
import { useSettingsRead } from "@/store/startingSettings";

/** The web build's page already declares the fonts. */
const FONTS_DECLARED = Platform.OS === "web" && !__DEV__;

/** Holds the splash screen until the fonts, the settings and the filters have been read. */
export default function Startup({ children }: { children: ReactNode }) {
	const [fontsLoaded, setFontsLoaded] = useState(FONTS_DECLARED);
	const ready = useSettingsRead() && fontsLoaded;

	useEffect(() => {
		if (fontsLoaded) return;
		loadAsync(fontFiles)
			.catch(console.warn)
			.then(() => setFontsLoaded(true));
	}, [fontsLoaded]);

	useEffect(() => {
		if (!ready) return;
		hide();
		finishStartup();
		if (Platform.OS !== "web") unlockAsync().catch(console.warn);
	}, [ready]);

	return ready ? children : null;
}
