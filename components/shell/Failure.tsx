import { reloadAppAsync } from "expo";
import type { ErrorBoundaryProps } from "expo-router";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { commonText } from "@/i18n/common";
import { queryClient } from "@/store/queryClient";

export default function Failure({ error, retry }: ErrorBoundaryProps) {
	const tryAgain = () => {
		queryClient.removeQueries({ predicate: ({ state }) => state.status === "error" });
		retry();
	};

	return (
		<Page>
			<EmptyState icon="alert-circle-outline" title={commonText.failed} hint={error.message}>
				<Button look="primary" label={commonText.retry} onPress={tryAgain} />
				{/* Retry cannot bring back a file of a web build that has been replaced. */}
				<Button look="quiet" label={commonText.restart} onPress={() => reloadAppAsync()} />
			</EmptyState>
		</Page>
	);
}
