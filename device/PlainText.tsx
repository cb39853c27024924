import { Text, type TextProps } from "react-native";

export type PlainTextProps = Pick<
	TextProps,
	"style" | "aria-hidden" | "allowFontScaling" | "testID" | "children"
> & { color: string };

/** Words with a style and nothing else: no press, no role, and no text inside them but more of these. */
export default function PlainText({ color, style, ...rest }: PlainTextProps) {
	return <Text {...rest} style={[{ color }, style]} />;
}
