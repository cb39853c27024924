import { useState } from "react";
import {
	Animated,
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { PRESSED_SCALE } from "@/constants/layout";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type SpringPressableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

export default function SpringPressable({ style, ...rest }: SpringPressableProps) {
	const [scale] = useState(() => new Animated.Value(1));

	const springTo = (toValue: number) =>
		Animated.spring(scale, { toValue, speed: 40, useNativeDriver: true }).start();

	return (
		<AnimatedPressable
			{...rest}
			onPressIn={() => springTo(PRESSED_SCALE)}
			onPressOut={() => springTo(1)}
			style={[style, { transform: [{ scale }] }]}
		/>
	);
}
