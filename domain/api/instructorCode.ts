/** Leaves out what is mistaken for another character on paper: B 8, G 6, I L 1, O Q 0, S 5, Z 2. */
export const CODE_ALPHABET = "ACDEFHJKMNPRTUVWXY3479";
export const CODE_LENGTH = 6;

/** A code in any case or spacing, as it is stored and shown: "k7m 4xa" is "K7M-4XA". */
export function canonicalCode(typed: string): string {
	const bare = typed.toUpperCase().replace(/[^A-Z0-9]/g, "");
	return `${bare.slice(0, CODE_LENGTH / 2)}-${bare.slice(CODE_LENGTH / 2)}`;
}
