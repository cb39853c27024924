import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useState } from "react";
import { StyleSheet, View } from "react-native";
import CardList from "@/components/ui/CardList";

type Props<Item> = FlashListProps<Item> & {
	list: RefObject<FlashListRef<Item> | null>;
	/** The item to open at. */
	start?: number;
};

/** Each batch of the first screenful costs a layout, and the default batch is two rows. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

/** A list that is shown once it stands at `start`. The list's own `initialScrollIndex` leaves gaps between rows. */
export default function PlacedList<Item>({ list, start, ...props }: Props<Item>) {
	const [placed, setPlaced] = useState(start === undefined);

	const place = async () => {
		if (start !== undefined) await list.current?.scrollToIndex({ index: start, animated: false });
		setPlaced(true);
	};

	return (
		<View style={[styles.place, !placed && styles.unseen]}>
			<CardList {...props} ref={list} overrideProps={FIRST_BATCH} onLoad={place} />
		</View>
	);
}

const styles = StyleSheet.create({ place: { flex: 1 }, unseen: { opacity: 0 } });
