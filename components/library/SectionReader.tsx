import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Loading from "@/components/ui/Loading";
import type { Target } from "@/domain/library/paths";
import { useOpenSection } from "@/hooks/useOpenSection";
import Contents from "./Contents";
import MissingSection from "./MissingSection";
import NeighbourBar from "./NeighbourBar";
import SectionText from "./SectionText";
import { sectionRoute } from "./sectionRoute";

type Props = Target & {
	/** Takes over Previous and Next, which otherwise turn the page in place. */
	onTurn?: (id: string) => void;
};

/** Any id of the library: a section's text, opened at paragraph `at`, or the contents of a part. */
export default function SectionReader({ id, at, onTurn }: Props) {
	const asked = `${id} ${at}`;
	const [turned, setTurned] = useState<{ asked: string; to?: string }>({ asked });
	if (turned.asked !== asked) setTurned({ asked });
	const shown = useOpenSection(
		turned.asked === asked && turned.to ? { id: turned.to } : { id, at },
	);
	const turn = onTurn ?? ((to: string) => setTurned({ asked, to }));

	if (!shown) return <Loading />;
	const { section, previous, next } = shown;
	if (!section) return <MissingSection id={shown.id} />;
	if (section.container)
		return (
			<Contents
				key={section.id}
				section={section}
				onOpen={(entry) => router.push(sectionRoute(entry))}
			/>
		);
	return (
		<View style={styles.reader}>
			<SectionText key={`${section.id} ${shown.at}`} section={section} at={shown.at} />
			<NeighbourBar previous={previous} next={next} parent={section.parent} onOpen={turn} />
		</View>
	);
}

const styles = StyleSheet.create({ reader: { flex: 1 } });
