import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import type { RenderedText } from "@/domain/templates/render";
import FigureText from "./FigureText";

const BULLET = "•";

export default function LineList({ title, lines }: { title: string; lines: RenderedText[] }) {
	if (lines.length === 0) return null;
	return (
		<Section title={title}>
			{lines.map((line) => (
				<View key={line.text} style={styles.line}>
					<AppText aria-hidden color="muted">
						{BULLET}
					</AppText>
					<FigureText content={line} style={styles.text} />
				</View>
			))}
		</Section>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", gap: space.sm },
	text: { flex: 1 },
});
