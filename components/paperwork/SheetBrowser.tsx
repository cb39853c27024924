import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ListCard from "@/components/ui/ListCard";
import Loading from "@/components/ui/Loading";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import SplitView from "@/components/ui/SplitView";
import { localDate } from "@/domain/paperwork/dates";
import { summaryOf } from "@/domain/paperwork/describe";
import { type Form, newSheet, sheetKind } from "@/domain/paperwork/sheet";
import { progressOf } from "@/domain/paperwork/standing";
import { useNow } from "@/hooks/useNow";
import { useRecords } from "@/hooks/useRecords";
import { paperworkText as text } from "@/i18n/paperwork";
import SheetPage from "./SheetPage";
import { useToolSelection } from "./useToolSelection";

type Props = {
	form: Form;
	/** The rule cited by the endorsement that the finished sheet leads to. */
	endorsement?: string;
	/** Shown above the list. */
	children?: ReactNode;
};

/** The saved sheets of one form, beside the one that is open. */
export default function SheetBrowser({ form, endorsement, children }: Props) {
	const { selection, alone, leave } = useToolSelection();
	const { records, loaded } = useRecords(sheetKind);
	const today = localDate(useNow());
	const sheets = records.filter(({ data }) => data.form === form);

	const pageOf = (id: string, onDeleted: () => void) => {
		const saved = records.find((record) => record.id === id)?.data;
		if (saved && saved.form !== form) return <NotFound />;
		return (
			<SheetPage
				key={id}
				id={id}
				first={saved ?? newSheet(form, today)}
				stored={saved !== undefined}
				endorsement={endorsement}
				onDeleted={onDeleted}
			/>
		);
	};

	if (!loaded) return <Loading />;
	if (alone) return pageOf(alone, leave);
	return (
		<SplitView
			selection={selection}
			renderDetail={(id) => pageOf(id, selection.close)}
			placeholder={
				<Page>
					<EmptyState icon="clipboard-outline" title={text.choose} />
				</Page>
			}
			list={
				<Page>
					<Button
						look="primary"
						icon="add"
						label={text.newSheet}
						onPress={() => selection.open(randomUUID())}
					/>
					{children}
					{sheets.length === 0 && (
						<EmptyState icon="people-outline" title={text.noSheets} hint={text.noSheetsHint} />
					)}
					{sheets.map(({ id, data }) => {
						const { done, total } = progressOf(data);
						return (
							<ListCard
								key={id}
								title={data.student.trim() || text.unnamed}
								hint={`${summaryOf(data)}\n${text.done(done, total)}`}
								selected={id === selection.id}
								onPress={() => selection.open(id)}
							/>
						);
					})}
				</Page>
			}
		/>
	);
}
