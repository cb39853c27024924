import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import NoRoutes from "@/components/routes/NoRoutes";
import RouteDetail from "@/components/routes/RouteDetail";
import RouteFilterBar from "@/components/routes/RouteFilterBar";
import RouteList from "@/components/routes/RouteList";
import RouteOverview from "@/components/routes/RouteOverview";
import Page from "@/components/ui/Page";
import SplitView from "@/components/ui/SplitView";
import { filterRoutes, type RouteFilters } from "@/domain/routes/filters";
import { CHECK_ID } from "@/domain/routes/types";
import { useAirplane } from "@/hooks/useAirplane";
import { useFavoriteRoutes } from "@/hooks/useFavoriteRoutes";
import { useSchool, useSchoolDocument } from "@/hooks/useSchool";
import { useSelection } from "@/hooks/useSelection";

export { RouteDetail };

export default function RoutesTool() {
	const params = useLocalSearchParams<{ base?: string }>();
	const { routes } = useSchoolDocument("routes");
	const { bases } = useSchool().fleet;
	const { baseCode, model } = useAirplane();
	const favorites = useFavoriteRoutes();
	const selection = useSelection((id) => `/route/${id}`);
	const [pickedBase, setPickedBase] = useState<string>();
	const [filters, setFilters] = useState<RouteFilters>({});

	const opening =
		bases.find(({ code }) => code === String(params.base).toUpperCase())?.code ?? baseCode;
	const ordered = [...bases].sort(
		(a, b) => Number(b.code === opening) - Number(a.code === opening),
	);
	const base = bases.find(({ code }) => code === pickedBase) ?? ordered[0];
	const atBase = routes.filter((route) => route.base === base?.code);
	const found = filterRoutes(atBase, filters, { model, favoriteIds: favorites.ids });

	const chooseBase = (code: string) => {
		setPickedBase(code);
		selection.close();
	};

	if (routes.length === 0 || !base)
		return <NoRoutes onCheck={() => router.push(`/route/${CHECK_ID}`)} />;
	const overview = <RouteOverview baseName={base.name} routes={found} tall={selection.wide} />;
	return (
		<SplitView
			selection={selection}
			placeholder={<Page>{overview}</Page>}
			renderDetail={(id) => <RouteDetail id={id} onOpen={selection.open} />}
			list={
				<>
					<RouteFilterBar
						bases={ordered}
						base={base.code}
						onBase={chooseBase}
						filters={filters}
						onChange={setFilters}
					/>
					<RouteList
						routes={found}
						countAtBase={atBase.length}
						selection={selection}
						overview={overview}
						onClear={Object.values(filters).some(Boolean) ? () => setFilters({}) : undefined}
					/>
				</>
			}
		/>
	);
}
