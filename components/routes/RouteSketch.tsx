import { useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import { corner, space } from "@/constants/layout";
import { drawSketch, type Track } from "@/domain/routes/sketch";
import { usePalette } from "@/hooks/usePalette";
import { useSchoolDocument } from "@/hooks/useSchool";
import { routeText } from "@/i18n/routes";
import SketchPicture from "./SketchPicture";

type Props = { name: string; tracks: Track[]; height: number };

/** A new drawing starts from the width of the last, and so need not wait to be measured. */
let lastWidth = 0;

function rememberWidth({ nativeEvent }: LayoutChangeEvent): number {
	lastWidth = Math.floor(nativeEvent.layout.width);
	return lastWidth;
}

export default function RouteSketch({ name, tracks, height }: Props) {
	const palette = usePalette();
	const { areas } = useSchoolDocument("routes");
	const outlines = useSchoolDocument("outlines");
	const [width, setWidth] = useState(() => lastWidth);
	const sketch = drawSketch({ tracks, areas, outlines }, width, height);
	const legend = [
		routeText.legend,
		tracks.some(({ suspended }) => suspended) && routeText.suspendedLegend,
	];
	return (
		<View style={styles.figure}>
			<View
				accessible
				role="img"
				aria-label={routeText.drawing(name)}
				onLayout={(event) => setWidth(rememberWidth(event))}
				style={[
					styles.frame,
					{ height, backgroundColor: palette.card, borderColor: palette.border },
				]}
			>
				{sketch && <SketchPicture sketch={sketch} width={width} height={height} />}
			</View>
			<AppText variant="label" color="caution">
				{routeText.notChecked}
			</AppText>
			<AppText variant="small" color="muted">
				{legend.filter(Boolean).join(" ")}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	figure: { gap: space.sm },
	frame: { borderWidth: 1, borderRadius: corner.card, overflow: "hidden" },
});
