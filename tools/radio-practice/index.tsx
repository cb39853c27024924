import { useState } from "react";
import ChoiceChips from "@/components/ui/ChoiceChips";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { settingFor } from "@/domain/reference/radio";
import { type FieldKind, fieldKinds } from "@/domain/reference/types";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchoolDocument } from "@/hooks/useSchool";
import { radioText as text } from "@/i18n/reference";
import Scenes from "./Scenes";

export default function RadioPractice() {
	const scenes = useSchoolDocument("radioScenes");
	const { airports } = useSchoolDocument("routes");
	const { baseCode } = useAirplane();
	const [chosen, setChosen] = useState<FieldKind>();

	const field =
		chosen ?? (settingFor("towered", baseCode, airports)?.atBase ? "towered" : "nontowered");
	const setting = settingFor(field, baseCode, airports);
	return (
		<Page>
			<ChoiceChips
				label={text.field}
				options={fieldKinds}
				value={field}
				nameOf={(kind) => text.fields[kind]}
				onChange={setChosen}
			/>
			{setting ? (
				<Scenes
					key={setting.airport.code}
					scenes={scenes.filter((scene) => scene.field === field)}
					setting={setting}
				/>
			) : (
				<EmptyState icon="radio-outline" title={text.noAirport} hint={text.noAirportHint} />
			)}
		</Page>
	);
}
