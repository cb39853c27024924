import { join, resolve } from "node:path";
import { z } from "zod";

const ROOT = resolve(__dirname, "..");

/** npm runs scripts in the project's root; a path that the user typed is relative to where they stand. */
const folder = (standard: string) =>
	z
		.string()
		.transform((path) => resolve(process.env.INIT_CWD ?? ".", path))
		.default(join(ROOT, standard));

const settingsSchema = z.object({
	PORT: z.coerce.number().int().min(0).max(65535).default(8787),
	HOST: z.string().default("127.0.0.1"),
	DATA_DIR: folder("server-data"),
	WEB_DIR: folder("dist"),
	DOCUMENTS_DIR: folder("generated/documents"),
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, "Must start with postgres://")
		.optional(),
	ALLOWED_ORIGINS: z
		.string()
		.transform((list) => list.split(",").map((origin) => origin.trim()))
		.default([]),
	PROXY_HOPS: z.coerce.number().int().min(0).default(0),
});

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined> = process.env): Settings {
	const { data, error } = settingsSchema.safeParse(
		Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
	);
	if (data) return data;
	throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join("\n"));
}
