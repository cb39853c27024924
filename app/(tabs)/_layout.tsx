import { Tabs } from "expo-router/js-tabs";
import AppHeader from "@/components/shell/AppHeader";
import TabBar, { type Tab } from "@/components/shell/TabBar";
import { commonText } from "@/i18n/common";

const tabs: Tab[] = [
	// In a group of its own: to sort a route whose path is its layout's, the router loads collation tables.
	{ name: "(procedures)/index", title: commonText.tabs.procedures, icon: "list-outline" },
	{ name: "study", title: commonText.tabs.study, icon: "school-outline" },
	{ name: "library", title: commonText.tabs.library, icon: "book-outline" },
	{ name: "aircraft", title: commonText.tabs.aircraft, icon: "airplane-outline" },
	{ name: "tools", title: commonText.tabs.tools, icon: "construct-outline" },
];

export default function TabsLayout() {
	return (
		<Tabs
			tabBar={(props) => <TabBar {...props} tabs={tabs} />}
			screenOptions={{ header: ({ options }) => <AppHeader title={options.title} kind="tab" /> }}
		>
			{tabs.map(({ name, title }) => (
				<Tabs.Screen key={name} name={name} options={{ title }} />
			))}
		</Tabs>
	);
}
