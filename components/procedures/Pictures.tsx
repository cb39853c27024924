import { useState } from "react";
import { Image, StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import Touchable from "@/components/ui/Touchable";
import { corner, space } from "@/constants/layout";
import { pictureFile } from "@/device/pictureFiles";
import { useSchoolDocument } from "@/hooks/useSchool";
import { procedureText as text } from "@/i18n/procedures";
import PictureZoom from "./PictureZoom";

export default function Pictures({ names }: { names: string[] }) {
	const catalogue = useSchoolDocument("pictures");
	const [zoomed, setZoomed] = useState<string>();
	const pictures = names.flatMap((name) => (catalogue[name] ? [{ name, ...catalogue[name] }] : []));
	const enlarged = pictures.find(({ name }) => name === zoomed);
	if (pictures.length === 0) return null;
	return (
		<Section title={text.pictures}>
			{pictures.map(({ name, caption, credit, width, height }) => (
				<Touchable
					key={name}
					aria-label={text.zoom(caption)}
					onPress={() => setZoomed(name)}
					style={styles.picture}
				>
					<Image
						aria-hidden
						source={pictureFile(name)}
						resizeMode="contain"
						style={[
							styles.image,
							{ aspectRatio: width / height, maxWidth: (420 * width) / height },
						]}
					/>
					<AppText variant="small" color="muted">{`${caption} (${credit})`}</AppText>
				</Touchable>
			))}
			{enlarged && (
				<PictureZoom name={enlarged.name} picture={enlarged} onClose={() => setZoomed(undefined)} />
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	picture: { gap: space.xs, marginBottom: space.sm },
	image: { width: "100%", height: "auto", borderRadius: corner.card, backgroundColor: "white" },
});
