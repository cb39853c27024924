import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, space } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import AppText from "./AppText";
import Card from "./Card";

type Props = { eyebrow?: string; title: string; hint?: string; tone?: Tone; children?: ReactNode };

/** The soft panel that leads a screen. */
export default function Hero({ eyebrow, title, hint, tone = "accent", children }: Props) {
	return (
		<Card tone={tone} style={styles.hero}>
			{eyebrow ? (
				<AppText variant="eyebrow" color={tone}>
					{eyebrow}
				</AppText>
			) : null}
			<AppText role="heading" aria-level={2} variant="title">
				{title}
			</AppText>
			{hint ? <AppText color="muted">{hint}</AppText> : null}
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({ hero: { borderRadius: corner.panel, padding: space.xl } });
