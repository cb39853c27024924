import IconButton from "@/components/ui/IconButton";
import type { Procedure } from "@/domain/procedures/types";
import { toggleHighlight } from "@/hooks/useHighlights";
import { procedureText as text } from "@/i18n/procedures";

export default function HighlightButton({
	procedure,
	highlighted,
}: {
	procedure: Procedure;
	highlighted: boolean;
}) {
	return (
		<IconButton
			icon={highlighted ? "bookmark" : "bookmark-outline"}
			color={highlighted ? "accent" : "muted"}
			label={highlighted ? text.removeHighlight(procedure.title) : text.highlight(procedure.title)}
			onPress={() => toggleHighlight(procedure, highlighted)}
		/>
	);
}
