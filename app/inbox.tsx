import { Stack } from "expo-router";
import InboxGate from "@/components/account/InboxGate";
import InboxPage from "@/components/account/InboxPage";
import InstructorOnly from "@/components/shell/InstructorOnly";
import { sharingText } from "@/i18n/sharing";

export default function InboxRoute() {
	return (
		<InstructorOnly>
			<Stack.Screen options={{ title: sharingText.inbox.title }} />
			<InboxGate>
				<InboxPage />
			</InboxGate>
		</InstructorOnly>
	);
}
