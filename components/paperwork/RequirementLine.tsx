import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { sectionRoute } from "@/components/library/sectionRoute";
import AppText from "@/components/ui/AppText";
import Cluster from "@/components/ui/Cluster";
import IconButton from "@/components/ui/IconButton";
import NumberField from "@/components/ui/NumberField";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import { space } from "@/constants/layout";
import { sourceOf } from "@/domain/paperwork/describe";
import type { Requirement } from "@/domain/paperwork/requirement";
import type { Sheet } from "@/domain/paperwork/sheet";
import { formatAmount, keyOf, standingOf } from "@/domain/paperwork/standing";
import { paperworkText as text } from "@/i18n/paperwork";
import { endorsementRoute } from "./endorsementRoute";

type Props = { sheet: Sheet; requirement: Requirement; onChange: (edit: Partial<Sheet>) => void };

export default function RequirementLine({ sheet, requirement, onChange }: Props) {
	const { id, label, rule, minimum, endorsement } = requirement;
	const { met, status, value, error } = standingOf(sheet, requirement);
	const key = keyOf(sheet, id);
	const source = sourceOf(requirement);
	const others = sheet.ticks.filter((tick) => tick !== key);

	const links = (
		<>
			{endorsement ? (
				<IconButton
					icon="create-outline"
					color="accent"
					label={text.endorseItem(label)}
					onPress={() => router.push(endorsementRoute(endorsement, { pilot: sheet.student }))}
				/>
			) : null}
			<IconButton
				icon="book-outline"
				color="accent"
				label={text.read(source, label)}
				onPress={() => router.push(rule ? sectionRoute(rule) : `/acs/${id}`)}
			/>
		</>
	);

	if (!minimum) {
		const toggle = () => onChange({ ticks: met ? others : [...others, key] });
		return <Row label={label} hint={source} checked={met} onPress={toggle} actions={links} />;
	}
	return (
		<View style={styles.line}>
			<View style={styles.entry}>
				<NumberField
					label={label}
					unit={minimum.unit === "hours" ? text.hoursUnit : undefined}
					value={sheet.entries[key] ?? ""}
					error={error}
					onChangeText={(typed) => onChange({ entries: { ...sheet.entries, [key]: typed } })}
				/>
				<Cluster>
					<AppText variant="small" color="muted" style={styles.minimum}>
						{text.atLeast(formatAmount(minimum.least, requirement))} · {source}
					</AppText>
					<Pill label={status} tone={met ? "good" : value === undefined ? "muted" : "caution"} />
				</Cluster>
			</View>
			{links}
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center" },
	entry: {
		flex: 1,
		gap: space.sm,
		paddingVertical: space.md,
		paddingLeft: space.lg,
		paddingRight: space.sm,
	},
	minimum: { flexGrow: 1, flexShrink: 1 },
});
