import type { ReactNode } from "react";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import type { Autosaved } from "@/hooks/useAutosave";
import { commonText } from "@/i18n/common";
import { paperworkText as text } from "@/i18n/paperwork";
import { askToConfirm } from "@/store/useConfirmStore";

type Props = {
	record: Pick<Autosaved<unknown>, "state" | "retry" | "remove">;
	name: string;
	deleteLabel: string;
	onDeleted: () => void;
	/** The form's main action. */
	children: ReactNode;
};

export default function SaveBar({ record, name, deleteLabel, onDeleted, children }: Props) {
	const { state, retry, remove } = record;

	const confirmDelete = async () => {
		const agreed = await askToConfirm({
			title: text.confirmDelete(name),
			message: text.deleteHint,
			confirmLabel: commonText.delete,
			destructive: true,
		});
		if (agreed && (await remove())) onDeleted();
	};

	return (
		<>
			{state === "failed" && (
				<Banner tone="danger" message={text.notSaved}>
					<Button label={commonText.save} onPress={retry} />
				</Banner>
			)}
			<Cluster>
				{children}
				{state !== "untouched" && (
					<Button look="danger" icon="trash-outline" label={deleteLabel} onPress={confirmDelete} />
				)}
				{state !== "failed" && (
					<AppText variant="small" color="muted">
						{text.saving[state]}
					</AppText>
				)}
			</Cluster>
		</>
	);
}
