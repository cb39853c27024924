import { usePrefetchQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import SyncWatch from "@/components/account/SyncWatch";
import { useAnimatedParts } from "@/components/ui/useAnimatedParts";
import { removeFileCopies } from "@/device/fileCopies";
import { keepOfflineCopy } from "@/device/offlineCopy";
import { schoolDocumentQuery } from "@/hooks/useSchool";
import StorageWatch from "./StorageWatch";
import TimerAlerts from "./TimerAlerts";
import UpdateWatch from "./UpdateWatch";

/** What runs behind every screen, and what the next screens need. Mounted after start-up. */
export default function Background() {
	usePrefetchQuery(schoolDocumentQuery("questions"));
	usePrefetchQuery(schoolDocumentQuery("checklists"));
	usePrefetchQuery(schoolDocumentQuery("editions"));
	usePrefetchQuery(schoolDocumentQuery("stanEval"));
	useAnimatedParts();
	useEffect(keepOfflineCopy, []);
	useEffect(removeFileCopies, []);
	return (
		<>
			<StorageWatch />
			<SyncWatch />
			<TimerAlerts />
			<UpdateWatch />
		</>
	);
}
