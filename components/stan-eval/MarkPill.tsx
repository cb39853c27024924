import Pill from "@/components/ui/Pill";
import type { Mark } from "@/domain/stanEval/progress";
import { stanEvalText } from "@/i18n/stanEval";

const tones = { complete: "good", incomplete: "caution", unrecited: "muted" } as const;

export default function MarkPill({ mark }: { mark: Mark }) {
	return <Pill tone={tones[mark]} label={stanEvalText.marks[mark]} />;
}
