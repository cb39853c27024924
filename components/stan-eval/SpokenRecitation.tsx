import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import { removeRecording } from "@/device/recordings";
import { RECITATION_LIMITS, type Subject } from "@/domain/stanEval/types";
import { formatClock } from "@/domain/timers/timers";
import { attempt } from "@/hooks/attempt";
import type { Recorder } from "@/hooks/useRecorder";
import { stanEvalText as text } from "@/i18n/stanEval";
import { askToConfirm } from "@/store/useConfirmStore";
import { changeDraft, useDraft } from "@/store/useRecitationDrafts";
import PlayButton from "./PlayButton";

type Props = { subject: Subject; recorder: Recorder; onRecord: () => void };

export default function SpokenRecitation({ subject, recorder, onRecord }: Props) {
	const { recording } = useDraft(subject);

	const discard = async (id: string) => {
		const question = { title: text.discardTitle, confirmLabel: text.discard, destructive: true };
		if (!(await askToConfirm(question))) return;
		await attempt(async () => {
			await removeRecording(id);
			changeDraft(subject, { recording: undefined });
		});
	};

	if (recording) {
		return (
			<Cluster>
				<PlayButton {...recording} />
				<Button look="quiet" label={text.discard} onPress={() => discard(recording.id)} />
			</Cluster>
		);
	}
	if (recorder.seconds !== undefined) {
		return (
			<Cluster>
				<Button look="danger" icon="stop" label={text.stopRecording} onPress={recorder.stop} />
				<AppText variant="strong" color="danger">
					{text.recording(formatClock(recorder.seconds))}
				</AppText>
			</Cluster>
		);
	}
	return (
		<Cluster>
			<Button
				look="primary"
				icon="mic-outline"
				label={text.record}
				busy={recorder.busy}
				onPress={onRecord}
			/>
			<AppText variant="small" color="muted" style={{ flexShrink: 1 }}>
				{text.recordHint(RECITATION_LIMITS.minutes)}
			</AppText>
		</Cluster>
	);
}
