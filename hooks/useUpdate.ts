import { useEffect, useState } from "react";
import { schoolDatabase } from "@/db/schoolDatabase";
import { userDatabase } from "@/db/userDatabase";
import { watchForUpdate } from "@/device/offlineCopy";

/** Gives the way to install a newer build, once there is one. */
export function useUpdate(): (() => void) | undefined {
	const [update, setUpdate] = useState<{ install: () => void }>();
	useEffect(() => {
		// A second tab waits here, and so does not reload the one in which someone is working.
		Promise.allSettled([userDatabase(), schoolDatabase()]).then(() =>
			watchForUpdate((install) => setUpdate({ install })),
		);
	}, []);
	return update?.install;
}
