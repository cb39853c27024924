import Banner from "@/components/ui/Banner";
import { useEdition } from "./useEdition";

export default function EditionBanner({ source }: { source: string }) {
	const { notice, note } = useEdition(source);
	return <Banner tone="muted" message={note ? `${notice}. ${note}` : notice} />;
}
