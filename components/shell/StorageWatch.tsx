import { useStorageTrouble } from "@/hooks/useStorageTrouble";
import StandingBanner from "./StandingBanner";

/** Stays in sight for as long as the user's records cannot be opened. */
export default function StorageWatch() {
	const trouble = useStorageTrouble();
	return trouble ? <StandingBanner tone="danger" message={trouble} /> : null;
}
