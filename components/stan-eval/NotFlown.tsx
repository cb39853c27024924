import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { variantName } from "@/domain/fleet/airplanes";
import { useAirplane } from "@/hooks/useAirplane";
import { stanEvalText as text } from "@/i18n/stanEval";

export default function NotFlown({ name }: { name: string }) {
	const airplane = variantName(useAirplane());
	return (
		<Page>
			<EmptyState
				icon="airplane-outline"
				title={text.notFlown(airplane)}
				hint={`${name}. ${text.notFlownHint}`}
			/>
		</Page>
	);
}
