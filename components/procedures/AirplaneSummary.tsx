import { router } from "expo-router";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import { useAirplane } from "@/hooks/useAirplane";
import { compareText } from "@/i18n/compare";
import { procedureText as text } from "@/i18n/procedures";
import QuickSpeeds from "./QuickSpeeds";

/** What stands beside the list until a procedure is opened. */
export default function AirplaneSummary() {
	const { modelName, tail, baseCode } = useAirplane();
	return (
		<Page>
			<Hero eyebrow={text.yourAirplane} title={modelName} hint={`${tail} · ${baseCode}`}>
				<QuickSpeeds />
				<Cluster>
					<Button
						icon="git-compare-outline"
						label={compareText.title}
						onPress={() => router.push("/compare")}
					/>
				</Cluster>
			</Hero>
			<AppText color="muted">{text.listHint}</AppText>
		</Page>
	);
}
