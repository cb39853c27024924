import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, useColorScheme } from "react-native";
import { palettes } from "@/constants/palette";
import { PaletteContext } from "@/hooks/usePalette";
import { usePreferenceStore } from "@/store/usePreferenceStore";

/** Gives the app and its navigators the light or the dark palette. */
export default function Appearance({ children }: { children: ReactNode }) {
	const choice = usePreferenceStore((state) => state.theme);
	const system = useColorScheme();
	const dark = (choice === "system" ? system : choice) === "dark";
	const palette = dark ? palettes.dark : palettes.light;
	const base = dark ? DarkTheme : DefaultTheme;
	const { accent, page, text, border } = palette;
	const theme = {
		...base,
		colors: { ...base.colors, primary: accent, background: page, card: page, text, border },
	};
	return (
		<PaletteContext value={palette}>
			<ThemeProvider value={theme}>
				<StatusBar style={dark ? "light" : "dark"} />
				{/* Android draws edge to edge and so shrinks no window for its keyboard. On iOS each list makes room. */}
				<KeyboardAvoidingView
					behavior="padding"
					enabled={Platform.OS === "android"}
					style={{ flex: 1, backgroundColor: page }}
				>
					{children}
				</KeyboardAvoidingView>
			</ThemeProvider>
		</PaletteContext>
	);
}
