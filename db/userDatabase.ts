import { openDatabaseAsync } from "expo-sqlite";
import { once } from "./once";
import { prepareUserDatabase } from "./queuedDatabase";
import { awaitSoleAccess } from "./soleAccess";

export const userDatabase = once(async () => {
	await awaitSoleAccess();
	return prepareUserDatabase(await openDatabaseAsync("user.db"));
});
