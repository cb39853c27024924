/** An installed app comes from no server. */
export function ownOrigin(): string | undefined {
	return undefined;
}
