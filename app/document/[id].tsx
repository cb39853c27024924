import { useLocalSearchParams } from "expo-router";
import { lazy, Suspense } from "react";
import Loading from "@/components/ui/Loading";

// Through the tool, since what two chunks share is loaded at start.
const DocumentPage = lazy(async () => ({
	default: (await import("@/tools/documents")).DocumentPage,
}));

export default function DocumentRoute() {
	const { id, page } = useLocalSearchParams<{ id: string; page?: string }>();
	return (
		<Suspense fallback={<Loading />}>
			<DocumentPage id={id} page={page?.toString()} />
		</Suspense>
	);
}
