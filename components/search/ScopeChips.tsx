import Chip from "@/components/ui/Chip";
import ChipStrip from "@/components/ui/ChipStrip";
import type { SectionKind } from "@/domain/library/types";
import { searchText } from "@/i18n/search";

const SCOPES = [undefined, "regulation", "aim", "glossary"] as const;

type Props = { scope?: SectionKind; onChange: (scope?: SectionKind) => void };

export default function ScopeChips({ scope, onChange }: Props) {
	return (
		<ChipStrip label={searchText.scope}>
			{SCOPES.map((option) => (
				<Chip
					key={option ?? ""}
					role="radio"
					label={option ? searchText.scopes[option] : searchText.everything}
					active={option === scope}
					onPress={() => onChange(option)}
				/>
			))}
		</ChipStrip>
	);
}
