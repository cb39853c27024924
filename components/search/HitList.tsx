import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { space } from "@/constants/layout";
import type { SearchHit, SearchResult } from "@/domain/search/types";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { searchText } from "@/i18n/search";
import HitCard from "./HitCard";

type Props = {
	result: SearchResult & { query: string };
	selectedId?: string;
	onOpen: (hit: SearchHit) => void;
	onMore: () => void;
	/** Offered when a scope leaves nothing. */
	onWiden?: () => void;
};

/** The rows that fit on a tablet are drawn at once, and those below just after. */
const ROWS_IN_VIEW = 5;

export default function HitList({ result, selectedId, onOpen, onMore, onWiden }: Props) {
	const { query, corrected, hits, more } = result;
	const settled = useAfterPaint(hits);

	const rows = (from: SearchHit[], start: number, end?: number) =>
		from.slice(start, end).map((hit, rank) => (
			<HitCard
				// biome-ignore lint/suspicious/noArrayIndexKey: rows are reused from one keystroke to the next
				key={rank}
				hit={hit}
				selected={hit.id === selectedId}
				onOpen={onOpen}
			/>
		));

	return (
		<View
			role="group"
			aria-label={searchText.results}
			testID={`results for ${query}`}
			style={styles.results}
		>
			{corrected ? (
				<AppText variant="label" role="status">
					{searchText.corrected(corrected)}
				</AppText>
			) : null}
			{rows(hits, 0, ROWS_IN_VIEW)}
			{hits.length > ROWS_IN_VIEW && rows(settled, ROWS_IN_VIEW)}
			{more && <Button label={searchText.more} onPress={onMore} />}
			{hits.length === 0 && (
				<EmptyState icon="search-outline" title={searchText.nothing} hint={searchText.nothingHint}>
					{onWiden && <Button label={searchText.searchEverything} onPress={onWiden} />}
				</EmptyState>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ results: { gap: space.sm, marginTop: -space.md } });
