import IconButton from "@/components/ui/IconButton";
import { bookmarkRecord } from "@/domain/library/bookmarks";
import { useRecords } from "@/hooks/useRecords";
import { readerText } from "@/i18n/reader";
import { askToConfirm } from "@/store/useConfirmStore";

export default function BookmarkButton({ id, title }: { id: string; title: string }) {
	const { records, save, remove } = useRecords(bookmarkRecord);
	const kept = records.some((record) => record.id === id);

	const toggle = async () => {
		const question = {
			title: readerText.confirmRemove(id),
			confirmLabel: readerText.remove,
			destructive: true,
		};
		if (!kept) await save(id, { title });
		else if (await askToConfirm(question)) await remove(id);
	};

	return (
		<IconButton
			icon={kept ? "bookmark" : "bookmark-outline"}
			color={kept ? "accent" : "text"}
			label={kept ? readerText.removeBookmark : readerText.bookmark}
			onPress={toggle}
		/>
	);
}
