import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { CODE_ALPHABET } from "@/domain/api/instructorCode";

type Cost = { N: number; r: number; p: number };

/** Stored with each hash, so it can be raised without locking anyone out. */
const COST: Cost = { N: 2 ** 15, r: 8, p: 3 };

function derive(password: string, salt: string, cost: Cost): Promise<Buffer> {
	const options = { ...cost, maxmem: 256 * cost.N * cost.r };
	return new Promise((resolve, reject) =>
		scrypt(password.normalize("NFKC"), salt, 32, options, (error, key) =>
			error ? reject(error) : resolve(key),
		),
	);
}

export async function hashPassword(password: string): Promise<string> {
	const salt = randomBytes(16).toString("hex");
	const key = await derive(password, salt, COST);
	return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("hex")].join("$");
}

/** With no hash it takes as long, so that timing does not tell who has an account. */
export async function passwordMatches(password: string, hash?: string): Promise<boolean> {
	if (!hash) return hashPassword(password).then(() => false);
	const [, N, r, p, salt = "", key = ""] = hash.split("$");
	const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
	return timingSafeEqual(derived, Buffer.from(key, "hex"));
}

export function randomLetters(length: number): string {
	return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export function randomPassword(): string {
	return Array.from({ length: 4 }, () => randomLetters(4).toLowerCase()).join("-");
}
