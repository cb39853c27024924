import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";
import SpringPressable, { type SpringPressableProps } from "@/device/SpringPressable";

export type TouchableProps = SpringPressableProps;

/** The base of everything that can be tapped: a button role, a thumb's height and a spring. */
export default function Touchable({ style, ...rest }: TouchableProps) {
	return (
		<SpringPressable
			role="button"
			{...rest}
			style={[styles.target, style, rest.disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
	disabled: { opacity: 0.45 },
});
