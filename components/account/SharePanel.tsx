import { useState } from "react";
import { statusOf } from "@/api/failures";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Section from "@/components/ui/Section";
import TextField from "@/components/ui/TextField";
import { REPORT_LIFE_DAYS } from "@/domain/api/limits";
import { formatDay } from "@/domain/dateText";
import type { PracticeReport } from "@/domain/study/report";
import { useAccount } from "@/hooks/useAccount";
import { useShareReport } from "@/hooks/useSharing";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { sharingText as text } from "@/i18n/sharing";
import CallFailure from "./CallFailure";
import FormCard from "./FormCard";
import SentReports from "./SentReports";
import SignInForm from "./SignInForm";

const LONGEST_TYPED_CODE = 40;

/** `report` is undefined while one for other dates is being read. */
type Props = { report: PracticeReport | undefined; onClose: () => void };

export default function SharePanel({ report, onClose }: Props) {
	const account = useAccount();
	const { sharing, sent } = useShareReport();
	const [typed, setTyped] = useState<string>();
	const [tried, setTried] = useState(false);
	const code = typed ?? sent[0]?.data.instructorCode ?? "";
	const lapsed = statusOf(sharing.error) === 401;
	const { from, to } = sharing.variables?.report ?? {};
	const receipt = report?.from === from && report?.to === to ? sharing.data : undefined;

	const send = () => {
		setTried(true);
		if (report && code.trim() && !sharing.isPending) sharing.mutate({ code, report });
	};

	if (!account && !lapsed) {
		return (
			<Section title={text.title} hint={text.needsSignIn}>
				<SignInForm onCancel={onClose} />
			</Section>
		);
	}
	return (
		<Section title={text.title} hint={text.hint(REPORT_LIFE_DAYS)}>
			<FormCard
				action={sharing.isPending ? text.sending : text.send}
				busy={sharing.isPending || !report}
				onSubmit={send}
				cancel={commonText.close}
				onCancel={onClose}
			>
				<TextField
					label={text.code}
					hint={text.codeHint}
					autoCapitalize="characters"
					autoCorrect={false}
					maxLength={LONGEST_TYPED_CODE}
					value={code}
					error={tried && !code.trim() ? text.needsCode : undefined}
					onChangeText={setTyped}
					onSubmitEditing={send}
				/>
				<CallFailure error={sharing.error} wording={text.failures} onRetry={send}>
					{lapsed && <Button label={accountText.signIn} onPress={sharing.reset} />}
				</CallFailure>
				{receipt && (
					<Banner tone="good" message={text.sent(receipt.code, formatDay(receipt.expiresAt))} />
				)}
			</FormCard>
			<SentReports sent={sent} />
		</Section>
	);
}
