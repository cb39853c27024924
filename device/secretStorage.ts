import {
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readSecret(name: string): Promise<string | null> {
	return getItemAsync(name, options);
}

export function keepSecret(name: string, value: string | null): Promise<void> {
	return value === null ? deleteItemAsync(name, options) : setItemAsync(name, value, options);
}
