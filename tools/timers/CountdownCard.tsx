import { useState } from "react";
import NumberFields from "@/components/calculators/NumberFields";
import { readFields } from "@/domain/calculators/form";
import { countdownFields, isStarted, readCountdown } from "@/domain/timers/timers";
import { timerText as text } from "@/i18n/timers";
import { changeTimer, useTimerStore } from "@/store/useTimerStore";
import TimerCard from "./TimerCard";

type Typed = { minutes: string; seconds: string };

function readLength(typed: Typed) {
	const { values, errors } = readFields(countdownFields, typed);
	const lengthMs = values && 1000 * (60 * (values.minutes || 0) + (values.seconds || 0));
	return { lengthMs, errors: lengthMs === 0 ? { seconds: text.needsLength } : errors };
}

export default function CountdownCard({ now }: { now: number }) {
	const timer = useTimerStore((timers) => timers.down);
	const [edited, setEdited] = useState<Typed>();
	const seconds = timer.lengthMs / 1000;
	const typed = edited ?? {
		minutes: String(Math.floor(seconds / 60)),
		seconds: String(seconds % 60),
	};
	const { lengthMs, errors } = readLength(typed);
	const { clock, due } = readCountdown(timer, now);

	const type = (name: keyof Typed, entry: string) => {
		const next = { ...typed, [name]: entry };
		setEdited(next);
		const length = readLength(next).lengthMs;
		if (length) changeTimer("down", (down) => ({ ...down, lengthMs: length }));
	};

	return (
		<TimerCard
			name="down"
			clock={clock}
			due={due}
			status={due ? text.timeUp : undefined}
			invalid={!lengthMs}
		>
			{!isStarted(timer) && (
				<NumberFields
					fields={countdownFields}
					labels={text.fields}
					typed={typed}
					errors={errors}
					onChange={type}
				/>
			)}
		</TimerCard>
	);
}
