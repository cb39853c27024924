import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { fileName } from "@/domain/print/files";
import { type Printout, printoutHtml } from "@/domain/print/printout";
import { stampPages } from "@/domain/print/stampPages";
import { shareFile } from "./shareFile";

const MARGIN = 43;

/** Makes a PDF and hands it to the share sheet. */
export async function sharePdf(printout: Printout): Promise<void> {
	// iOS does not repeat a table's head on each page, so the running line is stamped on afterwards.
	const stamped = Platform.OS === "ios";
	const { uri } = await printToFileAsync({
		html: printoutHtml(printout, { runningHead: !stamped }),
		margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
		// Android would scale the page's text by the system's font size.
		textZoom: 100,
	});
	const printed = new File(uri);
	const bytes = await printed.bytes();
	printed.delete();
	await shareFile({
		name: fileName(printout.title, "pdf"),
		mimeType: "application/pdf",
		content: stamped ? await stampPages(bytes, printout.runningLines) : bytes,
	});
}
