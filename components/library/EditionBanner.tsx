import Banner from "@/components/ui/Banner";
import type { SourceId } from "@/domain/library/types";
import { useEdition } from "./useEdition";

export default function EditionBanner({ source }: { source: SourceId }) {
	const { notice, note } = useEdition(source);
	return <Banner tone="muted" message={note ? `${notice}. ${note}` : notice} />;
}
