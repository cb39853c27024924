import { View } from "react-native";
import FigureText from "@/components/procedures/FigureText";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Pill from "@/components/ui/Pill";
import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import type { ProcedureChange } from "@/domain/procedures/compare";
import { compareText as text } from "@/i18n/compare";

const tones = { changed: "accent", added: "good", dropped: "danger", moved: "caution" } as const;

type Props = { change?: ProcedureChange; from: Airplane; to: Airplane };

export default function StepChanges({ change, from, to }: Props) {
	const names = { from: variantName(from), to: variantName(to) };
	if (!change) return <Banner tone="good" message={text.same} />;
	if (change.only) return <Banner message={text.only(names[change.only])} />;
	return change.steps.map((step) => (
		<Card key={step.id}>
			<Pill tone={tones[step.kind]} label={text.kinds[step.kind]} />
			{step.from && (
				<View>
					<AppText variant="eyebrow" color="muted">
						{text.stepIn(names.from, step.from.number)}
					</AppText>
					<AppText color="muted">{step.from.text}</AppText>
				</View>
			)}
			{step.to && (
				<View>
					<AppText variant="eyebrow" color="accent">
						{text.stepIn(names.to, step.to.number)}
					</AppText>
					<FigureText content={step.to} />
				</View>
			)}
		</Card>
	));
}
