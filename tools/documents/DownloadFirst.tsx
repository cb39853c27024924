import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import RowGroup from "@/components/ui/RowGroup";
import type { ShelvedDocument } from "@/domain/documents/shelves";
import type { Documents } from "@/hooks/useDocuments";
import { documentText as text } from "@/i18n/documents";
import { procedureText } from "@/i18n/procedures";
import DocumentRow from "./DocumentRow";
import ServerState from "./ServerState";
import SignInHint from "./SignInHint";

type Props = { document: ShelvedDocument | undefined; page?: string; state: Documents };

/** Stands in the viewer's place until the document is on the device. */
export default function DownloadFirst({ document, page, state }: Props) {
	const answered = state.online && !state.listing && !state.listError;
	return (
		<Page>
			{answered && !document?.offered ? (
				<EmptyState icon="cloud-offline-outline" title={text.lacking} hint={text.lackingHint} />
			) : (
				<EmptyState
					icon="download-outline"
					title={procedureText.downloadToRead}
					hint={text.downloadHint(page)}
				/>
			)}
			<ServerState {...state} />
			{answered && !document && !state.signedIn && <SignInHint />}
			{document?.offered && (
				<RowGroup>
					<DocumentRow document={document} online={state.online} />
				</RowGroup>
			)}
		</Page>
	);
}
