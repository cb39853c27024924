import { act, fireEvent, screen } from "expo-router/testing-library";
import { libraryDatabase } from "@/db/libraryDatabase";
import { searchText } from "@/i18n/search";
import { openApp, press, settle } from "./app";

async function type(query) {
	fireEvent.changeText(screen.getByLabelText(searchText.box), query);
	await settle();
}

test("a slow answer never replaces the results of a later key", async () => {
	await openApp("/library");
	let answerLate = (_result) => {};
	const late = new Promise((resolve) => {
		answerLate = resolve;
	});
	jest.spyOn((await libraryDatabase()).search, "library").mockReturnValueOnce(late);
	await type("oxy");
	await type("oxygen");
	await act(async () => answerLate({ hits: [], more: false }));
	await settle();
	expect(screen.getByTestId("results for oxygen")).toHaveTextContent(/91\.211/);
});

test("a failed search names its cause, and Retry runs it again", async () => {
	await openApp("/library");
	const { search } = await libraryDatabase();
	jest.spyOn(search, "library").mockRejectedValueOnce(new Error("disk I/O error"));
	await type("oxygen");
	expect(screen.getByText(searchText.failed("disk I/O error"))).toBeVisible();
	await press("Retry");
	expect(screen.getByTestId("results for oxygen")).toHaveTextContent(/91\.211/);
});
