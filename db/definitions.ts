import type { Definition } from "@/domain/library/types";
import type { SqlReader } from "./connection";

type Row = Omit<Definition, "blocks"> & { blocks: string };

const SELECT = `
	SELECT found.id, term, section, anchor, reach,
		(SELECT json_group_array(json(block.value)) FROM json_each(sections.blocks) AS block
			WHERE block.key BETWEEN firstBlock AND lastBlock) AS blocks
	FROM definitions AS found JOIN sections ON sections.id = found.section`;

const OTHERS_SHOWN = 4;

const toDefinition = (row: Row): Definition => ({ ...row, blocks: JSON.parse(row.blocks) });

export async function readDefinition(
	library: SqlReader,
	id: number,
): Promise<Definition | undefined> {
	const [row] = await library.getAllAsync<Row>(`${SELECT} WHERE found.id = ?`, [id]);
	return row && toDefinition(row);
}

/** What other sources say of the same word, the widest in reach first. */
export async function listOtherDefinitions(library: SqlReader, id: number): Promise<Definition[]> {
	const rows = await library.getAllAsync<Row>(
		`${SELECT} JOIN (SELECT key AS word, section AS home FROM definitions WHERE id = ?)
		WHERE found.key = word AND found.section <> home AND reach NOT IN ('paragraph', 'section')
		ORDER BY reach <> 'chapter', section NOT IN ('14 CFR 61.1', '49 CFR 830.2'), reach <> 'aim', found.id
		LIMIT ${OTHERS_SHOWN}`,
		[id],
	);
	return rows.map(toDefinition);
}
