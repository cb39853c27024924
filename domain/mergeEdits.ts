type Fields = Record<string, unknown>;

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const isFields = (value: unknown): value is Fields => typeof value === "object" && value !== null;

const has = (list: unknown[], item: unknown) => list.some((other) => same(other, item));

/**
 * What changed from `base` to `mine`, laid over `theirs`. Objects merge by field and lists as sets.
 * Where both changed one value, mine stands.
 */
export function mergeEdits<Data>(base: Data, mine: Data, theirs: Data): Data {
	if (same(base, theirs)) return mine;
	if (same(base, mine)) return theirs;
	if (Array.isArray(base) && Array.isArray(mine) && Array.isArray(theirs)) {
		const kept = theirs.filter((item) => has(mine, item) || !has(base, item));
		return [...kept, ...mine.filter((item) => !has(base, item) && !has(theirs, item))] as Data;
	}
	if (!isFields(base) || !isFields(mine) || !isFields(theirs)) return mine;
	const fields = Object.keys({ ...theirs, ...mine })
		.map((name) => [name, mergeEdits(base[name], mine[name], theirs[name])])
		.filter(([, value]) => value !== undefined);
	return Object.fromEntries(fields);
}
