import { z } from "zod";
import { roles } from "@/domain/school";
import { LONGEST_PASSWORD, SHORTEST_PASSWORD } from "./limits";

export const emailSchema = z
	.string()
	.trim()
	.toLowerCase()
	.max(254)
	.regex(z.regexes.html5Email, "Not an email address");

const givenPassword = z.string().min(1).max(LONGEST_PASSWORD);

export const newPasswordSchema = z
	.string()
	.min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters`)
	.max(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters`);

export const accountSchema = z.object({
	id: z.string(),
	email: z.string(),
	role: z.enum(roles),
	/** Null for a student. */
	instructorCode: z.string().nullable(),
});

/** `POST /auth/session`. `GET` on that path gives the account again, and `DELETE` signs out. */
export const signInSchema = z
	.object({ email: emailSchema, password: givenPassword })
	.meta({ example: { email: "student@example.com", password: "a long passphrase" } });

export const sessionSchema = accountSchema.extend({
	token: z.string(),
	expiresAt: z.iso.datetime(),
});

/** `POST /auth/password`: answers 204, and ends the account's other sessions. */
export const changePasswordSchema = z
	.object({ password: givenPassword, newPassword: newPasswordSchema })
	.meta({ example: { password: "a long passphrase", newPassword: "another long passphrase" } });

/** `DELETE /auth/account`: answers 204, and erases the account, its records and its reports. */
export const deleteAccountSchema = z
	.object({ password: givenPassword })
	.meta({ example: { password: "a long passphrase" } });

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
