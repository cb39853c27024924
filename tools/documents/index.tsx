import { getDocumentAsync } from "expo-document-picker";
import { router } from "expo-router";
import { useState } from "react";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import EmptyState from "@/components/ui/EmptyState";
import ListHead from "@/components/ui/ListHead";
import Page from "@/components/ui/Page";
import RowGroup from "@/components/ui/RowGroup";
import SearchBox from "@/components/ui/SearchBox";
import Section from "@/components/ui/Section";
import { PICKED_ID } from "@/domain/documents/references";
import { hasEveryWord } from "@/domain/words";
import { attempt } from "@/hooks/attempt";
import { useDocuments } from "@/hooks/useDocuments";
import { documentText as text } from "@/i18n/documents";
import { useDocumentStore } from "@/store/useDocumentStore";
import DocumentRow from "./DocumentRow";
import ServerState from "./ServerState";
import SignInHint from "./SignInHint";

export { default as DocumentPage } from "./DocumentPage";

async function pickPdf(): Promise<void> {
	const [file] = (await getDocumentAsync({ type: "application/pdf" })).assets ?? [];
	if (!file) return;
	useDocumentStore.setState({ picked: { title: file.name.replace(/\.pdf$/i, ""), uri: file.uri } });
	router.push(`/document/${PICKED_ID}`);
}

export default function DocumentsTool() {
	const [query, setQuery] = useState("");
	const [onlyKept, setOnlyKept] = useState(false);
	const state = useDocuments();
	const { documents, online, signedIn, listing, listError } = state;

	const pool = documents?.filter(({ keptBytes }) => !onlyKept || keptBytes !== null) ?? [];
	const shown = pool.filter(({ id, title, shelf }) =>
		hasEveryWord(`${id} ${shelf} ${title}`, query),
	);
	// A shelf with nothing to download or read goes last.
	const stocked = shown.filter(({ offered, keptBytes }) => offered || keptBytes !== null);
	const shelves = [...new Set([...stocked, ...shown].map(({ shelf }) => shelf))];
	return (
		<>
			<ListHead>
				<SearchBox label={text.search} value={query} onChangeText={setQuery} />
				<Cluster>
					<Chip label={text.onlyKept} active={onlyKept} onPress={() => setOnlyKept(!onlyKept)} />
					<Chip icon="folder-open-outline" label={text.pick} onPress={() => attempt(pickPdf)} />
				</Cluster>
			</ListHead>
			<Page>
				<ServerState {...state} />
				{online && !listing && !listError && !signedIn && <SignInHint />}
				{shelves.map((shelf) => (
					<Section key={shelf} title={shelf}>
						<RowGroup>
							{shown
								.filter((document) => document.shelf === shelf)
								.map((document) => (
									<DocumentRow
										key={document.id}
										document={document}
										online={online}
										onOpen={() => router.push(`/document/${document.id}`)}
									/>
								))}
						</RowGroup>
					</Section>
				))}
				{documents && !listing && pool.length === 0 && (
					<EmptyState icon="download-outline" title={text.noneKept} hint={text.noneKeptHint} />
				)}
				{pool.length > 0 && shown.length === 0 && (
					<EmptyState icon="search-outline" title={text.noMatch} hint={text.noMatchHint} />
				)}
			</Page>
		</>
	);
}
