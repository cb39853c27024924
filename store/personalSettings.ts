import AsyncStorage from "@react-native-async-storage/async-storage";
import { replaceSetting } from "./persisted";

/** Settings that say who someone is or hold what they wrote. They follow the records' owner. */
const PERSONAL = ["signer", "recitation-drafts", "form-drafts", "searches"];

const parkedName = (name: string, account: string) => `${name}@${account}`;

/** Puts the `previous` owner's away, if there was one, and brings back this account's. */
export async function takeOverSettings(account: string, previous?: string): Promise<void> {
	for (const name of PERSONAL) {
		const [inUse, own] = await Promise.all([
			AsyncStorage.getItem(name),
			AsyncStorage.getItem(parkedName(name, account)),
		]);
		if (previous && inUse) await AsyncStorage.setItem(parkedName(name, previous), inUse);
		if (previous || own) await replaceSetting(name, own);
		await AsyncStorage.removeItem(parkedName(name, account));
	}
}

/** What each account that is not in use has under this name. */
export async function parkedSettings<State>(name: string): Promise<State[]> {
	const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
		key.startsWith(parkedName(name, "")),
	);
	return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) =>
		text ? JSON.parse(text).state : [],
	);
}

export async function erasePersonalSettings(): Promise<void> {
	for (const name of PERSONAL) await replaceSetting(name, null);
}
