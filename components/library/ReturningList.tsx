import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type RefObject, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import CardList from "@/components/ui/CardList";

type Props<Item> = FlashListProps<Item> & { list: RefObject<FlashListRef<Item> | null> };

/** Each batch of the first screenful costs a layout, and the default batch is two rows. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

/**
 * A list that comes back to the same line. A browser takes a covered screen out of the layout, which
 * makes a list measure its rows as empty, so there it is drawn afresh and scrolled back.
 */
export default function ReturningList<Item>({ list, ...props }: Props<Item>) {
	const covered = !useIsFocused() && Platform.OS === "web";
	const [returned, setReturned] = useState(false);
	const [closedUp, setClosedUp] = useState(false);
	const spot = useRef<{ index: number; viewOffset: number }>(undefined);
	const settled = useRef<FlashListRef<Item>>(null);
	if (covered && !returned) setReturned(true);

	const noteSpot = () => {
		const rows = list.current;
		if (!rows || (returned && rows !== settled.current)) return;
		const index = Math.max(0, rows.getFirstVisibleIndex());
		const top = (rows.getLayout(index)?.y ?? 0) + rows.getFirstItemOffset();
		spot.current = { index, viewOffset: rows.getAbsoluteLastScrollOffset() - top };
	};
	// FlashList 2.0 moves the rows up to its initial one without those after it, which leaves a gap or
	// an overlap there. It lays out again from any row that it takes for unmeasured.
	const closeUp = () => {
		const index = props.initialScrollIndex;
		const row = index ? list.current?.getLayout(index) : undefined;
		if (!row) return;
		row.isHeightMeasured = false;
		setClosedUp(true);
	};
	const restore = async () => {
		if (!returned) {
			closeUp();
			return noteSpot();
		}
		if (spot.current) await list.current?.scrollToIndex({ ...spot.current, animated: false });
		settled.current = list.current;
	};

	if (covered) return <View style={styles.place} />;
	return (
		<CardList
			{...props}
			ref={list}
			extraData={closedUp}
			overrideProps={FIRST_BATCH}
			initialScrollIndex={returned ? undefined : props.initialScrollIndex}
			onLoad={restore}
			onScroll={noteSpot}
		/>
	);
}

const styles = StyleSheet.create({ place: { flex: 1 } });
