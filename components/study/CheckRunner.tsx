import { useRef, useState } from "react";
import { View } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import NumberField from "@/components/ui/NumberField";
import Page from "@/components/ui/Page";
import ProgressBar from "@/components/ui/ProgressBar";
import { space } from "@/constants/layout";
import { readQuantity } from "@/domain/questions/render";
import { type KnowledgeCheck, missedItems } from "@/domain/study/checks";
import { studyDayAt } from "@/domain/study/days";
import { discardCheck, saveCheck } from "@/hooks/useKnowledgeChecks";
import { commonText } from "@/i18n/common";
import { studyText } from "@/i18n/study";
import { askToConfirm } from "@/store/useConfirmStore";
import Choices from "./Choices";
import OtherAirplaneNote from "./OtherAirplaneNote";
import QuestionCard from "./QuestionCard";

const text = studyText.check;

export default function CheckRunner({ id, stored }: { id: string; stored: KnowledgeCheck }) {
	const [items, setItems] = useState(stored.items);
	const latest = useRef(stored.items);
	const open = items.filter(({ given }) => !given?.trim());
	const [index, setIndex] = useState(open[0] ? items.indexOf(open[0]) : items.length - 1);
	const item = items[index];
	if (!item) return null;
	const last = index === items.length - 1;

	const answer = (given: string) => {
		latest.current = items.map((other) => (other === item ? { ...item, given } : other));
		setItems(latest.current);
		saveCheck(id, () => ({ ...stored, items: latest.current }));
	};
	const finish = async () => {
		const agreed =
			open.length === 0 ||
			(await askToConfirm({
				title: text.finishTitle(open.length),
				message: text.finishMessage,
				confirmLabel: text.finish,
				cancelLabel: text.keepGoing,
			}));
		if (!agreed) return;
		await saveCheck(id, () => {
			const [at, final] = [Date.now(), latest.current];
			const correct = final.length - missedItems(final).length;
			return { ...stored, items: final, result: { at, day: studyDayAt(at), correct } };
		});
	};
	const discard = async () => {
		const agreed = await askToConfirm({
			title: text.discardTitle,
			message: text.discardMessage,
			confirmLabel: text.discard,
			destructive: true,
		});
		if (agreed) await discardCheck(id);
	};
	const goOn = last ? finish : () => setIndex(index + 1);

	return (
		<Page key={index}>
			<View style={{ gap: space.sm }}>
				<AppText variant="label" color="muted">
					{text.position(index + 1, items.length)}
				</AppText>
				<ProgressBar label={text.answered} done={items.length - open.length} total={items.length} />
			</View>
			<OtherAirplaneNote airplane={stored.airplane} />
			<QuestionCard
				about={[stored.airplane, commonText.certificates[stored.certificate], item.procedureTitle]}
				prompt={item.prompt}
			/>
			{item.format === "choice" ? (
				<Choices choices={item.choices} chosen={item.given} onChoose={answer} />
			) : (
				<NumberField
					autoFocus
					label={studyText.question.yourAnswer}
					unit={readQuantity(item.answer)?.unit}
					value={item.given ?? ""}
					error={
						item.given && !readQuantity(item.given) ? studyText.question.notANumber : undefined
					}
					onChangeText={answer}
					onSubmitEditing={goOn}
				/>
			)}
			<Cluster>
				<Button label={text.previous} disabled={index === 0} onPress={() => setIndex(index - 1)} />
				<Button
					look="primary"
					label={last ? text.finish : text.next}
					onPress={goOn}
					style={{ flexGrow: 1 }}
				/>
			</Cluster>
			<Button look="quiet" label={text.discard} onPress={discard} style={{ alignSelf: "center" }} />
		</Page>
	);
}
