import { useAfterStartup } from "@/hooks/useAfterStartup";
import SignedInSync from "./SignedInSync";

/** Until start-up is over, not even the keychain is read. */
export default function SyncWatch() {
	return useAfterStartup() ? <SignedInSync /> : null;
}
