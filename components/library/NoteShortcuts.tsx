import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { readingLists } from "@/domain/library/readingLists";
import { useNotes } from "@/hooks/useNotes";
import { notesText } from "@/i18n/notes";

const SHOWN = new Set(["14 CFR 1.1", ...Object.values(readingLists).flat()]);

/** What there is to browse in a build without sources: the definitions and the reading lists' notes. */
export default function NoteShortcuts({ onOpen }: { onOpen: (id: string) => void }) {
	const notes = useNotes()
		.filter(({ id }) => SHOWN.has(id))
		.sort((a, b) => a.id.localeCompare(b.id, "en", { numeric: true }));
	return (
		<Section title={notesText.list} hint={notesText.listHint}>
			<RowGroup>
				{notes.map(({ id, title }) => (
					<Row key={id} label={title} hint={id} onPress={() => onOpen(id)} />
				))}
			</RowGroup>
		</Section>
	);
}
