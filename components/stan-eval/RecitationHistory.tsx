import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import IconButton from "@/components/ui/IconButton";
import Section from "@/components/ui/Section";
import { removeRecording } from "@/device/recordings";
import { formatMoment } from "@/domain/dateText";
import { recitationsOf } from "@/domain/stanEval/progress";
import { recitationKind } from "@/domain/stanEval/recitationRecord";
import type { Recited, Subject } from "@/domain/stanEval/types";
import { attempt } from "@/hooks/attempt";
import { useRecords } from "@/hooks/useRecords";
import { commonText } from "@/i18n/common";
import { stanEvalText as text } from "@/i18n/stanEval";
import { askToConfirm } from "@/store/useConfirmStore";
import MarkPill from "./MarkPill";
import PlayButton from "./PlayButton";

type Props = { subject: Subject; recordingsHere?: string[] };

export default function RecitationHistory({ subject, recordingsHere }: Props) {
	const { records, remove } = useRecords(recitationKind);
	const recitations = recitationsOf(records, subject);

	const confirmRemoval = async (id: string, mode: Recited["mode"]) => {
		const agreed = await askToConfirm({
			title: text.removeTitle,
			message: text.removeMessage[mode],
			confirmLabel: commonText.delete,
			destructive: true,
		});
		if (agreed && (await remove(id)) && mode === "spoken") await attempt(() => removeRecording(id));
	};

	if (recitations.length === 0) return null;
	return (
		<Section title={text.history}>
			{recitations.map(({ id, data }) => (
				<Card key={id}>
					<Cluster style={styles.head}>
						<Cluster style={styles.facts}>
							<MarkPill mark={data.complete ? "complete" : "incomplete"} />
							<AppText variant="small" color="muted">
								{`${data.airplane} · ${formatMoment(data.at)}`}
							</AppText>
						</Cluster>
						<IconButton
							icon="trash-outline"
							label={text.remove}
							onPress={() => confirmRemoval(id, data.mode)}
						/>
					</Cluster>
					{data.mode === "typed" ? (
						<AppText selectable>{data.text}</AppText>
					) : recordingsHere?.includes(id) === false ? (
						<AppText color="muted">{text.elsewhere}</AppText>
					) : (
						<PlayButton id={id} seconds={data.seconds} />
					)}
				</Card>
			))}
		</Section>
	);
}

const styles = StyleSheet.create({ head: { flexWrap: "nowrap" }, facts: { flex: 1 } });
