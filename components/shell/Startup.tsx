import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { unlockAsync } from "expo-screen-orientation";
import { hide } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { fonts } from "@/constants/type";
import { keepOfflineCopy } from "@/device/offlineCopy";
import { schoolDocumentQuery } from "@/hooks/useSchool";
import { storedSettingsLoaded } from "@/store/persisted";
import { queryClient } from "@/store/queryClient";

const fontFiles = {
	[fonts.regular]: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
	[fonts.semibold]: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
	[fonts.bold]: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
	...Ionicons.font,
};

// Asked for before the first render, so that the database opens while React starts.
const firstDocuments = Promise.all(
	(["school", "guide", "pictures"] as const).map((name) =>
		queryClient.prefetchQuery(schoolDocumentQuery(name)),
	),
);

/** Holds the splash screen until the settings, the school and its guide have been read. */
export default function Startup({ children }: { children: ReactNode }) {
	const [fontsLoaded, fontError] = useFonts(fontFiles);
	const [read, setRead] = useState(false);
	// A browser swaps the fonts in when they arrive; a device needs them first.
	const ready = read && (fontsLoaded || fontError !== null || Platform.OS === "web");

	useEffect(() => {
		Promise.all([storedSettingsLoaded(), firstDocuments]).then(() => setRead(true));
	}, []);

	useEffect(() => {
		if (!ready) return;
		hide();
		keepOfflineCopy();
		if (Platform.OS !== "web") unlockAsync().catch(console.warn);
	}, [ready]);

	return ready ? children : null;
}
