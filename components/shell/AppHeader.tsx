import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AirplaneChip from "@/components/fleet/AirplaneChip";
import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { commonText } from "@/i18n/common";
import SampleMark from "./SampleMark";

type Props = { title?: string; kind: "tab" | "page" | "modal" };

function leave(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

/** On every screen, so that the airplane and the sample mark are always in sight. */
export default function AppHeader({ title, kind }: Props) {
	const palette = usePalette();
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View
			style={{
				paddingTop: top,
				backgroundColor: palette.page,
				borderBottomWidth: 1,
				borderColor: palette.border,
			}}
		>
			<View style={[styles.bar, { marginLeft: left, marginRight: right }]}>
				{kind !== "tab" && (
					<IconButton
						icon={kind === "modal" ? "close" : "arrow-back"}
						label={kind === "modal" ? commonText.close : commonText.back}
						onPress={leave}
					/>
				)}
				<AppText
					role="heading"
					aria-level={1}
					variant="heading"
					numberOfLines={1}
					style={[styles.title, kind === "tab" && styles.alone]}
				>
					{title ?? commonText.appName}
				</AppText>
				<AirplaneChip />
				{kind === "tab" && (
					<IconButton
						icon="settings-outline"
						label={commonText.settings}
						onPress={() => router.push("/settings")}
					/>
				)}
			</View>
			<SampleMark />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.sm,
		paddingVertical: 6,
	},
	title: { flex: 1 },
	alone: { marginLeft: space.sm },
});
