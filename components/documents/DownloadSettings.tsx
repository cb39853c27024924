import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { freeBytes } from "@/device/fileStore";
import { formatBytes } from "@/domain/documents/storage";
import { KEPT_FILES_KEY, useKeptFiles } from "@/hooks/useKeptFiles";
import { documentText } from "@/i18n/documents";

const text = documentText.storage;

export default function DownloadSettings() {
	const files = useKeptFiles() ?? [];
	const { data: free } = useQuery({
		queryKey: [...KEPT_FILES_KEY, "free"],
		queryFn: freeBytes,
		staleTime: 0,
	});
	return (
		<Section title={text.title}>
			<RowGroup>
				<Row
					role="link"
					label={text.used}
					hint={text.hint(files.length, typeof free === "number" ? formatBytes(free) : undefined)}
					value={formatBytes(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0))}
					onPress={() => router.push("/tool/documents")}
				/>
			</RowGroup>
		</Section>
	);
}
