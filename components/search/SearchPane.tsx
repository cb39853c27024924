import { useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import RuleNoticesLink from "@/components/account/RuleNoticesLink";
import LibraryBrowser from "@/components/library/LibraryBrowser";
import ListHead from "@/components/ui/ListHead";
import SearchBox from "@/components/ui/SearchBox";
import WhenReady from "@/components/ui/WhenReady";
import { useSteadyHandler } from "@/device/useSteadyHandler";
import type { Target } from "@/domain/library/paths";
import type { SectionKind } from "@/domain/library/types";
import { FIRST_PAGE, type SearchHit } from "@/domain/search/types";
import { useLibrarySearch } from "@/hooks/useLibrarySearch";
import { searchText } from "@/i18n/search";
import { rememberSearch } from "@/store/useSearchStore";
import RecentSearches from "./RecentSearches";
import ScopeChips from "./ScopeChips";
import SearchResults from "./SearchResults";

const NEXT_PAGE = 20;

type Props = { selectedId?: string; onOpen: (target: Target) => void };

/** The search box over its results, or over the part tree while it is empty. */
export default function SearchPane({ selectedId, onOpen }: Props) {
	const query = useRef("");
	const [searching, setSearching] = useState(false);
	const [recalled, setRecalled] = useState({ text: "", times: 0 });
	const [scope, setScope] = useState<SectionKind>();
	const { answer, ask } = useLibrarySearch();

	const type = (text: string) => {
		ask({ query: text, limit: FIRST_PAGE });
		query.current = text;
		setSearching(text.trim() !== "");
	};
	const recall = (text: string) => {
		type(text);
		setRecalled({ text, times: recalled.times + 1 });
	};
	const narrow = (next?: SectionKind) => {
		ask({ scope: next });
		setScope(next);
	};
	const open = useSteadyHandler(({ id, at }: SearchHit) => {
		rememberSearch(query.current);
		Keyboard.dismiss();
		onOpen({ id, at });
	});
	const submit = async () => {
		// The results on the screen may be a key behind.
		const latest = searching ? await ask() : undefined;
		const hit = latest && "hits" in latest ? latest.hits[0] : undefined;
		if (hit?.cited) open(hit);
		else if (hit) rememberSearch(query.current);
	};

	return (
		<View style={styles.fill}>
			<ListHead>
				<SearchBox
					key={recalled.times}
					label={searchText.box}
					defaultValue={recalled.text}
					filled={searching}
					onChangeText={type}
					onSubmitEditing={submit}
				/>
				<ScopeChips scope={scope} onChange={narrow} />
			</ListHead>
			{/* Both stay mounted, so that the tree keeps its place. */}
			<View style={searching ? styles.fill : styles.hidden}>
				<SearchResults
					answer={answer}
					selectedId={selectedId}
					onOpen={open}
					onMore={(shown) => ask({ limit: shown + NEXT_PAGE })}
					onWiden={() => narrow(undefined)}
					onRetry={() => ask()}
				/>
			</View>
			<View style={searching ? styles.hidden : styles.fill}>
				<WhenReady>
					<LibraryBrowser selectedId={selectedId} onOpen={(id) => onOpen({ id })}>
						<RecentSearches onChoose={recall} />
						<RuleNoticesLink />
					</LibraryBrowser>
				</WhenReady>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: "none" } });
