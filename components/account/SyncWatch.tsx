import { useEffect } from "react";
import { useSessionStore } from "@/store/useSessionStore";

/** The code that syncs loads only once someone is signed in. */
export default function SyncWatch() {
	const token = useSessionStore((state) => state.session?.token);
	useEffect(() => (token ? startSyncing() : undefined), [token]);
	return null;
}

function startSyncing(): () => void {
	const started = import("@/hooks/syncing").then(({ keepSynced }) => keepSynced());
	started.catch(console.warn);
	return () => void started.then((stop) => stop(), console.warn);
}
