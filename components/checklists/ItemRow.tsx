import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Hint from "@/components/ui/Hint";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { space } from "@/constants/layout";
import type { RenderedItem } from "@/domain/checklists/render";
import { checklistText as text } from "@/i18n/checklists";

type Props = { item: RenderedItem; checked: boolean; onTap: (item: RenderedItem) => void };

/** The whole row is one target, so its figures are plain text and open nothing. */
function ItemRow({ item, checked, onTap }: Props) {
	const ink = checked ? "muted" : "text";
	return (
		<Touchable
			role="checkbox"
			aria-checked={checked}
			onPress={() => onTap(item)}
			style={styles.row}
		>
			<Icon
				name={checked ? "checkmark-circle" : "ellipse-outline"}
				size={24}
				color={checked ? "accent" : "muted"}
			/>
			<View style={styles.text}>
				<View style={styles.pair}>
					<AppText color={ink}>{item.challenge}</AppText>
					<AppText variant="strong" color={ink} style={styles.response}>
						{item.response}
					</AppText>
				</View>
				<Hint text={item.note} />
				{item.memory && (
					<AppText variant="tag" color="danger">
						{text.memory}
					</AppText>
				)}
			</View>
		</Touchable>
	);
}

export default memo(ItemRow);

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "flex-start",
		gap: space.md,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
	},
	text: { flex: 1 },
	pair: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: space.lg,
	},
	response: { flexShrink: 1 },
});
