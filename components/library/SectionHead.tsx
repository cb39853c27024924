import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import { space } from "@/constants/layout";
import type { Section } from "@/domain/library/types";
import { readerText } from "@/i18n/reader";
import EditionBanner from "./EditionBanner";
import StudyNoteCard from "./StudyNoteCard";

export default function SectionHead({ section }: { section: Section }) {
	const { id, kind, source, title, headings } = section;
	return (
		<View style={styles.head}>
			<AppText variant="eyebrow" color="accent">
				{kind === "regulation"
					? `${readerText.kinds.regulation} · ${id}`
					: kind === "aim"
						? id
						: readerText.glossary}
			</AppText>
			<AppText role="heading" aria-level={2} variant="title">
				{title}
			</AppText>
			{headings.length > 0 && (
				<AppText variant="small" color="muted">
					{headings.join(" · ")}
				</AppText>
			)}
			<EditionBanner source={source} />
			<StudyNoteCard id={id} />
		</View>
	);
}

const styles = StyleSheet.create({
	head: { gap: space.sm, paddingTop: space.lg, paddingBottom: space.sm },
});
