import { writeSync } from "node:fs";
import { prepareUserDatabase } from "@/db/queuedDatabase";
import { saveRecord } from "@/db/records";
import { addReview } from "@/db/study/reviews";
import { highlightRecord } from "@/domain/procedures/highlights";
import { openNodeDatabase } from "@/scripts/shared/nodeDatabase";

/** Stores a review and a highlight under one id, prints the id, and goes on until it is killed. */
async function writeForever(file, name) {
	const database = await prepareUserDatabase(openNodeDatabase(file));
	for (let count = 0; ; count++) {
		const [id, at] = [`${name}-${count}`, Date.now()];
		const subject = { card: `card-${name}`, procedureId: "taxi", airplane: "C172S" };
		await database.write(async (sql) => {
			await addReview(sql, id, { ...subject, rating: 3, at, day: 1, position: at, elapsedMs: 1 });
			await saveRecord(sql, highlightRecord, id, { createdAt: at });
		});
		writeSync(1, `${id}\n`);
	}
}

writeForever(...process.argv.slice(2));
