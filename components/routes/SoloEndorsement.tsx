import { router } from "expo-router";
import { endorsementRoute } from "@/components/paperwork/endorsementRoute";
import AppText from "@/components/ui/AppText";
import Chip from "@/components/ui/Chip";
import { isOpenToSolo, soloFields, soloKindOf, soloRules } from "@/domain/endorsements/soloRoute";
import type { Flight, Route } from "@/domain/routes/types";
import { isOpenTo } from "@/domain/school";
import { useAirplane } from "@/hooks/useAirplane";
import { instructorToolText as text } from "@/i18n/instructorTools";
import { usePreferenceStore } from "@/store/usePreferenceStore";

export default function SoloEndorsement({ route, flight }: { route: Route; flight: Flight }) {
	const role = usePreferenceStore((state) => state.role);
	const airplane = useAirplane();
	if (!isOpenTo(role, "instructor")) return null;
	if (!isOpenToSolo(route))
		return (
			<AppText variant="small" color="muted" style={{ flexShrink: 1 }}>
				{text.notSolo}
			</AppText>
		);
	const kind = soloKindOf(route);
	const open = () =>
		router.push(endorsementRoute(soloRules[kind], soloFields(route, flight, airplane)));
	return <Chip icon="create-outline" label={text.soloEndorsement[kind]} onPress={open} />;
}
