import { router } from "expo-router";
import { useEffect } from "react";
import { useKnowledgeCheck } from "@/hooks/useKnowledgeChecks";
import CheckResult from "./CheckResult";
import CheckRunner from "./CheckRunner";
import Waiting from "./Waiting";

/** Puts its id in the address, so that the score stays when the check is no longer the open one. */
export default function StoredCheck({ id }: { id: string }) {
	const query = useKnowledgeCheck(id);
	const check = query.data;
	const address = check === undefined ? undefined : check ? id : "";
	useEffect(() => {
		if (address !== undefined) router.setParams({ id: address });
	}, [address]);
	if (!check) return <Waiting on={[query]} />;
	return check.result ? <CheckResult check={check} /> : <CheckRunner id={id} stored={check} />;
}
