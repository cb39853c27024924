import { router } from "expo-router";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import type { Cards, StudyQuestion } from "@/domain/study/cards";
import type { Queue } from "@/domain/study/queue";
import { nothingDue } from "@/domain/study/wording";
import { studyText } from "@/i18n/study";

const text = studyText.review;
const MORE_AT_A_TIME = 10;

type Props = {
	deck: StudyQuestion[];
	cards: Cards;
	queue: Queue;
	now: number;
	reviewed: number;
	/** The student picked these questions, and may want them whether due or not. */
	picked: boolean;
	onMore: (questions: StudyQuestion[]) => void;
};

export default function ReviewEnd({ deck, cards, queue, now, reviewed, picked, onMore }: Props) {
	const more = deck.filter(({ card }) => !cards.has(card)).slice(0, MORE_AT_A_TIME);
	const hints = [reviewed > 0 && text.reviewed(reviewed), queue.held > 0 && text.held(queue.held)];
	return (
		<Hero tone="good" title={nothingDue(queue.nextAt, now)} hint={hints.filter(Boolean).join(" ")}>
			<Cluster>
				<Button look="primary" label={text.done} onPress={() => router.dismissTo("/study")} />
				{more.length > 0 && <Button label={text.more(more.length)} onPress={() => onMore(more)} />}
				{picked && deck.length > more.length && (
					<Button label={text.anyway(deck.length)} onPress={() => onMore(deck)} />
				)}
			</Cluster>
		</Hero>
	);
}
