import { useState } from "react";
import { newPasswordSchema } from "@/domain/api/auth";
import { LONGEST_PASSWORD, SHORTEST_PASSWORD } from "@/domain/api/limits";
import { changePassword } from "@/hooks/accountActions";
import { useAccountCall } from "@/hooks/useAccount";
import { accountText as text } from "@/i18n/account";
import CallFailure from "./CallFailure";
import FormCard from "./FormCard";
import PasswordField from "./PasswordField";

const LENGTH_RULE = text.passwordLength(SHORTEST_PASSWORD, LONGEST_PASSWORD);

export default function PasswordForm({ onClose }: { onClose: () => void }) {
	const [password, setPassword] = useState("");
	const [newPassword, setNewPassword] = useState("");
	const [repeated, setRepeated] = useState("");
	const [tried, setTried] = useState(false);
	const { mutate, isPending, error } = useAccountCall(changePassword);
	const faults = {
		password: password ? undefined : text.needsPassword,
		newPassword: newPasswordSchema.safeParse(newPassword).success ? undefined : LENGTH_RULE,
		repeated: repeated === newPassword ? undefined : text.passwordsDiffer,
	};
	const shown = tried ? faults : undefined;

	const submit = () => {
		setTried(true);
		if (isPending || Object.values(faults).some(Boolean)) return;
		mutate({ password, newPassword }, { onSuccess: onClose });
	};

	return (
		<FormCard action={text.changePassword} busy={isPending} onSubmit={submit} onCancel={onClose}>
			<PasswordField
				label={text.currentPassword}
				value={password}
				error={shown?.password}
				onChangeText={setPassword}
			/>
			<PasswordField
				label={text.newPassword}
				hint={LENGTH_RULE}
				autoComplete="new-password"
				value={newPassword}
				error={shown?.newPassword}
				onChangeText={setNewPassword}
			/>
			<PasswordField
				label={text.repeatPassword}
				autoComplete="new-password"
				value={repeated}
				error={shown?.repeated}
				onChangeText={setRepeated}
				onSubmitEditing={submit}
			/>
			<CallFailure error={error} wording={text.passwordFailures} onRetry={submit} />
		</FormCard>
	);
}
