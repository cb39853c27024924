import Button from "@/components/ui/Button";
import { useUpdate } from "@/hooks/useUpdate";
import { commonText } from "@/i18n/common";
import StandingBanner from "./StandingBanner";

/** It cannot be dismissed, since the new edition may correct a figure. */
export default function UpdateWatch() {
	const install = useUpdate();
	if (!install) return null;
	return (
		<StandingBanner tone="caution" message={commonText.updateReady}>
			<Button label={commonText.update} onPress={install} />
		</StandingBanner>
	);
}
