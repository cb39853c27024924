import { useState } from "react";
import { describeFailure } from "@/api/failures";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import TextField from "@/components/ui/TextField";
import { emailSchema } from "@/domain/api/auth";
import { signIn } from "@/hooks/accountActions";
import { useAccountCall } from "@/hooks/useAccount";
import { accountText as text } from "@/i18n/account";
import FormCard from "./FormCard";
import PasswordField from "./PasswordField";

const wording = { 400: text.wrongCredentials, 401: text.wrongCredentials };

export default function SignInForm({ onCancel }: { onCancel?: () => void }) {
	const [email, setEmail] = useState("");
	const [password, setPassword] = useState("");
	const [tried, setTried] = useState(false);
	const { mutate, isPending, error } = useAccountCall(signIn);
	const address = emailSchema.safeParse(email).data;

	const submit = () => {
		setTried(true);
		if (address && password && !isPending) mutate({ email: address, password });
	};

	return (
		<FormCard action={text.signIn} busy={isPending} onSubmit={submit} onCancel={onCancel}>
			<TextField
				label={text.email}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				value={email}
				error={tried && !address ? text.needsEmail : undefined}
				onChangeText={setEmail}
				onSubmitEditing={submit}
			/>
			<PasswordField
				label={text.password}
				hint={text.noAccount}
				value={password}
				error={tried && !password ? text.needsPassword : undefined}
				onChangeText={setPassword}
				onSubmitEditing={submit}
			/>
			<AppText variant="small" color="muted">
				{text.whatLeaves}
			</AppText>
			{error && (
				<Banner tone="danger" message={text.notSignedIn(describeFailure(error, wording))} />
			)}
		</FormCard>
	);
}
