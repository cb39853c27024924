import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { paints } from "@/constants/paints";
import type { LightSignal } from "@/domain/reference/types";

const BEAT = 18;
const MARGIN = 9;
const HEIGHT = 32;

/** The light over time, as a strip. The name beside it says the same in words. */
export default function Beam({ beats }: Pick<LightSignal, "beats">) {
	const width = beats.length * BEAT + 2 * MARGIN;
	const lit = beats.flatMap((color, beat) =>
		color === "off" ? [] : [{ color, x: MARGIN + beat * BEAT }],
	);
	return (
		<View aria-hidden>
			<Svg width={width} height={HEIGHT}>
				<Rect width={width} height={HEIGHT} rx={MARGIN} fill={paints.black} />
				{lit.map(({ color, x }) => (
					<Rect
						key={x}
						x={x}
						y={MARGIN}
						width={BEAT}
						height={HEIGHT - 2 * MARGIN}
						fill={paints[color]}
					/>
				))}
			</Svg>
		</View>
	);
}
