import { format } from "date-fns/format";
import { selectionAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Loading from "@/components/ui/Loading";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useSteadyHandler } from "@/device/useSteadyHandler";
import type { RenderedItem } from "@/domain/checklists/render";
import type { Airplane } from "@/domain/fleet/types";
import { useChecklistRuns, useChecklists } from "@/hooks/useChecklists";
import { checklistText as text } from "@/i18n/checklists";
import { askToConfirm } from "@/store/useConfirmStore";
import ItemRow from "./ItemRow";
import RunnerBar from "./RunnerBar";
import SendToFlightBag from "./SendToFlightBag";

type Props = { airplane: Airplane; id: string; onOpen: (id: string) => void };

export default function ChecklistRunner({ airplane, id, onOpen }: Props) {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const checklists = useChecklists(airplane);
	const runs = useChecklistRuns(airplane.tail);
	const checklist = checklists.find((candidate) => candidate.id === id);
	const tap = useSteadyHandler((item: RenderedItem) => {
		// A tablet without a motor refuses, and the tick matters more.
		selectionAsync().catch(() => undefined);
		if (checklist) runs.tap(checklist, item);
	});
	if (!checklist) return <NotFound />;
	if (!runs.loaded) return <Loading />;

	const run = runs.runOf(checklist);
	const { ticked, total, stale, revised } = runs.standing(checklist);
	const following = checklists[checklists.indexOf(checklist) + 1];
	const next = following?.kind === "normal" ? following : undefined;

	const reset = async () => {
		const title = text.resetQuestion(checklist.title);
		if (await askToConfirm({ title, confirmLabel: text.reset, destructive: true }))
			runs.reset([id]);
	};

	return (
		<View style={styles.runner}>
			<RunnerBar
				airplane={airplane}
				checklist={checklist}
				done={ticked.length}
				total={total}
				onReset={reset}
			>
				{stale && run && (
					<>
						<Banner
							tone="caution"
							message={text.staleQuestion(format(run.startedAt, "MMM d 'at' p"))}
						/>
						<Cluster>
							<Button look="primary" label={text.startOver} onPress={() => runs.reset([id])} />
							<Button label={text.resume} onPress={() => runs.resume(checklist)} />
						</Cluster>
					</>
				)}
				{revised && <Banner tone="caution" message={text.revised} />}
			</RunnerBar>
			<Page key={id}>
				{checklist.sections.map(({ title, use, items }) => (
					<Section key={items[0]?.id} title={title} hint={use && text.uses[use]}>
						<RowGroup>
							{items.map((item) => (
								<ItemRow key={item.id} item={item} checked={ticked.includes(item)} onTap={tap} />
							))}
						</RowGroup>
					</Section>
				))}
				{next && (
					<Button look="primary" label={text.next(next.title)} onPress={() => onOpen(next.id)} />
				)}
				<SendToFlightBag airplane={airplane} />
			</Page>
		</View>
	);
}

const styles = StyleSheet.create({ runner: { flex: 1 } });
