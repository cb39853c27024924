import { cpSync } from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";
import { ROOT } from "./paths";

const VENDOR = join(ROOT, "public/vendor");

const copied = {
	"sqlite3.wasm": "@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm",
	// Named .js, since a tablet's web view takes a local file's type from its name.
	"pdf/pdf.js": "pdfjs-dist/legacy/build/pdf.min.mjs",
	"pdf/worker.js": "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
	"pdf/fonts": "pdfjs-dist/standard_fonts",
	"pdf/wasm": "pdfjs-dist/wasm",
};

/** Writes the files that run outside the Metro bundle to public/vendor. */
export function writeVendorFiles(): void {
	for (const [name, from] of Object.entries(copied))
		cpSync(join(ROOT, "node_modules", from), join(VENDOR, name), { recursive: true });
	// SQLite looks for its .wasm beside the script that holds it.
	buildSync({
		entryPoints: [join(ROOT, "db/databaseWorker.web.ts")],
		outfile: join(VENDOR, "database-worker.js"),
		bundle: true,
		minify: true,
		format: "esm",
		target: "es2022",
	});
}
