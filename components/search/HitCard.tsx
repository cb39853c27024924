import { StyleSheet, Text } from "react-native";
import AppText from "@/components/ui/AppText";
import ListCard from "@/components/ui/ListCard";
import { fonts } from "@/constants/type";
import type { LibraryScope } from "@/domain/search/scopes";
import type { SearchHit } from "@/domain/search/types";
import { usePalette } from "@/hooks/usePalette";
import { searchText } from "@/i18n/search";

type Props = {
	hit: SearchHit;
	query: string;
	selected: boolean;
	onOpen: (hit: SearchHit, query: string) => void;
};

const origins = { text: "", table: searchText.inTable, alias: searchText.fromNote };

export default function HitCard({ hit, query, selected, onOpen }: Props) {
	const { id, title, scope, at = "", snippet, snippetFrom, cited } = hit;
	const markStyle = [styles.mark, { color: usePalette().text }];
	const kind = searchText.kinds[scope as LibraryScope];
	const paragraph = at === "" || at.startsWith("(") ? at : ` ${at}`;
	const place = scope === "glossary" ? kind : `${kind} · ${id.replace(/^AIM /, "")}${paragraph}`;
	return (
		<ListCard title={title} marked={cited} selected={selected} onPress={() => onOpen(hit, query)}>
			{/* Not an eyebrow, whose capitals would turn paragraph (a) into (A). */}
			<AppText variant="tag" color="accent">
				{place}
			</AppText>
			{(snippet.length > 0 || snippetFrom === "table") && (
				<AppText variant="small" color="muted">
					{origins[snippetFrom]}
					{snippet.map(({ text, marked }, position) =>
						marked ? (
							// biome-ignore lint/suspicious/noArrayIndexKey: a snippet's parts have no identity but their place
							<Text key={position} testID="match" style={markStyle}>
								{text}
							</Text>
						) : (
							text
						),
					)}
				</AppText>
			)}
		</ListCard>
	);
}

const styles = StyleSheet.create({ mark: { fontFamily: fonts.semibold } });
