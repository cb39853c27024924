import { createHash } from "node:crypto";
import { rmSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { startBackend } from "@/testing/backend";
import { numberedChapter, stockDocuments } from "@/testing/documents";
import { scratchFolder } from "@/testing/scratchFolder";

let folder: string;
let chapter: Buffer;
let backend: Awaited<ReturnType<typeof startBackend>>;

const sum = (encoding) => createHash("sha256").update(chapter).digest(encoding);
const listed = async (id: string, account?) =>
	(await backend.call("GET /documents", account)).body.find((document) => document.id === id);

beforeEach(async () => {
	[folder, chapter] = [scratchFolder(), await numberedChapter(6, 12, 300_000)];
	stockDocuments(folder, { "afh-6": chapter });
	backend = await startBackend({ env: { DOCUMENTS_DIR: folder } });
});
afterEach(() => backend.stop());

test("anyone gets an FAA document whole, with the length and checksum that the list gives", async () => {
	expect((await listed("afh-6")).file).toEqual({ sizeBytes: chapter.length, sha256: sum("hex") });
	for (const method of ["GET", "HEAD"]) {
		const response = await backend.fetch("/documents/afh-6", { method });
		expect(Object.fromEntries(response.headers)).toMatchObject({
			"content-type": "application/pdf",
			"content-length": String(chapter.length),
			"repr-digest": `sha-256=:${sum("base64")}:`,
		});
		expect(Buffer.from(await response.arrayBuffer()).equals(chapter)).toBe(method === "GET");
	}
});

test("the school's own are listed and sent only under a live session", async () => {
	const access = async (account?) => [
		Boolean(await listed("school-student-welcome", account)),
		(await backend.call("GET /documents/school-student-welcome", account)).status,
		(await backend.call("GET /documents/afh-6", account)).status,
	];
	const student = await backend.addUser("student");
	expect(await access()).toEqual([false, 401, 200]);
	for (const account of [
		student,
		await backend.addUser("instructor"),
		await backend.addUser("instructor"),
	])
		expect(await access(account)).toEqual([true, 200, 200]);
	backend.clock.now = Date.parse(student.expiresAt);
	expect(await access(student)).toEqual([false, 401, 200]);
});

test.each([
	["was never fetched", "afh-7", () => {}],
	["is gone", "afh-6", rmSync],
	["was copied in part", "afh-6", (path: string) => truncateSync(path, 100)],
])("a document that %s says so", async (_, id, damage) => {
	damage(join(folder, `${sum("hex")}.pdf`));
	expect((await listed(id)).file).toBeNull();
	expect(await backend.call(`GET /documents/${id}`)).toMatchObject({
		status: 404,
		body: { message: "This server has no copy of that document" },
	});
});

test("an id is looked up in the catalogue and is never a file name", async () => {
	for (const id of [
		"catalogue.json",
		`${sum("hex")}.pdf`,
		sum("hex"),
		"sources%2Fhandbooks%2F07_afh_ch6.pdf",
		"..%2Fcatalogue.json",
		"constructor",
	])
		expect(await backend.call(`GET /documents/${id}`)).toMatchObject({
			status: 404,
			body: { message: "The catalogue has no such document" },
		});
});

test("a server without the folder lists nothing", async () => {
	rmSync(folder, { recursive: true });
	expect(await backend.call("GET /documents")).toMatchObject({ status: 200, body: [] });
});
