import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import Cluster from "@/components/ui/Cluster";
import EmptyState from "@/components/ui/EmptyState";
import { space, TOUCH_TARGET } from "@/constants/layout";
import { CHECK_ID, type Route } from "@/domain/routes/types";
import type { Selection } from "@/hooks/useSelection";
import { routeText } from "@/i18n/routes";
import RouteCard from "./RouteCard";

type Props = {
	routes: Route[];
	countAtBase: number;
	selection: Selection;
	/** Shown above the cards, on request, where there is no room beside them. */
	overview: ReactNode;
	/** Given while a filter is set. */
	onClear?: () => void;
};

export default function RouteList({ routes, countAtBase, selection, overview, onClear }: Props) {
	const [drawing, setDrawing] = useState(false);
	const { id, wide, open, close } = selection;

	const head = (
		<View style={styles.head}>
			<Cluster>
				<Button
					icon="map-outline"
					label={routeText.overviewButton}
					aria-expanded={wide ? undefined : drawing}
					onPress={wide ? close : () => setDrawing(!drawing)}
				/>
				<Button icon="create-outline" label={routeText.check} onPress={() => open(CHECK_ID)} />
			</Cluster>
			{drawing && !wide && overview}
			<Cluster style={styles.count}>
				<AppText role="status" variant="small" color="muted">
					{routeText.found(routes.length, countAtBase)}
				</AppText>
				{onClear && <Button look="quiet" label={routeText.clear} onPress={onClear} />}
			</Cluster>
		</View>
	);
	const empty = (
		<EmptyState
			icon="search-outline"
			title={countAtBase > 0 ? routeText.noMatch : routeText.noneAtBase}
			hint={routeText.noMatchHint}
		/>
	);

	return (
		<CardList
			data={routes}
			drawDistance={50}
			keyExtractor={(route) => route.id}
			ListHeaderComponent={head}
			ListEmptyComponent={empty}
			renderItem={({ item }) => <RouteCard route={item} selected={item.id === id} onOpen={open} />}
		/>
	);
}

const styles = StyleSheet.create({
	head: { gap: space.xs },
	count: { minHeight: TOUCH_TARGET, justifyContent: "space-between" },
});
