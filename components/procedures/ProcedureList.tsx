import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import GrowingList from "@/components/ui/GrowingList";
import ListHead from "@/components/ui/ListHead";
import Loading from "@/components/ui/Loading";
import SearchBox from "@/components/ui/SearchBox";
import { space } from "@/constants/layout";
import { useSteadyHandler } from "@/device/useSteadyHandler";
import {
	activeFilters,
	applyFilters,
	emergencies,
	type Filters,
	noFilters,
} from "@/domain/procedures/filters";
import { useListings } from "@/hooks/useListings";
import { useProcedureFilters } from "@/hooks/useProcedureFilters";
import { procedureText as text } from "@/i18n/procedures";
import ClosedCourseNote from "./ClosedCourseNote";
import FilterChips from "./FilterChips";
import ListActions from "./ListActions";
import NoMatch from "./NoMatch";
import ProcedureRow from "./ProcedureRow";
import { useLateSwipe } from "./useLateSwipe";

type Props = { openId?: string; onOpen: (id: string) => void };

export default function ProcedureList({ openId, onOpen }: Props) {
	const [filters, setFilters] = useProcedureFilters();
	const { listings, waiting } = useListings(filters);
	const counted = { listings: useDeferredValue(listings), filters: useDeferredValue(filters) };
	const [urgent, setUrgent] = useState(false);
	const [speedsId, setSpeedsId] = useState<string>();
	const [picked, setPicked] = useState<string[]>();
	const { Swipe, watchTouches } = useLateSwipe();
	const shown = urgent ? emergencies(listings) : applyFilters(listings, filters);

	const change = (next: Filters) => {
		setFilters(next);
		setUrgent(false);
	};
	const type = useSteadyHandler((query: string) => change({ ...filters, query }));
	const press = (id: string) => {
		if (!picked) onOpen(id);
		else setPicked(picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id]);
	};
	const toggleSpeeds = (id: string) => setSpeedsId((open) => (open === id ? undefined : id));

	return (
		<>
			<ListHead>
				<View style={styles.search}>
					<View style={styles.box}>
						<SearchBox
							label={text.search}
							value={urgent ? "" : filters.query}
							onChangeText={type}
						/>
					</View>
					<Button
						look={urgent ? "secondary" : "danger"}
						label={urgent ? text.backToFilters : text.emergencies}
						onPress={() => setUrgent(!urgent)}
					/>
				</View>
				{!urgent && <FilterChips counted={counted} filters={filters} onChange={change} />}
				{!urgent && <ClosedCourseNote filters={filters} />}
				<ListActions
					listings={listings}
					shown={shown}
					summary={urgent ? text.allEmergencies : text.count(shown.length)}
					picked={picked}
					onPick={setPicked}
					onClear={
						!urgent && activeFilters(filters).length > 0 ? () => change(noFilters) : undefined
					}
				/>
			</ListHead>
			<GrowingList
				items={shown}
				listKey={JSON.stringify(urgent || filters)}
				onStartShouldSetResponderCapture={watchTouches}
				drawItem={({ procedure, placements, highlighted, state }) => (
					<ProcedureRow
						procedure={procedure}
						courses={placements.map(text.placement).join(" · ")}
						highlighted={highlighted}
						state={state}
						open={procedure.id === openId}
						picked={picked?.includes(procedure.id)}
						speedsShown={procedure.id === speedsId}
						Swipeable={Swipe}
						onPress={press}
						onToggleSpeeds={toggleSpeeds}
					/>
				)}
			>
				{shown.length === 0 &&
					(waiting && !urgent ? (
						<Loading />
					) : (
						<NoMatch listings={listings} filters={filters} onChange={change} />
					))}
			</GrowingList>
		</>
	);
}

const styles = StyleSheet.create({
	search: { flexDirection: "row", gap: space.sm },
	box: { flex: 1 },
});
