import AccountSettings from "@/components/account/AccountSettings";
import BackupSettings from "@/components/account/BackupSettings";
import DownloadSettings from "@/components/documents/DownloadSettings";
import EditionSettings from "@/components/settings/EditionSettings";
import TrainingSettings from "@/components/settings/TrainingSettings";
import StudySettings from "@/components/study/StudySettings";
import Banner from "@/components/ui/Banner";
import Page from "@/components/ui/Page";
import { commonText } from "@/i18n/common";

export default function SettingsRoute() {
	return (
		<Page>
			<TrainingSettings />
			<AccountSettings />
			<StudySettings />
			<BackupSettings />
			<DownloadSettings />
			<EditionSettings />
			<Banner tone="caution" message={commonText.disclaimer} />
		</Page>
	);
}
