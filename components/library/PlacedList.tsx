import { Fragment, type ReactNode, startTransition, useRef, useState } from "react";
import {
	ScrollView,
	type ScrollViewProps,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import { READING_WIDTH, space } from "@/constants/layout";
import { textStyles } from "@/constants/type";
import { useKeptPlace } from "@/device/useKeptPlace";
import { screenfulsAround } from "@/domain/library/screenfuls";

/** For a first guess at what is in view. Too little is made up once it has been laid out. */
const USUAL = { characterWidth: 8.5, bars: 200 };
const SCREENS_AHEAD = 1.5;

type Props<Item> = ScrollViewProps & {
	items: Item[];
	/** The item to open at. Give the list a new key to go to another. */
	start: number;
	linesOf: (item: Item, charactersInLine: number) => number;
	/** One view for each item. */
	drawItem: (item: Item) => ReactNode;
	onInView: (items: Item[]) => void;
};

/**
 * Opens with one screenful, from `start` on, and adds more above and below as the reader nears them.
 * A recycling list has to lay out what precedes an item before it can go there.
 */
export default function PlacedList<Item>({
	items,
	start,
	linesOf,
	drawItem,
	onInView,
	...rest
}: Props<Item>) {
	const { width, height } = useWindowDimensions();
	const room = height - USUAL.bars;
	const [{ spans, opening }] = useState(() => {
		const characters = Math.min(width, READING_WIDTH) / USUAL.characterWidth;
		const sizes = items.map((item) => linesOf(item, characters));
		return screenfulsAround(sizes, start, room / textStyles.body.lineHeight);
	});
	const [{ first, last }, setDrawn] = useState({ first: opening, last: opening });
	const frame = useRef<View>(null);
	const scroller = useRef<ScrollView>(null);
	const screenfuls = useRef<(View | null)[]>([]);
	const keptPlace = useKeptPlace(scroller, first);

	const look = () => {
		const view = frame.current?.getBoundingClientRect();
		if (!view?.height) return;
		const isWithin = (
			node: Pick<View, "getBoundingClientRect"> | null | undefined,
			margin: number,
		) => {
			const box = node?.getBoundingClientRect();
			return box && box.bottom > view.top - margin && box.top < view.bottom + margin;
		};
		const inView = spans.flatMap(({ from, to }, index) => {
			const screenful = screenfuls.current[index];
			if (!isWithin(screenful, 0)) return [];
			return items
				.slice(from, to)
				.filter((_, row) => isWithin(screenful?.children[row], -space.sm));
		});
		if (inView.length > 0) onInView(inView);

		const isNear = (index: number) =>
			isWithin(screenfuls.current[index], SCREENS_AHEAD * view.height);
		const above = first > 0 && isNear(first);
		const below = last < spans.length - 1 && isNear(last);
		if (above || below)
			startTransition(() => setDrawn({ first: first - Number(above), last: last + Number(below) }));
	};

	return (
		<View ref={frame} style={styles.frame}>
			<ScrollView
				{...rest}
				{...keptPlace}
				ref={scroller}
				keyboardShouldPersistTaps="handled"
				automaticallyAdjustKeyboardInsets
				scrollEventThrottle={50}
				onScroll={look}
				onContentSizeChange={look}
				contentContainerStyle={styles.content}
			>
				{spans.slice(first, last + 1).map(({ from, to }, index) => (
					<View
						key={from}
						ref={(node) => {
							screenfuls.current[first + index] = node;
						}}
						collapsable={false}
						// Even the last paragraph can then stay at the top, where it opened.
						style={from === start && from > 0 && to === items.length && { minHeight: room }}
					>
						{items.slice(from, to).map((item, row) => (
							// biome-ignore lint/suspicious/noArrayIndexKey: a screenful's items never change
							<Fragment key={row}>{drawItem(item)}</Fragment>
						))}
					</View>
				))}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
	content: {
		width: "100%",
		maxWidth: READING_WIDTH,
		alignSelf: "center",
		paddingHorizontal: space.lg,
		paddingBottom: space.huge,
	},
});
