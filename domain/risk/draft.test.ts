import { freshDraft } from "./draft";

const at = (hour) => Date.UTC(2026, 2, 2) + hour * 3_600_000;
const draft = { id: "one", startedAt: at(8), rules: "vfr", replies: { sleep: false } };

test.each([
	[12, draft],
	[12.1, undefined],
	[32, undefined],
	[1, undefined],
])("whether answers begun at hour 8 count at hour %d", (hour, expected) => {
	expect(freshDraft(draft, at(hour))).toBe(expected);
});
