import { createRoute, type OpenAPIHono } from "@hono/zod-openapi";
import { z } from "zod";
import { documentListSchema } from "@/domain/api/documents";
import { bearer, optionalAccount, signedOut } from "@/server/accounts/middleware";
import { Refusal } from "@/server/http/refusal";
import { createRoutes, type Env, json, refusals } from "@/server/http/routing";
import { readCatalogue, streamOf } from "./folder";

const signInOptional = { security: [{}, ...bearer], middleware: optionalAccount };

export function documentRoutes(folder: string): OpenAPIHono<Env> {
	return createRoutes()
		.openapi(
			createRoute({
				method: "get",
				path: "/documents",
				summary: "The catalogue. The school's own documents are listed only when signed in.",
				...signInOptional,
				responses: { 200: json(documentListSchema, "The documents") },
			}),
			async (c) => {
				const catalogue = await readCatalogue(folder);
				return c.json(
					catalogue.filter(({ needsSignIn }) => !needsSignIn || c.var.account),
					200,
				);
			},
		)
		.openapi(
			createRoute({
				method: "get",
				path: "/documents/{docId}",
				summary: "One document. The school's own need sign-in.",
				...signInOptional,
				request: { params: z.object({ docId: z.string().meta({ example: "ac-61-65k" }) }) },
				responses: {
					200: {
						description:
							"The PDF, with its length in Content-Length and its SHA-256 in Repr-Digest",
						content: { "application/pdf": { schema: { type: "string", format: "binary" } } },
					},
					...refusals("signed_out", "not_found"),
				},
			}),
			async (c) => {
				const { docId } = c.req.valid("param");
				const document = (await readCatalogue(folder)).find(({ id }) => id === docId);
				if (!document) throw new Refusal("not_found", "The catalogue has no such document");
				const { id, file, needsSignIn } = document;
				if (needsSignIn && !c.var.account) throw signedOut();
				if (!file) throw new Refusal("not_found", "This server has no copy of that document");
				const headers = {
					"Content-Type": "application/pdf",
					"Content-Length": String(file.sizeBytes),
					"Content-Disposition": `attachment; filename="${id}.pdf"`,
					"Repr-Digest": `sha-256=:${Buffer.from(file.sha256, "hex").toString("base64")}:`,
				};
				// Hono answers HEAD by dropping the body unread, which would leave the file open.
				if (c.req.method === "HEAD") return c.body(null, 200, headers);
				return c.body(streamOf(folder, file), 200, headers);
			},
		);
}
