import { router } from "expo-router";
import Row from "@/components/ui/Row";
import { targetOf } from "@/domain/library/paths";
import { sectionRoute } from "./sectionRoute";

export default function CitationLink({ citation }: { citation: string }) {
	const open = () => router.push(sectionRoute(targetOf(citation)));
	return <Row role="link" icon="book-outline" label={citation} onPress={open} />;
}
