import { router } from "expo-router";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane, Figure } from "@/domain/fleet/types";
import { equipmentChanges, figureChanges, procedureChange } from "@/domain/procedures/compare";
import { MISSING_VALUE } from "@/domain/templates/render";
import { useGuide, useSchool } from "@/hooks/useSchool";
import { useScreenful } from "@/hooks/useScreenful";
import { compareText as text } from "@/i18n/compare";

function shown(figure: Figure | null | undefined): string {
	return figure === null ? text.notApplicable : (figure?.text ?? MISSING_VALUE);
}

export default function GuideChanges({ from, to }: { from: Airplane; to: Airplane }) {
	const school = useSchool();
	const procedures = useGuide().flatMap(
		(procedure) => procedureChange(procedure, from, to, school) ?? [],
	);
	const listed = useScreenful(procedures);
	const figures = figureChanges(from, to, school.fleet);
	const equipment = equipmentChanges(from, to);
	const names = { from: variantName(from), to: variantName(to) };
	return (
		<>
			<Hero
				title={text.heading(names.from, names.to)}
				hint={text.summary(figures.length, procedures.length)}
			>
				<Cluster>
					<Button
						look="primary"
						label={text.study}
						onPress={() =>
							router.push({ pathname: "/review", params: { differentFrom: from.tail } })
						}
					/>
				</Cluster>
			</Hero>
			{figures.length > 0 && (
				<Section title={text.figures}>
					<RowGroup>
						{figures.map(({ key, from: before, to: after }) => (
							<Row
								key={key}
								label={school.fleet.definitions[key]?.label ?? key}
								hint={/^V\w{1,2}$/.test(key) ? key : undefined}
								value={text.change(shown(before), shown(after))}
							/>
						))}
					</RowGroup>
				</Section>
			)}
			{equipment.length > 0 && (
				<Section title={text.equipment}>
					<RowGroup>
						{equipment.map((key) => (
							<Row
								key={key}
								label={text.equipmentNames[key]}
								value={text.change(
									text.option(from.equipment[key]),
									text.option(to.equipment[key]),
								)}
							/>
						))}
					</RowGroup>
				</Section>
			)}
			{procedures.length > 0 && (
				<Section title={text.procedures}>
					<RowGroup>
						{listed.map(({ procedure: { id, title }, only, steps }) => (
							<Row
								key={id}
								label={title}
								hint={only ? text.only(names[only]) : text.steps(steps.length)}
								onPress={() =>
									router.push({ pathname: "/compare", params: { from: from.tail, procedure: id } })
								}
							/>
						))}
					</RowGroup>
				</Section>
			)}
		</>
	);
}
