import { memo } from "react";
import Chip from "@/components/ui/Chip";
import {
	type CheckId,
	type FacetName,
	type FacetValue,
	type Filters,
	facetCount,
	type Listing,
	readCheck,
} from "@/domain/procedures/filters";
import type { School } from "@/domain/school";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { procedureText as text } from "@/i18n/procedures";

const names: Record<string, string> = {
	...commonText.certificates,
	...text.phases,
	...text.states,
};

export function nameOf(value: FacetValue, school: School): string {
	if (typeof value === "number") return text.stage(value);
	const { certificate, stage } = readCheck(value as CheckId);
	return names[value] ?? school.courses[certificate]?.checks[stage - 1] ?? value;
}

/** What the counts are of. It may be a frame behind the list, which need not wait for them. */
export type Counted = { listings: Listing[]; filters: Filters };

type Props = Counted & {
	name: FacetName;
	value: FacetValue;
	active: boolean;
	onToggle: (name: FacetName, value: FacetValue) => void;
};

function FacetChip({ listings, filters, name, value, active, onToggle }: Props) {
	const school = useSchool();
	return (
		<Chip
			label={nameOf(value, school)}
			count={facetCount(listings, filters, name, value, school)}
			active={active}
			onPress={() => onToggle(name, value)}
		/>
	);
}

export default memo(FacetChip);
