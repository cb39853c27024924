import Chip from "@/components/ui/Chip";
import type { RouteFilters } from "@/domain/routes/filters";

type Props = {
	name: keyof RouteFilters;
	value: RouteFilters[keyof RouteFilters];
	label: string;
	active: boolean;
	onChange: (change: (filters: RouteFilters) => RouteFilters) => void;
};

/** Its props hold still when another chip is tapped, so that a tap redraws only what changed. */
export default function FilterChip({ name, value, label, active, onChange }: Props) {
	const toggle = () => onChange((filters) => ({ ...filters, [name]: active ? undefined : value }));
	return <Chip label={label} active={active} onPress={toggle} />;
}
