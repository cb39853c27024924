import { createContext, memo, type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { space } from "@/constants/layout";
import { useSteadyHandler } from "@/device/useSteadyHandler";
import AppText from "./AppText";

const TRIGGER = 48;
const TRAVEL = 120;

type Props = {
	/** What a swipe does; it shows behind the row as that slides away. */
	label: string;
	onSwipe: () => void;
	onDragChange: (dragging: boolean) => void;
	children: ReactNode;
};

const Content = createContext<ReactNode>(null);

function ContentSlot() {
	return useContext(Content);
}

const Track = memo(function Track({ label, onSwipe, onDragChange }: Omit<Props, "children">) {
	const shift = useSharedValue(0);
	const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

	const [pan] = useState(() =>
		Gesture.Pan()
			.runOnJS(true)
			.activeOffsetX([-12, 12])
			.failOffsetY([-12, 12])
			.onStart(() => onDragChange(true))
			.onUpdate(({ translationX }) => shift.set(Math.max(-TRAVEL, Math.min(TRAVEL, translationX))))
			.onEnd(({ translationX }, completed) => {
				if (completed && Math.abs(translationX) > TRIGGER) onSwipe();
				shift.set(withTiming(0, { duration: 160 }));
				setTimeout(() => onDragChange(false), 50);
			}),
	);

	const hint = (
		<AppText variant="label" color="accent">
			{label}
		</AppText>
	);
	return (
		<GestureHandlerRootView style={styles.root}>
			<View aria-hidden style={styles.behind}>
				{hint}
				{hint}
			</View>
			<GestureDetector gesture={pan} touchAction="pan-y">
				<Animated.View style={sliding}>
					<ContentSlot />
				</Animated.View>
			</GestureDetector>
		</GestureHandlerRootView>
	);
});

/**
 * A row that can be swiped to either side, and then springs back. A list refills its rows on every
 * filter tap and updating a gesture is slow, so the content goes past the track by context.
 */
export default function Swipe({ label, onSwipe, onDragChange, children }: Props) {
	const swipe = useSteadyHandler(onSwipe);
	const dragChange = useSteadyHandler(onDragChange);
	return (
		<Content value={children}>
			<Track label={label} onSwipe={swipe} onDragChange={dragChange} />
		</Content>
	);
}

const styles = StyleSheet.create({
	root: { overflow: "hidden" },
	behind: {
		position: "absolute",
		inset: 0,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		padding: space.md,
	},
});
