import { Pressable, StyleSheet, type ViewStyle } from "react-native";
import { PRESSED_SCALE } from "@/constants/layout";
import type { SpringPressableProps } from "./SpringPressable";
import { useSteadyHandler } from "./useSteadyHandler";

/** A browser has no native driver, so CSS springs it and no script runs on each frame. */
export default function SpringPressable({
	style,
	onPress,
	onLongPress,
	...rest
}: SpringPressableProps) {
	const press = useSteadyHandler(onPress);
	const longPress = useSteadyHandler(onLongPress);
	return (
		<Pressable
			{...rest}
			onPress={press}
			onLongPress={onLongPress ? longPress : undefined}
			style={({ pressed }) => [style, styles.spring, pressed && styles.pressed]}
		/>
	);
}

const styles = StyleSheet.create({
	spring: {
		transitionProperty: "transform",
		transitionDuration: "160ms",
		transitionTimingFunction: "cubic-bezier(0.3, 1.5, 0.6, 1)",
	} as ViewStyle,
	pressed: { transform: [{ scale: PRESSED_SCALE }] },
});
