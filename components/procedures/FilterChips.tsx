import { useMemo, useState } from "react";
import Chip from "@/components/ui/Chip";
import ChipStrip from "@/components/ui/ChipStrip";
import Cluster from "@/components/ui/Cluster";
import {
	type CheckId,
	countMatches,
	type FacetName,
	type FacetValue,
	type Filters,
	facetCount,
	facetOptions,
	type Listing,
	readCheck,
	toggleFacet,
} from "@/domain/procedures/filters";
import type { School } from "@/domain/school";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { procedureText as text } from "@/i18n/procedures";

const foldedGroups = ["stages", "phases", "checks", "states"] as const;
const names: Record<string, string> = {
	...commonText.certificates,
	...text.phases,
	...text.states,
};

function nameOf(value: FacetValue, school: School): string {
	if (typeof value === "number") return text.stage(value);
	const { certificate, stage } = readCheck(value as CheckId);
	return names[value] ?? school.courses[certificate]?.checks[stage - 1] ?? value;
}

/** What the counts are of. It may be a frame behind the list, which need not wait for them. */
type Counted = { listings: Listing[]; filters: Filters };

type FacetProps = Counted & {
	name: FacetName;
	value: FacetValue;
	active: boolean;
	onPress: () => void;
};

function FacetChip({ listings, filters, name, value, active, onPress }: FacetProps) {
	const school = useSchool();
	const count = useMemo(
		() => facetCount(listings, filters, name, value, school),
		[listings, filters, name, value, school],
	);
	return <Chip label={nameOf(value, school)} count={count} active={active} onPress={onPress} />;
}

type Props = { counted: Counted; filters: Filters; onChange: (filters: Filters) => void };

/** Certificates are always in sight; each other group unfolds under its own chip. */
export default function FilterChips({ counted, filters, onChange }: Props) {
	const school = useSchool();
	const [unfolded, setUnfolded] = useState<FacetName>();
	const options = facetOptions(filters.certificates, school);

	const chipsOf = (name: FacetName) =>
		options[name].map((value) => (
			<FacetChip
				key={value}
				{...counted}
				name={name}
				value={value}
				active={(filters[name] as FacetValue[]).includes(value)}
				onPress={() => onChange(toggleFacet(filters, name, value, school))}
			/>
		));

	return (
		<>
			<ChipStrip label={text.filterNames.certificates}>{chipsOf("certificates")}</ChipStrip>
			<ChipStrip label={text.filters}>
				<Chip
					label={text.filterNames.highlightedOnly}
					count={countMatches(counted.listings, { ...counted.filters, highlightedOnly: true })}
					active={filters.highlightedOnly}
					onPress={() => onChange({ ...filters, highlightedOnly: !filters.highlightedOnly })}
				/>
				{foldedGroups.map((name) => {
					const [first, ...others] = filters[name];
					const chosen =
						first && nameOf(first, school) + (others.length > 0 ? ` +${others.length}` : "");
					return (
						<Chip
							key={name}
							role="button"
							icon={name === unfolded ? "chevron-up" : "chevron-down"}
							label={chosen || text.filterNames[name]}
							aria-label={[text.filterNames[name], chosen].filter(Boolean).join(": ")}
							aria-expanded={name === unfolded}
							active={Boolean(chosen)}
							onPress={() => setUnfolded(name === unfolded ? undefined : name)}
						/>
					);
				})}
			</ChipStrip>
			{unfolded && options[unfolded].length > 6 ? (
				<ChipStrip key={unfolded} label={text.filterNames[unfolded]}>
					{chipsOf(unfolded)}
				</ChipStrip>
			) : (
				unfolded && (
					<Cluster role="group" aria-label={text.filterNames[unfolded]}>
						{chipsOf(unfolded)}
					</Cluster>
				)
			)}
		</>
	);
}
