/** Runs `open` for the first caller and shares its result. After a failure the next caller tries again. */
export function once<Value>(open: () => Promise<Value>): () => Promise<Value> {
	let opening: Promise<Value> | undefined;
	return () => {
		opening ??= open().catch((error) => {
			opening = undefined;
			throw error;
		});
		return opening;
	};
}
