import { loadAsync } from "expo-font";
import { unlockAsync } from "expo-screen-orientation";
import { hide } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { fonts, ICON_FONT } from "@/constants/type";
import { keepOfflineCopy } from "@/device/offlineCopy";
import { finishStartup } from "@/hooks/useAfterStartup";
import { storedSettingsLoaded } from "@/store/persisted";
import "@/store/useFilterStore";

const fontFiles = {
	[fonts.regular]: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
	[fonts.semibold]: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
	[fonts.bold]: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
	[ICON_FONT]: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"),
};

/** Holds the splash screen until the settings and the filters have been read. */
export default function Startup({ children }: { children: ReactNode }) {
	const [ready, setReady] = useState(false);

	useEffect(() => {
		const fontsLoaded = loadAsync(fontFiles).catch(console.warn);
		// A browser has preloaded the fonts; a device needs them first.
		Promise.all([storedSettingsLoaded(), Platform.OS === "web" || fontsLoaded]).then(() =>
			setReady(true),
		);
	}, []);

	useEffect(() => {
		if (!ready) return;
		hide();
		finishStartup();
		keepOfflineCopy();
		if (Platform.OS !== "web") unlockAsync().catch(console.warn);
	}, [ready]);

	return ready ? children : null;
}
