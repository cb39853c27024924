import { View, type ViewProps } from "react-native";
import { classesOf } from "./classesOf.web";

/** What the app's own `View` is in a browser (metro.config.js). One that only lays out its children needs none of the hooks. */
export default function PlainView(props: ViewProps) {
	const { style, children, ...rest } = props;
	if (Object.keys(rest).length > 0) return <View {...props} />;
	const [className, inline] = classesOf([style]);
	return (
		<div className={`box ${className}`} style={inline ?? undefined}>
			{children}
		</div>
	);
}
