import { router, Stack } from "expo-router";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ListHead from "@/components/ui/ListHead";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import { handbookOf, PICKED_ID } from "@/domain/documents/references";
import { useDocuments } from "@/hooks/useDocuments";
import { documentText as text } from "@/i18n/documents";
import { procedureText } from "@/i18n/procedures";
import { useDocumentStore } from "@/store/useDocumentStore";
import DownloadFirst from "./DownloadFirst";
import Viewer from "./Viewer";

/** A handbook is named from its id, which needs neither the server nor a download. */
function handbookTitle(id: string): string | undefined {
	const handbook = handbookOf(id);
	return handbook && text.handbook(procedureText.handbooks[handbook.book], handbook.chapter);
}

export default function DocumentPage({ id, page }: { id: string; page?: string }) {
	const state = useDocuments();
	const picked = useDocumentStore((store) => (id === PICKED_ID ? store.picked : undefined));
	const document = state.documents?.find((candidate) => candidate.id === id);
	const title = picked?.title ?? handbookTitle(id) ?? document?.title ?? text.document;
	const showList = () => router.dismissTo("/tool/documents");

	function content() {
		if (picked) return <Viewer key={picked.uri} id={id} title={title} uri={picked.uri} />;
		if (id === PICKED_ID) {
			return (
				<Page>
					<EmptyState icon="folder-open-outline" title={text.viewer.pickAgain}>
						<Button look="primary" label={text.viewer.allDocuments} onPress={showList} />
					</EmptyState>
				</Page>
			);
		}
		if (!state.documents) return <Loading />;
		if (!document || document.keptBytes === null)
			return <DownloadFirst document={document} page={page} state={state} />;
		return (
			<>
				{document.outdated && (
					<ListHead>
						<Banner tone="caution" message={text.outdated}>
							<Button look="quiet" label={text.viewer.allDocuments} onPress={showList} />
						</Banner>
					</ListHead>
				)}
				<Viewer
					key={`${id} ${page} ${document.keptSha256}`}
					id={id}
					title={title}
					sha256={document.keptSha256}
					firstPage={page}
				/>
			</>
		);
	}

	return (
		<>
			<Stack.Screen options={{ title }} />
			{content()}
		</>
	);
}
