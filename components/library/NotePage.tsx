import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import type { ShownNote } from "@/domain/notes/types";
import { useKeyTerms } from "@/hooks/useNotes";
import { notesText } from "@/i18n/notes";
import { readerText } from "@/i18n/reader";
import StudyNoteCard from "./StudyNoteCard";

/** What stands in for a section in a build without its source. */
export default function NotePage({ note: { id, title } }: { note: ShownNote }) {
	const keyTerms = useKeyTerms(id);
	return (
		<Page>
			<Banner tone="caution" message={readerText.absent} />
			<AppText role="heading" aria-level={2} variant="title">
				{`${id} · ${title}`}
			</AppText>
			<StudyNoteCard id={id} />
			{keyTerms.length > 0 && (
				<Section title={notesText.keyTerms} hint={notesText.keyTermsHint}>
					<RowGroup>
						{keyTerms.map(({ term, definition }) => (
							<Row key={term} label={term} hint={definition} />
						))}
					</RowGroup>
				</Section>
			)}
		</Page>
	);
}
