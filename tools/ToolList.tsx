import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Cluster from "@/components/ui/Cluster";
import EmptyState from "@/components/ui/EmptyState";
import ListCard from "@/components/ui/ListCard";
import Page from "@/components/ui/Page";
import SearchBox from "@/components/ui/SearchBox";
import Section from "@/components/ui/Section";
import { hasEveryWord } from "@/domain/words";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useScreenful } from "@/hooks/useScreenful";
import { toolsText } from "@/i18n/tools";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import ReadAhead from "./ReadAhead";
import { toolsFor } from "./registry";
import { toolGroups } from "./types";

export default function ToolList() {
	const role = usePreferenceStore((state) => state.role);
	const [query, setQuery] = useState("");
	const painted = useAfterPaint(true, false);
	const found = toolsFor(role).filter(({ title, hint }) => hasEveryWord(`${title} ${hint}`, query));
	const listed = useScreenful(
		toolGroups.flatMap((group) => found.filter((tool) => tool.group === group)),
	);
	const groups = toolGroups.filter((group) => listed.some((tool) => tool.group === group));
	return (
		<Page>
			<SearchBox label={toolsText.search} value={query} onChangeText={setQuery} />
			{found.length === 0 && <EmptyState icon="search-outline" title={toolsText.noMatch} />}
			{groups.map((group) => (
				<Section key={group} title={toolsText.groups[group]}>
					<Cluster style={styles.grid}>
						{listed
							.filter((tool) => tool.group === group)
							.map(({ id, icon, title, hint }) => (
								<View key={id} style={styles.cell}>
									<ListCard
										icon={icon}
										title={title}
										hint={hint}
										onPress={() => router.push(`/tool/${id}`)}
									/>
								</View>
							))}
					</Cluster>
				</Section>
			))}
			{painted && <ReadAhead />}
		</Page>
	);
}

const styles = StyleSheet.create({
	grid: { alignItems: "stretch" },
	cell: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
