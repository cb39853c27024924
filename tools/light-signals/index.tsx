import { StyleSheet, View } from "react-native";
import Captioned from "@/components/reference/Captioned";
import RuleLinks from "@/components/reference/RuleLinks";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import { useSchoolDocument } from "@/hooks/useSchool";
import { lightSignalText as text } from "@/i18n/reference";
import Beam from "./Beam";

export default function LightSignals() {
	const { signals, notes, rules } = useSchoolDocument("lightSignals");
	return (
		<Page>
			<AppText color="muted">{text.intro}</AppText>
			{signals.map(({ name, beats, ground, flight }) => (
				<Card key={name} testID="signal">
					<View style={[styles.row, styles.head]}>
						<Beam beats={beats} />
						<AppText role="heading" aria-level={3} variant="heading" style={styles.column}>
							{name}
						</AppText>
					</View>
					<View style={styles.row}>
						<Captioned caption={text.ground} text={ground} style={styles.column} />
						<Captioned caption={text.flight} text={flight} style={styles.column} />
					</View>
				</Card>
			))}
			<Section title={text.acknowledge}>
				{notes.map((note) => (
					<AppText key={note}>{note}</AppText>
				))}
			</Section>
			<RuleLinks rules={rules} />
		</Page>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.md },
	head: { alignItems: "center" },
	column: { flex: 1 },
});
