import { storedSettingsLoaded } from "./persisted";
import { erasePersonalSettings, takeOverSettings } from "./personalSettings";
import { useSignerStore } from "./useSignerStore";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const number = () => useSignerStore.getState().number;

test("an instructor never signs with the certificate number of another who used the tablet", async () => {
	await storedSettingsLoaded();
	useSignerStore.setState({ number: "1111111CFI" });
	await takeOverSettings("first");
	expect(number()).toBe("1111111CFI");

	await takeOverSettings("second", "first");
	expect(number()).toBe("");
	useSignerStore.setState({ number: "2222222CFI" });
	await takeOverSettings("first", "second");
	expect(number()).toBe("1111111CFI");

	await erasePersonalSettings();
	expect(number()).toBe("");
	await takeOverSettings("second");
	expect(number()).toBe("2222222CFI");
});
