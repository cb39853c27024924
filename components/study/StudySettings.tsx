import { randomUUID } from "expo-crypto";
import { useState } from "react";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Hint from "@/components/ui/Hint";
import NumberField from "@/components/ui/NumberField";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import { resetProgress } from "@/db/study/reviews";
import { LOG_KIND } from "@/domain/study/cards";
import { NEW_PER_DAY } from "@/domain/study/queue";
import { parseWholeNumber } from "@/domain/study/wholeNumber";
import { useAbsentOwner } from "@/hooks/useAbsentOwner";
import { changeRecords } from "@/hooks/useRecords";
import { studyText } from "@/i18n/study";
import { askToConfirm } from "@/store/useConfirmStore";
import { showNotice } from "@/store/useNoticeStore";
import { useStudyStore } from "@/store/useStudyStore";

const text = studyText.settings;

const limitIn = (typed: string) => parseWholeNumber(typed, 0, NEW_PER_DAY.most);

async function reset(): Promise<void> {
	const agreed = await askToConfirm({
		title: text.resetTitle,
		message: text.resetMessage,
		confirmLabel: text.resetConfirm,
		destructive: true,
	});
	if (!agreed) return;
	const done = await changeRecords([LOG_KIND], (sql) =>
		resetProgress(sql, randomUUID(), Date.now()),
	);
	if (done) showNotice({ message: text.resetDone });
}

export default function StudySettings() {
	const newPerDay = useStudyStore((state) => state.newPerDay);
	const absentOwner = useAbsentOwner();
	const [typed, setTyped] = useState<string>();
	const unusable = typed !== undefined && limitIn(typed) === undefined;
	const change = (next: string) => {
		setTyped(next);
		useStudyStore.setState({ newPerDay: limitIn(next) ?? newPerDay });
	};
	return (
		<Section title={text.title}>
			<Card style={{ gap: space.lg }}>
				<NumberField
					label={text.newPerDay}
					hint={text.newPerDayHint}
					inputMode="numeric"
					value={typed ?? String(newPerDay)}
					error={unusable ? text.limitError(NEW_PER_DAY.most, newPerDay) : undefined}
					onChangeText={change}
				/>
				<Button look="danger" label={text.reset} disabled={absentOwner !== null} onPress={reset} />
				<Hint text={absentOwner ? text.resetNeedsOwner(absentOwner) : undefined} />
			</Card>
		</Section>
	);
}
