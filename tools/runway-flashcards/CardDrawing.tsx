import { StyleSheet, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { corner, space } from "@/constants/layout";
import { paints } from "@/constants/paints";
import { fonts } from "@/constants/type";
import type { Flashcard } from "@/domain/reference/types";

const HEIGHT = 240;
const SIGN_HEIGHT = 120;

export default function CardDrawing({ card: { drawing, looks, kind } }: { card: Flashcard }) {
	const isSign = kind === "sign";
	return (
		<View
			accessible
			role="img"
			aria-label={looks}
			testID="drawing"
			style={[styles.frame, isSign && styles.backdrop]}
		>
			<View
				style={[
					styles.picture,
					{
						aspectRatio: drawing.width / drawing.height,
						maxWidth: ((isSign ? SIGN_HEIGHT : HEIGHT) * drawing.width) / drawing.height,
					},
				]}
			>
				<Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
					{drawing.shapes.map((shape) =>
						"text" in shape ? (
							<Text
								key={`${shape.x} ${shape.y}`}
								x={shape.x}
								y={shape.y}
								fontFamily={fonts.bold}
								fontSize={shape.size}
								textAnchor="middle"
								fill={paints[shape.paint]}
							>
								{shape.text}
							</Text>
						) : (
							<Path
								key={shape.d}
								d={shape.d}
								fill={shape.width ? "none" : paints[shape.paint]}
								stroke={shape.width ? paints[shape.paint] : "none"}
								strokeWidth={shape.width}
								strokeDasharray={shape.dash}
							/>
						),
					)}
				</Svg>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { height: HEIGHT, alignItems: "center", justifyContent: "center" },
	backdrop: { backgroundColor: paints.sky, borderRadius: corner.card, padding: space.md },
	picture: { width: "100%", overflow: "hidden" },
});
