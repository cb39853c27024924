import { storedSettingsLoaded } from "./persisted";
import { erasePersonalSettings, takeOverSettings } from "./personalSettings";
import { allDraftRecordings, changeDraft, ownDraftRecordings } from "./useRecitationDrafts";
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

	await takeOverSettings("second");
	expect(number()).toBe("");
	useSignerStore.setState({ number: "2222222CFI" });
	await takeOverSettings("first");
	expect(number()).toBe("1111111CFI");

	await erasePersonalSettings();
	expect(number()).toBe("");
	await takeOverSettings("second");
	expect(number()).toBe("2222222CFI");
});

test("another account's unmarked recording is still known, so that it is not swept away", async () => {
	const subject = { sheetId: "sheet", maneuverId: "stall", airplane: "C172S" };
	await storedSettingsLoaded();
	changeDraft(subject, { recording: { id: "theirs", seconds: 4 } });
	await takeOverSettings("fourth");
	expect(await ownDraftRecordings()).toEqual([]);
	expect(await allDraftRecordings()).toEqual(["theirs"]);
});
