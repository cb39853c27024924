import Section from "@/components/ui/Section";
import { useAccount } from "@/hooks/useAccount";
import { accountText } from "@/i18n/account";
import AbsentOwner from "./AbsentOwner";
import AccountDetails from "./AccountDetails";
import SignInOffer from "./SignInOffer";

export default function AccountSettings() {
	const account = useAccount();
	return (
		<Section title={accountText.title}>
			{account ? <AccountDetails account={account} /> : <SignInOffer />}
			<AbsentOwner />
		</Section>
	);
}
