import { useState } from "react";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Cluster from "@/components/ui/Cluster";
import DateField from "@/components/ui/DateField";
import { studyDayAt } from "@/domain/study/days";
import { type DateRange, lastDays, rangeFault } from "@/domain/study/reportRange";
import { studyText } from "@/i18n/study";

const text = studyText.report;
const spans = [7, 30, 90, 365, "custom"] as const;
export const USUAL_SPAN = 30;

type Props = { range: DateRange; onChange: (range: DateRange) => void };

/** Passes on only ranges that can be reported. */
export default function ReportRangeChoice({ range, onChange }: Props) {
	const [span, setSpan] = useState<(typeof spans)[number]>(USUAL_SPAN);
	const [typed, setTyped] = useState(range);
	const problem = rangeFault(typed);
	const change = (next: DateRange) => {
		setTyped(next);
		if (!rangeFault(next)) onChange(next);
	};
	const choose = (next: typeof span) => {
		setSpan(next);
		if (next !== "custom") change(lastDays(next, studyDayAt(Date.now())));
	};
	return (
		<>
			<ChoiceChips
				label={text.range}
				options={spans}
				value={span}
				nameOf={(days) => (days === "custom" ? text.custom : text.lastDays(days))}
				onChange={choose}
			/>
			{span === "custom" && (
				<Cluster style={{ alignItems: "flex-start" }}>
					{(["from", "to"] as const).map((field) => (
						<DateField
							key={field}
							label={text[field]}
							value={typed[field]}
							error={problem?.field === field ? text.faults[problem.fault] : undefined}
							onChange={(date) => change({ ...typed, [field]: date })}
							style={{ flexGrow: 1, flexBasis: 150 }}
						/>
					))}
				</Cluster>
			)}
		</>
	);
}
