import { router, Stack, useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import SectionReader from "@/components/library/SectionReader";
import { commonText } from "@/i18n/common";

export default function SectionRoute() {
	const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
	return (
		<SafeAreaView edges={["bottom", "left", "right"]} style={styles.page}>
			<Stack.Screen options={{ title: commonText.tabs.library }} />
			<SectionReader
				id={id}
				at={at}
				onTurn={(next) => router.setParams({ id: next, at: undefined })}
			/>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({ page: { flex: 1 } });
