import { useRef } from "react";
import type { ScrollView } from "react-native";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import { variantName } from "@/domain/fleet/airplanes";
import type { Procedure } from "@/domain/procedures/types";
import type { Mark } from "@/domain/stanEval/progress";
import type { GradeSheet } from "@/domain/stanEval/types";
import { useAirplane } from "@/hooks/useAirplane";
import { stanEvalText as text } from "@/i18n/stanEval";
import MarkPill from "./MarkPill";
import RecitationForm from "./RecitationForm";
import RecitationHistory from "./RecitationHistory";
import ReferenceSteps from "./ReferenceSteps";

type Props = { sheet: GradeSheet; procedure: Procedure; mark: Mark; recordingsHere?: string[] };

export default function ManeuverPage({ sheet, procedure, mark, recordingsHere }: Props) {
	const airplane = variantName(useAirplane());
	const page = useRef<ScrollView>(null);
	const subject = { sheetId: sheet.id, maneuverId: procedure.id, airplane };
	return (
		<Page ref={page}>
			<Hero eyebrow={sheet.check} title={procedure.title} hint={text.recite(airplane)}>
				<MarkPill mark={mark} />
			</Hero>
			<RecitationForm
				subject={subject}
				reference={<ReferenceSteps procedure={procedure} certificate={sheet.certificate} />}
				onMarked={() => page.current?.scrollTo({ y: 0, animated: false })}
			/>
			<RecitationHistory subject={subject} recordingsHere={recordingsHere} />
		</Page>
	);
}
