import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import type { SearchHit, SearchOptions } from "@/domain/search/types";
import { useLibrarySearch } from "@/hooks/useLibrarySearch";
import { useReadAhead } from "@/hooks/useOpenSection";
import { commonText } from "@/i18n/common";
import { searchText } from "@/i18n/search";
import HitList from "./HitList";

type Props = {
	query: string;
	options: SearchOptions;
	selectedId?: string;
	onOpen: (hit: SearchHit, query: string) => void;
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
	useReadAhead(data?.hits[0]);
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
			<HitList
				result={data}
				selectedId={selectedId}
				onOpen={onOpen}
				onMore={onMore}
				onWiden={options.scope ? onWiden : undefined}
			/>
		</Page>
	);
}
