import { z } from "zod";

/** Every refusal, with its HTTP status. The codes are stable; the messages are for developers. */
export const errorStatuses = {
	invalid_input: 400,
	/** No token, or one that has expired or was signed out. */
	signed_out: 401,
	wrong_credentials: 401,
	/** The session is good, but the password given to confirm a change is not. */
	wrong_password: 403,
	instructors_only: 403,
	unknown_code: 404,
	not_found: 404,
	too_large: 413,
	/** Comes with a Retry-After header, in seconds. */
	too_many_attempts: 429,
	server_fault: 500,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorSchema = z
	.object({
		code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
		message: z.string(),
		/** The input at fault, such as `password` or `changes.3.id`. */
		field: z.string().optional(),
	})
	.meta({ example: { code: "invalid_input", message: "Not an email address", field: "email" } });

export type ErrorBody = z.infer<typeof errorSchema>;
