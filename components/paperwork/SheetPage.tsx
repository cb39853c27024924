import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import DateField from "@/components/ui/DateField";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import ProgressBar from "@/components/ui/ProgressBar";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import TextField from "@/components/ui/TextField";
import { sharePdf } from "@/device/sharePdf";
import { groupsOf } from "@/domain/paperwork/checklists";
import { noteOf, summaryOf } from "@/domain/paperwork/describe";
import { sheetPrintout } from "@/domain/paperwork/printout";
import { isForCourse, parts, type Sheet, sheetKind } from "@/domain/paperwork/sheet";
import { progressOf } from "@/domain/paperwork/standing";
import { certificates } from "@/domain/school";
import { attempt } from "@/hooks/attempt";
import { useAutosave } from "@/hooks/useAutosave";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { paperworkText as text } from "@/i18n/paperwork";
import Outcome from "./Outcome";
import RequirementLine from "./RequirementLine";
import SaveBar from "./SaveBar";

type Props = {
	id: string;
	first: Sheet;
	stored: boolean;
	endorsement?: string;
	onDeleted: () => void;
};

export default function SheetPage({ id, first, stored, endorsement, onDeleted }: Props) {
	const school = useSchool();
	const record = useAutosave(sheetKind, id, first, stored);
	const sheet = record.data;
	const { done, total } = progressOf(sheet);
	const name = sheet.student.trim() || text.unnamed;

	const change = (edit: Partial<Sheet>) => record.change({ ...sheet, ...edit });
	const print = () => attempt(() => sharePdf(sheetPrintout(sheet, school, new Date())));

	return (
		<Page>
			<Hero eyebrow={summaryOf(sheet)} title={name} hint={text.done(done, total)}>
				<ProgressBar label={text.progress} done={done} total={total} />
			</Hero>
			<TextField
				label={text.student}
				autoCapitalize="words"
				autoCorrect={false}
				maxLength={120}
				value={sheet.student}
				onChangeText={(student) => change({ student })}
			/>
			<DateField
				offersToday
				label={text.date}
				value={sheet.date}
				onChange={(date) => change({ date })}
			/>
			{isForCourse(sheet) && (
				<>
					<ChoiceChips
						label={text.certificate}
						options={certificates}
						value={sheet.certificate}
						nameOf={(certificate) => commonText.certificates[certificate]}
						onChange={(certificate) => change({ certificate })}
					/>
					<ChoiceChips
						label={text.part}
						options={parts}
						value={sheet.part}
						nameOf={text.partName}
						onChange={(part) => change({ part })}
					/>
				</>
			)}
			{sheet.form === "ipc" && (
				<ChoiceChips
					label={text.engines}
					options={[false, true]}
					value={sheet.multiengine}
					nameOf={(multi) => (multi ? text.multi : text.single)}
					onChange={(multiengine) => change({ multiengine })}
				/>
			)}
			<AppText variant="small" color="muted">
				{noteOf(sheet)}
			</AppText>
			{groupsOf(sheet).map(({ title, requirements }) => (
				<Section key={title} title={title}>
					<RowGroup>
						{requirements.map((one) => (
							<RequirementLine key={one.id} sheet={sheet} requirement={one} onChange={change} />
						))}
					</RowGroup>
				</Section>
			))}
			{endorsement ? <Outcome sheet={sheet} rule={endorsement} /> : null}
			<TextField
				multiline
				label={text.remarks}
				maxLength={4000}
				value={sheet.remarks}
				onChangeText={(remarks) => change({ remarks })}
			/>
			<SaveBar record={record} name={name} deleteLabel={text.deleteSheet} onDeleted={onDeleted}>
				<Button
					look={endorsement ? "secondary" : "primary"}
					icon="print-outline"
					label={commonText.exportPdf}
					onPress={print}
				/>
			</SaveBar>
		</Page>
	);
}
