import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { fonts } from "@/constants/type";
import { variantName } from "@/domain/fleet/airplanes";
import { DIAGRAM_WIDTH, drawingFor } from "@/domain/procedures/diagrams";
import type { Diagram } from "@/domain/procedures/types";
import { useAirplane } from "@/hooks/useAirplane";
import { usePalette } from "@/hooks/usePalette";
import { diagramText } from "@/i18n/diagrams";

const LINE_HEIGHT = 14;

export default function FlightDiagram({ diagram }: { diagram: Diagram }) {
	const palette = usePalette();
	const airplane = useAirplane();
	const { height, runway, path, obstacle, marks } = drawingFor(diagram, airplane);
	const [[x1, y1], [x2, y2]] = runway;
	return (
		<Card>
			<View
				accessible
				role="img"
				aria-label={marks.map(({ lines }) => lines.join(", ")).join(". ")}
				style={[styles.frame, { aspectRatio: DIAGRAM_WIDTH / height }]}
			>
				<Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${height}`}>
					<Line
						{...{ x1, y1, x2, y2 }}
						stroke={palette.muted}
						strokeWidth={diagram === "pattern" ? 14 : 5}
					/>
					{obstacle && (
						<Path
							d={`M${obstacle[0]} ${obstacle[1]} L${obstacle[0] + 12} ${y1} h-24 z`}
							fill={palette.good}
						/>
					)}
					<Path
						d={path}
						fill="none"
						stroke={palette.accent}
						strokeWidth={2.5}
						strokeLinejoin="round"
					/>
					{marks.map(({ at: [cx, cy], label: [x, y], align, lines }) => (
						<G key={lines[0]}>
							<Circle
								{...{ cx, cy }}
								r={4.5}
								fill={palette.page}
								stroke={palette.accent}
								strokeWidth={2.5}
							/>
							{lines.map((line, index) => (
								<Text
									key={line}
									x={x}
									y={y + index * LINE_HEIGHT}
									textAnchor={align ?? "middle"}
									fontSize={11.5}
									fontFamily={index ? fonts.bold : fonts.regular}
									fill={index ? palette.accent : palette.text}
								>
									{line}
								</Text>
							))}
						</G>
					))}
				</Svg>
			</View>
			<AppText variant="small" color="muted">
				{diagramText.notToScale(variantName(airplane))}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({ frame: { width: "100%", maxWidth: 520, alignSelf: "center" } });
