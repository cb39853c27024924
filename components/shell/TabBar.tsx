import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { READING_WIDTH, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

export type Tab = { name: string; title: string; icon: IconName };

type Props = Pick<BottomTabBarProps, "state" | "navigation" | "insets"> & { tabs: Tab[] };

export default function TabBar({ tabs, state, navigation, insets }: Props) {
	const { border, page } = usePalette();
	const open = state.routes[state.index]?.name;
	const [typing, setTyping] = useState(false);

	// On Android the app shrinks above the keyboard, where the bar would take what room is left.
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const listeners = [
			Keyboard.addListener("keyboardDidShow", () => setTyping(true)),
			Keyboard.addListener("keyboardDidHide", () => setTyping(false)),
		];
		return () => {
			for (const listener of listeners) listener.remove();
		};
	}, []);

	if (typing) return null;
	return (
		<View
			style={[
				styles.edge,
				{ borderColor: border, backgroundColor: page, paddingBottom: insets.bottom },
			]}
		>
			<View role="tablist" style={styles.tabs}>
				{tabs.map(({ name, title, icon }) => {
					const color = name === open ? "accent" : "muted";
					return (
						<Touchable
							key={name}
							role="tab"
							aria-selected={name === open}
							onPress={() => navigation.navigate(name)}
							style={styles.tab}
						>
							<Icon name={icon} color={color} />
							<AppText variant="tag" color={color} maxFontSizeMultiplier={1.3}>
								{title}
							</AppText>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	edge: { borderTopWidth: 1 },
	tabs: { flexDirection: "row", alignSelf: "center", width: "100%", maxWidth: READING_WIDTH },
	tab: { flex: 1, alignItems: "center", paddingVertical: space.xs },
});
