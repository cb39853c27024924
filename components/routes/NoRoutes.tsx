import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { routeText } from "@/i18n/routes";

export default function NoRoutes({ onCheck }: { onCheck: () => void }) {
	return (
		<Page>
			<EmptyState icon="map-outline" title={routeText.noRoutes} hint={routeText.noRoutesHint}>
				<Button label={routeText.check} onPress={onCheck} />
			</EmptyState>
		</Page>
	);
}
