import { Link } from "expo-router";
import { Fragment, use } from "react";
import { Platform, StyleSheet, Text, type TextStyle } from "react-native";
import AppText from "@/components/ui/AppText";
import type { Palette } from "@/constants/palette";
import { fonts, type TextVariant, textStyles } from "@/constants/type";
import { phrasesOf, type Run } from "@/domain/library/runs";
import type { RichText } from "@/domain/library/types";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/store/useReaderStore";
import { ReadingContext } from "./readingContext";
import { sectionRoute } from "./sectionRoute";

type Props = { rich: RichText; marker?: string; variant?: TextVariant; color?: keyof Palette };

/** Only a browser can lower text within a line. */
const lowered =
	Platform.OS === "web" && ({ verticalAlign: "sub", lineHeight: 1 } as unknown as TextStyle);

export default function MarkedText({ rich, marker, variant = "body", color }: Props) {
	const palette = usePalette();
	const scale = useTextScale();
	const { query, onTerm, onLeave } = use(ReadingContext);
	const fontSize = textStyles[variant].fontSize * scale;

	const drawRun = ({ from, text, styles: looks, found }: Run) => {
		if (looks.length === 0 && !found) return text;
		const style = [
			(looks.includes("bold") || looks.includes("italic")) && styles.stressed,
			looks.includes("sub") && [{ fontSize: fontSize * 0.75 }, lowered],
			found && { backgroundColor: palette.caution, color: palette.page },
		];
		return (
			<Text key={from} style={style}>
				{text}
			</Text>
		);
	};

	return (
		<AppText
			selectable
			variant={variant}
			color={color}
			style={{ fontSize, lineHeight: textStyles[variant].lineHeight * scale }}
		>
			{marker ? <Text style={styles.stressed}>{`${marker} `}</Text> : null}
			{phrasesOf(rich, query).map(({ from, action, runs }) => {
				const content = runs.map(drawRun);
				if (!action) return <Fragment key={from}>{content}</Fragment>;
				if (action.kind === "link") {
					return (
						<Link
							key={from}
							push
							href={sectionRoute(action)}
							onPress={onLeave}
							style={{ ...styles.link, color: palette.accent }}
						>
							{content}
						</Link>
					);
				}
				return (
					<Text
						key={from}
						role="button"
						onPress={() => onTerm(action.definition)}
						style={[styles.term, { textDecorationColor: palette.accent }]}
					>
						{content}
					</Text>
				);
			})}
		</AppText>
	);
}

const styles = StyleSheet.create({
	// No italic face is bundled, and iOS does not slant an upright one.
	stressed: { fontFamily: fonts.semibold },
	link: { textDecorationLine: "underline" },
	term: { textDecorationLine: "underline", textDecorationStyle: "dotted", textAlign: "left" },
});
