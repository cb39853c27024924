import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import { space } from "@/constants/layout";
import { readingLists } from "@/domain/library/readingLists";
import type { Certificate } from "@/domain/school";
import { useEntries } from "@/hooks/useLibrary";
import { commonText } from "@/i18n/common";
import { readerText } from "@/i18n/reader";
import EntryList from "./EntryList";

type Props = { certificate: Certificate; selectedId?: string; onOpen: (id: string) => void };

export default function ReadingList({ certificate, selectedId, onOpen }: Props) {
	const entries = useEntries(readingLists[certificate]).map((entry) => ({
		...entry,
		headings: [],
	}));
	const head = (
		<AppText role="heading" aria-level={2} variant="title" style={styles.title}>
			{readerText.readingList(commonText.certificates[certificate])}
		</AppText>
	);
	return (
		<EntryList
			entries={entries}
			head={head}
			selectedId={selectedId}
			onOpen={({ id }) => onOpen(id)}
		/>
	);
}

const styles = StyleSheet.create({ title: { paddingBottom: space.md } });
