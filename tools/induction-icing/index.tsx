import { useState } from "react";
import NumberFields from "@/components/calculators/NumberFields";
import LineList from "@/components/procedures/LineList";
import AppText from "@/components/ui/AppText";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import type { Tone } from "@/constants/palette";
import {
	airFields,
	type IcingFinding,
	icingFindings,
	readAir,
	relativeHumidity,
	type TypedAir,
} from "@/domain/reference/icing";
import { renderLines } from "@/domain/templates/render";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchoolDocument } from "@/hooks/useSchool";
import { icingText as text } from "@/i18n/icing";

/** Never green: no finding is an all-clear. */
const tones: Record<IcingFinding, Tone> = {
	carburetorLikely: "danger",
	carburetorPossible: "caution",
	carburetorOffChart: "muted",
	impactPossible: "caution",
	impactAloft: "muted",
};

export default function InductionIcing() {
	const airplane = useAirplane();
	const { lines } = useSchoolDocument("icingAdvice");
	const { induction } = airplane.equipment;
	const [typed, setTyped] = useState<TypedAir>({});
	const { errors, values } = readAir(typed);

	return (
		<Page>
			<AppText color="muted">{text.intro(airplane.model, text.engines[induction])}</AppText>
			<NumberFields
				fields={airFields}
				labels={text.fields}
				typed={typed}
				errors={errors}
				onChange={(name, entry) => setTyped({ ...typed, [name]: entry })}
			/>
			{values && (
				<>
					<AppText variant="strong">
						{text.humidity(relativeHumidity(values.temperature, values.dewPoint))}
					</AppText>
					{icingFindings(induction, values.temperature, values.dewPoint).map((finding) => (
						<Hero key={finding} {...text.findings[finding]} tone={tones[finding]} />
					))}
				</>
			)}
			<LineList title={text.advice(airplane.model)} lines={renderLines(lines, airplane)} />
			<AppText variant="small" color="muted">
				{text.adviceHint}
			</AppText>
			<Section title={text.basis}>
				{text.bases.map((basis) => (
					<AppText key={basis} variant="small" color="muted">
						{basis}
					</AppText>
				))}
			</Section>
		</Page>
	);
}
