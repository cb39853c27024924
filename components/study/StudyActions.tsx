import { router } from "expo-router";
import { useState } from "react";
import InboxTile from "@/components/account/InboxTile";
import AirplanePicker from "@/components/fleet/AirplanePicker";
import Cluster from "@/components/ui/Cluster";
import Sheet from "@/components/ui/Sheet";
import { isOpenTo } from "@/domain/school";
import { useHighlights } from "@/hooks/useHighlights";
import { stanEvalText } from "@/i18n/stanEval";
import { studyText } from "@/i18n/study";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import ActionTile from "./ActionTile";

const text = studyText.home;

export default function StudyActions() {
	const [comparing, setComparing] = useState(false);
	const role = usePreferenceStore((state) => state.role);
	const highlights = [...useHighlights().ids];
	const compareWith = (tail: string) => {
		setComparing(false);
		router.push(`/review?differentFrom=${encodeURIComponent(tail)}`);
	};
	return (
		<Cluster style={{ alignItems: "stretch" }}>
			<ActionTile
				icon="clipboard-outline"
				title={text.check}
				hint={text.checkHint}
				onPress={() => router.push("/knowledge-check")}
			/>
			<ActionTile
				icon="calendar-outline"
				title={text.report}
				hint={text.reportHint}
				onPress={() => router.push("/report")}
			/>
			<ActionTile
				icon="git-compare-outline"
				title={text.differences}
				hint={text.differencesHint}
				onPress={() => setComparing(true)}
			/>
			<InboxTile />
			{isOpenTo(role, "instructor") && (
				<ActionTile
					icon="mic-outline"
					title={stanEvalText.title}
					hint={stanEvalText.tileHint}
					onPress={() => router.push("/stan-eval")}
				/>
			)}
			{highlights.length > 0 && (
				<ActionTile
					icon="bookmark-outline"
					title={text.highlights}
					hint={text.highlightsHint(highlights.length)}
					onPress={() => router.push(`/review?procedures=${highlights.join()}`)}
				/>
			)}
			{comparing && (
				<Sheet title={text.comingFrom} onClose={() => setComparing(false)}>
					<AirplanePicker onChoose={compareWith} />
				</Sheet>
			)}
		</Cluster>
	);
}
