import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { corner, space } from "@/constants/layout";
import { toneColors } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";
import { studyText } from "@/i18n/study";

type Props = {
	choices: string[];
	chosen?: string;
	/** Given once the right one may be shown. */
	answer?: string;
	onChoose: (choice: string) => void;
};

const icons = {
	good: "checkmark-circle",
	danger: "close-circle",
	accent: "radio-button-on",
} as const;

const marks = { good: studyText.question.rightChoice, danger: studyText.question.chosen };

export default function Choices({ choices, chosen, answer, onChoose }: Props) {
	const palette = usePalette();
	const toneOf = (choice: string) => {
		if (choice === answer) return "good";
		if (choice !== chosen) return undefined;
		return answer === undefined ? "accent" : "danger";
	};
	return (
		<View role="radiogroup" aria-label={studyText.question.yourAnswer} style={styles.list}>
			{choices.map((choice) => {
				const tone = toneOf(choice);
				const { ink, ground } = tone
					? toneColors(palette, tone)
					: { ink: palette.border, ground: palette.page };
				return (
					<Touchable
						key={choice}
						role="radio"
						aria-checked={choice === chosen}
						onPress={() => onChoose(choice)}
						style={[styles.choice, { borderColor: ink, backgroundColor: ground }]}
					>
						<Icon name={tone ? icons[tone] : "radio-button-off"} color={tone} />
						<AppText style={styles.text}>{choice}</AppText>
						{tone && tone !== "accent" && (
							<AppText variant="tag" color={tone}>
								{marks[tone]}
							</AppText>
						)}
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: space.sm },
	choice: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderWidth: 1.5,
		borderRadius: corner.card,
	},
	text: { flex: 1 },
});
