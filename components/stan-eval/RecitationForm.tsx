import { type ReactNode, useState } from "react";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import TextField from "@/components/ui/TextField";
import { RECITATION_LIMITS, type Recited, type Subject } from "@/domain/stanEval/types";
import { markRecitation } from "@/hooks/markRecitation";
import { useMicrophone } from "@/hooks/useMicrophone";
import { useRecorder } from "@/hooks/useRecorder";
import { stanEvalText as text } from "@/i18n/stanEval";
import { changeDraft, useDraft } from "@/store/useRecitationDrafts";
import SpokenRecitation from "./SpokenRecitation";

type Props = { subject: Subject; reference: ReactNode; onMarked: () => void };

export default function RecitationForm({ subject, reference, onMarked }: Props) {
	const draft = useDraft(subject);
	const microphone = useMicrophone();
	const recorder = useRecorder((kept) => changeDraft(subject, { recording: kept }));
	const [chosen, setChosen] = useState<Recited["mode"]>();
	const [revealed, setRevealed] = useState(false);
	const [saving, setSaving] = useState(false);

	const mode = microphone.denied ? "typed" : (chosen ?? (draft.recording ? "spoken" : "typed"));
	const recited = Boolean(mode === "typed" ? draft.text?.trim() : draft.recording);
	const markable = recited && !recorder.busy && !saving;

	const record = async () => {
		if (await microphone.ask()) recorder.start();
	};
	const mark = async (complete: boolean) => {
		setSaving(true);
		const used = mode === "typed" ? { text: draft.text } : { recording: draft.recording };
		const saved = await markRecitation(subject, used, complete);
		setSaving(false);
		if (!saved) return;
		setRevealed(false);
		onMarked();
	};

	return (
		<>
			<Cluster role="radiogroup" aria-label={text.mode}>
				{(["typed", "spoken"] as const).map((option) => (
					<Chip
						key={option}
						role="radio"
						icon={option === "typed" ? "create-outline" : "mic-outline"}
						label={text.modes[option]}
						active={option === mode}
						disabled={option === "typed" ? recorder.busy : microphone.denied}
						onPress={() => setChosen(option)}
					/>
				))}
			</Cluster>
			{microphone.denied && (
				<Banner tone="caution" message={text.denied}>
					<Button look="quiet" label={text.askAgain} onPress={microphone.ask} />
				</Banner>
			)}
			{mode === "typed" ? (
				<TextField
					multiline
					label={text.field}
					hint={text.fieldHint}
					maxLength={RECITATION_LIMITS.characters}
					value={draft.text ?? ""}
					onChangeText={(value) => changeDraft(subject, { text: value })}
				/>
			) : (
				<SpokenRecitation subject={subject} recorder={recorder} onRecord={record} />
			)}
			{revealed ? (
				<>
					{reference}
					<Cluster>
						<Button
							look="primary"
							icon="checkmark"
							label={text.markComplete}
							disabled={!markable}
							onPress={() => mark(true)}
						/>
						<Button label={text.markIncomplete} disabled={!markable} onPress={() => mark(false)} />
						{!recited && (
							<AppText variant="small" color="muted">
								{text.reciteFirst}
							</AppText>
						)}
					</Cluster>
				</>
			) : (
				<Button
					look={recited ? "primary" : "secondary"}
					icon="eye-outline"
					label={text.reveal}
					onPress={() => setRevealed(true)}
				/>
			)}
		</>
	);
}
