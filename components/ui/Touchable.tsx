import { useState } from "react";
import {
	Animated,
	Platform,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of everything that can be tapped: a button role, a thumb's height and a spring. */
export default function Touchable({ style, disabled, ...rest }: TouchableProps) {
	const [scale] = useState(() => new Animated.Value(1));

	const springTo = (toValue: number) =>
		Animated.spring(scale, { toValue, speed: 40, useNativeDriver: Platform.OS !== "web" }).start();

	return (
		<SpringPressable
			role="button"
			{...rest}
			disabled={disabled}
			onPressIn={() => springTo(0.97)}
			onPressOut={() => springTo(1)}
			style={[styles.target, style, disabled && styles.disabled, { transform: [{ scale }] }]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
	disabled: { opacity: 0.45 },
});
