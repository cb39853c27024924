import type { Database } from "better-sqlite3";
import { ENDORSEMENTS_INDEX } from "@/db/endorsements";
import type { Endorsement } from "@/domain/endorsements/types";
import { writeIndex } from "@/scripts/search/writeIndex";

/** These rank below their namesakes for the certificates that the app covers. */
const OTHER_COURSES = /^(?!.*OTHER THAN).*(SPORT|RECREATIONAL|HELICOPTER)/;

export function writeEndorsements(database: Database, endorsements: Endorsement[]): void {
	database.exec("CREATE TABLE endorsements (json TEXT)");
	const insert = database.prepare("INSERT INTO endorsements VALUES (?)");
	for (const endorsement of endorsements) insert.run(JSON.stringify(endorsement));
	writeIndex(
		database,
		ENDORSEMENTS_INDEX,
		endorsements.map(({ id, title, group, citation, text }) => ({
			id,
			title,
			scope: "",
			prior: OTHER_COURSES.test(group) ? 0.6 : 1,
			context: [group.toLowerCase().replace(/\(other than.*\)/, "")],
			aliases: [],
			gloss: "",
			passages: [citation, text].map((passage) => ({ anchor: "", text: passage })),
		})),
	);
}
