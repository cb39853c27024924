import { supersedes } from "./merge";

const version = (updatedAt, data) => ({ updatedAt, data, deleted: data === null });

test("of two versions exactly the higher wins: by time, then deletion, then data", () => {
	const rising = [version(1, null), version(2, { n: 1 }), version(2, { n: 2 }), version(2, null)];
	for (const [rank, incoming] of rising.entries()) {
		expect(supersedes(incoming, undefined)).toBe(true);
		expect(rising.map((held) => supersedes(incoming, held))).toEqual(
			rising.map((_, heldRank) => rank > heldRank),
		);
	}
});

test("the order of keys makes no difference", () => {
	const [one, other] = [
		version(1, { a: { x: 1, y: 2 }, b: 2 }),
		version(1, { b: 2, a: { y: 2, x: 1 } }),
	];
	expect([supersedes(one, other), supersedes(other, one)]).toEqual([false, false]);
});
