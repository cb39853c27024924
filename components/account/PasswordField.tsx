import TextField, { type TextFieldProps } from "@/components/ui/TextField";

export default function PasswordField(props: TextFieldProps) {
	return (
		<TextField
			secureTextEntry
			autoCapitalize="none"
			autoCorrect={false}
			autoComplete="current-password"
			{...props}
		/>
	);
}
