import type { ReactNode } from "react";
import Banner from "@/components/ui/Banner";
import EmptyState from "@/components/ui/EmptyState";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import { accountText } from "@/i18n/account";
import { sharingText } from "@/i18n/sharing";
import { useSessionStore } from "@/store/useSessionStore";
import SignInForm from "./SignInForm";

const text = sharingText.inbox;

/** Shows its children to an instructor's account, and tells anyone else what they need. */
export default function InboxGate({ children }: { children: ReactNode }) {
	const { session, loaded, lapsed } = useSessionStore((state) => state);
	if (!loaded) return <Loading />;
	if (session?.user.instructorCode) return children;
	return (
		<Page>
			{session ? (
				<EmptyState icon="mail-outline" title={text.notInstructor} hint={text.notInstructorHint} />
			) : (
				<>
					<Banner message={lapsed ? accountText.lapsed : text.needsSignIn} />
					<SignInForm />
				</>
			)}
		</Page>
	);
}
