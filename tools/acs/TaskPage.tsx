import { router } from "expo-router";
import AbsentSource from "@/components/library/AbsentSource";
import CitingProcedures from "@/components/library/CitingProcedures";
import EditionBanner from "@/components/library/EditionBanner";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { hasAcs, readAcsTask } from "@/db/acs";
import { useLibrary } from "@/hooks/useLibrary";
import { acsText as text } from "@/i18n/acs";
import TaskLine from "./TaskLine";

/** A task. When `code` names one of its elements, that element is also shown first. */
export default function TaskPage({ code }: { code: string }) {
	const { task, present } = useLibrary(["acs", "task", code], async (library) => ({
		task: await readAcsTask(library, code),
		present: await hasAcs(library),
	}));

	if (!present) return <AbsentSource name={text.title} />;
	if (!task) {
		return (
			<Page>
				<EmptyState icon="ribbon-outline" title={text.unknown(code)} hint={text.unknownHint}>
					<Button label={text.browse} onPress={() => router.replace("/tool/acs")} />
				</EmptyState>
			</Page>
		);
	}
	const { area, lines } = task;
	const found = lines.find((line) => line.code === code);
	return (
		<Page>
			<AppText variant="eyebrow" color="accent">
				{`${text.books[task.book]} · ${text.area(area.number, area.title)}`}
			</AppText>
			<AppText role="heading" aria-level={2} variant="title">
				{`${task.code} ${task.title}`}
			</AppText>
			{found && (
				<Card tone="accent">
					<TaskLine line={found} />
				</Card>
			)}
			{lines.map((line) => (
				<TaskLine key={line.code ?? line.kind + line.text} line={line} />
			))}
			{area.notes.map((note) => (
				<AppText key={note} variant="small">{`${text.areaNote}: ${note}`}</AppText>
			))}
			<AppText variant="small" color="muted">
				{text.appendices(task.document)}
			</AppText>
			<EditionBanner source="acs" />
			<CitingProcedures id={task.code} />
		</Page>
	);
}
