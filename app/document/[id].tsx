import { useLocalSearchParams } from "expo-router";
import { lazy } from "react";
import WhenReady from "@/components/ui/WhenReady";

// Through the tool, since what two chunks share is loaded at start.
const DocumentPage = lazy(async () => ({
	default: (await import("@/tools/documents")).DocumentPage,
}));

export default function DocumentRoute() {
	const { id, page } = useLocalSearchParams<{ id: string; page?: string }>();
	return (
		<WhenReady>
			<DocumentPage id={id} page={page?.toString()} />
		</WhenReady>
	);
}
