import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Cluster from "@/components/ui/Cluster";
import IconButton from "@/components/ui/IconButton";
import InputFrame from "@/components/ui/InputFrame";
import { space } from "@/constants/layout";
import type { Pagination } from "@/domain/documents/pages";
import { documentText } from "@/i18n/documents";

const text = documentText.viewer;
const ZOOM = { least: 0.5, most: 4, step: 0.5 };

type Props = {
	page?: number;
	pagination?: Pagination;
	zoom: number;
	onGoTo: (page: string) => void;
	onZoom: (zoom: number) => void;
	onShare: () => void;
};

export default function ViewerBar({ page = 0, pagination, zoom, onGoTo, onZoom, onShare }: Props) {
	const [typed, setTyped] = useState<string>();
	const count = pagination?.count ?? 0;

	const submit = () => {
		if (typed?.trim()) onGoTo(typed);
		setTyped(undefined);
	};

	return (
		<Cluster style={styles.bar}>
			<View style={styles.group}>
				<IconButton
					icon="chevron-back"
					label={text.previous}
					disabled={page <= 1}
					onPress={() => onGoTo(String(page - 1))}
				/>
				<View style={styles.field}>
					<InputFrame
						aria-label={text.goTo}
						value={typed ?? String(page || "")}
						keyboardType="numbers-and-punctuation"
						enterKeyHint="go"
						autoCapitalize="none"
						autoCorrect={false}
						maxLength={10}
						selectTextOnFocus
						onChangeText={setTyped}
						onBlur={submit}
					/>
				</View>
				{count > 0 && (
					<AppText variant="small" color="muted">
						{text.of(count)}
					</AppText>
				)}
				<IconButton
					icon="chevron-forward"
					label={text.next}
					disabled={page >= count}
					onPress={() => onGoTo(String(page + 1))}
				/>
			</View>
			<View style={styles.tools}>
				<IconButton
					icon="remove"
					label={text.zoomOut}
					disabled={zoom <= ZOOM.least}
					onPress={() => onZoom(zoom - ZOOM.step)}
				/>
				<IconButton
					icon="add"
					label={text.zoomIn}
					disabled={zoom >= ZOOM.most}
					onPress={() => onZoom(zoom + ZOOM.step)}
				/>
				<IconButton icon="share-outline" label={text.openElsewhere} onPress={onShare} />
			</View>
		</Cluster>
	);
}

const styles = StyleSheet.create({
	bar: { justifyContent: "center", padding: space.xs },
	group: { flexDirection: "row", alignItems: "center", gap: space.xs },
	field: { width: 72 },
	tools: { flexDirection: "row" },
});
