import { router } from "expo-router";
import { startTransition, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Target } from "@/domain/library/paths";
import { useSection } from "@/hooks/useLibrary";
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
	const shown = turned.asked === asked && turned.to ? { id: turned.to } : { id, at };
	const { section, previous, next } = useSection(shown.id);

	const turn = (to: string) =>
		startTransition(() => (onTurn ? onTurn(to) : setTurned({ asked, to })));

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
