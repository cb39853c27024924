import { useState } from "react";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { useOnDemand } from "@/hooks/useOnDemand";
import { accountText as text } from "@/i18n/account";
import { useSessionStore } from "@/store/useSessionStore";

const loadForm = () => import("./SignInForm");

/** A row that opens into the sign-in form, and that afterwards says who is signed in. */
export default function SignInOffer() {
	const email = useSessionStore((state) => state.session?.user.email);
	const lapsed = useSessionStore((state) => state.lapsed);
	const [open, setOpen] = useState(false);
	const form = useOnDemand("sign-in form", loadForm, open);
	if (form && open && !email) return <form.default onCancel={() => setOpen(false)} />;
	return (
		<RowGroup>
			{email ? (
				<Row icon="checkmark-circle-outline" label={text.signedInAs(email)} />
			) : (
				<Row
					icon="log-in-outline"
					label={text.signIn}
					hint={lapsed ? text.lapsed : text.optional}
					onPress={() => setOpen(true)}
				/>
			)}
		</RowGroup>
	);
}
