import { ActivityIndicator, StyleSheet } from "react-native";
import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { commonText } from "@/i18n/common";

export default function Loading() {
	return (
		<ActivityIndicator
			aria-label={commonText.loading}
			color={usePalette().accent}
			style={styles.spinner}
		/>
	);
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
