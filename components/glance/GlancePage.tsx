import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import { space } from "@/constants/layout";
import { glanceOf } from "@/domain/glance/glance";
import { useAirplane, useAirplanes } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { glanceText as text } from "@/i18n/glance";

/** The watch's speeds, in large type. */
export default function GlancePage({ tail }: { tail: string }) {
	const airplane = useAirplanes().find((candidate) => candidate.tail === tail);
	const chosen = useAirplane();
	const school = useSchool();
	if (!airplane) return <NotFound />;
	return (
		<Page>
			<View style={styles.list}>
				<AppText role="heading" aria-level={2} variant="title">
					{`${tail} · ${airplane.model}`}
				</AppText>
				{chosen.tail !== tail && (
					<Banner tone="caution" message={text.notChosen(tail, chosen.tail)} />
				)}
				{glanceOf(airplane, school).speeds.map(({ name, label, value, note, condition }) => (
					<Card key={name} role="group" aria-label={label} style={styles.speed}>
						<Cluster style={styles.line}>
							<AppText variant="title" color="accent">
								{name}
							</AppText>
							<AppText variant="display">{value}</AppText>
						</Cluster>
						<Cluster style={styles.line}>
							<AppText variant="small" color="muted" style={styles.condition}>
								{[label, condition].filter(Boolean).join(" · ")}
							</AppText>
							{note ? <AppText variant="strong">{note}</AppText> : null}
						</Cluster>
					</Card>
				))}
			</View>
		</Page>
	);
}

const styles = StyleSheet.create({
	list: { gap: space.sm },
	speed: { gap: 0, paddingVertical: space.md },
	line: { justifyContent: "space-between", rowGap: 0 },
	condition: { flexShrink: 1 },
});
