import { createURL, openURL } from "expo-linking";

/** Follows the app's own link, the same that an instructor can send: flighttraining://document/afh-6?page=6-3 */
export async function openDocumentLink(id: string, page: string): Promise<void> {
	await openURL(createURL(`document/${id}`, { queryParams: { page } }));
}
