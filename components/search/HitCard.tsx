import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import ListCard from "@/components/ui/ListCard";
import { fonts, textStyles } from "@/constants/type";
import PlainText from "@/device/PlainText";
import type { LibraryScope } from "@/domain/search/scopes";
import type { SearchHit } from "@/domain/search/types";
import { usePalette } from "@/hooks/usePalette";
import { searchText } from "@/i18n/search";

type Props = {
	hit: SearchHit;
	selected: boolean;
	onOpen: (hit: SearchHit) => void;
};

const origins = { text: "", table: searchText.inTable, alias: searchText.fromNote };

export default function HitCard({ hit, selected, onOpen }: Props) {
	const { id, title, scope, at = "", snippet, snippetFrom, cited } = hit;
	const palette = usePalette();
	const kind = searchText.kinds[scope as LibraryScope];
	const paragraph = at === "" || at.startsWith("(") ? at : ` ${at}`;
	const place = scope === "glossary" ? kind : `${kind} · ${id.replace(/^AIM /, "")}${paragraph}`;
	return (
		<ListCard title={title} marked={cited} selected={selected} onPress={() => onOpen(hit)}>
			{/* Not an eyebrow, whose capitals would turn paragraph (a) into (A). */}
			<AppText variant="tag" color="accent">
				{place}
			</AppText>
			{(snippet.length > 0 || snippetFrom === "table") && (
				<PlainText color={palette.muted} style={styles.snippet}>
					{origins[snippetFrom]}
					{snippet.map(({ text, marked }, position) =>
						marked ? (
							// biome-ignore lint/suspicious/noArrayIndexKey: a snippet's parts have no identity but their place
							<PlainText key={position} testID="match" color={palette.text} style={styles.mark}>
								{text}
							</PlainText>
						) : (
							text
						),
					)}
				</PlainText>
			)}
		</ListCard>
	);
}

const styles = StyleSheet.create({
	snippet: textStyles.small,
	mark: { fontFamily: fonts.semibold },
});
