import { useState } from "react";
import Captioned from "@/components/reference/Captioned";
import Deck from "@/components/reference/Deck";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import ChoiceChips from "@/components/ui/ChoiceChips";
import { fillScene, type Setting } from "@/domain/reference/radio";
import type { RadioScene } from "@/domain/reference/types";
import { useAirplane } from "@/hooks/useAirplane";
import { radioText as text } from "@/i18n/reference";

export default function Scenes({ scenes, setting }: { scenes: RadioScene[]; setting: Setting }) {
	const airplane = useAirplane();
	const { airport, other, runways, atBase } = setting;
	const [runway, setRunway] = useState(runways[0] ?? "");

	return (
		<>
			<ChoiceChips
				label={text.runway}
				options={runways}
				value={runway}
				nameOf={String}
				onChange={setRunway}
			/>
			<AppText>
				{atBase
					? text.atBase(airplane.callSign, airport.name)
					: text.away(airplane.callSign, airport.name, other.name)}
			</AppText>
			<Deck
				items={scenes.map((scene) => fillScene(scene, airplane, setting, runway))}
				front={({ title, situation, heard }) => (
					<>
						<AppText variant="heading">{title}</AppText>
						<AppText>{situation}</AppText>
						{heard ? <Captioned strong caption={text.heard} text={heard} /> : null}
					</>
				)}
				back={({ say, why }) => (
					<>
						<Captioned strong caption={text.say} text={say} />
						<AppText>{why}</AppText>
					</>
				)}
			/>
			<Banner tone="muted" message={text.blanks} />
			{airport.restrictions ? (
				<Banner tone="caution" message={text.restrictions(airport.name, airport.restrictions)} />
			) : null}
		</>
	);
}
