import { gzipSync } from "fflate";
import { createTar } from "nanotar";
import type { Airplane } from "@/domain/fleet/types";
import { fileName, type SharedFile } from "@/domain/print/files";
import { runningLines } from "@/domain/print/printout";
import type { School } from "@/domain/school";
import { checklistText as text } from "@/i18n/checklists";
import type { RenderedChecklist } from "./render";

const TYPES = { normal: 0, abnormal: 1, emergency: 2 };
const SUBTYPES = { preflight: 0, takeoff: 1, landing: 2, other: 3 };
const NOT_NORMAL = 4;
const ORDINARY = 0;
const NOTE = 11;
const DO_NOTHING = 0;

type Line = { title: string; action: string; itemType: number };

function note(title: string, action = ""): Line {
	return { title, action, itemType: NOTE };
}

/** The format has no sections and no memory items, so both go into the text. */
function linesOf({ sections }: RenderedChecklist): Line[] {
	return sections.flatMap(({ title, items }) => [
		note(title),
		...items.flatMap((item) => [
			{
				title: item.memory ? text.fromMemory(item.challenge) : item.challenge,
				action: item.response,
				itemType: ORDINARY,
			},
			...(item.note ? [note(item.note)] : []),
		]),
	]);
}

/** A Garmin Pilot binder: a gzipped tar of one content.json, whose lists are linked by UUIDs. */
export function garminPilotFile(
	checklists: RenderedChecklist[],
	airplane: Airplane,
	school: School,
	now: Date,
	newUuid: () => string,
): SharedFile {
	const name = text.exportName(airplane, school.sample);
	const [origin = "", caution = ""] = runningLines(school, text.airplane(airplane), now);
	const lists = checklists.map((checklist) => ({
		checklist,
		uuid: newUuid(),
		items: [...(school.sample ? [note(caution)] : []), ...linesOf(checklist), note(origin)].map(
			(line) => ({ uuid: newUuid(), ...line, checked: false }),
		),
	}));
	const binder = {
		uuid: newUuid(),
		sourceTemplateUUID: null,
		sortOrder: 0,
		name,
		checklists: lists.map(({ uuid }) => uuid),
	};
	const content = {
		dataModelVersion: 1,
		packageTypeVersion: 1,
		name,
		type: "checklistBinder",
		objects: [
			{
				version: null,
				binders: [binder],
				checklists: lists.map(({ checklist: { title, kind, phase }, uuid, items }) => ({
					uuid,
					name: title,
					type: TYPES[kind],
					subtype: kind === "normal" ? SUBTYPES[phase] : NOT_NORMAL,
					completionItem: DO_NOTHING,
					checklistItems: items.map((item) => item.uuid),
				})),
				checklistItems: lists.flatMap(({ items }) => items),
			},
		],
	};
	return {
		name: fileName(name, "gplt"),
		mimeType: "application/octet-stream",
		content: gzipSync(createTar([{ name: "content.json", data: JSON.stringify(content) }])),
	};
}
