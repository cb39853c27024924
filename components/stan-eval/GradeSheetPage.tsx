import EmptyState from "@/components/ui/EmptyState";
import Loading from "@/components/ui/Loading";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import SplitView from "@/components/ui/SplitView";
import { variantName } from "@/domain/fleet/airplanes";
import { useAirplane } from "@/hooks/useAirplane";
import { useGradeSheets } from "@/hooks/useGradeSheets";
import { useRecordingsHere } from "@/hooks/useRecordingsHere";
import { useSelection } from "@/hooks/useSelection";
import { stanEvalText as text } from "@/i18n/stanEval";
import ManeuverList from "./ManeuverList";
import ManeuverPage from "./ManeuverPage";
import NotFlown from "./NotFlown";

/** A sheet, or with `maneuverId` one of its maneuvers alone. */
export default function GradeSheetPage({ id, maneuverId }: { id: string; maneuverId?: string }) {
	const sheets = useGradeSheets();
	const airplane = variantName(useAirplane());
	const recordingsHere = useRecordingsHere();
	const selection = useSelection((maneuver) => `/grade-sheet/${id}?maneuver=${maneuver}`);
	if (!sheets) return <Loading />;
	const graded = sheets.find(({ sheet }) => sheet.id === id);
	if (!graded) return <NotFound />;

	const renderManeuver = (wanted: string) => {
		const maneuver = graded.maneuvers.find(({ procedure }) => procedure.id === wanted);
		const leftOut = graded.notFlown.find((procedure) => procedure.id === wanted);
		if (!maneuver) return leftOut ? <NotFlown name={leftOut.title} /> : <NotFound />;
		return (
			<ManeuverPage
				key={`${id} ${wanted} ${airplane}`}
				sheet={graded.sheet}
				recordingsHere={recordingsHere}
				{...maneuver}
			/>
		);
	};

	if (maneuverId) return renderManeuver(maneuverId);
	if (graded.maneuvers.length === 0) return <NotFlown name={graded.sheet.check} />;
	return (
		<SplitView
			selection={selection}
			list={<ManeuverList graded={graded} selection={selection} />}
			renderDetail={renderManeuver}
			placeholder={
				<Page>
					<EmptyState icon="mic-outline" title={text.choose} hint={text.chooseHint} />
				</Page>
			}
		/>
	);
}
