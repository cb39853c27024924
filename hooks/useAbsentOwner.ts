import { useQuery } from "@tanstack/react-query";
import { presentOwner } from "@/db/sync/owners";
import { userDatabase } from "@/db/userDatabase";
import { useAccount } from "./useAccount";
import { recordsKey } from "./useRecords";

/** The account whose records are in use, while it is signed out. Otherwise null; undefined until known. */
export function useAbsentOwner(): string | null | undefined {
	const account = useAccount();
	const { data } = useQuery({
		queryKey: [...recordsKey({ name: "owner" }), account?.email],
		queryFn: async () =>
			account ? null : ((await (await userDatabase()).read(presentOwner))?.id ?? null),
		gcTime: 0,
	});
	return data;
}
