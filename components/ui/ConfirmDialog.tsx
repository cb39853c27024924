import { useEffect } from "react";
import { Alert, Modal, Platform, StyleSheet, View } from "react-native";
import { corner, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { commonText } from "@/i18n/common";
import { useConfirmStore } from "@/store/useConfirmStore";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import Cluster from "./Cluster";

/** iOS drops a modal that opens over a sheet or a closing file picker. Its alert has a window of its own. */
const SYSTEM_ALERT = Platform.OS === "ios";

/** Draws the question that `askToConfirm` is asking. */
export default function ConfirmDialog() {
	const palette = usePalette();
	const asking = useConfirmStore((state) => state.asking);
	const cancelLabel = asking?.cancelLabel ?? commonText.cancel;

	useEffect(() => {
		if (!asking || !SYSTEM_ALERT) return;
		const { title, message, confirmLabel, destructive, answer } = asking;
		Alert.alert(title, message, [
			{ text: cancelLabel, style: "cancel", onPress: () => answer(false) },
			{
				text: confirmLabel,
				style: destructive ? "destructive" : "default",
				onPress: () => answer(true),
			},
		]);
	}, [asking, cancelLabel]);

	if (!asking || SYSTEM_ALERT) return null;
	const { title, message, confirmLabel, destructive, answer } = asking;
	return (
		<Modal
			transparent
			statusBarTranslucent
			aria-label={title}
			supportedOrientations={["portrait", "landscape"]}
			onRequestClose={() => answer(false)}
		>
			<View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
				<Card style={[styles.dialog, { backgroundColor: palette.page }]}>
					<AppText role="heading" aria-level={2} variant="heading">
						{title}
					</AppText>
					{message ? <AppText color="muted">{message}</AppText> : null}
					<Cluster style={styles.buttons}>
						<Button label={cancelLabel} onPress={() => answer(false)} />
						<Button
							label={confirmLabel}
							look={destructive ? "danger" : "primary"}
							onPress={() => answer(true)}
						/>
					</Cluster>
				</Card>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	scrim: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.xxl },
	dialog: { width: "100%", maxWidth: 420, borderRadius: corner.panel, padding: space.xxl },
	buttons: { justifyContent: "flex-end", marginTop: space.sm },
});
