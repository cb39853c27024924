import { router } from "expo-router";
import Chip from "@/components/ui/Chip";
import { citation } from "@/domain/routes/describe";
import type { RuleLink } from "@/domain/routes/requirements";
import { routeRuleText } from "@/i18n/routeRules";

export default function RuleChip({ link }: { link: RuleLink }) {
	const open = () => router.push({ pathname: "/reg/[id]", params: link });
	return <Chip icon="book-outline" label={routeRuleText.open(citation(link))} onPress={open} />;
}
