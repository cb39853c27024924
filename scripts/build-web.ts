import { join } from "node:path";
import { buildContent } from "./buildContent";
import { declareFonts } from "./shared/declareFonts";
import { runExpo } from "./shared/expo";
import { joinChunks } from "./shared/joinChunks";
import { makeOffline } from "./shared/makeOffline";
import { ROOT } from "./shared/paths";
import { runCommand } from "./shared/runCommand";
import { writeVendorFiles } from "./shared/writeVendorFiles";

const DIST = process.env.WEB_DIR ?? join(ROOT, "dist");

runCommand(async () => {
	await buildContent({ release: process.argv.includes("--release") });
	writeVendorFiles();
	runExpo(["export", "--platform", "web", "--output-dir", DIST]);
	joinChunks(DIST);
	declareFonts(DIST);
	const { count, size } = await makeOffline(DIST);
	console.log(`dist/ works offline: ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
});
