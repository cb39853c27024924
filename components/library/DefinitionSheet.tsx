import { startTransition, useState } from "react";
import { StyleSheet } from "react-native";
import Button from "@/components/ui/Button";
import Section from "@/components/ui/Section";
import Sheet from "@/components/ui/Sheet";
import { useDefinition } from "@/hooks/useLibrary";
import { readerText } from "@/i18n/reader";
import DefinitionText from "./DefinitionText";
import { ReadingContext } from "./readingContext";

export default function DefinitionSheet({ id, onClose }: { id: number; onClose: () => void }) {
	const [trail, setTrail] = useState<number[]>([]);
	const { definition, others } = useDefinition(trail.at(-1) ?? id);

	// A transition keeps the sheet open while the next definition is read.
	const follow = (next: number[]) => startTransition(() => setTrail(next));
	const onTerm = (term: number) => follow([...trail, term]);

	return (
		<Sheet title={definition?.term ?? readerText.definition} onClose={onClose}>
			<ReadingContext value={{ query: "", onTerm, onLeave: onClose }}>
				{trail.length > 0 && (
					<Button
						look="quiet"
						icon="chevron-back"
						label={readerText.previousTerm}
						onPress={() => follow(trail.slice(0, -1))}
						style={styles.back}
					/>
				)}
				{definition && <DefinitionText definition={definition} />}
				{others.length > 0 && (
					<Section title={readerText.otherDefinitions}>
						{others.map((other) => (
							<DefinitionText key={other.id} definition={other} />
						))}
					</Section>
				)}
			</ReadingContext>
		</Sheet>
	);
}

const styles = StyleSheet.create({ back: { alignSelf: "flex-start" } });
