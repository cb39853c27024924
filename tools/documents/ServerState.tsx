import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Loading from "@/components/ui/Loading";
import type { Documents } from "@/hooks/useDocuments";
import { commonText } from "@/i18n/common";
import { documentText as text } from "@/i18n/documents";

/** Why the server's documents are not on offer, when they are not. */
export default function ServerState({ online, listing, listError, listAgain }: Documents) {
	if (!online) return <Banner tone="caution" message={text.needsConnection} />;
	if (listing) return <Loading />;
	if (!listError) return null;
	return (
		<Banner tone="caution" message={`${text.needsConnection}. ${listError.message}`}>
			<Button look="quiet" label={commonText.retry} onPress={() => listAgain()} />
		</Banner>
	);
}
