import { router } from "expo-router";
import { useState } from "react";
import SectionReader from "@/components/library/SectionReader";
import { sectionRoute } from "@/components/library/sectionRoute";
import SearchPane from "@/components/search/SearchPane";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import SplitView from "@/components/ui/SplitView";
import type { Target } from "@/domain/library/paths";
import { useSelection } from "@/hooks/useSelection";
import { searchText } from "@/i18n/search";

export default function LibraryTab() {
	const selection = useSelection((id) => sectionRoute({ id }));
	const [at, setAt] = useState<string>();

	const open = (target: Target) => {
		if (!selection.wide) return router.push(sectionRoute(target));
		setAt(target.at);
		selection.open(target.id);
	};

	return (
		<SplitView
			selection={selection}
			list={<SearchPane selectedId={selection.id} onOpen={open} />}
			renderDetail={(id) => <SectionReader id={id} at={at} onTurn={(next) => open({ id: next })} />}
			placeholder={
				<Page>
					<EmptyState icon="book-outline" title={searchText.choose} hint={searchText.chooseHint} />
				</Page>
			}
		/>
	);
}
