import { setStringAsync } from "expo-clipboard";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";
import { excerptOf, pathsUpFrom } from "@/domain/library/excerpt";
import { citationOf } from "@/domain/library/paths";
import type { Section } from "@/domain/library/types";
import { attempt } from "@/hooks/attempt";
import { readerText } from "@/i18n/reader";
import { showNotice } from "@/store/useNoticeStore";
import { useEdition } from "./useEdition";

type Props = { section: Section; at: string; onClose: () => void };

const PREVIEW_LENGTH = 90;

export default function CopySheet({ section, at, onClose }: Props) {
	const { notice } = useEdition(section.source);

	const copy = (path: string) => {
		const citation = citationOf({ id: section.id, at: path });
		onClose();
		return attempt(async () => {
			const text = `${excerptOf(section, path)}\n\n${citation}, ${section.title}. ${notice}.`;
			if (!(await setStringAsync(text))) throw new Error(readerText.clipboardRefused);
			showNotice({ message: readerText.copied(citation), tone: "good" });
		});
	};

	return (
		<Sheet title={readerText.copy} onClose={onClose}>
			<RowGroup>
				{pathsUpFrom(section.blocks, at).map((path) => (
					<Row
						key={path}
						icon="copy-outline"
						label={citationOf({ id: section.id, at: path })}
						hint={
							path === ""
								? readerText.wholeSection
								: `${excerptOf(section, path).slice(0, PREVIEW_LENGTH).replace(/\s+/g, " ")}…`
						}
						onPress={() => copy(path)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
