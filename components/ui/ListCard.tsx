import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import AppText from "./AppText";
import Hint from "./Hint";
import Icon, { type IconName } from "./Icon";
import ListCardFrame from "./ListCardFrame";
import Touchable from "./Touchable";

type Props = {
	title: string;
	eyebrow?: string;
	hint?: string;
	icon?: IconName;
	/** Lights the accent bar. */
	marked?: boolean;
	/** It is the one open beside the list. */
	selected?: boolean;
	/** Buttons of its own, in place of the chevron. */
	actions?: ReactNode;
	onPress: () => void;
	/** Pills or a snippet, under the title. */
	children?: ReactNode;
};

export default function ListCard({
	title,
	eyebrow,
	hint,
	icon,
	marked,
	selected,
	actions,
	onPress,
	children,
}: Props) {
	return (
		<ListCardFrame marked={marked} selected={selected}>
			<Touchable onPress={onPress} style={styles.body}>
				{icon && <Icon name={icon} size={26} />}
				<View style={styles.text}>
					{eyebrow ? (
						<AppText variant="eyebrow" color="accent">
							{eyebrow}
						</AppText>
					) : null}
					<AppText variant="heading">{title}</AppText>
					<Hint text={hint} />
					{children}
				</View>
				{!actions && <Icon name="chevron-forward" size={20} />}
			</Touchable>
			{actions}
		</ListCardFrame>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
	text: { flex: 1, gap: space.xs },
});
