import { router } from "expo-router";
import HandbookRow from "@/components/documents/HandbookRow";
import CitationLink from "@/components/library/CitationLink";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { bookOfCode } from "@/domain/acs/codes";
import type { Procedure } from "@/domain/procedures/types";
import { acsText } from "@/i18n/acs";
import { procedureText as text } from "@/i18n/procedures";

function bookName(code: string): string | undefined {
	const book = bookOfCode(code);
	return book && acsText.books[book];
}

export default function References({
	procedure: { handbooks, rules, acs },
}: {
	procedure: Procedure;
}) {
	if (handbooks.length + rules.length + acs.length === 0) return null;
	return (
		<Section title={text.references}>
			<RowGroup>
				{rules.map((citation) => (
					<CitationLink key={citation} citation={citation} />
				))}
				{handbooks.map((reference) => (
					<HandbookRow key={Object.values(reference).join()} reference={reference} />
				))}
				{acs.map((code) => (
					<Row
						key={code}
						role="link"
						icon="ribbon-outline"
						label={acsText.task(code)}
						hint={bookName(code)}
						onPress={() => router.push(`/acs/${code}`)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
