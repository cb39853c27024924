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
import SearchBox from "@/components/ui/SearchBox";
import { formatDay } from "@/domain/dateText";
import { type Draft, successorOf } from "@/domain/endorsements/drafts";
import type { Endorsement } from "@/domain/endorsements/types";
import type { UserRecord } from "@/domain/records";
import { hasEveryWord } from "@/domain/words";
import { useCollectionSearch } from "@/hooks/useCollectionSearch";
import type { Selection } from "@/hooks/useSelection";
import { endorsementText as text } from "@/i18n/endorsements";
import { instructorToolText } from "@/i18n/instructorTools";
import { lookupText } from "@/i18n/lookup";

type Props = {
	current: Endorsement[];
	drafts: UserRecord<Draft>[];
	selection: Selection;
	firstQuery: string;
};

export default function EndorsementList({ current, drafts, selection, firstQuery }: Props) {
	const [query, setQuery] = useState(firstQuery);
	const [ofDrafts, setOfDrafts] = useState(false);
	const result = useCollectionSearch("endorsements", query);
	const [edition] = current;

	const draftRows = drafts
		.map(({ id, data: { template, fields }, updatedAt }) => {
			const { id: number, title, revision } = successorOf(template, current) ?? template;
			const hint = [fields.pilot, formatDay(updatedAt)].filter(Boolean).join(" · ");
			return { id, title, hint, tag: `${number} · ${revision}` };
		})
		.filter(({ title, hint, tag }) => hasEveryWord(`${title} ${hint} ${tag}`, query));
	const rows = ofDrafts
		? draftRows
		: (result?.found ?? []).map(({ id, title, citation, group }) => ({
				id,
				title,
				hint: citation,
				tag: `${id} · ${group.replace(/ \(OTHER THAN.*\)|,? ENDORSEMENTS?$/g, "")}`,
			}));
	const empty =
		ofDrafts && drafts.length === 0 ? (
			<EmptyState icon="create-outline" title={text.noDrafts} hint={text.noDraftsHint} />
		) : (
			<EmptyState icon="search-outline" title={lookupText.noMatch} hint={text.noMatchHint} />
		);

	return (
		<>
			<ListHead>
				<SearchBox label={text.search} value={query} onChangeText={setQuery} />
				<ChipStrip label={text.show}>
					{[false, true].map((option) => (
						<Chip
							key={String(option)}
							role="radio"
							label={option ? text.drafts : text.all}
							count={option ? draftRows.length : result?.found.length}
							active={option === ofDrafts}
							onPress={() => setOfDrafts(option)}
						/>
					))}
				</ChipStrip>
				{edition && (
					<AppText variant="small" color="muted">
						{text.source(edition.revision, formatDay(edition.revisedOn))}
					</AppText>
				)}
				{result?.corrected && !ofDrafts ? (
					<Banner message={lookupText.corrected(result.corrected)} />
				) : null}
			</ListHead>
			{result || ofDrafts ? (
				<CardList
					key={`${rows[0]?.id} ${rows.length}`}
					data={rows}
					extraData={selection.id}
					keyExtractor={({ id }) => id}
					ListEmptyComponent={empty}
					renderItem={({ item: { id, title, hint, tag } }) => (
						<ListCard
							title={title}
							hint={hint}
							selected={id === selection.id}
							onPress={() => selection.open(id)}
						>
							<AppText variant="tag" color="accent">
								{tag}
							</AppText>
						</ListCard>
					)}
				/>
			) : (
				<AbsentSource name={instructorToolText.endorsements.title} />
			)}
		</>
	);
}
