import { View } from "react-native";
import AirplaneChip from "@/components/fleet/AirplaneChip";
import Card from "@/components/ui/Card";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import { useAirplane } from "@/hooks/useAirplane";
import { settingsText } from "@/i18n/settings";
import { themeChoices, usePreferenceStore } from "@/store/usePreferenceStore";
import CertificateChoice from "./CertificateChoice";
import RoleChoice from "./RoleChoice";

export default function TrainingSettings() {
	const { modelName, tail, baseCode } = useAirplane();
	const theme = usePreferenceStore((state) => state.theme);
	return (
		<Section title={settingsText.you}>
			<RowGroup>
				<Row
					label={settingsText.airplane}
					hint={[modelName, tail, baseCode].join(" · ")}
					actions={
						<View style={{ paddingRight: space.lg }}>
							<AirplaneChip />
						</View>
					}
				/>
			</RowGroup>
			<Card style={{ gap: space.lg }}>
				<RoleChoice />
				<CertificateChoice />
				<ChoiceChips
					label={settingsText.appearance}
					options={themeChoices}
					value={theme}
					nameOf={(choice) => settingsText.themes[choice]}
					onChange={(choice) => usePreferenceStore.setState({ theme: choice })}
				/>
			</Card>
		</Section>
	);
}
