import { program } from "commander";
import { buildContent } from "./buildContent";
import { runCommand } from "./shared/runCommand";

program
	.name("npm run content --")
	.description("Checks the content and builds whatever has changed.")
	.option("--force", "build everything again")
	.option("--release", "also fail on a source that is absent or damaged")
	.action(buildContent);

runCommand(() => program.parseAsync());
