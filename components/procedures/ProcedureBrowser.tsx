import Loading from "@/components/ui/Loading";
import SplitView from "@/components/ui/SplitView";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useAfterStartup } from "@/hooks/useAfterStartup";
import { useOnDemand } from "@/hooks/useOnDemand";
import { useSelection } from "@/hooks/useSelection";
import AirplaneSummary from "./AirplaneSummary";
import ProcedureList from "./ProcedureList";

const loadPage = () => import("./ProcedurePage");

export default function ProcedureBrowser() {
	const selection = useSelection((id) => `/procedure/${id}`);
	const listPainted = useAfterPaint(true, false);
	const page = useOnDemand("procedure page", loadPage, useAfterStartup());
	return (
		<SplitView
			selection={selection}
			list={<ProcedureList openId={selection.id} onOpen={selection.open} />}
			renderDetail={(id) => (page ? <page.default key={id} id={id} /> : <Loading />)}
			placeholder={listPainted && <AirplaneSummary />}
		/>
	);
}
