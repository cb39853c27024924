import { useState } from "react";
import { Image, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import { space } from "@/constants/layout";
import { pictureFile } from "@/device/pictureFiles";
import type { Picture } from "@/domain/procedures/pictures";
import { usePalette } from "@/hooks/usePalette";
import { commonText } from "@/i18n/common";
import { procedureText as text } from "@/i18n/procedures";

const MAX_ZOOM = 4;
const BAR_ROOM = 120;

export default function PictureZoom({
	name,
	picture,
	onClose,
}: {
	name: string;
	picture: Picture;
	onClose: () => void;
}) {
	const screen = useWindowDimensions();
	const { top } = useSafeAreaInsets();
	const palette = usePalette();
	const [zoom, setZoom] = useState(1);
	const scale =
		zoom * Math.min(screen.width / picture.width, (screen.height - BAR_ROOM) / picture.height);
	return (
		<Modal
			aria-label={picture.caption}
			supportedOrientations={["portrait", "landscape"]}
			onRequestClose={onClose}
		>
			<View style={{ flex: 1, paddingTop: top, backgroundColor: palette.page }}>
				<View style={styles.bar}>
					<AppText variant="label" numberOfLines={2} style={styles.caption}>
						{picture.caption}
					</AppText>
					<IconButton
						icon="remove"
						label={text.zoomOut}
						disabled={zoom === 1}
						onPress={() => setZoom(zoom - 1)}
					/>
					<IconButton
						icon="add"
						label={text.zoomIn}
						disabled={zoom === MAX_ZOOM}
						onPress={() => setZoom(zoom + 1)}
					/>
					<IconButton icon="close" label={commonText.close} onPress={onClose} />
				</View>
				<ScrollView maximumZoomScale={MAX_ZOOM} contentContainerStyle={styles.centered}>
					<ScrollView
						horizontal
						tabIndex={0}
						style={styles.row}
						contentContainerStyle={styles.centered}
					>
						<Image
							aria-label={picture.caption}
							source={pictureFile(name)}
							style={{
								width: picture.width * scale,
								height: picture.height * scale,
								backgroundColor: "white",
							}}
						/>
					</ScrollView>
				</ScrollView>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", padding: space.sm, paddingLeft: space.lg },
	caption: { flex: 1 },
	row: { flexGrow: 0 },
	centered: { flexGrow: 1, justifyContent: "center" },
});
