import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import AppText from "./AppText";
import Hint from "./Hint";

type Props = { title: string; hint?: string; action?: ReactNode; children?: ReactNode };

export default function Section({ title, hint, action, children }: Props) {
	return (
		<View style={styles.section}>
			<View style={styles.head}>
				<View style={styles.titles}>
					<AppText role="heading" aria-level={3} variant="heading">
						{title}
					</AppText>
					<Hint text={hint} />
				</View>
				{action}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: space.sm },
	head: { flexDirection: "row", alignItems: "center", gap: space.sm },
	titles: { flex: 1 },
});
