import { act, cleanupAsync, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { storedSettingsLoaded } from "@/store/persisted";
import { queryClient } from "@/store/queryClient";
import { usePreferenceStore } from "@/store/usePreferenceStore";

const sizes = { tablet: { width: 1180, height: 820 }, phone: { width: 390, height: 844 } };

/** A browser draws a string outside `<Text>`; a tablet refuses it. */
function looseText(node, inText = false) {
	if (typeof node === "string") return inText || node === "" ? [] : [node];
	const within = inText || node.type === "Text";
	return node.children.flatMap((child) => looseText(child, within));
}

/** Lets queries, lazy modules and short timers run out. */
export async function settle() {
	let rounds = 0;
	do await act(() => jest.advanceTimersByTimeAsync(400));
	while (++rounds < 2 || (queryClient.isFetching() > 0 && rounds < 20));
	expect(looseText(screen.UNSAFE_root)).toEqual([]);
}

/** Starts the app from its real routes. With `tail: null` it is the first run. */
export async function openApp(path = "/", { size = "tablet", ...preferences } = {}) {
	await cleanupAsync();
	const window = { ...sizes[size], scale: 2, fontScale: 1 };
	Dimensions.set({ window, screen: window });
	usePreferenceStore.getState();
	await storedSettingsLoaded();
	usePreferenceStore.setState({ role: "student", tail: "N011PR", ...preferences });
	queryClient.clear();
	const app = renderRouter("./app", { initialUrl: path });
	await settle();
	return app;
}

export async function press(name, role = "button") {
	fireEvent.press(screen.getByRole(role, { name }));
	await settle();
}
