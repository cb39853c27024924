import { fonts, ICON_FONT } from "./type";

export const fontFiles = {
	[fonts.regular]: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
	[fonts.semibold]: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
	[fonts.bold]: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
	[ICON_FONT]: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"),
};
