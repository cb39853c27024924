import { router } from "expo-router";
import Row from "@/components/ui/Row";
import type { Procedure } from "@/domain/procedures/types";

export default function ProcedureLink({ procedure: { id, title } }: { procedure: Procedure }) {
	const open = () => router.push({ pathname: "/procedure/[id]", params: { id } });
	return <Row role="link" icon="list-outline" label={title} onPress={open} />;
}
