import { router } from "expo-router";
import { commonText } from "@/i18n/common";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Page from "./Page";

export default function NotFound() {
	return (
		<Page>
			<EmptyState icon="compass-outline" title={commonText.notFound} hint={commonText.notFoundHint}>
				<Button look="primary" label={commonText.goHome} onPress={() => router.dismissTo("/")} />
			</EmptyState>
		</Page>
	);
}
