import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import RuleNoticesLink from "@/components/account/RuleNoticesLink";
import LibraryBrowser from "@/components/library/LibraryBrowser";
import ListHead from "@/components/ui/ListHead";
import SearchBox from "@/components/ui/SearchBox";
import WhenReady from "@/components/ui/WhenReady";
import type { Target } from "@/domain/library/paths";
import type { SectionKind } from "@/domain/library/types";
import { FIRST_PAGE, type SearchHit } from "@/domain/search/types";
import { attempt } from "@/hooks/attempt";
import { firstHit } from "@/hooks/useLibrarySearch";
import { searchText } from "@/i18n/search";
import { rememberSearch } from "@/store/useSearchStore";
import RecentSearches from "./RecentSearches";
import ScopeChips from "./ScopeChips";
import SearchResults from "./SearchResults";

const NEXT_PAGE = 20;

type Props = { selectedId?: string; onOpen: (target: Target) => void };

/** The search box over its results, or over the part tree while it is empty. */
export default function SearchPane({ selectedId, onOpen }: Props) {
	const [query, setQuery] = useState("");
	const [scope, setScope] = useState<SectionKind>();
	const [limit, setLimit] = useState(FIRST_PAGE);
	const searching = query.trim() !== "";
	const options = { scope, limit };

	const type = (text: string) => {
		setQuery(text);
		setLimit(FIRST_PAGE);
	};
	const open = ({ id, at }: SearchHit, searched: string) => {
		rememberSearch(searched);
		Keyboard.dismiss();
		onOpen({ id, at });
	};
	const submit = async () => {
		if (!searching) return;
		const hit = await firstHit(query, options);
		if (hit?.cited) open(hit, query);
		else if (hit) rememberSearch(query);
	};

	return (
		<View style={styles.fill}>
			<ListHead>
				<SearchBox
					label={searchText.box}
					value={query}
					onChangeText={type}
					onSubmitEditing={() => attempt(submit)}
				/>
				<ScopeChips scope={scope} onChange={setScope} />
			</ListHead>
			{/* Both stay mounted: the tree keeps its place, and the index is open before the first key. */}
			<View style={searching ? styles.fill : styles.hidden}>
				<SearchResults
					query={query}
					options={options}
					selectedId={selectedId}
					onOpen={open}
					onMore={() => setLimit(limit + NEXT_PAGE)}
					onWiden={() => setScope(undefined)}
				/>
			</View>
			<View style={searching ? styles.hidden : styles.fill}>
				<WhenReady>
					<LibraryBrowser selectedId={selectedId} onOpen={(id) => onOpen({ id })}>
						<RecentSearches onChoose={type} />
						<RuleNoticesLink />
					</LibraryBrowser>
				</WhenReady>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: "none" } });
