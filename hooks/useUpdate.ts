import { useEffect, useState } from "react";
import { awaitSoleAccess } from "@/db/soleAccess";
import { watchForUpdate } from "@/device/offlineCopy";

/** Gives the way to install a newer build, once there is one. */
export function useUpdate(): (() => void) | undefined {
	const [update, setUpdate] = useState<{ install: () => void }>();
	useEffect(() => {
		// A second tab must not reload the one in which someone is working.
		awaitSoleAccess()
			.then(() => watchForUpdate((install) => setUpdate({ install })))
			.catch(console.warn);
	}, []);
	return update?.install;
}
