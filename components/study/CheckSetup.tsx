import { randomUUID } from "expo-crypto";
import { useState } from "react";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Hero from "@/components/ui/Hero";
import NumberField from "@/components/ui/NumberField";
import { space } from "@/constants/layout";
import { certificates } from "@/domain/school";
import type { StudyQuestion } from "@/domain/study/cards";
import { CHECK_SIZE, checkPool, drawItems, PASS_PERCENT } from "@/domain/study/checks";
import { parseWholeNumber } from "@/domain/study/wholeNumber";
import { saveCheck } from "@/hooks/useKnowledgeChecks";
import { useGuide } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { studyText } from "@/i18n/study";
import { usePreferenceStore } from "@/store/usePreferenceStore";

const text = studyText.check;
const { least, most } = CHECK_SIZE;

export default function CheckSetup({
	deck,
	airplane,
}: {
	deck: StudyQuestion[];
	airplane: string;
}) {
	const guide = useGuide();
	const [id] = useState(randomUUID);
	const [certificate, setCertificate] = useState(usePreferenceStore((state) => state.certificate));
	const [typed, setTyped] = useState(String(least));
	const [starting, setStarting] = useState(false);
	const count = parseWholeNumber(typed, least, most);
	const pool = checkPool(deck, certificate);

	const start = async () => {
		if (count === undefined) return;
		setStarting(true);
		await saveCheck(id, () => ({ certificate, airplane, items: drawItems(pool, guide, count) }));
		setStarting(false);
	};

	return (
		<>
			<Hero eyebrow={airplane} title={text.intro} hint={text.introHint(PASS_PERCENT)} />
			<Card style={{ gap: space.lg }}>
				<ChoiceChips
					label={text.certificate}
					options={certificates}
					value={certificate}
					nameOf={(option) => commonText.certificates[option]}
					onChange={setCertificate}
				/>
				<NumberField
					label={text.count}
					inputMode="numeric"
					value={typed}
					hint={text.pool(pool.length)}
					error={count === undefined ? text.countError(least, most) : undefined}
					onChangeText={setTyped}
				/>
				{pool.length < (count ?? 1) && (
					<Banner
						tone="caution"
						message={
							pool.length > 0
								? text.smallPool(pool.length)
								: text.noPool(commonText.certificates[certificate], airplane)
						}
					/>
				)}
				<Button
					look="primary"
					label={text.start}
					busy={starting}
					disabled={count === undefined || pool.length === 0}
					onPress={start}
				/>
			</Card>
		</>
	);
}
