import { readRecord } from "@/db/records";
import { userDatabase } from "@/db/userDatabase";
import { useNoticeStore } from "@/store/useNoticeStore";
import { openUserDatabase } from "@/testing/databases";
import { note } from "@/testing/devices";
import { createFormWriter } from "./formWriter";

jest.mock("@/db/userDatabase", () => ({ userDatabase: jest.fn() }));

const settled = () => new Promise((resolve) => setTimeout(resolve));

test("a form saves again once the notice's Retry has stored it", async () => {
	const database = await openUserDatabase();
	userDatabase.mockResolvedValue(database);
	jest.spyOn(database, "write").mockRejectedValueOnce(new Error("The disk is full."));
	const report = jest.fn();
	const form = createFormWriter(note, "a", { text: "" }, { show: () => {}, report });
	form.write({ text: "" }, { text: "first" });
	await settled();
	expect(report).toHaveBeenLastCalledWith("failed");

	await useNoticeStore.getState().notices[0].action.run();
	await settled();
	expect(report).toHaveBeenLastCalledWith("saved");
	form.write({ text: "first" }, { text: "second" });
	await settled();
	const stored = await database.read((sql) => readRecord(sql, note, "a"));
	expect(stored.data).toEqual({ text: "second" });
});
