import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import type { Selection } from "@/hooks/useSelection";
import { commonText } from "@/i18n/common";
import Button from "./Button";
import WhenReady from "./WhenReady";

type Props = {
	selection: Selection;
	list: ReactNode;
	renderDetail: (id: string) => ReactNode;
	/** Shown beside the list while nothing is open. */
	placeholder: ReactNode;
};

/** List and detail side by side. Turned to a narrow window, what was open stays open, over the list. */
export default function SplitView({
	selection: { id, wide, close },
	list,
	renderDetail,
	placeholder,
}: Props) {
	const palette = usePalette();
	const covering = !wide && id !== undefined;

	useFocusEffect(() => {
		if (!covering || Platform.OS !== "android") return;
		return BackHandler.addEventListener("hardwareBackPress", () => {
			close();
			return true;
		}).remove;
	});

	return (
		<View style={styles.split}>
			<View
				style={[
					wide ? styles.list : styles.pane,
					covering && styles.hidden,
					{ borderColor: palette.border },
				]}
			>
				{list}
			</View>
			{(wide || covering) && (
				<View style={styles.pane}>
					{covering && (
						<Button
							look="quiet"
							icon="chevron-back"
							label={commonText.backToList}
							onPress={close}
							style={styles.back}
						/>
					)}
					<WhenReady>{id === undefined ? placeholder : renderDetail(id)}</WhenReady>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	split: { flex: 1, flexDirection: "row" },
	list: { width: "40%", minWidth: 400, maxWidth: 480, borderRightWidth: 1 },
	pane: { flex: 1 },
	hidden: { display: "none" },
	back: { alignSelf: "flex-start", marginLeft: space.sm },
});
