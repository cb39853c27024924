import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { commonText } from "@/i18n/common";
import { showNotice } from "./useNoticeStore";

const loading: Promise<void>[] = [];
const stores = new Map<string, { reset: () => void; reload: () => unknown }>();

async function setItem(name: string, value: string): Promise<void> {
	try {
		await AsyncStorage.setItem(name, value);
	} catch (error) {
		showNotice({ message: commonText.notSaved((error as Error).message), tone: "danger" });
	}
}

/** A store of settings that survives a restart. Change it with `setState`. */
export function persisted<State extends object>(
	name: string,
	initial: State,
): UseBoundStore<StoreApi<State>> {
	let loaded = () => {};
	loading.push(
		new Promise((resolve) => {
			loaded = resolve;
		}),
	);
	const store = create<State>()(
		persist(() => initial, {
			name,
			storage: createJSONStorage(() => ({ ...AsyncStorage, setItem })),
			onRehydrateStorage: () => () => loaded(),
		}),
	);
	stores.set(name, { reset: () => store.setState(initial, true), reload: store.persist.rehydrate });
	return store;
}

/** Gives a setting another stored text, or with null its defaults, whether or not it is in use yet. */
export async function replaceSetting(name: string, stored: string | null): Promise<void> {
	stores.get(name)?.reset();
	await (stored === null ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, stored));
	await stores.get(name)?.reload();
}

/** Resolves once every store made so far holds what was stored. */
export async function storedSettingsLoaded(): Promise<void> {
	await Promise.all(loading);
}
