import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import ChecklistsButton from "@/components/checklists/ChecklistsButton";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import type { Filing } from "@/domain/fleet/types";
import { fillValue } from "@/domain/templates/render";
import { attempt } from "@/hooks/attempt";
import { useAirplane, useAirplanes } from "@/hooks/useAirplane";
import { useAirplaneChange } from "@/hooks/useAirplaneChange";
import { useOnline } from "@/hooks/useOnline";
import { useSchool } from "@/hooks/useSchool";
import { aircraftText as text } from "@/i18n/aircraft";
import { glanceText } from "@/i18n/glance";
import { showNotice } from "@/store/useNoticeStore";

export default function AirplanePage({ tail }: { tail: string }) {
	const airplane = useAirplanes().find((candidate) => candidate.tail === tail);
	const inUse = useAirplane().tail === tail;
	const changeAirplane = useAirplaneChange();
	const online = useOnline();
	const { trackingUrl, fleet } = useSchool();
	if (!airplane) return <NotFound />;

	const { modelName, callSign, baseCode, trackingId, figures } = airplane;
	const address = trackingId && trackingUrl?.replace("{id}", encodeURIComponent(trackingId));
	const speeds = Object.entries(fleet.definitions).filter(
		([key, { kind }]) => kind === "speed" && figures[key] !== null,
	);
	const filing = Object.entries(airplane.filing) as [keyof Filing, string][];

	const track = (url: string) =>
		online
			? attempt(() => openBrowserAsync(url))
			: showNotice({ message: text.trackingOffline, tone: "caution" });

	return (
		<Page>
			<Hero
				eyebrow={inUse ? text.chosen : undefined}
				title={tail}
				hint={[modelName, callSign, baseCode].join(" · ")}
			>
				<Cluster>
					{!inUse && <Button label={text.use} onPress={() => changeAirplane(tail)} />}
					{address ? (
						<Button icon="locate-outline" label={text.track} onPress={() => track(address)} />
					) : null}
					<Button
						icon="speedometer-outline"
						label={glanceText.title}
						onPress={() => router.push(`/glance/${tail}`)}
					/>
				</Cluster>
			</Hero>
			<ChecklistsButton airplane={airplane} />
			<Section title={text.filing} hint={filing.length === 0 ? text.noFiling : undefined}>
				{filing.length > 0 && (
					<RowGroup>
						{filing.map(([key, value]) => (
							<Row key={key} label={text.filingNames[key]} value={value} />
						))}
					</RowGroup>
				)}
			</Section>
			<Section title={text.speeds} hint={text.speedsHint(tail)}>
				<RowGroup>
					{speeds.map(([key, { label, condition }]) => (
						<Row
							key={key}
							label={label}
							hint={[condition, figures[key]?.note].filter(Boolean).join("; ")}
							value={fillValue(key, airplane).text}
						/>
					))}
				</RowGroup>
			</Section>
		</Page>
	);
}
