import Banner from "@/components/ui/Banner";
import { variantName } from "@/domain/fleet/airplanes";
import { useAirplane } from "@/hooks/useAirplane";
import { studyText } from "@/i18n/study";

/** A check keeps its own airplane's numbers, whichever airplane the header names. */
export default function OtherAirplaneNote({ airplane }: { airplane: string }) {
	if (variantName(useAirplane()) === airplane) return null;
	return <Banner tone="caution" message={studyText.check.otherAirplane(airplane)} />;
}
