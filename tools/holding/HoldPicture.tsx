import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { fonts } from "@/constants/type";
import { DRAWING_SIZE, type HoldDrawing } from "@/domain/holding/drawing";
import { usePalette } from "@/hooks/usePalette";
import { holdingText as text } from "@/i18n/holding";

type Props = { drawing: HoldDrawing; label: string; legend: string };

export default function HoldPicture({ drawing, label, legend }: Props) {
	const palette = usePalette();
	const lettering = { fontFamily: fonts.semibold, fontSize: 13, fill: palette.muted };
	return (
		<Card>
			<View accessible role="img" aria-label={label} style={styles.frame}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
					<G fill="none" strokeLinejoin="round">
						<Path d={drawing.sectorLines} stroke={palette.muted} strokeOpacity={0.5} />
						<Path d={drawing.track} stroke={palette.accent} strokeWidth={3} />
						<Path d={drawing.arrival} stroke={palette.text} strokeWidth={2} strokeDasharray="6 5" />
					</G>
					<Path d={drawing.trackArrows} fill={palette.accent} />
					<Path d={drawing.arrivalArrow} fill={palette.text} />
					<Circle cx={drawing.fix.x} cy={drawing.fix.y} r={6} fill={palette.text} />
					{drawing.sectorLabels.map(({ entry, x, y }) => (
						<Text key={entry} {...lettering} x={x} y={y + 4} textAnchor="middle">
							{text.entries[entry]}
						</Text>
					))}
					<Text {...lettering} x={0} y={14}>
						{text.north}
					</Text>
				</Svg>
			</View>
			<AppText variant="small" color="muted" centered>
				{legend}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({
	frame: { width: "100%", maxWidth: 380, aspectRatio: 1, alignSelf: "center" },
});
