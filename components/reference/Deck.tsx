import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import ProgressBar from "@/components/ui/ProgressBar";
import { deckText as text } from "@/i18n/reference";
import RuleLinks from "./RuleLinks";

type Props<Item> = {
	items: Item[];
	front: (item: Item) => ReactNode;
	back: (item: Item) => ReactNode;
};

/** One card at a time, with its answer hidden until asked for. A new `key` starts it again. */
export default function Deck<Item extends { rules: string[] }>({
	items,
	front,
	back,
}: Props<Item>) {
	const [{ at, revealed }, setPlace] = useState({ at: 0, revealed: false });
	const item = items[at];
	const turnTo = (next: number) => setPlace({ at: next % items.length, revealed: false });

	if (!item) return null;
	const onward = at === items.length - 1 ? text.again : text.next;
	return (
		<>
			<ProgressBar label={text.progress} done={at + 1} total={items.length} />
			<Card>
				<AppText variant="eyebrow" color="muted">
					{text.place(at + 1, items.length)}
				</AppText>
				{front(item)}
			</Card>
			{revealed && (
				<Card tone="accent" testID="answer" aria-live="polite">
					{back(item)}
					<RuleLinks rules={item.rules} />
				</Card>
			)}
			<Cluster>
				<Button label={text.previous} disabled={at === 0} onPress={() => turnTo(at - 1)} />
				<Button
					look="primary"
					label={revealed ? onward : text.reveal}
					onPress={() => (revealed ? turnTo(at + 1) : setPlace({ at, revealed: true }))}
					style={styles.main}
				/>
			</Cluster>
		</>
	);
}

const styles = StyleSheet.create({ main: { flex: 1 } });
