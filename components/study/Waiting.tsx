import Failure from "@/components/shell/Failure";
import Loading from "@/components/ui/Loading";

type Query = { error: Error | null; refetch: () => Promise<unknown> };

/** Stands in for a screen until its queries have data. Suspending would hold the spinner for 300 ms. */
export default function Waiting({ on }: { on: Query[] }) {
	const failed = on.find(({ error }) => error);
	if (!failed?.error) return <Loading />;
	return <Failure error={failed.error} retry={async () => void (await failed.refetch())} />;
}
