import Section from "@/components/ui/Section";
import type { Route } from "@/domain/routes/types";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { routeText } from "@/i18n/routes";
import RouteSketch from "./RouteSketch";

type Props = { baseName: string; routes: Route[]; tall: boolean };

export default function RouteOverview({ tall, ...latest }: Props) {
	// A filter tap shows in the list first, and in the drawing a frame later.
	const baseName = useAfterPaint(latest.baseName);
	const routes = useAfterPaint(latest.routes);
	const title = routeText.overview(baseName);
	return (
		<Section title={title} hint={routes.length > 0 ? routeText.overviewHint : routeText.noMatch}>
			{routes.length > 0 && <RouteSketch name={title} tracks={routes} height={tall ? 540 : 380} />}
		</Section>
	);
}
