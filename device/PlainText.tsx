import { Text, type TextProps } from "react-native";

export type PlainTextProps = Pick<TextProps, "style" | "aria-hidden" | "allowFontScaling"> & {
	color: string;
	children: string | number;
};

/** Words with a style and nothing else: no press, no role, no text inside them. */
export default function PlainText({ color, style, ...rest }: PlainTextProps) {
	return <Text {...rest} style={[{ color }, style]} />;
}
