/** A browser has no safe place for a secret, so none outlives the page. */
export async function readSecret(_name: string): Promise<string | null> {
	return null;
}

export async function keepSecret(_name: string, _value: string | null): Promise<void> {}
