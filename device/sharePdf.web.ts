import { type Printout, printoutHtml } from "@/domain/print/printout";

const FRAME_ID = "printout";

/** Opens the browser's print dialog, which saves the PDF. expo-print would print the app itself. */
export async function sharePdf(printout: Printout): Promise<void> {
	document.getElementById(FRAME_ID)?.remove();
	const frame = Object.assign(document.createElement("iframe"), {
		id: FRAME_ID,
		title: printout.title,
		srcdoc: printoutHtml(printout, { runningHead: true }),
	});
	frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
	await new Promise((resolve) => {
		frame.onload = resolve;
		document.body.append(frame);
	});
	frame.contentWindow?.print();
}
