import { StyleSheet, View } from "react-native";
import { corner } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

export default function ProgressBar({
	label,
	done,
	total,
}: {
	label: string;
	done: number;
	total: number;
}) {
	const palette = usePalette();
	const percent = total > 0 ? Math.min(100, (100 * done) / total) : 0;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={total}
			aria-valuenow={done}
			style={[styles.track, { backgroundColor: palette.border }]}
		>
			<View style={{ flex: 1, width: `${percent}%`, backgroundColor: palette.accent }} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { height: 6, overflow: "hidden", borderRadius: corner.pill },
});
