import { setStringAsync } from "expo-clipboard";
import SaveBar from "@/components/paperwork/SaveBar";
import RuleChip from "@/components/routes/RuleChip";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import { formatDay } from "@/domain/dateText";
import { type Draft, draftKind, successorOf } from "@/domain/endorsements/drafts";
import { blanksOf, fillIn, takesInstructorLine } from "@/domain/endorsements/fill";
import type { Endorsement } from "@/domain/endorsements/types";
import { citationOf } from "@/domain/library/paths";
import { attempt } from "@/hooks/attempt";
import { useAutosave } from "@/hooks/useAutosave";
import { endorsementText as text } from "@/i18n/endorsements";
import { showNotice } from "@/store/useNoticeStore";
import { useSignerStore } from "@/store/useSignerStore";
import BlankField from "./BlankField";
import SignerFields from "./SignerFields";

type Props = {
	id: string;
	first: Draft;
	stored: boolean;
	/** Every endorsement of the circular in this build. */
	current: Endorsement[];
	onDeleted: () => void;
};

async function copy(wording: string): Promise<void> {
	if (!(await setStringAsync(wording))) throw new Error(text.copyRefused);
	showNotice({ message: text.copied });
}

export default function EndorsementForm({ id, first, stored, current, onDeleted }: Props) {
	const signer = useSignerStore();
	const record = useAutosave(draftKind, id, first, stored);
	const { template, fields } = record.data;
	const successor = successorOf(template, current);
	const shown = successor ?? template;
	const { runs, missing, finished } = fillIn(shown, fields, signer);
	const source = text.source(shown.revision, formatDay(shown.revisedOn));

	const fill = (key: string, value: string) =>
		record.change({ ...record.data, fields: { ...fields, [key]: value } });

	return (
		<Page>
			<Hero
				eyebrow={`${shown.id} · ${source}, ${text.page(shown.page)}`}
				title={shown.title}
				hint={shown.citation}
			>
				<Cluster>
					{shown.rules.map((rule) => (
						<RuleChip key={citationOf(rule)} link={rule} />
					))}
				</Cluster>
			</Hero>
			{!successor && <Banner tone="caution" message={text.superseded(template.revision)} />}
			{shown.id !== template.id && (
				<Banner message={text.renumbered(template.id, template.revision)} />
			)}
			{[shown.guidance, shown.note].filter(Boolean).map((advice) => (
				<Banner key={advice} message={advice} />
			))}
			<Section title={text.wording}>
				<Card>
					<AppText testID="wording">
						{runs.map((run, at) => (
							<AppText
								// biome-ignore lint/suspicious/noArrayIndexKey: a run is known only by its place
								key={at}
								variant={run.missing ? "strong" : "body"}
								color={run.missing ? "caution" : "text"}
							>
								{run.text}
							</AppText>
						))}
					</AppText>
				</Card>
			</Section>
			<Section title={text.fillIn}>
				{blanksOf(shown).map((blank) => (
					<BlankField
						key={blank.key}
						blank={blank}
						value={fields[blank.key] ?? ""}
						onChange={(value) => fill(blank.key, value)}
					/>
				))}
			</Section>
			{takesInstructorLine(shown) && <SignerFields signedOn={fields.signedOn} />}
			{!finished && <Banner tone="caution" message={text.missing(missing)} />}
			<SaveBar
				record={record}
				name={shown.title}
				deleteLabel={text.deleteDraft}
				onDeleted={onDeleted}
			>
				<Button
					look="primary"
					icon="copy-outline"
					label={text.copy}
					disabled={!finished}
					onPress={() => finished && attempt(() => copy(finished))}
				/>
			</SaveBar>
		</Page>
	);
}
