import { StyleSheet } from "react-native";
import { corner } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "style"> & {
	label: string;
	active?: boolean;
	count?: number;
	icon?: IconName;
};

/** A toggle when `active` is given (pass `role="radio"` for one of several), else a button. */
export default function Chip({ label, active, count, icon, role, ...rest }: Props) {
	const palette = usePalette();
	const shownRole = role ?? (active === undefined ? "button" : "checkbox");
	const ink = active ? "onAccent" : "text";
	const colors = {
		backgroundColor: active ? palette.accent : palette.chip,
		borderColor: active ? palette.accent : palette.border,
	};
	return (
		<Touchable
			{...rest}
			role={shownRole}
			aria-checked={shownRole === "button" ? undefined : active}
			style={[styles.chip, colors]}
		>
			{icon && <Icon name={icon} size={16} color={ink} />}
			<AppText variant="label" color={ink} style={styles.label}>
				{label}
			</AppText>
			{count !== undefined && (
				<AppText variant="small" color={active ? ink : "muted"}>
					{count}
				</AppText>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		maxWidth: "100%",
		paddingHorizontal: 14,
		borderRadius: corner.pill,
		borderWidth: 1,
	},
	label: { flexShrink: 1 },
});
