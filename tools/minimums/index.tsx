import Button from "@/components/ui/Button";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { listFields } from "@/domain/calculators/form";
import { formatDay } from "@/domain/dateText";
import { formatMeasure } from "@/domain/minimums/check";
import {
	MINIMUMS_ID,
	minimumFields,
	type PersonalMinimums,
	personalMinimums,
} from "@/domain/minimums/minimums";
import { useRecords } from "@/hooks/useRecords";
import { minimumsText as text } from "@/i18n/minimums";
import { type MinimumsDraft, useFormDrafts } from "@/store/useFormDrafts";
import MinimumsForm from "./MinimumsForm";
import TodayCheck from "./TodayCheck";

const setDraft = (minimums?: MinimumsDraft) => useFormDrafts.setState({ minimums });

export default function PersonalMinimumsTool() {
	const { records, loaded, save } = useRecords(personalMinimums);
	const draft = useFormDrafts(({ minimums }) => minimums);
	const editing = draft !== undefined;
	const stored = records.find(({ id }) => id === MINIMUMS_ID);

	const saveMinimums = async (minimums: PersonalMinimums) => {
		if (await save(MINIMUMS_ID, minimums)) setDraft(undefined);
	};

	if (!loaded) return <Loading />;
	return (
		<Page>
			<Section
				title={text.mine}
				hint={stored ? text.updated(formatDay(stored.updatedAt)) : text.unset}
				action={stored && !editing && <Button label={text.edit} onPress={() => setDraft({})} />}
			>
				{stored && !editing && (
					<RowGroup>
						{listFields(minimumFields).map(([name, { unit }]) => (
							<Row
								key={name}
								label={text.fields[name]}
								value={formatMeasure(stored.data[name], unit)}
							/>
						))}
						<Row label={text.nightFlying} value={text.nightRule(stored.data.nightAllowed)} />
					</RowGroup>
				)}
			</Section>
			{(editing || !stored) && (
				<MinimumsForm
					saved={stored?.data}
					draft={draft ?? {}}
					onChange={setDraft}
					onSave={saveMinimums}
					onCancel={() => setDraft(undefined)}
				/>
			)}
			{stored && <TodayCheck minimums={stored.data} />}
		</Page>
	);
}
