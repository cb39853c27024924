import type { ReactNode } from "react";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { bookmarkRecord } from "@/domain/library/bookmarks";
import { readingLists } from "@/domain/library/readingLists";
import { type Certificate, certificates } from "@/domain/school";
import { useContents } from "@/hooks/useLibrary";
import { useRecords } from "@/hooks/useRecords";
import { commonText } from "@/i18n/common";
import { readerText } from "@/i18n/reader";
import BookmarkButton from "./BookmarkButton";
import EditionBanner from "./EditionBanner";
import NoteShortcuts from "./NoteShortcuts";

type Props = {
	onOpen: (id: string) => void;
	onBrowse: (id: string) => void;
	onReadingList: (certificate: Certificate) => void;
	children?: ReactNode;
};

const ROOTS = { "14 CFR": "cfr-14", "49 CFR": "cfr-49", AIM: "aim", PCG: "pcg" } as const;

export default function LibraryHome({ onOpen, onBrowse, onReadingList, children }: Props) {
	const roots = useContents();
	const { records: bookmarks } = useRecords(bookmarkRecord);
	const isThere = (id: string) => roots.some((root) => root.id === id);
	const absent = Object.keys(ROOTS).filter((id) => !isThere(id));
	const first = Object.entries(ROOTS).find(([id]) => isThere(id))?.[1];
	return (
		<Page>
			{first && <EditionBanner source={first} />}
			{absent.length > 0 && (
				<Banner
					tone="caution"
					message={first ? readerText.absentSource(absent.join(", ")) : readerText.absent}
				/>
			)}
			{children}
			{first && (
				<Section title={readerText.browse} hint={readerText.browseHint}>
					<RowGroup>
						{roots.map(({ id, title }) => (
							<Row
								key={id}
								icon="book-outline"
								label={title}
								hint={id.endsWith("CFR") ? id : undefined}
								onPress={() => onBrowse(id)}
							/>
						))}
					</RowGroup>
				</Section>
			)}
			<Section title={readerText.bookmarks}>
				{bookmarks.length === 0 ? (
					<AppText variant="small" color="muted">
						{readerText.noBookmarks}
					</AppText>
				) : (
					<RowGroup>
						{bookmarks.map(({ id, data: { title } }) => (
							<Row
								key={id}
								label={title}
								hint={id}
								onPress={() => onOpen(id)}
								actions={<BookmarkButton id={id} title={title} />}
							/>
						))}
					</RowGroup>
				)}
			</Section>
			{first && (
				<Section title={readerText.readingLists} hint={readerText.readingListsHint}>
					<RowGroup>
						{certificates.map((certificate) => (
							<Row
								key={certificate}
								icon="school-outline"
								label={commonText.certificates[certificate]}
								hint={readerText.sections(readingLists[certificate].length)}
								onPress={() => onReadingList(certificate)}
							/>
						))}
					</RowGroup>
				</Section>
			)}
			{!first && <NoteShortcuts onOpen={onOpen} />}
		</Page>
	);
}
