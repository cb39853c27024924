import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import { fonts } from "@/constants/type";
import type { Sketch } from "@/domain/routes/sketch";
import { LABEL_SIZE } from "@/domain/routes/sketchMarks";
import { usePalette } from "@/hooks/usePalette";
import { routeText } from "@/i18n/routes";

const inks = {
	stop: "text",
	overflown: "muted",
	ring: "muted",
	caution: "caution",
	"keep-out": "danger",
} as const;

type Props = { sketch: Sketch; width: number; height: number };

export default function SketchPicture({ sketch, width, height }: Props) {
	const palette = usePalette();
	const { areas, marks, labels, bar } = sketch;
	const lettering = { fontFamily: fonts.semibold, fontSize: LABEL_SIZE };
	return (
		<Svg width={width} height={height} style={StyleSheet.absoluteFill}>
			<G fill="none" strokeLinejoin="round">
				{areas.map(({ name, kind, path }) => (
					<Path
						key={name}
						d={path}
						stroke={palette[inks[kind]]}
						strokeDasharray={kind === "caution" ? "7 4" : undefined}
						fill={palette[inks[kind]]}
						fillOpacity={kind === "caution" ? 0.05 : 0.16}
					/>
				))}
				<Path d={sketch.borders} stroke={palette.muted} strokeOpacity={0.45} />
				<Path d={sketch.rings} stroke={palette.muted} strokeDasharray="1 5" strokeLinecap="round" />
				<Path
					d={sketch.suspendedTrack}
					stroke={palette.danger}
					strokeWidth={2.5}
					strokeDasharray="6 5"
				/>
				<Path d={sketch.track} stroke={palette.accent} strokeWidth={2} />
			</G>
			<Path d={sketch.arrows} fill={sketch.track ? palette.accent : palette.danger} />
			{marks.map(({ code, x, y, stop }) => (
				<Circle
					key={code}
					cx={x}
					cy={y}
					r={stop ? 4.5 : 3}
					stroke={palette.text}
					fill={stop ? palette.text : palette.card}
				/>
			))}
			{labels.map(({ kind, text, x, y, halfWidth }) => (
				<G key={`${kind} ${text}`}>
					<Rect
						x={x - halfWidth}
						y={y - 7}
						width={2 * halfWidth}
						height={14}
						rx={4}
						fill={palette.card}
						fillOpacity={0.8}
					/>
					<Text {...lettering} x={x} y={y + 4} textAnchor="middle" fill={palette[inks[kind]]}>
						{text}
					</Text>
				</G>
			))}
			<Rect y={height - 28} width={width} height={28} fill={palette.card} fillOpacity={0.9} />
			<Path d={`M12 ${height - 18}v6h${bar.pixels}v-6`} stroke={palette.text} fill="none" />
			<Text {...lettering} x={bar.pixels + 18} y={height - 11} fill={palette.text}>
				{routeText.nm(bar.nm)}
			</Text>
			<Text {...lettering} x={width - 14} y={height - 11} textAnchor="end" fill={palette.danger}>
				{routeText.notForNavigation}
			</Text>
		</Svg>
	);
}
