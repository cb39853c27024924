import { useState } from "react";
import Chip from "@/components/ui/Chip";
import ChipStrip from "@/components/ui/ChipStrip";
import Cluster from "@/components/ui/Cluster";
import { useSteadyHandler } from "@/device/useSteadyHandler";
import {
	countMatches,
	type FacetName,
	type FacetValue,
	type Filters,
	facetOptions,
	toggleFacet,
} from "@/domain/procedures/filters";
import { useSchool } from "@/hooks/useSchool";
import { procedureText as text } from "@/i18n/procedures";
import FacetChip, { type Counted, nameOf } from "./FacetChip";

const foldedGroups = ["stages", "phases", "checks", "states"] as const;

type Props = { counted: Counted; filters: Filters; onChange: (filters: Filters) => void };

/** Certificates are always in sight; each other group unfolds under its own chip. */
export default function FilterChips({ counted, filters, onChange }: Props) {
	const school = useSchool();
	const [unfolded, setUnfolded] = useState<FacetName>();
	const options = facetOptions(filters.certificates, school);

	const toggle = useSteadyHandler((name: FacetName, value: FacetValue) =>
		onChange(toggleFacet(filters, name, value, school)),
	);
	const chipsOf = (name: FacetName) =>
		options[name].map((value) => (
			<FacetChip
				key={value}
				{...counted}
				name={name}
				value={value}
				active={(filters[name] as FacetValue[]).includes(value)}
				onToggle={toggle}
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
