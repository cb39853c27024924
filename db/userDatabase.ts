import { openDatabaseAsync } from "expo-sqlite";
import { once } from "./once";
import { prepareUserDatabase } from "./queuedDatabase";
import { reuseStatements } from "./reuseStatements";
import { awaitSoleAccess } from "./soleAccess";

export const userDatabase = once(async () => {
	await awaitSoleAccess();
	return prepareUserDatabase(reuseStatements(await openDatabaseAsync("user.db")));
});
