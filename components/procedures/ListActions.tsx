import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import { space } from "@/constants/layout";
import type { Listing } from "@/domain/procedures/filters";
import { useProcedureExport } from "@/hooks/useProcedureExport";
import { commonText } from "@/i18n/common";
import { procedureText as text } from "@/i18n/procedures";

type Props = {
	listings: Listing[];
	shown: Listing[];
	summary: string;
	/** The ids ticked for export; undefined outside that mode. Ticks outlast a change of filters. */
	picked?: string[];
	onPick: (ids?: string[]) => void;
	onClear?: () => void;
};

export default function ListActions({ listings, shown, summary, picked, onPick, onClear }: Props) {
	const exportPdf = useProcedureExport();
	const wanted = new Set(picked);
	const chosen = picked
		? listings.map(({ procedure }) => procedure).filter(({ id }) => wanted.has(id))
		: [];

	const shownIds = () => shown.map(({ procedure }) => procedure.id);
	const study = () =>
		router.push({ pathname: "/review", params: { procedures: shownIds().join(",") } });

	return (
		<View style={styles.bar}>
			<AppText aria-live="polite" variant="small" color="muted" style={styles.summary}>
				{picked ? text.selected(chosen.length) : summary}
			</AppText>
			{picked ? (
				<>
					<Button
						look="quiet"
						label={text.selectAll}
						onPress={() => onPick([...new Set([...picked, ...shownIds()])])}
					/>
					<Button look="quiet" label={commonText.cancel} onPress={() => onPick()} />
					<Button
						look="primary"
						label={commonText.exportPdf}
						disabled={chosen.length === 0}
						onPress={() => exportPdf(chosen)}
					/>
				</>
			) : (
				<>
					{onClear && <Button look="quiet" label={text.clear} onPress={onClear} />}
					<Button
						look="quiet"
						label={text.studyThese}
						disabled={shown.length === 0}
						onPress={study}
					/>
					<Button
						look="quiet"
						label={text.select}
						disabled={shown.length === 0}
						onPress={() => onPick([])}
					/>
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.xs,
		marginTop: -space.xs,
		marginBottom: -space.sm,
	},
	summary: { flex: 1, minWidth: 80 },
});
