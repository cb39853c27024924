/** Lower-case words between single spaces, with one before and after: " go around ". */
export function spacedWords(text: string): string {
	return ` ${text
		.toLowerCase()
		.replace(/['’]/g, "")
		.replace(/[^a-z0-9]+/g, " ")
		.trim()} `;
}

export function wordsOf(text: string): string[] {
	return spacedWords(text).split(" ").filter(Boolean);
}

/** The search of a short list: each word of the query starts some word of the text. */
export function hasEveryWord(text: string, query: string): boolean {
	const spaced = spacedWords(text);
	return wordsOf(query).every((word) => spaced.includes(` ${word}`));
}
