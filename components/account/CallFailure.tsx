import type { ReactNode } from "react";
import { describeFailure, isWorthRetrying, type Wording } from "@/api/failures";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { commonText } from "@/i18n/common";

type Props = { error: Error | null; wording: Wording; onRetry: () => void; children?: ReactNode };

/** Why a call to the server failed, with Retry where that can help. Nothing while there is no error. */
export default function CallFailure({ error, wording, onRetry, children }: Props) {
	if (!error) return null;
	return (
		<Banner tone="danger" message={describeFailure(error, wording)}>
			{isWorthRetrying(error) && <Button label={commonText.retry} onPress={() => onRetry()} />}
			{children}
		</Banner>
	);
}
