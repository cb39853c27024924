import { Stack, useLocalSearchParams } from "expo-router";
import InboxGate from "@/components/account/InboxGate";
import SharedReportPage from "@/components/account/SharedReportPage";
import InstructorOnly from "@/components/shell/InstructorOnly";
import { sharingText } from "@/i18n/sharing";

export default function SharedReportRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<InstructorOnly>
			<Stack.Screen options={{ title: sharingText.inbox.report }} />
			<InboxGate>
				<SharedReportPage id={id} />
			</InboxGate>
		</InstructorOnly>
	);
}
