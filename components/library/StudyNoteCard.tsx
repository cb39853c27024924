import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { useNote } from "@/hooks/useNotes";
import { notesText } from "@/i18n/notes";

export default function StudyNoteCard({ id }: { id: string }) {
	const note = useNote(id);
	if (!note) return null;
	return (
		<Card tone="accent" role="note">
			<AppText variant="eyebrow" color="accent">
				{notesText.eyebrow}
			</AppText>
			<AppText variant="small">{note.summary ?? notesText.withheld}</AppText>
			<AppText variant="tag" color="muted">
				{notesText.origin}
			</AppText>
		</Card>
	);
}
