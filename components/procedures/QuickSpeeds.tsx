import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import StatStrip from "@/components/ui/StatStrip";
import { space } from "@/constants/layout";
import { variantName } from "@/domain/fleet/airplanes";
import { formatAmount } from "@/domain/fleet/quantity";
import { keySpeeds, ownSpeeds } from "@/domain/procedures/speeds";
import type { Procedure } from "@/domain/procedures/types";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { procedureText as text } from "@/i18n/procedures";

export default function QuickSpeeds({ procedure }: { procedure?: Procedure }) {
	const airplane = useAirplane();
	const { fleet } = useSchool();
	const speeds = keySpeeds(airplane);
	const own = procedure ? ownSpeeds(procedure, airplane, fleet) : [];
	const nameOf = (key: string) => text.speedNames[key] ?? key;
	const notes = speeds.flatMap(({ key }) => {
		const note = airplane.figures[key]?.note;
		return note ? `${nameOf(key)}: ${note}` : [];
	});
	return (
		<View
			role="group"
			aria-label={procedure ? text.quickSpeedsFor(procedure.title) : text.quickSpeeds}
			style={styles.panel}
		>
			<StatStrip
				stats={speeds.map(({ key, quantity, text: whole }) => ({
					label: nameOf(key),
					value: quantity ? formatAmount(quantity) : whole,
				}))}
			/>
			{own.length > 0 && (
				<RowGroup>
					{own.map(({ key, text: value }) => (
						<Row key={key} label={fleet.definitions[key]?.label ?? key} value={value} />
					))}
				</RowGroup>
			)}
			<AppText variant="small" color="muted">
				{[text.speedsIn(variantName(airplane), airplane.speedUnit), ...notes].join(" · ")}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({ panel: { gap: space.xs, paddingVertical: space.xs } });
