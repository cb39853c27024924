import { StyleSheet, View } from "react-native";
import ProcedureLink from "@/components/procedures/ProcedureLink";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import { taskCodeOf } from "@/domain/acs/codes";
import { targetOf } from "@/domain/library/paths";
import { proceduresFor } from "@/domain/procedures/render";
import { useAirplane } from "@/hooks/useAirplane";
import { useGuide, useSchool } from "@/hooks/useSchool";
import { readerText } from "@/i18n/reader";

/** The chosen airplane's procedures that cite a section or an ACS task. */
export default function CitingProcedures({ id }: { id: string }) {
	const guide = useGuide().filter(
		({ rules, acs }) =>
			rules.some((citation) => targetOf(citation).id === id) ||
			acs.some((code) => taskCodeOf(code) === id),
	);
	const citing = proceduresFor(guide, useAirplane(), useSchool());
	if (citing.length === 0) return null;
	return (
		<View style={styles.citing}>
			<Section title={readerText.citedBy}>
				<RowGroup>
					{citing.map((procedure) => (
						<ProcedureLink key={procedure.id} procedure={procedure} />
					))}
				</RowGroup>
			</Section>
		</View>
	);
}

const styles = StyleSheet.create({ citing: { paddingTop: space.xl } });
