import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { StyleSheet } from "react-native";
import type { Palette } from "@/constants/palette";
import { ICON_FONT } from "@/constants/type";
import PlainText from "@/device/PlainText";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: keyof Palette };

/** Decoration only: the control around it carries the label. Start-up has loaded the font. */
export default function Icon({ name, size = 22, color = "muted" }: Props) {
	return (
		<PlainText
			aria-hidden
			allowFontScaling={false}
			color={usePalette()[color]}
			style={[styles.glyph, { fontSize: size, width: size }]}
		>
			{String.fromCodePoint(glyphs[name])}
		</PlainText>
	);
}

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT, userSelect: "none" } });
