import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { lookupText as text } from "@/i18n/lookup";

export default function AbsentSource({
	name,
	hint = text.absentHint,
}: {
	name: string;
	hint?: string;
}) {
	return (
		<Page>
			<EmptyState icon="cloud-download-outline" title={text.absent(name)} hint={hint} />
		</Page>
	);
}
