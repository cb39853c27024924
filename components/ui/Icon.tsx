import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { Text } from "react-native";
import type { Palette } from "@/constants/palette";
import { ICON_FONT } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: keyof Palette };

/** Decoration only: the control around it carries the label. Start-up has loaded the font. */
export default function Icon({ name, size = 22, color = "muted" }: Props) {
	const style = {
		fontFamily: ICON_FONT,
		fontSize: size,
		width: size,
		color: usePalette()[color],
	};
	return (
		<Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
			{String.fromCodePoint(glyphs[name])}
		</Text>
	);
}
