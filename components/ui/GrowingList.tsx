import { Fragment, type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { READING_WIDTH, space } from "@/constants/layout";

/** For a first guess at the cards in view. Too few are made up once they have been measured. */
const USUAL = { card: 105, aboveAndBelow: 330 };

type Props<Item> = ScrollViewProps & {
	items: Item[];
	drawItem: (item: Item) => ReactNode;
	/** When this changes, the list starts again from its top. */
	listKey: string;
};

/**
 * Cards that are added as the end comes near. A `CardList` measures its rows in several passes for each
 * change; this draws one screenful in one pass, and suits a list of hundreds that is filtered often.
 */
export default function GrowingList<Item>({
	items,
	drawItem,
	listKey,
	children,
	...rest
}: Props<Item>) {
	const { height } = useWindowDimensions();
	const { bottom } = useSafeAreaInsets();
	const screenful = Math.max(3, Math.ceil((height - USUAL.aboveAndBelow) / USUAL.card));
	const [grown, setGrown] = useState({ listKey, extra: 0 });
	if (grown.listKey !== listKey) setGrown({ listKey, extra: 0 });
	const count = screenful + grown.extra;
	const scroller = useRef<ScrollView>(null);
	const measured = useRef({ offset: 0, view: 0, content: Number.POSITIVE_INFINITY });

	// biome-ignore lint/correctness/useExhaustiveDependencies: the key is the occasion
	useEffect(() => {
		if (measured.current.offset > 0) scroller.current?.scrollTo({ y: 0, animated: false });
		measured.current.offset = 0;
	}, [listKey]);

	const note = (change: Partial<typeof measured.current>) => {
		const { offset, view, content } = Object.assign(measured.current, change);
		const wanted = offset > 0 ? offset + 3 * view : view + space.huge + bottom;
		if (content <= wanted && count < items.length)
			setGrown({ listKey, extra: grown.extra + screenful });
	};

	return (
		<ScrollView
			{...rest}
			ref={scroller}
			keyboardShouldPersistTaps="handled"
			automaticallyAdjustKeyboardInsets
			scrollEventThrottle={50}
			onLayout={({ nativeEvent }) => note({ view: nativeEvent.layout.height })}
			onContentSizeChange={(_, content) => note({ content })}
			onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
			contentContainerStyle={[styles.cards, { paddingBottom: space.huge + bottom }]}
		>
			{items.slice(0, count).map((item, index) => (
				// biome-ignore lint/suspicious/noArrayIndexKey: a card is refilled when the items change, where a new key would build it again
				<Fragment key={index}>{drawItem(item)}</Fragment>
			))}
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	cards: {
		width: "100%",
		maxWidth: READING_WIDTH,
		alignSelf: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
	},
});
