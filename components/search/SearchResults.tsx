import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import type { SearchHit } from "@/domain/search/types";
import type { Answer } from "@/hooks/useLibrarySearch";
import { useReadAhead } from "@/hooks/useOpenSection";
import { commonText } from "@/i18n/common";
import { searchText } from "@/i18n/search";
import HitList from "./HitList";

type Props = {
	answer?: Answer;
	selectedId?: string;
	onOpen: (hit: SearchHit) => void;
	onMore: (shown: number) => void;
	onWiden: () => void;
	onRetry: () => void;
};

export default function SearchResults({
	answer,
	selectedId,
	onOpen,
	onMore,
	onWiden,
	onRetry,
}: Props) {
	useReadAhead(answer && "hits" in answer ? answer.hits[0] : undefined);
	const page = useRef<ScrollView>(null);
	const scrolled = useRef(false);

	// biome-ignore lint/correctness/useExhaustiveDependencies: each new search starts at the top
	useEffect(() => {
		if (scrolled.current) page.current?.scrollTo({ y: 0, animated: false });
	}, [answer?.query, answer?.scope]);

	if (!answer) return <Loading />;
	if ("failure" in answer)
		return (
			<Page>
				<Banner tone="danger" message={searchText.failed(answer.failure)}>
					<Button label={commonText.retry} onPress={onRetry} />
				</Banner>
			</Page>
		);
	if (answer.query.trim() === "") return null;
	return (
		<Page
			ref={page}
			scrollEventThrottle={100}
			onScroll={({ nativeEvent }) => {
				scrolled.current = nativeEvent.contentOffset.y > 0;
			}}
		>
			<HitList
				result={answer}
				selectedId={selectedId}
				onOpen={onOpen}
				onMore={() => onMore(answer.hits.length)}
				onWiden={answer.scope ? onWiden : undefined}
			/>
		</Page>
	);
}
