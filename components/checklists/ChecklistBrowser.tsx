import { useState } from "react";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import EmptyState from "@/components/ui/EmptyState";
import Hero from "@/components/ui/Hero";
import ListCard from "@/components/ui/ListCard";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import SplitView from "@/components/ui/SplitView";
import type { RenderedChecklist } from "@/domain/checklists/render";
import type { ChecklistKind } from "@/domain/checklists/types";
import type { Airplane } from "@/domain/fleet/types";
import { useChecklistRuns, useChecklists } from "@/hooks/useChecklists";
import { useScreenful } from "@/hooks/useScreenful";
import { useSelection } from "@/hooks/useSelection";
import { checklistText as text } from "@/i18n/checklists";
import { askToConfirm } from "@/store/useConfirmStore";
import ChecklistRunner from "./ChecklistRunner";
import SendToFlightBag from "./SendToFlightBag";

export default function ChecklistBrowser({ airplane }: { airplane: Airplane }) {
	const { tail, modelName } = airplane;
	const checklists = useChecklists(airplane);
	const runs = useChecklistRuns(tail);
	const selection = useSelection((id) => ({ pathname: "/checklist/[id]", params: { id, tail } }));
	const [picked, setPicked] = useState<ChecklistKind>();
	const kinds = [...new Set(checklists.map((checklist) => checklist.kind))];
	const kind = picked ?? kinds[0];
	const listed = useScreenful(checklists.filter((checklist) => checklist.kind === kind));

	if (!kind) {
		return (
			<Page>
				<EmptyState icon="list-outline" title={text.none(tail)} hint={text.noneHint} />
			</Page>
		);
	}

	const progressOf = (checklist: RenderedChecklist) => {
		const { ticked, total, stale } = runs.standing(checklist);
		if (stale) return text.oldTicks;
		return ticked.length > 0 ? text.progress(ticked.length, total) : undefined;
	};

	const resetAll = async () => {
		const title = text.resetAllQuestion(tail);
		if (await askToConfirm({ title, confirmLabel: text.resetAll, destructive: true }))
			runs.reset(runs.begun);
	};

	const list = (
		<Page>
			<Hero title={tail} hint={modelName} />
			<ChoiceChips
				label={text.kind}
				options={kinds}
				value={kind}
				nameOf={(option) => text.kinds[option]}
				onChange={setPicked}
			/>
			<Section title={text.ofKind(text.kinds[kind])}>
				{listed.map((checklist) => (
					<ListCard
						key={checklist.id}
						title={checklist.title}
						hint={progressOf(checklist)}
						selected={checklist.id === selection.id}
						onPress={() => selection.open(checklist.id)}
					/>
				))}
			</Section>
			{runs.begun.length > 0 && <Button label={text.resetAll} onPress={resetAll} />}
			{selection.id === undefined && <SendToFlightBag airplane={airplane} />}
		</Page>
	);
	return (
		<SplitView
			selection={selection}
			list={list}
			renderDetail={(id) => <ChecklistRunner airplane={airplane} id={id} onOpen={selection.open} />}
			placeholder={
				<Page>
					<EmptyState icon="list-outline" title={text.choose} />
				</Page>
			}
		/>
	);
}
