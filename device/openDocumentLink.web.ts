import { router } from "expo-router";

/** In a browser expo-linking would reload the app, and with that sign the user out. */
export async function openDocumentLink(id: string, page: string): Promise<void> {
	router.push({ pathname: "/document/[id]", params: { id, page } });
}
