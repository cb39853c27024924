import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import ProgressBar from "@/components/ui/ProgressBar";
import Touchable from "@/components/ui/Touchable";
import { space } from "@/constants/layout";
import type { Readiness } from "@/domain/study/readiness";
import { studyText } from "@/i18n/study";
import StudyStatePill from "./StudyStatePill";

const text = studyText.home;
const SHOWN_AT_FIRST = 3;

export default function ReadinessCard({ check, percent, procedures }: Readiness) {
	const [open, setOpen] = useState(false);
	const solid = procedures.filter(({ state }) => state === "solid").length;
	return (
		<Card>
			<Cluster style={styles.spread}>
				<AppText variant="strong">{check}</AppText>
				<AppText variant="label" color="accent">
					{text.ready(percent)}
				</AppText>
			</Cluster>
			<ProgressBar label={check} done={percent} total={100} />
			<AppText variant="small" color="muted">
				{text.solidShare(solid, procedures.length)}
			</AppText>
			<View>
				{procedures.slice(0, open ? undefined : SHOWN_AT_FIRST).map(({ id, title, state }) => (
					<Touchable
						key={id}
						role="link"
						onPress={() => router.push(`/procedure/${id}`)}
						style={styles.procedure}
					>
						<AppText style={styles.title}>{title}</AppText>
						<View>
							<StudyStatePill state={state} />
						</View>
					</Touchable>
				))}
			</View>
			<Cluster style={styles.spread}>
				<Button
					icon="school-outline"
					label={text.studyThese}
					aria-label={text.studyFor(check)}
					onPress={() => router.push(`/review?procedures=${procedures.map(({ id }) => id).join()}`)}
				/>
				{procedures.length > SHOWN_AT_FIRST && (
					<Button
						look="quiet"
						label={open ? text.showFewer : text.showAll(procedures.length)}
						onPress={() => setOpen(!open)}
					/>
				)}
			</Cluster>
		</Card>
	);
}

const styles = StyleSheet.create({
	spread: { justifyContent: "space-between" },
	procedure: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		paddingVertical: space.sm,
	},
	title: { flex: 1 },
});
