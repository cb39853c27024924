import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { space } from "@/constants/layout";
import type { Neighbours } from "@/db/sections";
import { usePalette } from "@/hooks/usePalette";
import { readerText } from "@/i18n/reader";
import { sectionRoute } from "./sectionRoute";

type Props = Neighbours & { parent?: string; onOpen: (id: string) => void };

export default function NeighbourBar({ previous, next, parent, onOpen }: Props) {
	return (
		<View style={[styles.bar, { borderColor: usePalette().border }]}>
			<IconButton
				icon="chevron-back"
				label={readerText.previous(previous?.id)}
				disabled={!previous}
				onPress={() => previous && onOpen(previous.id)}
			/>
			{parent && (
				<Button
					look="quiet"
					icon="list-outline"
					label={readerText.contentsOf(parent)}
					onPress={() => router.push(sectionRoute({ id: parent }))}
				/>
			)}
			<IconButton
				icon="chevron-forward"
				label={readerText.next(next?.id)}
				disabled={!next}
				onPress={() => next && onOpen(next.id)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingHorizontal: space.sm,
		borderTopWidth: 1,
	},
});
