import { useState } from "react";
import Deck from "@/components/reference/Deck";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Page from "@/components/ui/Page";
import { shuffled } from "@/domain/questions/asking";
import { flashcardKinds } from "@/domain/reference/types";
import { useSchoolDocument } from "@/hooks/useSchool";
import { deckText, flashcardText as text } from "@/i18n/reference";
import CardDrawing from "./CardDrawing";

const choices = ["all", ...flashcardKinds] as const;

export default function RunwayFlashcards() {
	const cards = useSchoolDocument("flashcards");
	const [kind, setKind] = useState<(typeof choices)[number]>("all");
	const [{ order, shuffles }, setDeal] = useState({ order: cards, shuffles: 0 });

	return (
		<Page>
			<ChoiceChips
				label={text.show}
				options={choices}
				value={kind}
				nameOf={(choice) => text.kinds[choice]}
				onChange={setKind}
			/>
			<Deck
				key={`${kind} ${shuffles}`}
				items={order.filter((card) => kind === "all" || card.kind === kind)}
				front={(card) => (
					<>
						<AppText variant="heading">{text.prompts[card.kind]}</AppText>
						<CardDrawing card={card} />
						{card.kind === "marking" && (
							<AppText variant="small" color="muted" centered>
								{text.view}
							</AppText>
						)}
					</>
				)}
				back={({ name, meaning }) => (
					<>
						<AppText variant="heading">{name}</AppText>
						<AppText>{meaning}</AppText>
					</>
				)}
			/>
			<Button
				look="quiet"
				icon="shuffle-outline"
				label={deckText.shuffle}
				onPress={() => setDeal({ order: shuffled(cards), shuffles: shuffles + 1 })}
			/>
		</Page>
	);
}
