import { classesOf } from "./classesOf.web";
import type { PlainTextProps } from "./PlainText";

/** Half of a screen's elements are these, and `Text` gives each a dozen hooks that it would not use. */
export default function PlainText({
	color,
	style,
	children,
	testID,
	"aria-hidden": hidden,
}: PlainTextProps) {
	const [className, inline] = classesOf([style]);
	return (
		<span
			aria-hidden={hidden}
			data-testid={testID}
			className={`plain ${className}`}
			style={{ color, ...inline }}
		>
			{children}
		</span>
	);
}
