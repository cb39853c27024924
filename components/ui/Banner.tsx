import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import AppText from "./AppText";
import Card from "./Card";
import Icon, { type IconName } from "./Icon";

const icons: Record<Tone, IconName> = {
	muted: "information-circle-outline",
	accent: "information-circle-outline",
	good: "checkmark-circle-outline",
	caution: "warning-outline",
	danger: "alert-circle-outline",
};

/** A line that the reader should not miss. Its children are buttons. */
export default function Banner({
	message,
	tone = "accent",
	children,
}: {
	message: string;
	tone?: Tone;
	children?: ReactNode;
}) {
	return (
		<Card tone={tone} role={tone === "danger" ? "alert" : undefined} style={styles.banner}>
			<Icon name={icons[tone]} size={18} color={tone} />
			<View style={styles.body}>
				<AppText variant="small" style={styles.message}>
					{message}
				</AppText>
				{children ? <View style={styles.buttons}>{children}</View> : null}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		paddingVertical: space.sm,
		paddingHorizontal: space.md,
	},
	// The buttons go under the message when they would squeeze it.
	body: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: space.sm,
	},
	message: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
	buttons: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.sm },
});
