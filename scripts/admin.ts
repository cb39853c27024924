import { program } from "commander";
import { addAccountCommands } from "./admin/accounts";
import { addBackupCommand } from "./admin/backup";
import { addNoticeCommands } from "./admin/notices";
import { addRosterCommand } from "./admin/roster";
import { runCommand } from "./shared/runCommand";

program
	.name("npm run admin --")
	.description("Manages the backend's accounts and notices, in DATA_DIR or at DATABASE_URL.")
	.option("--json", "print one JSON value a line")
	.configureHelp({ showGlobalOptions: true });

addAccountCommands(program);
addRosterCommand(program);
addNoticeCommands(program);
addBackupCommand(program);

runCommand(() => program.parseAsync());
