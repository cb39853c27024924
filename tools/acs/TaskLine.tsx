import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import type { AcsLine } from "@/domain/acs/types";

export default function TaskLine({ line: { kind, code, text } }: { line: AcsLine }) {
	if (code) {
		return (
			<View style={/[a-z]$/.test(code) && styles.subElement}>
				<AppText variant="tag" color="accent">
					{code}
				</AppText>
				<AppText selectable>{text}</AppText>
			</View>
		);
	}
	if (kind === "Knowledge" || kind === "Risk Management" || kind === "Skills")
		return <Section title={kind} hint={text} />;
	return (
		<AppText selectable>
			<AppText variant="strong">{`${kind}: `}</AppText>
			{text}
		</AppText>
	);
}

const styles = StyleSheet.create({ subElement: { marginLeft: space.lg } });
