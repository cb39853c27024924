import { useState } from "react";
import AbsentSource from "@/components/library/AbsentSource";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import CardList from "@/components/ui/CardList";
import Chip from "@/components/ui/Chip";
import ChipStrip from "@/components/ui/ChipStrip";
import EmptyState from "@/components/ui/EmptyState";
import ListCard from "@/components/ui/ListCard";
import ListHead from "@/components/ui/ListHead";
import Page from "@/components/ui/Page";
import SearchBox from "@/components/ui/SearchBox";
import SplitView from "@/components/ui/SplitView";
import { acsBooks } from "@/domain/acs/types";
import { useCollectionSearch } from "@/hooks/useCollectionSearch";
import { useSelection } from "@/hooks/useSelection";
import { acsText as text } from "@/i18n/acs";
import { lookupText } from "@/i18n/lookup";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import TaskPage from "./TaskPage";

export default function AcsTool() {
	const certificate = usePreferenceStore((state) => state.certificate);
	const [book, setBook] = useState(acsBooks.find((one) => one === certificate));
	const [query, setQuery] = useState("");
	const selection = useSelection((code) => `/acs/${code}`);
	const result = useCollectionSearch("acs", query, book);

	if (!result) return <AbsentSource name={text.title} />;
	const { entries, corrected } = result;
	return (
		<SplitView
			selection={selection}
			placeholder={
				<Page>
					<EmptyState icon="ribbon-outline" title={text.choose} hint={text.chooseHint} />
				</Page>
			}
			renderDetail={(code) => <TaskPage key={code} code={code} />}
			list={
				<>
					<ListHead>
						<SearchBox label={text.search} value={query} onChangeText={setQuery} />
						<ChipStrip label={text.standard} chosen={book && acsBooks.indexOf(book) + 1}>
							{[undefined, ...acsBooks].map((option) => (
								<Chip
									key={option ?? ""}
									role="radio"
									label={option ? text.books[option] : text.all}
									active={option === book}
									onPress={() => setBook(option)}
								/>
							))}
						</ChipStrip>
						{corrected ? <Banner message={lookupText.corrected(corrected)} /> : null}
					</ListHead>
					<CardList
						key={`${entries[0]?.code} ${entries.length}`}
						data={entries}
						extraData={selection.id}
						keyExtractor={({ code }) => code}
						ListEmptyComponent={
							<EmptyState
								icon="search-outline"
								title={lookupText.noMatch}
								hint={text.noMatchHint}
							/>
						}
						renderItem={({ item: { code, title, detail } }) => (
							<ListCard
								title={title}
								hint={detail}
								selected={code === selection.id}
								onPress={() => selection.open(code)}
							>
								<AppText variant="tag" color="accent">
									{code}
								</AppText>
							</ListCard>
						)}
					/>
				</>
			}
		/>
	);
}
