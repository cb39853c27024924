export function ownOrigin(): string | undefined {
	return location.origin;
}
