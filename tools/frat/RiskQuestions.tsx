import { StyleSheet, View } from "react-native";
import Chip from "@/components/ui/Chip";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import { chooseApproach, type Replies, type RiskGroup, type RiskItem } from "@/domain/risk/assess";
import { riskText as text } from "@/i18n/risk";

type Props = {
	group: RiskGroup;
	items: RiskItem[];
	replies: Replies;
	onReply: (replies: Replies) => void;
};

export default function RiskQuestions({ group, items, replies, onReply }: Props) {
	const own = items.filter((item) => item.group === group);
	if (group === "approach")
		return (
			<Section title={text.groups.approach} hint={text.approachQuestion}>
				<View role="radiogroup" aria-label={text.approachQuestion}>
					<RowGroup>
						{own.map(({ id, question, points }) => (
							<Row
								key={id}
								role="radio"
								label={question}
								value={text.signed(points)}
								checked={replies[id] === true}
								onPress={() => onReply(chooseApproach(items, id))}
							/>
						))}
					</RowGroup>
				</View>
			</Section>
		);

	return (
		<Section title={text.groups[group]}>
			<RowGroup>
				{own.map(({ id, question, points }) => (
					<Row
						key={id}
						label={question}
						hint={text.ifYes(text.signed(points))}
						actions={
							<View role="radiogroup" aria-label={question} style={styles.replies}>
								{[true, false].map((reply) => (
									<Chip
										key={String(reply)}
										role="radio"
										label={reply ? text.yes : text.no}
										active={replies[id] === reply}
										onPress={() => onReply({ [id]: reply })}
									/>
								))}
							</View>
						}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

const styles = StyleSheet.create({
	replies: { flexDirection: "row", gap: space.sm, paddingRight: space.md },
});
