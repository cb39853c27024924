import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import ProgressBar from "@/components/ui/ProgressBar";
import Row from "@/components/ui/Row";
import { space } from "@/constants/layout";
import type { ShelvedDocument } from "@/domain/documents/shelves";
import { formatBytes } from "@/domain/documents/storage";
import { deleteDownload, startDownload } from "@/hooks/downloads";
import { commonText } from "@/i18n/common";
import { documentText as text } from "@/i18n/documents";
import { cancelDownload, type Transfer, useDocumentStore } from "@/store/useDocumentStore";

type Props = { document: ShelvedDocument; online: boolean; onOpen?: () => void };

function describe({ offered, keptBytes, outdated }: ShelvedDocument, transfer?: Transfer): string {
	const size = formatBytes(offered?.sizeBytes ?? 0);
	if (transfer?.status === "downloading")
		return text.progress(formatBytes(transfer.receivedBytes), size);
	if (keptBytes !== null)
		return `${outdated ? text.outdated : text.ready} · ${formatBytes(keptBytes)}`;
	return offered ? size : text.lacking;
}

export default function DocumentRow({ document, online, onOpen }: Props) {
	const { id, title, offered, keptBytes, outdated } = document;
	const transfer = useDocumentStore(({ transfers }) => transfers[id]);
	const kept = keptBytes !== null;
	const running = transfer?.status === "downloading";
	const action = transfer ? commonText.retry : kept ? text.update : text.download;

	return (
		<View testID={`document-${id}`}>
			<Row
				role="link"
				icon={kept ? "document-text" : "document-outline"}
				label={title}
				hint={describe(document, transfer)}
				onPress={kept ? onOpen : undefined}
				actions={
					<View style={styles.actions}>
						{running && (
							<IconButton
								icon="close"
								label={text.named(commonText.cancel, title)}
								onPress={() => cancelDownload(id)}
							/>
						)}
						{!running && offered && (!kept || outdated) && (
							<Button
								look="quiet"
								label={action}
								aria-label={text.named(action, title)}
								disabled={!online}
								onPress={() => startDownload(id)}
							/>
						)}
						{!running && kept && (
							<IconButton
								icon="trash-outline"
								color="muted"
								label={text.named(commonText.delete, title)}
								onPress={() => deleteDownload(document)}
							/>
						)}
					</View>
				}
			/>
			{transfer && (
				<View style={styles.transfer}>
					{running ? (
						<ProgressBar
							label={text.downloading(title)}
							done={transfer.receivedBytes}
							total={offered?.sizeBytes ?? 0}
						/>
					) : (
						<AppText role="alert" variant="small" color="danger">
							{transfer.message}
						</AppText>
					)}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	actions: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
	transfer: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
