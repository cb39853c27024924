import { Stack } from "expo-router";
import RuleNoticesPage from "@/components/account/RuleNoticesPage";
import { ruleNoticesText } from "@/i18n/ruleNotices";

export default function RuleNoticesRoute() {
	return (
		<>
			<Stack.Screen options={{ title: ruleNoticesText.title }} />
			<RuleNoticesPage />
		</>
	);
}
