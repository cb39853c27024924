import { View, type ViewProps } from "react-native";
import AppText from "@/components/ui/AppText";

type Props = Pick<ViewProps, "style"> & { caption: string; text: string; strong?: boolean };

export default function Captioned({ caption, text, strong, style }: Props) {
	return (
		<View accessible style={style}>
			<AppText variant="eyebrow" color="muted">
				{caption}
			</AppText>
			<AppText variant={strong ? "strong" : "body"}>{text}</AppText>
		</View>
	);
}
