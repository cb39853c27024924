import { type ComponentProps, useState } from "react";
import { Text } from "react-native";
import FigureSheet from "@/components/fleet/FigureSheet";
import AppText from "@/components/ui/AppText";
import { fonts } from "@/constants/type";
import type { FilledValue, RenderedText } from "@/domain/templates/render";
import { usePalette } from "@/hooks/usePalette";

type Props = Omit<ComponentProps<typeof AppText>, "children"> & { content: RenderedText };

/** Text in which the airplane's numbers stand out, and say where they come from when tapped. */
export default function FigureText({ content, ...rest }: Props) {
	const palette = usePalette();
	const [asked, setAsked] = useState<FilledValue>();
	return (
		<>
			<AppText {...rest}>
				{content.segments.map((segment, index) =>
					typeof segment === "string" ? (
						segment
					) : (
						<Text
							// biome-ignore lint/suspicious/noArrayIndexKey: a segment is known only by its position
							key={index}
							role="link"
							onPress={() => setAsked(segment)}
							style={{
								fontFamily: fonts.bold,
								color: palette.accent,
								backgroundColor: palette.accentSoft,
							}}
						>
							{segment.text}
						</Text>
					),
				)}
			</AppText>
			{asked && <FigureSheet value={asked} onClose={() => setAsked(undefined)} />}
		</>
	);
}
