import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import { space } from "@/constants/layout";
import type { Verdict } from "@/domain/routes/credit";
import { standingOf } from "@/domain/routes/describe";
import type { Route } from "@/domain/routes/types";

export default function Standing({ route, verdicts }: { route?: Route; verdicts: Verdict[] }) {
	return (
		<Cluster style={styles.tiles}>
			{standingOf(route, verdicts).map(({ label, answer, text, tone }) => (
				<Card key={label} accessible tone={tone} style={styles.tile}>
					<AppText variant="tag" color="muted">
						{label}
					</AppText>
					<AppText variant="strong" color={tone === "muted" ? "text" : tone}>
						{answer}
					</AppText>
					<AppText variant="small">{text}</AppText>
				</Card>
			))}
		</Cluster>
	);
}

const styles = StyleSheet.create({
	tiles: { alignItems: "stretch" },
	tile: { flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: space.xs, padding: space.md },
});
