import { useEffect, useRef } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import { space } from "@/constants/layout";
import type { SearchHit, SearchOptions } from "@/domain/search/types";
import { useLibrarySearch } from "@/hooks/useLibrarySearch";
import { commonText } from "@/i18n/common";
import { searchText } from "@/i18n/search";
import HitCard from "./HitCard";

type Props = {
	query: string;
	options: SearchOptions;
	selectedId?: string;
	onOpen: (hit: SearchHit) => void;
	onMore: () => void;
	onWiden: () => void;
};

export default function SearchResults({
	query,
	options,
	selectedId,
	onOpen,
	onMore,
	onWiden,
}: Props) {
	const { data, error, refetch } = useLibrarySearch(query, options);
	const page = useRef<ScrollView>(null);
	const scrolled = useRef(false);

	// biome-ignore lint/correctness/useExhaustiveDependencies: each new search starts at the top
	useEffect(() => {
		if (scrolled.current) page.current?.scrollTo({ y: 0, animated: false });
	}, [query, options.scope]);

	if (error)
		return (
			<Page>
				<Banner tone="danger" message={searchText.failed(error.message)}>
					<Button label={commonText.retry} onPress={() => refetch()} />
				</Banner>
			</Page>
		);
	if (!data) return <Loading />;
	if (data.query.trim() === "") return null;
	return (
		<Page
			ref={page}
			scrollEventThrottle={100}
			onScroll={({ nativeEvent }) => {
				scrolled.current = nativeEvent.contentOffset.y > 0;
			}}
		>
			<View
				role="group"
				aria-label={searchText.results}
				testID={`results for ${data.query}`}
				style={styles.results}
			>
				{data.corrected ? (
					<AppText variant="label" role="status">
						{searchText.corrected(data.corrected)}
					</AppText>
				) : null}
				{data.hits.map((hit, rank) => (
					// biome-ignore lint/suspicious/noArrayIndexKey: rows are reused from one keystroke to the next
					<HitCard key={rank} hit={hit} selected={hit.id === selectedId} onOpen={onOpen} />
				))}
				{data.more && <Button label={searchText.more} onPress={onMore} />}
				{data.hits.length === 0 && (
					<EmptyState
						icon="search-outline"
						title={searchText.nothing}
						hint={searchText.nothingHint}
					>
						{options.scope ? (
							<Button label={searchText.searchEverything} onPress={onWiden} />
						) : null}
					</EmptyState>
				)}
			</View>
		</Page>
	);
}

const styles = StyleSheet.create({ results: { gap: space.sm, marginTop: -space.md } });
