import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import {
	blockingFilters,
	type Filters,
	type Listing,
	noFilters,
} from "@/domain/procedures/filters";
import { procedureText as text } from "@/i18n/procedures";

type Props = { listings: Listing[]; filters: Filters; onChange: (filters: Filters) => void };

export default function NoMatch({ listings, filters, onChange }: Props) {
	return (
		<EmptyState icon="funnel-outline" title={text.noMatch}>
			{blockingFilters(listings, filters).map(({ name, without, count }) => (
				<Button
					key={name}
					label={text.drop(text.filterNames[name], count)}
					onPress={() => onChange(without)}
				/>
			))}
			<Button look="primary" label={text.clearFilters} onPress={() => onChange(noFilters)} />
		</EmptyState>
	);
}
