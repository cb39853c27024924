import Ionicons from "@expo/vector-icons/Ionicons";
import { Text } from "react-native";
import type { Palette } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: keyof Palette };

/** Decoration only: the control around it carries the label. Start-up has loaded the font. */
export default function Icon({ name, size = 22, color = "muted" }: Props) {
	const style = {
		fontFamily: Ionicons.getFontFamily(),
		fontSize: size,
		width: size,
		color: usePalette()[color],
	};
	return (
		<Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
			{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		</Text>
	);
}
