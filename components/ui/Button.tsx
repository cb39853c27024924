import { ActivityIndicator, StyleSheet } from "react-native";
import { corner, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

const looks = {
	primary: { ink: "onAccent", ground: "accent", edge: "accent" },
	secondary: { ink: "accent", ground: "card", edge: "border" },
	danger: { ink: "danger", ground: "dangerSoft", edge: "dangerSoft" },
	quiet: { ink: "accent", ground: undefined, edge: undefined },
} as const;

type Props = Omit<TouchableProps, "children"> & {
	label: string;
	icon?: IconName;
	look?: keyof typeof looks;
	busy?: boolean;
};

export default function Button({
	label,
	icon,
	look = "secondary",
	busy,
	disabled,
	style,
	...rest
}: Props) {
	const palette = usePalette();
	const { ink, ground, edge } = looks[look];
	const colors = ground
		? { backgroundColor: palette[ground], borderColor: palette[edge] }
		: styles.quiet;
	return (
		<Touchable {...rest} disabled={disabled || busy} style={[styles.button, colors, style]}>
			{busy ? (
				<ActivityIndicator aria-hidden color={palette[ink]} />
			) : (
				icon && <Icon name={icon} size={18} color={ink} />
			)}
			<AppText variant="label" color={ink} centered style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		maxWidth: "100%",
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
		borderRadius: corner.button,
		borderWidth: 1,
	},
	quiet: { borderWidth: 0, paddingHorizontal: space.sm },
	label: { flexShrink: 1 },
});
