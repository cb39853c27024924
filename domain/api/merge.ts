/** One user record as it travels between a device and the server, or into a backup. */
export type Change = {
	kind: string;
	id: string;
	/** Null exactly when the record is deleted. */
	data: Record<string, unknown> | null;
	updatedAt: number;
	deleted: boolean;
};

type Version = Pick<Change, "updatedAt" | "deleted"> & { data: unknown };

/** The same text for the same data, in whatever order its keys came. */
function canonical(data: unknown): string {
	return JSON.stringify(data, (_key, value) =>
		value && typeof value === "object" && !Array.isArray(value)
			? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
			: value,
	);
}

/**
 * Whether `incoming` replaces the version that is held. The later one wins; in the same
 * millisecond a deletion does, and then the greater data. That is a total order, so every device
 * ends with the same version in whatever order they arrive.
 */
export function supersedes(incoming: Version, held: Version | undefined): boolean {
	if (!held) return true;
	if (incoming.updatedAt !== held.updatedAt) return incoming.updatedAt > held.updatedAt;
	if (incoming.deleted || held.deleted) return !held.deleted;
	if (JSON.stringify(incoming.data) === JSON.stringify(held.data)) return false;
	return canonical(incoming.data) > canonical(held.data);
}
