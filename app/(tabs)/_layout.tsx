import { Tabs } from "expo-router/js-tabs";
import { Platform } from "react-native";
import AppHeader from "@/components/shell/AppHeader";
import Icon, { type IconName } from "@/components/ui/Icon";
import { fonts } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";
import { commonText } from "@/i18n/common";

const tabs: { name: string; title: string; icon: IconName }[] = [
	{ name: "index", title: commonText.tabs.procedures, icon: "list-outline" },
	{ name: "study", title: commonText.tabs.study, icon: "school-outline" },
	{ name: "library", title: commonText.tabs.library, icon: "book-outline" },
	{ name: "aircraft", title: commonText.tabs.aircraft, icon: "airplane-outline" },
	{ name: "tools", title: commonText.tabs.tools, icon: "construct-outline" },
];

export default function TabsLayout() {
	const palette = usePalette();
	return (
		<Tabs
			screenOptions={{
				header: ({ options }) => <AppHeader title={options.title} kind="tab" />,
				tabBarHideOnKeyboard: Platform.OS === "android",
				tabBarInactiveTintColor: palette.muted,
				tabBarLabelStyle: {
					fontFamily: fonts.semibold,
					fontWeight: "normal",
					lineHeight: 14,
					flexShrink: 0,
				},
			}}
		>
			{tabs.map(({ name, title, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? "accent" : "muted"} />,
					}}
				/>
			))}
		</Tabs>
	);
}
