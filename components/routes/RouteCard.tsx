import Cluster from "@/components/ui/Cluster";
import ListCard from "@/components/ui/ListCard";
import Pill from "@/components/ui/Pill";
import { formatNm } from "@/domain/routes/credit";
import { flownAs } from "@/domain/routes/describe";
import { allowsModel, directionOf } from "@/domain/routes/filters";
import type { Route } from "@/domain/routes/types";
import { useAirplane } from "@/hooks/useAirplane";
import { routeRuleText } from "@/i18n/routeRules";
import { routeText } from "@/i18n/routes";
import FavoriteButton from "./FavoriteButton";

type Props = { route: Route; selected?: boolean; onOpen: (id: string) => void };

export default function RouteCard({ route, selected, onOpen }: Props) {
	const { model } = useAirplane();
	const { stops, totalNm } = route.measures;
	return (
		<ListCard
			eyebrow={`${directionOf(route)} · ${routeText.totalNm(formatNm(totalNm))}`}
			title={route.name}
			hint={`${stops.join(" → ")}\n${flownAs(route)}`}
			selected={selected}
			actions={<FavoriteButton route={route} />}
			onPress={() => onOpen(route.id)}
		>
			<Cluster>
				{route.suspended && <Pill tone="danger" label={routeText.suspended} />}
				{!allowsModel(route, model) && <Pill tone="caution" label={routeText.notInModel(model)} />}
				{route.approvedFor.map((id) => (
					<Pill key={id} label={routeRuleText.names[id]} />
				))}
			</Cluster>
		</ListCard>
	);
}
