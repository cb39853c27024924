import { program } from "commander";
import { addChecklistCommand } from "./inspect/checklists";
import { addCountsCommand } from "./inspect/counts";
import { addLibraryCommands } from "./inspect/library";
import { addProcedureCommands } from "./inspect/procedures";
import { addQuestionCommands } from "./inspect/questions";
import { addRouteCommands } from "./inspect/routes";
import { addSearchCommand } from "./inspect/search";
import { runCommand } from "./shared/runCommand";

program
	.name("npm run inspect --")
	.description("Shows what the app would show, through the app's own code.")
	.option("--json", "print one JSON value a line");

addProcedureCommands(program);
addChecklistCommand(program);
addRouteCommands(program);
addLibraryCommands(program);
addCountsCommand(program);
addQuestionCommands(program);
addSearchCommand(program);

runCommand(() => program.parseAsync());
