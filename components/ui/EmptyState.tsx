import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, space } from "@/constants/layout";
import AppText from "./AppText";
import Card from "./Card";
import Hint from "./Hint";
import Icon, { type IconName } from "./Icon";

type Props = { icon: IconName; title: string; hint?: string; children?: ReactNode };

/** Says why there is nothing here. Its children are the buttons that lead on. */
export default function EmptyState({ icon, title, hint, children }: Props) {
	return (
		<Card style={styles.panel}>
			<Icon name={icon} size={32} color="accent" />
			<AppText variant="heading" centered>
				{title}
			</AppText>
			<Hint text={hint} centered />
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	panel: {
		alignItems: "center",
		borderStyle: "dashed",
		borderWidth: 2,
		borderRadius: corner.panel,
		padding: space.xxl,
	},
});
