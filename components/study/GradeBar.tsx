import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { corner, READING_WIDTH, space } from "@/constants/layout";
import { type Card, type Rating, ratings } from "@/domain/study/cards";
import { usePalette } from "@/hooks/usePalette";
import { studyText } from "@/i18n/study";

const text = studyText.review;

type Props = {
	/** The card that each grade would leave. */
	outcome: (rating: Rating) => Card;
	now: number;
	suggested?: Rating;
	onGrade: (rating: Rating) => void;
};

function waitOf(card: Card, now: number): string {
	return card.state === "review"
		? text.days(card.dueDay - card.lastDay)
		: text.minutes(Math.round((card.dueAt - now) / 60_000));
}

export default function GradeBar({ outcome, now, suggested, onGrade }: Props) {
	const palette = usePalette();
	const { bottom } = useSafeAreaInsets();
	return (
		<View style={{ borderTopWidth: 1, borderColor: palette.border, paddingBottom: bottom }}>
			<View role="group" aria-label={text.gradeHint} style={styles.grades}>
				{ratings.map((rating) => {
					const lit = rating === suggested;
					const colors = {
						backgroundColor: lit ? palette.accent : palette.card,
						borderColor: lit ? palette.accent : palette.border,
					};
					return (
						<Touchable key={rating} onPress={() => onGrade(rating)} style={[styles.grade, colors]}>
							<AppText variant="strong" color={lit ? "onAccent" : "accent"} centered>
								{text.grades[rating]}
							</AppText>
							<AppText variant="small" color={lit ? "onAccent" : "muted"} centered>
								{waitOf(outcome(rating), now)}
							</AppText>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	grades: {
		flexDirection: "row",
		alignSelf: "center",
		width: "100%",
		maxWidth: READING_WIDTH,
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
	},
	grade: { flex: 1, paddingVertical: space.sm, borderWidth: 1, borderRadius: corner.button },
});
