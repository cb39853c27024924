import { Stack } from "expo-router";
import ReportPage from "@/components/study/ReportPage";
import { studyText } from "@/i18n/study";

export default function ReportRoute() {
	return (
		<>
			<Stack.Screen options={{ title: studyText.report.title }} />
			<ReportPage />
		</>
	);
}
