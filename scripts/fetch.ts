import { program } from "commander";
import { fetchSources } from "./fetch/fetchSources";
import { addressesAt } from "./fetch/manifest";
import { downloadDir } from "./shared/paths";
import { runCommand } from "./shared/runCommand";

program
	.name("npm run content:fetch --")
	.description("Downloads the government sources that have a new edition.")
	.argument("[source...]", "only these, such as cfr-14 or aim")
	.option("--force", "download again even if the edition is the same")
	.option("--origin <url>", "ask this server for the publishers' paths")
	.action((only: string[], { force, origin }: { force?: boolean; origin?: string }) => {
		const dir = downloadDir();
		if (!dir)
			throw new Error("SOURCES_DIR is empty, which means no sources. Unset it to download.");
		return fetchSources({ dir, only, force, addresses: origin ? addressesAt(origin) : undefined });
	});

runCommand(() => program.parseAsync());
