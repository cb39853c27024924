import { Stack, useLocalSearchParams } from "expo-router";
import ProcedurePage from "@/components/procedures/ProcedurePage";
import { procedureText } from "@/i18n/procedures";

export default function ProcedureRoute() {
	const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
	return (
		<>
			<Stack.Screen options={{ title: procedureText.procedure }} />
			<ProcedurePage id={id} stepId={step} />
		</>
	);
}
