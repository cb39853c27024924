import { router } from "expo-router";
import ActionTile from "@/components/study/ActionTile";
import { isOpenTo } from "@/domain/school";
import { sharingText } from "@/i18n/sharing";
import { usePreferenceStore } from "@/store/usePreferenceStore";

export default function InboxTile() {
	const role = usePreferenceStore((state) => state.role);
	if (!isOpenTo(role, "instructor")) return null;
	return (
		<ActionTile
			icon="mail-outline"
			title={sharingText.inbox.title}
			hint={sharingText.inbox.tileHint}
			onPress={() => router.push("/inbox")}
		/>
	);
}
