import { Children, type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/constants/layout";

type Props = {
	label: string;
	/** The index of a chip that must start in sight. */
	chosen?: number;
	children: ReactNode;
};

/** One row of chips that scrolls sideways, out to the edges of a padded screen. */
export default function ChipStrip({ label, chosen, children }: Props) {
	const strip = useRef<ScrollView>(null);
	// Chips are about equally wide, so this leaves one before the chosen.
	const reveal = (width: number) =>
		strip.current?.scrollTo({
			x: (width / Children.count(children)) * Math.max(0, (chosen ?? 0) - 1),
			animated: false,
		});
	return (
		<ScrollView
			ref={strip}
			horizontal
			onContentSizeChange={chosen === undefined ? undefined : reveal}
			role="group"
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
			contentContainerStyle={styles.chips}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
	chips: { gap: space.sm, paddingHorizontal: space.lg, alignItems: "center" },
});
