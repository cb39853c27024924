import { useLocalSearchParams } from "expo-router";
import { lazy, Suspense } from "react";
import Loading from "@/components/ui/Loading";

const DocumentPage = lazy(() => import("@/tools/documents/DocumentPage"));

export default function DocumentRoute() {
	const { id, page } = useLocalSearchParams<{ id: string; page?: string }>();
	return (
		<Suspense fallback={<Loading />}>
			<DocumentPage id={id} page={page?.toString()} />
		</Suspense>
	);
}
