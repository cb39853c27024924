import { StyleSheet } from "react-native";
import type { Palette } from "@/constants/palette";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "style"> & {
	icon: IconName;
	label: string;
	color?: keyof Palette;
};

export default function IconButton({ icon, label, color = "text", ...rest }: Props) {
	return (
		<Touchable {...rest} aria-label={label} style={styles.button}>
			<Icon name={icon} color={color} />
		</Touchable>
	);
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
