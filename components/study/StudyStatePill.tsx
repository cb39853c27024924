import Pill from "@/components/ui/Pill";
import type { StudyState } from "@/domain/study/states";
import { studyStateText } from "@/i18n/studyStates";

export const stateTones = { new: "muted", learning: "accent", solid: "good" } as const;

export default function StudyStatePill({ state }: { state: StudyState }) {
	return <Pill label={studyStateText[state]} tone={stateTones[state]} />;
}
