import { useState } from "react";
import { StyleSheet } from "react-native";
import AbsentSource from "@/components/library/AbsentSource";
import { useEdition } from "@/components/library/useEdition";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import CardList from "@/components/ui/CardList";
import Chip from "@/components/ui/Chip";
import ChipStrip from "@/components/ui/ChipStrip";
import EmptyState from "@/components/ui/EmptyState";
import ListHead from "@/components/ui/ListHead";
import { space } from "@/constants/layout";
import { reportsAt, reportsForBase } from "@/domain/reference/safetyReports";
import type { SafetyReport } from "@/domain/reference/types";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchoolDocument } from "@/hooks/useSchool";
import { safetyReportText as text } from "@/i18n/reference";
import ReportCard from "./ReportCard";

type Place = { label: string; found: SafetyReport[]; fromState?: string };

export default function SafetyReports() {
	const { reports, bases, otherAirports } = useSchoolDocument("safetyReports");
	const { note } = useEdition("asrs");
	const { baseCode } = useAirplane();
	const [chosen, setChosen] = useState<string>();
	const [opened, setOpened] = useState<Record<string, boolean>>({});

	if (reports.length === 0) return <AbsentSource name={text.name} hint={text.absentHint} />;
	const places: Place[] = [
		...bases.map((base) => ({ label: base.code, ...reportsForBase(reports, base) })),
		{ label: text.otherAirports, found: reportsAt(reports, otherAirports) },
		{ label: text.everywhere, found: reports },
	];
	const shown = chosen ?? baseCode;
	const { found = [], fromState } = places.find(({ label }) => label === shown) ?? {};
	return (
		<>
			<ListHead>
				<ChipStrip label={text.place} chosen={places.findIndex(({ label }) => label === shown)}>
					{places.map(({ label }) => (
						<Chip
							key={label}
							role="radio"
							label={label}
							active={label === shown}
							onPress={() => setChosen(label)}
						/>
					))}
				</ChipStrip>
				<Banner tone="caution" message={text.caveat} />
			</ListHead>
			<CardList
				key={shown}
				tabIndex={0}
				data={found}
				extraData={opened}
				keyExtractor={({ acn }) => acn}
				ListHeaderComponent={
					found.length > 0 ? (
						<AppText variant="label" style={styles.aside}>
							{fromState ? text.fromState(shown, fromState) : text.count(found.length)}
						</AppText>
					) : null
				}
				ListEmptyComponent={
					<EmptyState icon="document-text-outline" title={text.none} hint={text.noneHint} />
				}
				ListFooterComponent={
					<AppText variant="small" color="muted" style={styles.aside}>
						{note ? `${text.credit} ${note}` : text.credit}
					</AppText>
				}
				renderItem={({ item }) => (
					<ReportCard
						report={item}
						open={opened[item.acn] === true}
						onToggle={() => setOpened({ ...opened, [item.acn]: !opened[item.acn] })}
					/>
				)}
			/>
		</>
	);
}

const styles = StyleSheet.create({ aside: { paddingVertical: space.md } });
