import { useState } from "react";
import AbsentSource from "@/components/library/AbsentSource";
import EditionBanner from "@/components/library/EditionBanner";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import Cluster from "@/components/ui/Cluster";
import EmptyState from "@/components/ui/EmptyState";
import ListHead from "@/components/ui/ListHead";
import Pill from "@/components/ui/Pill";
import SearchBox from "@/components/ui/SearchBox";
import { useCollectionSearch } from "@/hooks/useCollectionSearch";
import { contractionsText as text } from "@/i18n/contractions";
import { lookupText } from "@/i18n/lookup";

export default function ContractionsTool() {
	const [query, setQuery] = useState("");
	const result = useCollectionSearch("contractions", query);

	if (!result) return <AbsentSource name={text.title} />;
	const { rows, corrected } = result;
	return (
		<>
			<ListHead>
				<SearchBox label={text.search} value={query} onChangeText={setQuery} />
				<EditionBanner source="contractions" />
				{corrected ? <Banner message={lookupText.corrected(corrected)} /> : null}
			</ListHead>
			<CardList
				key={`${rows[0]?.id} ${rows.length}`}
				tabIndex={0}
				data={rows}
				keyExtractor={({ id }) => String(id)}
				ListEmptyComponent={
					<EmptyState icon="search-outline" title={lookupText.noMatch} hint={text.noMatchHint} />
				}
				renderItem={({ item: { short, meaning, usage } }) => (
					<Card testID="contraction">
						<Cluster>
							<AppText variant="heading">{short}</AppText>
							{usage ? <Pill label={usage} /> : null}
						</Cluster>
						<AppText>{meaning}</AppText>
					</Card>
				)}
			/>
		</>
	);
}
