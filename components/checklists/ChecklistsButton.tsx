import { router } from "expo-router";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import type { Airplane } from "@/domain/fleet/types";
import { useChecklists } from "@/hooks/useChecklists";
import { checklistText as text } from "@/i18n/checklists";

export default function ChecklistsButton({ airplane }: { airplane: Airplane }) {
	const { tail } = airplane;
	if (useChecklists(airplane).length === 0)
		return <Banner tone="muted" message={`${text.none(tail)}. ${text.noneHint}`} />;
	return (
		<Button
			look="primary"
			icon="list-outline"
			label={text.checklists}
			onPress={() => router.push({ pathname: "/checklists/[id]", params: { id: tail } })}
		/>
	);
}
