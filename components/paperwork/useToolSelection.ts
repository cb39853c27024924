import { router, useLocalSearchParams } from "expo-router";
import { type Selection, useSelection } from "@/hooks/useSelection";

/** On a phone an item opens at /tool/<id>?open=<item>, so the tool's own guard covers it too. */
export function useToolSelection(): { selection: Selection; alone?: string; leave: () => void } {
	const { id, open } = useLocalSearchParams<{ id: string; open?: string }>();
	const selection = useSelection((item) => ({
		pathname: "/tool/[id]",
		params: { id, open: item },
	}));
	const leave = () => (router.canGoBack() ? router.back() : router.replace(`/tool/${id}`));
	return { selection, alone: typeof open === "string" ? open : undefined, leave };
}
