import Chip from "@/components/ui/Chip";
import ChipStrip from "@/components/ui/ChipStrip";
import ListHead from "@/components/ui/ListHead";
import SearchBox from "@/components/ui/SearchBox";
import type { Base } from "@/domain/fleet/types";
import { lengths, type RouteFilters, switches } from "@/domain/routes/filters";
import { goals, parts } from "@/domain/routes/requirements";
import { crews } from "@/domain/routes/types";
import { useAirplane } from "@/hooks/useAirplane";
import { routeRuleText } from "@/i18n/routeRules";
import { routeText } from "@/i18n/routes";
import FilterChip from "./FilterChip";

type Props = {
	bases: Base[];
	base: string;
	onBase: (code: string) => void;
	filters: RouteFilters;
	onChange: (change: (filters: RouteFilters) => RouteFilters) => void;
};

export default function RouteFilterBar({ bases, base, onBase, filters, onChange }: Props) {
	const { model } = useAirplane();
	const switchNames = { ...routeText.switches, airplane: routeText.allowedIn(model) };

	const chip = <Name extends keyof RouteFilters>(
		name: Name,
		value: RouteFilters[Name],
		label: string,
	) => (
		<FilterChip
			key={label}
			name={name}
			value={value}
			label={label}
			active={filters[name] === value}
			onChange={onChange}
		/>
	);

	return (
		<ListHead>
			<SearchBox
				label={routeText.search}
				value={filters.query ?? ""}
				onChangeText={(query) => onChange((current) => ({ ...current, query }))}
			/>
			<ChipStrip
				label={routeText.groups.base}
				chosen={bases.findIndex(({ code }) => code === base)}
			>
				{bases.map(({ code, name }) => (
					<Chip
						key={code}
						role="radio"
						label={name}
						active={code === base}
						onPress={() => onBase(code)}
					/>
				))}
			</ChipStrip>
			<ChipStrip label={routeText.groups.goal}>
				{goals.map((goal) => chip("goal", goal, routeRuleText.goals[goal]))}
			</ChipStrip>
			<ChipStrip label={routeText.groups.other}>
				{parts.map((part) => chip("part", part, routeText.part(part)))}
				{crews.map((crew) => chip("crew", crew, routeText.crews[crew]))}
				{switches.map((name) => chip(name, true, switchNames[name]))}
				{lengths.map((length) => chip("length", length, routeText.lengths[length]))}
			</ChipStrip>
		</ListHead>
	);
}
