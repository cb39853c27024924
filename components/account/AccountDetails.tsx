import { useState } from "react";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import type { Account } from "@/domain/api/auth";
import { signOut } from "@/hooks/accountActions";
import { attempt } from "@/hooks/attempt";
import { useAccountCall } from "@/hooks/useAccount";
import { accountText as text } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { askToConfirm } from "@/store/useConfirmStore";
import DeleteAccountForm from "./DeleteAccountForm";
import PasswordForm from "./PasswordForm";
import SyncRow from "./SyncRow";

export default function AccountDetails({ account }: { account: Account }) {
	const [form, setForm] = useState<"password" | "delete">();
	const leaving = useAccountCall(() => attempt(signOut));
	const close = () => setForm(undefined);

	const leave = async () => {
		const agreed = await askToConfirm({
			title: text.signOutTitle,
			message: text.signOutMessage,
			confirmLabel: text.signOut,
		});
		if (agreed) leaving.mutate(undefined);
	};

	return (
		<>
			<RowGroup>
				<Row
					icon="person-circle-outline"
					label={text.signedInAs(account.email)}
					hint={commonText.roles[account.role]}
				/>
				{account.instructorCode ? (
					<Row
						icon="key-outline"
						label={text.code}
						hint={text.codeHint}
						value={account.instructorCode}
					/>
				) : null}
				<SyncRow />
			</RowGroup>
			{form === "password" && <PasswordForm onClose={close} />}
			{form === "delete" && <DeleteAccountForm onCancel={close} />}
			{!form && (
				<Cluster>
					<Button label={text.signOut} busy={leaving.isPending} onPress={leave} />
					<Button label={text.changePassword} onPress={() => setForm("password")} />
					<Button look="danger" label={text.deleteAccount} onPress={() => setForm("delete")} />
				</Cluster>
			)}
		</>
	);
}
