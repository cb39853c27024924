import { router } from "expo-router";
import { useState } from "react";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import EmptyState from "@/components/ui/EmptyState";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import { distinctAirplanes, variantName } from "@/domain/fleet/airplanes";
import { procedureChange } from "@/domain/procedures/compare";
import { useAirplane, useAirplanes } from "@/hooks/useAirplane";
import { useGuide, useSchool } from "@/hooks/useSchool";
import { compareText as text } from "@/i18n/compare";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import GuideChanges from "./GuideChanges";
import StepChanges from "./StepChanges";

/** What changes on coming to the chosen airplane from another: in one procedure, or across the guide. */
export default function ComparePage({
	fromTail,
	procedureId,
}: {
	fromTail?: string;
	procedureId?: string;
}) {
	const to = useAirplane();
	const airplanes = useAirplanes();
	const school = useSchool();
	const procedure = useGuide().find(({ id }) => id === procedureId);
	const previousTail = usePreferenceStore((state) => state.previousTail);
	const [chosenTail, setChosenTail] = useState(fromTail);

	const unlike = airplanes.filter((airplane) => variantName(airplane) !== variantName(to));
	const [from] = [chosenTail, previousTail, unlike[0]?.tail].flatMap(
		(wanted) => unlike.find(({ tail }) => tail === wanted) ?? [],
	);
	if (!from) {
		return (
			<Page>
				<EmptyState icon="git-compare-outline" title={text.alone} />
			</Page>
		);
	}

	const options = distinctAirplanes(unlike);
	return (
		<Page>
			<ChoiceChips
				label={text.comingFrom}
				options={options.map(variantName)}
				value={variantName(from)}
				nameOf={String}
				onChange={(name) =>
					setChosenTail(options.find((option) => variantName(option) === name)?.tail)
				}
			/>
			{procedure ? (
				<>
					<Hero
						eyebrow={text.heading(variantName(from), variantName(to))}
						title={procedure.title}
					/>
					<StepChanges change={procedureChange(procedure, from, to, school)} from={from} to={to} />
					<Button
						label={text.wholeGuide}
						onPress={() => router.push({ pathname: "/compare", params: { from: from.tail } })}
					/>
				</>
			) : (
				<GuideChanges from={from} to={to} />
			)}
		</Page>
	);
}
