import Constants from "expo-constants";
import Banner from "@/components/ui/Banner";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { formatDay } from "@/domain/dateText";
import { useSchool, useSchoolDocument } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { settingsText } from "@/i18n/settings";

export default function EditionSettings() {
	const school = useSchool();
	const editions = useSchoolDocument("editions");
	return (
		<Section title={settingsText.editions}>
			<RowGroup>
				<Row label={settingsText.appVersion} value={Constants.expoConfig?.version} />
				<Row
					label={settingsText.guide}
					hint={school.name}
					value={commonText.revision(school.revision, formatDay(school.revisedOn))}
				/>
				{editions.map(({ id, edition, note }) => (
					<Row
						key={id}
						label={settingsText.sources[id] ?? id}
						hint={note}
						value={formatDay(edition)}
					/>
				))}
			</RowGroup>
			{editions.length === 0 && <Banner tone="muted" message={settingsText.noSources} />}
		</Section>
	);
}
