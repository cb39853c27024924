import { persisted } from "./persisted";

const KEPT = 6;

export const useSearchStore = persisted<{ recent: string[] }>("searches", { recent: [] });

export function rememberSearch(typed: string): void {
	const query = typed.trim();
	const others = useSearchStore
		.getState()
		.recent.filter((old) => old.toLowerCase() !== query.toLowerCase());
	useSearchStore.setState({ recent: [query, ...others].slice(0, KEPT) });
}
