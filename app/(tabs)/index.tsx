import ProcedurePage from "@/components/procedures/ProcedurePage";
import CardList from "@/components/ui/CardList";
import EmptyState from "@/components/ui/EmptyState";
import ListCard from "@/components/ui/ListCard";
import Page from "@/components/ui/Page";
import SplitView from "@/components/ui/SplitView";
import { proceduresFor } from "@/domain/procedures/render";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchool, useSchoolDocument } from "@/hooks/useSchool";
import { useSelection } from "@/hooks/useSelection";
import { procedureText } from "@/i18n/procedures";

export default function ProceduresTab() {
	const procedures = proceduresFor(useSchoolDocument("guide"), useAirplane(), useSchool());
	const selection = useSelection((id) => `/procedure/${id}`);
	return (
		<SplitView
			selection={selection}
			list={
				<CardList
					data={procedures}
					renderItem={({ item }) => (
						<ListCard
							title={item.title}
							selected={item.id === selection.id}
							onPress={() => selection.open(item.id)}
						/>
					)}
				/>
			}
			renderDetail={(id) => <ProcedurePage id={id} />}
			placeholder={
				<Page>
					<EmptyState icon="list-outline" title={procedureText.choose} />
				</Page>
			}
		/>
	);
}
