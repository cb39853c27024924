import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, TOUCH_TARGET } from "@/constants/layout";
import AppText from "./AppText";
import Hint from "./Hint";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

type Props = {
	label: string;
	hint?: string;
	value?: string;
	icon?: IconName;
	/** Makes it a checkbox, or with `role="radio"` one choice of several. */
	checked?: boolean;
	role?: "radio" | "link";
	onPress?: () => void;
	/** Buttons of its own, at the end. */
	actions?: ReactNode;
};

/** One line of a `RowGroup`: a fact, a link or a tick. */
export default function Row({ label, hint, value, icon, checked, role, onPress, actions }: Props) {
	const tickable = checked !== undefined;
	const content = (
		<>
			{tickable && (
				<Icon
					name={checked ? "checkmark-circle" : "ellipse-outline"}
					size={24}
					color={checked ? "accent" : "muted"}
				/>
			)}
			{icon && <Icon name={icon} size={20} color="accent" />}
			<View style={styles.pair}>
				<View style={styles.text}>
					<AppText>{label}</AppText>
					<Hint text={hint} />
				</View>
				{value ? (
					<AppText variant="strong" style={styles.value}>
						{value}
					</AppText>
				) : null}
			</View>
			{onPress && !tickable && !actions && <Icon name="chevron-forward" size={18} />}
		</>
	);
	return (
		<View style={styles.line}>
			{onPress ? (
				<Touchable
					role={role ?? (tickable ? "checkbox" : "button")}
					aria-checked={checked}
					onPress={onPress}
					style={styles.row}
				>
					{content}
				</Touchable>
			) : (
				<View style={styles.row}>{content}</View>
			)}
			{actions}
		</View>
	);
}

const styles = StyleSheet.create({
	// Actions that large text has made wide go under the label.
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
	},
	row: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: "50%",
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		minHeight: TOUCH_TARGET,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
	},
	// A long value goes under its label, so that neither breaks in mid-word.
	pair: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: space.md,
	},
	text: { flexGrow: 1, flexShrink: 1, flexBasis: "48%" },
	value: { flexShrink: 1, textAlign: "right" },
});
