import { z } from "zod";

const fileSchema = z.object({
	sizeBytes: z.int().positive(),
	sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const documentSchema = z.object({
	id: z.string().regex(/^[a-z0-9-]+$/),
	title: z.string(),
	/** The book or series that it is listed under. */
	shelf: z.string(),
	needsSignIn: z.boolean(),
	/** Null when the server has no copy. */
	file: fileSchema.nullable(),
});

/** The reply to `GET /documents`, and the catalogue.json of the server's folder. */
export const documentListSchema = z.array(documentSchema);

export type DocumentFile = z.infer<typeof fileSchema>;
export type ListedDocument = z.infer<typeof documentSchema>;
