import { useMutation } from "@tanstack/react-query";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Section from "@/components/ui/Section";
import { attempt } from "@/hooks/attempt";
import { backUp, restore } from "@/hooks/backups";
import { backupText as text } from "@/i18n/backup";

export default function BackupSettings() {
	const saving = useMutation({ mutationFn: () => attempt(backUp) });
	const restoring = useMutation({ mutationFn: () => restore() });
	return (
		<Section title={text.title} hint={text.hint}>
			<Cluster>
				<Button
					icon="save-outline"
					label={text.backUp}
					busy={saving.isPending}
					onPress={() => saving.mutate()}
				/>
				<Button
					icon="folder-open-outline"
					label={text.restore}
					busy={restoring.isPending}
					onPress={() => restoring.mutate()}
				/>
			</Cluster>
			{restoring.error && (
				<Banner tone="danger" message={text.notRestored(restoring.error.message)} />
			)}
			{restoring.data ? <Banner tone="good" message={restoring.data} /> : null}
		</Section>
	);
}
