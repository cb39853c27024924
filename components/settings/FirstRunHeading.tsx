import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import { corner, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

export default function FirstRunHeading({
	icon,
	title,
	hint,
}: {
	icon: IconName;
	title: string;
	hint: string;
}) {
	return (
		<View style={styles.heading}>
			<View style={[styles.circle, { backgroundColor: usePalette().accentSoft }]}>
				<Icon name={icon} size={44} color="accent" />
			</View>
			<AppText role="heading" aria-level={1} variant="title" centered>
				{title}
			</AppText>
			<AppText color="muted" centered>
				{hint}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { alignItems: "center", gap: space.sm, paddingTop: space.xxl },
	circle: { padding: space.xxl, borderRadius: corner.pill, marginBottom: space.sm },
});
