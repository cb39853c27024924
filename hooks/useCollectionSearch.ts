import { useDeferredValue } from "react";
import type { Searches } from "@/db/searches";
import type { AcsBook } from "@/domain/acs/types";
import { useLibrary } from "./useLibrary";

type Collection = Exclude<keyof Searches, "library">;
type Result<Name extends Collection> = Awaited<ReturnType<Searches[Name]>>;

/** Searches a collection of library.db as the user types; the last result stays until the next. Null when its source is absent. */
export function useCollectionSearch<Name extends Collection>(
	name: Name,
	typed: string,
	chosen?: AcsBook,
): Result<Name> {
	const text = useDeferredValue(typed);
	const book = useDeferredValue(chosen);
	return useLibrary(
		[name, "search", text, book],
		({ search }) => search[name](text, book) as Promise<Result<Name>>,
	);
}
