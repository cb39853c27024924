import ChoiceChips from "@/components/ui/ChoiceChips";
import { certificates } from "@/domain/school";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { settingsText } from "@/i18n/settings";
import { usePreferenceStore } from "@/store/usePreferenceStore";

export default function CertificateChoice() {
	const { courses } = useSchool();
	return (
		<ChoiceChips
			label={settingsText.certificate}
			options={certificates.filter((certificate) => courses[certificate])}
			value={usePreferenceStore((state) => state.certificate)}
			nameOf={(certificate) => commonText.certificates[certificate]}
			onChange={(certificate) => usePreferenceStore.setState({ certificate })}
		/>
	);
}
