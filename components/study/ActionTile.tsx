import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { space } from "@/constants/layout";

type Props = { icon: IconName; title: string; hint: string; onPress: () => void };

export default function ActionTile({ icon, title, hint, onPress }: Props) {
	return (
		<Touchable onPress={onPress} style={styles.tile}>
			<Card style={styles.card}>
				<Icon name={icon} size={26} color="accent" />
				<AppText variant="strong">{title}</AppText>
				<AppText variant="small" color="muted">
					{hint}
				</AppText>
			</Card>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	// Two to a row on a phone, three on a tablet.
	tile: { flexGrow: 1, flexBasis: "30%", minWidth: 160 },
	card: { flexGrow: 1, gap: space.xs },
});
