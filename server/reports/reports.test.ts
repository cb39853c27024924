import { inboxSchema, nextInboxPage, sharedReportSchema } from "@/domain/api/reports";
import { sweep } from "@/server/sweep";
import { shareOf } from "@/testing/backend";
import { backendOn, describeOnEachDatabase } from "@/testing/serverDatabases";

const DAY = 86_400_000;

describeOnEachDatabase("reports", (emptyDatabase) => {
	let backend = {};
	let student = {};
	let instructor = {};
	beforeEach(async () => {
		backend = await backendOn(await emptyDatabase());
		student = await backend.addUser("student");
		instructor = await backend.addUser("instructor");
	});
	const share = (code = instructor.instructorCode, reviews = 12, from = student) =>
		backend.call("POST /reports", from, shareOf(code, reviews));
	const inbox = async (query = "") =>
		inboxSchema.parse((await backend.call(`GET /reports?inbox=me${query}`, instructor)).body);

	test("a report reaches the inbox with its review count, under the token's identity", async () => {
		const code = instructor.instructorCode;
		const typed = ` ${[...code.toLowerCase().replace("-", "")].join(" ")} `;
		const sent = { ...shareOf(typed, 37), studentId: instructor.id };
		const { status, body } = await backend.call("POST /reports", student, sent);
		const expiresAt = new Date(backend.clock.now + 30 * DAY).toISOString();
		expect([status, body]).toEqual([201, { id: expect.any(String), code, expiresAt }]);

		const summary = { id: body.id, studentId: student.id, studentEmail: student.email, expiresAt };
		expect(await inbox()).toMatchObject([{ ...summary, reviews: 37, studyDays: 1 }]);
		const whole = await backend.call(`GET /reports/${body.id}`, instructor);
		expect(sharedReportSchema.parse(whole.body).payload).toEqual(sent.payload);
	});

	test("it is there a moment before 30 days, and gone at 30", async () => {
		const { id } = (await share()).body;
		const state = async () => {
			const { status } = await backend.call(`GET /reports/${id}`, instructor);
			const listed = (await inbox()).length;
			await sweep(backend.db, backend.clock.now);
			return [
				status,
				listed,
				(await backend.db.selectFrom("reports").select("id").execute()).length,
			];
		};
		backend.clock.now += 30 * DAY - 1;
		expect(await state()).toEqual([200, 1, 1]);
		backend.clock.now += 1;
		expect(await state()).toEqual([404, 0, 0]);
	});

	test("retries, together or later, make one report", async () => {
		const replies = await Promise.all([share(), share(), share()]);
		backend.clock.now += 60_000;
		for (const { body } of [...replies, await share()]) expect(body).toEqual(replies[0].body);
		expect(await inbox()).toHaveLength(1);

		await share(instructor.instructorCode, 13);
		await share(instructor.instructorCode, 12, await backend.addUser("student"));
		expect(await inbox()).toHaveLength(3);
	});

	test("sharing an expired report again gives it 30 more days", async () => {
		await share();
		backend.clock.now += 31 * DAY;
		const { expiresAt } = (await share()).body;
		expect(Date.parse(expiresAt)).toBe(backend.clock.now + 30 * DAY);
		expect(await inbox()).toMatchObject([{ expiresAt }]);
	});

	test("the pages hold every report once, newest first, though many share a millisecond", async () => {
		for (let reviews = 0; reviews < 120; reviews++) {
			if (reviews % 7 === 0) backend.clock.now += 1;
			await share(instructor.instructorCode, reviews);
		}
		const pages = [await inbox()];
		await share(instructor.instructorCode, 999);
		while (nextInboxPage(pages.at(-1))) {
			pages.push(await inbox(`&before=${nextInboxPage(pages.at(-1))}`));
		}
		expect(pages.map((page) => page.length)).toEqual([50, 50, 20]);
		expect(new Set(pages.flat().map(({ reviews }) => reviews)).size).toBe(120);
		const times = pages.flat().map(({ createdAt }) => createdAt);
		expect(times).toEqual(times.toSorted().reverse());
	});

	test("ten wrong codes stop that student alone, for a while", async () => {
		const wrong = ["-", "x\u0000", "' OR 1=1", "%", `${instructor.instructorCode}A`];
		for (const code of [...wrong, ...wrong]) {
			expect(await share(code)).toMatchObject({
				status: 404,
				body: { code: "unknown_code", field: "instructorCode" },
			});
		}
		expect((await share()).status).toBe(429);
		expect((await share(undefined, 1, await backend.addUser("student"))).status).toBe(201);
		backend.clock.now += 15 * 60_000;
		expect((await share()).status).toBe(201);
	});

	test("any text in a report comes back as it was sent", async () => {
		const sent = shareOf(instructor.instructorCode);
		const title = "<b>'); \u0000 \ud800 ✈️";
		sent.payload.weakest = [{ procedureId: "a", title, airplane: "C152", missed: 1, reviews: 2 }];
		const { id } = (await backend.call("POST /reports", student, sent)).body;
		expect((await backend.call(`GET /reports/${id}`, instructor)).body.payload).toEqual(
			sent.payload,
		);
		expect((await backend.call("GET /reports/%00", instructor)).status).toBe(404);
	});
});
