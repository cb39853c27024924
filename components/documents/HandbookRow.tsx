import Row from "@/components/ui/Row";
import { openDocumentLink } from "@/device/openDocumentLink";
import { documentOf, keptName } from "@/domain/documents/references";
import type { HandbookReference } from "@/domain/procedures/types";
import { attempt } from "@/hooks/attempt";
import { useKeptFiles } from "@/hooks/useKeptFiles";
import { procedureText as text } from "@/i18n/procedures";

export default function HandbookRow({ reference }: { reference: HandbookReference }) {
	const { book, section, page } = reference;
	const id = documentOf(reference);
	const absent = useKeptFiles()?.every(({ name }) => name !== keptName(id));
	const place = text.handbookPage(text.handbooks[book], page);
	return (
		<Row
			role="link"
			icon="library-outline"
			label={section}
			hint={absent ? `${place} · ${text.downloadToRead}` : place}
			onPress={() => attempt(() => openDocumentLink(id, page))}
		/>
	);
}
