import { join } from "node:path";
import { buildContent } from "./buildContent";
import { runExpo } from "./shared/expo";
import { ROOT } from "./shared/paths";
import { runCommand } from "./shared/runCommand";
import { writeVendorFiles } from "./shared/writeVendorFiles";

runCommand(async () => {
	await buildContent();
	writeVendorFiles();
	// The Hermes compiler has no Linux build for Arm.
	const bytecode =
		process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
	const platforms = ["--platform", "ios", "--platform", "android"];
	runExpo(["export", ...platforms, ...bytecode, "--output-dir", join(ROOT, "generated/native")]);
});
