import { ACS_INDEX, searchAcs } from "./acs";
import type { SqlReader } from "./connection";
import { CONTRACTIONS_INDEX, searchContractions } from "./contractions";
import { ENDORSEMENTS_INDEX, searchEndorsements } from "./endorsements";
import { once } from "./once";
import { openSearchIndex, type SearchIndex } from "./searchIndex";
import { LIBRARY_INDEX, searchLibrary } from "./searchLibrary";

type Search<Request extends unknown[], Result> = (
	index: SearchIndex,
	...request: Request
) => Promise<Result>;

/** Gives null in a build that lacks the collection's source. */
function ifPresent<Request extends unknown[], Result>(
	search: Search<Request, Result>,
): Search<Request, Result | null> {
	return async (index, ...request) => (index.priors.length > 0 ? search(index, ...request) : null);
}

/** Every search that a screen makes. Requests and results are plain data, since a browser runs these in a worker. */
export function searchesOf(database: SqlReader) {
	const over = <Request extends unknown[], Result>(
		name: string,
		search: Search<Request, Result>,
	) => {
		const index = once(() => openSearchIndex(database, name));
		return async (...request: Request) => search(await index(), ...request);
	};
	return {
		library: over(LIBRARY_INDEX, searchLibrary),
		acs: over(ACS_INDEX, ifPresent(searchAcs)),
		contractions: over(CONTRACTIONS_INDEX, ifPresent(searchContractions)),
		endorsements: over(ENDORSEMENTS_INDEX, ifPresent(searchEndorsements)),
	};
}

export type Searches = ReturnType<typeof searchesOf>;

export type BundledDatabase = SqlReader & { search: Searches };
