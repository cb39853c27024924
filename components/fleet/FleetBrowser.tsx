import { router } from "expo-router";
import { useState } from "react";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import EmptyState from "@/components/ui/EmptyState";
import ListCard from "@/components/ui/ListCard";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import SplitView from "@/components/ui/SplitView";
import { useAirplane, useAirplanes } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { useScreenful } from "@/hooks/useScreenful";
import { useSelection } from "@/hooks/useSelection";
import { aircraftText as text } from "@/i18n/aircraft";
import AirplanePage from "./AirplanePage";

export default function FleetBrowser() {
	const { bases } = useSchool().fleet;
	const chosen = useAirplane();
	const [picked, setPicked] = useState<string>();
	const base = picked ?? chosen.baseCode;
	const based = useScreenful(useAirplanes().filter(({ baseCode }) => baseCode === base));
	const selection = useSelection((tail) => `/airplane/${tail}`);

	const nameOf = (wanted: string) => bases.find(({ code }) => code === wanted)?.name ?? wanted;

	const list = (
		<Page>
			<ChoiceChips
				label={text.base}
				options={bases.map(({ code }) => code)}
				value={base}
				nameOf={nameOf}
				onChange={setPicked}
			/>
			<Button
				icon="map-outline"
				label={text.routes(nameOf(base))}
				onPress={() => router.push({ pathname: "/tool/[id]", params: { id: "routes", base } })}
			/>
			<Section title={[nameOf(base), base].join(" · ")}>
				{based.length === 0 && <EmptyState icon="airplane-outline" title={text.noAirplanes} />}
				{based.map(({ tail, modelName, callSign }) => (
					<ListCard
						key={tail}
						icon="airplane-outline"
						eyebrow={tail === chosen.tail ? text.chosen : undefined}
						title={tail}
						hint={[modelName, callSign].join(" · ")}
						marked={tail === chosen.tail}
						selected={tail === selection.id}
						onPress={() => selection.open(tail)}
					/>
				))}
			</Section>
		</Page>
	);
	return (
		<SplitView
			selection={selection}
			list={list}
			renderDetail={(tail) => <AirplanePage tail={tail} />}
			placeholder={<AirplanePage tail={chosen.tail} />}
		/>
	);
}
