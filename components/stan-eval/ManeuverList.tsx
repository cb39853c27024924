import { StyleSheet, View } from "react-native";
import Banner from "@/components/ui/Banner";
import Hero from "@/components/ui/Hero";
import ListCard from "@/components/ui/ListCard";
import Page from "@/components/ui/Page";
import ProgressBar from "@/components/ui/ProgressBar";
import { space } from "@/constants/layout";
import { variantName } from "@/domain/fleet/airplanes";
import { useAirplane } from "@/hooks/useAirplane";
import type { GradedSheet } from "@/hooks/useGradeSheets";
import type { Selection } from "@/hooks/useSelection";
import { commonText } from "@/i18n/common";
import { stanEvalText as text } from "@/i18n/stanEval";
import MarkPill from "./MarkPill";

type Props = { graded: GradedSheet; selection: Selection };

export default function ManeuverList({ graded, selection }: Props) {
	const { sheet, maneuvers, complete, notFlown } = graded;
	const airplane = variantName(useAirplane());
	const leftOut = notFlown.map(({ title }) => title);
	return (
		<Page>
			<Hero
				eyebrow={`${commonText.certificates[sheet.certificate]} · ${airplane}`}
				title={sheet.check}
				hint={text.progress(complete, maneuvers.length)}
			>
				<ProgressBar label={sheet.check} done={complete} total={maneuvers.length} />
			</Hero>
			<View style={styles.list}>
				{maneuvers.map(({ procedure: { id, title }, mark }) => (
					<ListCard
						key={id}
						title={title}
						marked={mark === "complete"}
						selected={selection.id === id}
						onPress={() => selection.open(id)}
					>
						<MarkPill mark={mark} />
					</ListCard>
				))}
			</View>
			{leftOut.length > 0 && <Banner message={text.leftOut(airplane, leftOut)} />}
		</Page>
	);
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
