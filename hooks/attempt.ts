import { commonText } from "@/i18n/common";
import { showNotice } from "@/store/useNoticeStore";

/** Runs something that the user asked for. A failure is shown with Retry, and resolves to false. */
export async function attempt(
	work: () => Promise<unknown>,
	describe: (cause: string) => string = commonText.notDone,
): Promise<boolean> {
	try {
		await work();
		return true;
	} catch (error) {
		showNotice({
			message: describe((error as Error).message),
			tone: "danger",
			action: { label: commonText.retry, run: () => attempt(work, describe) },
		});
		return false;
	}
}
