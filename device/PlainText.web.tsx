import type { CSSProperties } from "react";
import { StyleSheet } from "react-native";
import type { PlainTextProps } from "./PlainText";

/** react-native-web's `StyleSheet` is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** Half of a screen's elements are these, and `Text` gives each a dozen hooks that it would not use. */
export default function PlainText({
	color,
	style,
	children,
	"aria-hidden": hidden,
}: PlainTextProps) {
	const [className, inline] = resolve([styles.text, style]);
	return (
		<span aria-hidden={hidden} className={className} style={{ color, ...inline }}>
			{children}
		</span>
	);
}

const styles = StyleSheet.create({
	text: {
		position: "relative",
		boxSizing: "border-box",
		borderStyle: "solid",
		borderWidth: 0,
		whiteSpace: "pre-wrap",
		wordWrap: "break-word",
		textAlign: "start",
	} as object,
});
