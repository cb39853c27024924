import { downloadDir, sourcePath } from "@/scripts/shared/paths";

/** Downloads the sources on a first start. The app runs without them, so a failure is only reported. */
export async function fetchIfAbsent(): Promise<void> {
	const dir = downloadDir();
	if (!dir || process.env.SOURCES_DIR !== undefined || sourcePath("editions.json")) return;
	console.error("Downloading the government sources. Start with SOURCES_DIR= to go without them.");
	const { fetchSources } = await import("./fetchSources");
	await fetchSources({ dir, skipLarge: true }).catch((error: Error) =>
		console.error(error.message),
	);
}
