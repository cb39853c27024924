import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import SignInOffer from "@/components/account/SignInOffer";
import AirplanePicker from "@/components/fleet/AirplanePicker";
import SampleMark from "@/components/shell/SampleMark";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Page from "@/components/ui/Page";
import { READING_WIDTH, space } from "@/constants/layout";
import { chooseAirplane } from "@/hooks/useAirplane";
import { usePalette } from "@/hooks/usePalette";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { settingsText } from "@/i18n/settings";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import CertificateChoice from "./CertificateChoice";
import FirstRunHeading from "./FirstRunHeading";
import RoleChoice from "./RoleChoice";

const text = settingsText.firstRun;
const steps = ["role", "certificate", "airplane"] as const;

export default function FirstRun() {
	const palette = usePalette();
	const school = useSchool();
	const retiredTail = usePreferenceStore((state) => state.tail);
	const [index, setIndex] = useState(retiredTail ? steps.indexOf("airplane") : 0);
	const [tail, setTail] = useState<string>();
	const step = steps[index];
	const last = index === steps.length - 1;

	const advance = () => (last && tail ? chooseAirplane(tail) : setIndex(index + 1));

	return (
		<SafeAreaView style={styles.screen}>
			<SampleMark />
			<Page key={step}>
				{step === "role" && (
					<>
						<FirstRunHeading
							icon="school-outline"
							title={text.roleTitle(school.name)}
							hint={text.roleHint}
						/>
						<RoleChoice />
						<SignInOffer />
						<AppText variant="small" color="muted">
							{commonText.disclaimer}
						</AppText>
					</>
				)}
				{step === "certificate" && (
					<>
						<FirstRunHeading
							icon="ribbon-outline"
							title={text.certificateTitle}
							hint={text.certificateHint}
						/>
						<CertificateChoice />
					</>
				)}
				{step === "airplane" && (
					<>
						<FirstRunHeading
							icon="airplane-outline"
							title={text.airplaneTitle}
							hint={text.airplaneHint}
						/>
						{retiredTail ? (
							<Banner tone="caution" message={settingsText.gone(retiredTail)} />
						) : null}
						<AirplanePicker tail={tail} onChoose={setTail} />
					</>
				)}
			</Page>
			<View style={styles.footer}>
				<Button
					label={commonText.back}
					disabled={index === 0}
					onPress={() => setIndex(index - 1)}
					style={styles.button}
				/>
				<View
					accessible
					role="img"
					aria-label={text.step(index + 1, steps.length)}
					style={styles.dots}
				>
					{steps.map((name) => (
						<View
							key={name}
							style={[
								styles.dot,
								{ backgroundColor: name === step ? palette.accent : palette.border },
							]}
						/>
					))}
				</View>
				<Button
					look="primary"
					label={last ? text.start : text.next}
					disabled={step === "airplane" && !tail}
					onPress={advance}
					style={styles.button}
				/>
			</View>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	footer: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "center",
		width: "100%",
		maxWidth: READING_WIDTH,
		padding: space.lg,
	},
	button: { minWidth: 104 },
	dots: { flex: 1, flexDirection: "row", justifyContent: "center", gap: space.sm },
	dot: { width: 8, height: 8, borderRadius: 4 },
});
