import { router } from "expo-router";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { useContents } from "@/hooks/useLibrary";
import { useNote } from "@/hooks/useNotes";
import { readerText } from "@/i18n/reader";
import NotePage from "./NotePage";

export default function MissingSection({ id }: { id: string }) {
	const roots = useContents();
	const note = useNote(id);
	const absent =
		/^(14 CFR|49 CFR|AIM|PCG)/.test(id) && !roots.some((root) => id.startsWith(root.id));
	if (absent && note) return <NotePage note={note} />;
	return (
		<Page>
			<EmptyState
				icon="book-outline"
				title={absent ? readerText.noText : readerText.unknown(id)}
				hint={absent ? readerText.absent : readerText.unknownHint}
			>
				<Button label={readerText.openSearch} onPress={() => router.dismissTo("/library")} />
			</EmptyState>
		</Page>
	);
}
