import { useState } from "react";
import NumberFields from "@/components/calculators/NumberFields";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import StatStrip from "@/components/ui/StatStrip";
import { readFields } from "@/domain/calculators/form";
import {
	formatElapsed,
	isRunning,
	isStarted,
	otherTank,
	readCountdown,
	switchTank,
	tankFields,
	tanks,
	timeOnTank,
} from "@/domain/timers/timers";
import { useAirplane } from "@/hooks/useAirplane";
import { timerText as text } from "@/i18n/timers";
import { changeTimer, useTimerStore } from "@/store/useTimerStore";
import TimerCard from "./TimerCard";

export default function TankCard({ now }: { now: number }) {
	const airplane = useAirplane();
	const timer = useTimerStore((timers) => timers.fuel);
	const [edited, setEdited] = useState<string>();
	const typed = { interval: edited ?? String(timer.lengthMs / 60_000) };
	const { values, errors } = readFields(tankFields, typed);
	const { clock, due } = readCountdown(timer, now);
	const started = isStarted(timer);
	const next = otherTank(timer.tank);

	const type = (_name: string, interval: string) => {
		setEdited(interval);
		const minutes = readFields(tankFields, { interval }).values?.interval;
		if (minutes) changeTimer("fuel", (fuel) => ({ ...fuel, lengthMs: minutes * 60_000 }));
	};

	return (
		<TimerCard
			name="fuel"
			clock={clock}
			due={due}
			status={due ? text.switchNow(next) : started ? text.onTank(timer.tank) : undefined}
			invalid={!values}
		>
			{airplane.equipment.selector !== "left-right" && (
				<AppText variant="small" color="muted">
					{text.noSwitching(airplane.model)}
				</AppText>
			)}
			{started ? (
				<StatStrip
					stats={tanks.map((tank) => ({
						label: text.tanks[tank],
						value: formatElapsed(timeOnTank(timer, tank, now)),
					}))}
				/>
			) : (
				<>
					<NumberFields
						fields={tankFields}
						labels={text.fields}
						typed={typed}
						errors={errors}
						onChange={type}
					/>
					<ChoiceChips
						label={text.startOn}
						options={tanks}
						value={timer.tank}
						nameOf={(tank) => text.tanks[tank]}
						onChange={(tank) => changeTimer("fuel", (fuel) => ({ ...fuel, tank }))}
					/>
				</>
			)}
			{isRunning(timer) && (
				<Button
					look={due ? "primary" : "secondary"}
					icon="swap-horizontal-outline"
					label={text.switched(next)}
					onPress={() => changeTimer("fuel", switchTank)}
				/>
			)}
		</TimerCard>
	);
}
