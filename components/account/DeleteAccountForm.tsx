import { useState } from "react";
import AppText from "@/components/ui/AppText";
import { deleteAccount } from "@/hooks/accountActions";
import { useAccountCall } from "@/hooks/useAccount";
import { accountText as text } from "@/i18n/account";
import { askToConfirm } from "@/store/useConfirmStore";
import CallFailure from "./CallFailure";
import FormCard from "./FormCard";
import PasswordField from "./PasswordField";

export default function DeleteAccountForm({ onCancel }: { onCancel: () => void }) {
	const [password, setPassword] = useState("");
	const [tried, setTried] = useState(false);
	const { mutate, isPending, error } = useAccountCall(deleteAccount);

	const submit = async () => {
		setTried(true);
		if (!password) return;
		const agreed = await askToConfirm({
			title: text.deleteTitle,
			message: text.deleteMessage,
			confirmLabel: text.deleteAccount,
			destructive: true,
		});
		if (agreed) mutate(password);
	};

	return (
		<FormCard
			look="danger"
			action={text.deleteAccount}
			busy={isPending}
			onSubmit={submit}
			onCancel={onCancel}
		>
			<AppText>{text.deleteHint}</AppText>
			<PasswordField
				label={text.password}
				value={password}
				error={tried && !password ? text.needsPassword : undefined}
				onChangeText={setPassword}
			/>
			<CallFailure error={error} wording={text.passwordFailures} onRetry={submit} />
		</FormCard>
	);
}
