import { prepareUserDatabase } from "@/db/queuedDatabase";
import { openNodeDatabase } from "@/scripts/shared/nodeDatabase";

export function openUserDatabase(file = ":memory:") {
	return prepareUserDatabase(openNodeDatabase(file));
}
