import { useState } from "react";
import { Animated, Pressable, type ViewProps } from "react-native";
import { PRESSED_SCALE } from "@/constants/layout";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type SpringPressableProps = Pick<
	ViewProps,
	| "style"
	| "children"
	| "role"
	| "testID"
	| "aria-label"
	| "aria-checked"
	| "aria-selected"
	| "aria-expanded"
> & {
	disabled?: boolean;
	onPress?: () => void;
	onLongPress?: () => void;
};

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
