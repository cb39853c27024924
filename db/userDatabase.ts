import { openDatabaseAsync } from "expo-sqlite";
import { once } from "./once";
import { prepareUserDatabase } from "./queuedDatabase";
import { reuseStatements } from "./reuseStatements";
import { awaitSoleAccess } from "./soleAccess";

/** This is the only connection, so it keeps its lock and its journal file from one commit to the next. */
const SETTINGS =
	"PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000";

export const userDatabase = once(async () => {
	await awaitSoleAccess();
	const sql = reuseStatements(await openDatabaseAsync("user.db"));
	await sql.execAsync(SETTINGS);
	return prepareUserDatabase(sql);
});
