import SplitView from "@/components/ui/SplitView";
import { useSelection } from "@/hooks/useSelection";
import AirplaneSummary from "./AirplaneSummary";
import ProcedureList from "./ProcedureList";
import ProcedurePage from "./ProcedurePage";

export default function ProcedureBrowser() {
	const selection = useSelection((id) => `/procedure/${id}`);
	return (
		<SplitView
			selection={selection}
			list={<ProcedureList openId={selection.id} onOpen={selection.open} />}
			renderDetail={(id) => <ProcedurePage key={id} id={id} />}
			placeholder={<AirplaneSummary />}
		/>
	);
}
