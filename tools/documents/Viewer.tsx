import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ListHead from "@/components/ui/ListHead";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import type { LocalFile } from "@/device/localFile";
import { findPage, type Pagination } from "@/domain/documents/pages";
import { fileName } from "@/domain/print/files";
import { attempt } from "@/hooks/attempt";
import { useLocalFile } from "@/hooks/useLocalFile";
import { usePalette } from "@/hooks/usePalette";
import { documentText } from "@/i18n/documents";
import PdfCanvas from "./PdfCanvas";
import ViewerBar from "./ViewerBar";

const text = documentText.viewer;
const SLICE = 8192;

/** Only this web view lets an installed app's page import pdf.js from the files beside it. */
const WEB_VIEW = { useExpoDOMWebView: false, scrollEnabled: false, style: { flex: 1 } };

/** Bytes reach a DOM component only as text. */
async function readAsBase64(file: LocalFile, begin: number, end: number): Promise<string> {
	const bytes = await file.read(begin, end);
	let binary = "";
	for (let at = 0; at < bytes.length; at += SLICE)
		binary += String.fromCharCode(...bytes.subarray(at, at + SLICE));
	return btoa(binary);
}

type Props = { id: string; title: string; uri?: string; sha256?: string; firstPage?: string };

export default function Viewer({ id, title, uri, sha256, firstPage }: Props) {
	const { file, failed } = useLocalFile(id, uri, sha256);
	const palette = usePalette();
	const { bottom } = useSafeAreaInsets();
	const [pagination, setPagination] = useState<Pagination>();
	const [place, setPlace] = useState<{ page: number; missing?: string }>();
	const [zoom, setZoom] = useState(1);
	const [unreadable, setUnreadable] = useState(false);

	const goTo = (wanted: string, within: Pagination) => {
		const page = findPage(wanted, id, within);
		setPlace((before) => (page ? { page } : { page: before?.page ?? 1, missing: wanted }));
	};
	const share = () => attempt(async () => file?.share(fileName(title, "pdf"), "application/pdf"));

	if (failed || unreadable || file?.sizeBytes === 0) {
		return (
			<Page>
				<EmptyState icon="alert-circle-outline" title={text.unreadable} hint={text.unreadableHint}>
					{file && <Button icon="share-outline" label={text.openElsewhere} onPress={share} />}
				</EmptyState>
			</Page>
		);
	}
	if (!file) return <Loading />;
	return (
		<>
			<ViewerBar
				page={place?.page}
				pagination={pagination}
				zoom={zoom}
				onGoTo={(wanted) => pagination && goTo(wanted, pagination)}
				onZoom={setZoom}
				onShare={share}
			/>
			{place?.missing && (
				<ListHead>
					<Banner tone="caution" message={text.noSuchPage(place.missing)} />
				</ListHead>
			)}
			<View style={[styles.sheet, { backgroundColor: palette.chip, marginBottom: bottom }]}>
				<PdfCanvas
					dom={WEB_VIEW}
					sizeBytes={file.sizeBytes}
					page={place?.page ?? null}
					zoom={zoom}
					label={title}
					read={(begin, end) => readAsBase64(file, begin, end)}
					onOpened={async (opened) => {
						setPagination(opened);
						// The system may restart a web view; the reader then stays where they were.
						if (!place) goTo(firstPage || "1", opened);
					}}
					onFailed={async () => setUnreadable(true)}
				/>
				{!pagination && (
					<View style={StyleSheet.absoluteFill}>
						<Loading />
					</View>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({ sheet: { flex: 1 } });
