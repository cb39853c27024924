import { favoriteRouteRecord } from "@/domain/routes/favorites";
import type { Route } from "@/domain/routes/types";
import { routeText } from "@/i18n/routes";
import { askToConfirm } from "@/store/useConfirmStore";
import { useRecords } from "./useRecords";

export function useFavoriteRoutes(): { ids: string[]; toggle: (route: Route) => Promise<void> } {
	const { records, save, remove } = useRecords(favoriteRouteRecord);
	const ids = records.map(({ id }) => id);
	const toggle = async ({ id, name }: Route) => {
		if (!ids.includes(id)) return void (await save(id, {}));
		const question = {
			title: `${routeText.removeFavorite(name)}?`,
			confirmLabel: routeText.remove,
		};
		if (await askToConfirm(question)) await remove(id);
	};
	return { ids, toggle };
}
