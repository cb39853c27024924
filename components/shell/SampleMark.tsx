import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import { fonts } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";

export default function SampleMark() {
	const palette = usePalette();
	if (!useSchool().sample) return null;
	return (
		<AppText
			variant="tag"
			color="caution"
			centered
			style={[styles.mark, { backgroundColor: palette.cautionSoft }]}
		>
			{commonText.sampleNotice}
		</AppText>
	);
}

const styles = StyleSheet.create({
	mark: { fontFamily: fonts.regular, fontSize: 11, paddingVertical: 2 },
});
