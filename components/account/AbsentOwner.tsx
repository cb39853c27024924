import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { eraseLocalCopy } from "@/hooks/accountActions";
import { useAbsentOwner } from "@/hooks/useAbsentOwner";
import { accountText } from "@/i18n/account";
import { askToConfirm } from "@/store/useConfirmStore";

const text = accountText.absent;

async function erase(owner: string): Promise<void> {
	const agreed = await askToConfirm({
		title: text.eraseTitle(owner),
		message: text.eraseMessage,
		confirmLabel: text.erase,
		destructive: true,
	});
	if (agreed) await eraseLocalCopy(owner);
}

/** Says whose records a signed-out device holds, and offers to take them off it. */
export default function AbsentOwner() {
	const owner = useAbsentOwner();
	if (!owner) return null;
	return (
		<Banner message={text.belongs(owner)}>
			<Button look="danger" label={text.erase} onPress={() => erase(owner)} />
		</Banner>
	);
}
