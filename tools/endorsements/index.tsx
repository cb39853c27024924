import { useLocalSearchParams } from "expo-router";
import { useToolSelection } from "@/components/paperwork/useToolSelection";
import EmptyState from "@/components/ui/EmptyState";
import Loading from "@/components/ui/Loading";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import SplitView from "@/components/ui/SplitView";
import { listEndorsements } from "@/db/endorsements";
import { draftKind } from "@/domain/endorsements/drafts";
import { citing } from "@/domain/endorsements/rules";
import { useLibrary } from "@/hooks/useLibrary";
import { useRecords } from "@/hooks/useRecords";
import { endorsementText as text } from "@/i18n/endorsements";
import EndorsementForm from "./EndorsementForm";
import EndorsementList from "./EndorsementList";
import NewEndorsement from "./NewEndorsement";

export default function EndorsementsTool() {
	const { rule = "" } = useLocalSearchParams<{ rule?: string }>();
	const { selection, alone, leave } = useToolSelection();
	const { records, loaded } = useRecords(draftKind);
	const current = useLibrary(["endorsements"], listEndorsements);

	const formOf = (id: string, onDeleted: () => void) => {
		const shared = { current, onDeleted };
		const draft = records.find((record) => record.id === id);
		if (draft) return <EndorsementForm key={id} {...shared} id={id} first={draft.data} stored />;
		const template = current.find((endorsement) => endorsement.id === id);
		return template ? <NewEndorsement key={id} {...shared} template={template} /> : <NotFound />;
	};

	if (!loaded) return <Loading />;
	const asked = alone ?? citing(current, String(rule))?.id;
	if (asked) return formOf(asked, leave);
	return (
		<SplitView
			selection={selection}
			renderDetail={(id) => formOf(id, selection.close)}
			placeholder={
				<Page>
					<EmptyState icon="create-outline" title={text.choose} hint={text.chooseHint} />
				</Page>
			}
			list={
				<EndorsementList
					current={current}
					drafts={records}
					selection={selection}
					firstQuery={String(rule)}
				/>
			}
		/>
	);
}
