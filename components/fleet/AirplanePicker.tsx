import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import Touchable from "@/components/ui/Touchable";
import { space } from "@/constants/layout";
import { findAirplane, isStandard } from "@/domain/fleet/airplanes";
import { useAirplanes } from "@/hooks/useAirplane";
import { settingsText } from "@/i18n/settings";

type Props = { tail?: string; onChoose: (tail: string) => void };

/** Every tail under its model. A tap on the model takes one that has the model's own figures. */
export default function AirplanePicker({ tail, onChoose }: Props) {
	const airplanes = useAirplanes();
	const home = airplanes.find((airplane) => airplane.tail === tail)?.baseCode;
	const atHome = airplanes.filter((airplane) => airplane.baseCode === home && isStandard(airplane));
	const typical = [...new Set(airplanes.map(({ model }) => model))].flatMap(
		(model) => findAirplane(atHome, model) ?? findAirplane(airplanes, model) ?? [],
	);
	return (
		<View style={styles.models}>
			{typical.map(({ model, modelName, tail: typicalTail }) => (
				<View key={model}>
					<Touchable onPress={() => onChoose(typicalTail)} style={styles.model}>
						<AppText variant="heading" color="accent">
							{model}
						</AppText>
						<AppText color="muted" style={styles.name}>
							{modelName}
						</AppText>
					</Touchable>
					<Cluster role="radiogroup" aria-label={modelName}>
						{airplanes
							.filter((airplane) => airplane.model === model)
							.map((airplane) => {
								const label = `${airplane.tail} ${airplane.baseCode}`;
								const standard = isStandard(airplane);
								return (
									<Chip
										key={airplane.tail}
										role="radio"
										label={standard ? label : `${label} •`}
										aria-label={standard ? label : `${label}, ${settingsText.differs}`}
										active={airplane.tail === tail}
										onPress={() => onChoose(airplane.tail)}
									/>
								);
							})}
					</Cluster>
				</View>
			))}
			{!airplanes.every(isStandard) && (
				<AppText variant="small" color="muted">
					{settingsText.ownFigures}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	models: { gap: space.sm },
	model: { flexDirection: "row", alignItems: "center", gap: space.sm },
	name: { flex: 1 },
});
