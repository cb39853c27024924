import AsyncStorage from "@react-native-async-storage/async-storage";
import { replaceSetting } from "./persisted";

/** Settings that say who someone is or hold what they wrote. They follow the records' owner. */
const PERSONAL = ["signer", "recitation-drafts", "form-drafts", "searches"];

const OWNER = "settings-owner";
const NOTHING = JSON.stringify({ state: {}, version: 0 });

type Entry = [key: string, text: string];

const parkedName = (name: string, account: string) => `${name}@${account}`;

/** Puts the last owner's away, if there was one, and brings back this account's. */
export async function takeOverSettings(account: string): Promise<void> {
	const previous = await AsyncStorage.getItem(OWNER);
	if (previous === account) return;
	const away: Entry[] = [];
	const back: Entry[] = [];
	for (const name of PERSONAL) {
		const inUse = await AsyncStorage.getItem(name);
		const own = await AsyncStorage.getItem(parkedName(name, account));
		if (previous) away.push([parkedName(name, previous), inUse ?? NOTHING]);
		if (previous || own) back.push([name, own ?? NOTHING]);
	}
	// One write, so that a crash leaves each person with their own.
	await AsyncStorage.multiSet([...away, ...back, [OWNER, account]]);
	for (const [name, text] of back) await replaceSetting(name, text);
	await AsyncStorage.multiRemove(PERSONAL.map((name) => parkedName(name, account)));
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
	await AsyncStorage.removeItem(OWNER);
}
