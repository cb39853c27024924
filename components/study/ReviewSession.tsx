import { useRef } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Page from "@/components/ui/Page";
import ProgressBar from "@/components/ui/ProgressBar";
import { space } from "@/constants/layout";
import { isRight } from "@/domain/questions/asking";
import type { Progress, StudyQuestion } from "@/domain/study/cards";
import { studyDayAt } from "@/domain/study/days";
import { attempt } from "@/hooks/attempt";
import { useSitting } from "@/hooks/useSitting";
import { commonText } from "@/i18n/common";
import { studyText } from "@/i18n/study";
import type { SittingNeeds } from "@/store/reviewSitting";
import GradeBar from "./GradeBar";
import ReviewEnd from "./ReviewEnd";
import ReviewTurn from "./ReviewTurn";

const text = studyText.review;

type Props = {
	deck: StudyQuestion[];
	airplane: string;
	/** Names the selection, when the deck is not the whole of the airplane's. */
	scope?: string;
	initial: Progress;
	applyGrade: SittingNeeds["applyGrade"];
};

export default function ReviewSession({ deck, airplane, scope, initial, applyGrade }: Props) {
	const sitting = useSitting({ deck, airplane, progress: initial, applyGrade });
	const { turn, graded, left, queue, progress, plannedAt: at } = useStore(sitting.store);
	const right = turn?.given === undefined ? undefined : isRight(turn.asked, turn.given);
	const page = useRef<ScrollView>(null);
	const save = (work: () => Promise<void>) => {
		page.current?.scrollTo({ y: 0, animated: false });
		attempt(work, commonText.notSaved);
	};
	return (
		<View style={styles.screen}>
			<Page ref={page}>
				<View>
					<View style={styles.status}>
						<AppText variant="label" color="muted" style={styles.left}>
							{[text.left(left), scope].filter(Boolean).join(" · ")}
						</AppText>
						<Button
							look="quiet"
							icon="arrow-undo-outline"
							label={text.undo}
							disabled={graded.length === 0}
							onPress={() => save(sitting.undo)}
						/>
					</View>
					<ProgressBar label={text.progress} done={graded.length} total={graded.length + left} />
				</View>
				{turn ? (
					<ReviewTurn key={turn.id} turn={turn} airplane={airplane} onAnswer={sitting.answer} />
				) : (
					<ReviewEnd
						deck={deck}
						cards={progress.cards}
						queue={queue}
						now={at}
						reviewed={graded.length}
						picked={scope !== undefined}
						onMore={sitting.goOnWith}
					/>
				)}
			</Page>
			{turn?.given !== undefined && (
				<GradeBar
					now={at}
					suggested={right === undefined ? undefined : right ? 3 : 1}
					outcome={(rating) =>
						applyGrade(progress.cards.get(turn.question.card), {
							rating,
							at,
							day: studyDayAt(at),
							position: at,
						})
					}
					onGrade={(rating) => save(() => sitting.grade(turn.id, rating))}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	status: { flexDirection: "row", alignItems: "center", gap: space.sm },
	left: { flex: 1 },
});
