import SplitView from "@/components/ui/SplitView";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useSelection } from "@/hooks/useSelection";
import AirplaneSummary from "./AirplaneSummary";
import ProcedureList from "./ProcedureList";
import ProcedurePage from "./ProcedurePage";

export default function ProcedureBrowser() {
	const selection = useSelection((id) => `/procedure/${id}`);
	const listPainted = useAfterPaint(true, false);
	return (
		<SplitView
			selection={selection}
			list={<ProcedureList openId={selection.id} onOpen={selection.open} />}
			renderDetail={(id) => <ProcedurePage key={id} id={id} />}
			placeholder={listPainted && <AirplaneSummary />}
		/>
	);
}
