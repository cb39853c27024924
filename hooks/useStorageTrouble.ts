import { useEffect, useState } from "react";
import { UnusableDatabase } from "@/db/queuedDatabase";
import { awaitSoleAccess } from "@/db/soleAccess";
import { userDatabase } from "@/db/userDatabase";
import { commonText } from "@/i18n/common";

function describe(error: Error): string {
	const reason = error instanceof UnusableDatabase ? error.reason : "damaged";
	return `${commonText.storage[reason]} (${error.message})`;
}

/** Opens the user's database, and says why while it cannot be used. */
export function useStorageTrouble(): string | undefined {
	const [trouble, setTrouble] = useState<string>();
	useEffect(() => {
		awaitSoleAccess(() => setTrouble(commonText.otherTab))
			.then(userDatabase)
			.then(
				() => setTrouble(undefined),
				(error) => setTrouble(describe(error)),
			);
	}, []);
	return trouble;
}
