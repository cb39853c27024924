import ChoiceChips from "@/components/ui/ChoiceChips";
import { roles } from "@/domain/school";
import { commonText } from "@/i18n/common";
import { settingsText } from "@/i18n/settings";
import { usePreferenceStore } from "@/store/usePreferenceStore";

export default function RoleChoice() {
	return (
		<ChoiceChips
			label={settingsText.role}
			options={roles}
			value={usePreferenceStore((state) => state.role)}
			nameOf={(role) => commonText.roles[role]}
			onChange={(role) => usePreferenceStore.setState({ role })}
		/>
	);
}
