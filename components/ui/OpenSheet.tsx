import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { memo, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { READING_WIDTH, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { commonText } from "@/i18n/common";
import AppText from "./AppText";
import IconButton from "./IconButton";

export type SheetProps = {
	title: string;
	/** Out of sight already, so that taking it apart can wait until what is behind it has been painted. */
	leaving?: boolean;
	onClose: () => void;
	children: ReactNode;
};

function Panel({ title, onClose, children }: SheetProps) {
	const palette = usePalette();
	const { width, height } = useWindowDimensions();
	const { bottom } = useSafeAreaInsets();
	return (
		<BottomSheet
			enablePanDownToClose
			accessible={false}
			accessibilityRole="none"
			accessibilityLabel={null}
			maxDynamicContentSize={height * 0.88}
			animationConfigs={{ duration: 200 }}
			onClose={onClose}
			containerStyle={{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }}
			backgroundComponent={null}
			handleComponent={null}
			style={[styles.sheet, { backgroundColor: palette.page, borderColor: palette.border }]}
		>
			<BottomSheetScrollView keyboardShouldPersistTaps="handled">
				<View style={[styles.content, { paddingBottom: space.xxl + bottom }]}>
					<View style={[styles.handle, { backgroundColor: palette.muted }]} />
					<View style={styles.head}>
						<AppText role="heading" aria-level={2} variant="title" style={styles.title}>
							{title}
						</AppText>
						<IconButton icon="close" label={commonText.close} onPress={onClose} />
					</View>
					{children}
				</View>
			</BottomSheetScrollView>
		</BottomSheet>
	);
}

const StillPanel = memo(Panel, (_, { leaving }) => Boolean(leaving));

export default function OpenSheet(props: SheetProps) {
	const { title, leaving, onClose } = props;
	const palette = usePalette();
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			supportedOrientations={["portrait", "landscape"]}
			onRequestClose={onClose}
		>
			<GestureHandlerRootView
				style={[styles.scrim, { backgroundColor: palette.scrim }, leaving && styles.gone]}
			>
				<Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
				<StillPanel {...props} />
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	scrim: { flex: 1 },
	gone: { display: "none" },
	sheet: { borderWidth: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, overflow: "hidden" },
	content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.sm },
	handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2, marginBottom: -space.md },
	head: { flexDirection: "row", alignItems: "center", marginRight: -space.sm },
	title: { flex: 1 },
});
