import { router } from "expo-router";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { documentText as text } from "@/i18n/documents";

export default function SignInHint() {
	return (
		<Banner message={text.needsSignIn}>
			<Button look="quiet" label={text.signIn} onPress={() => router.push("/settings")} />
		</Banner>
	);
}
