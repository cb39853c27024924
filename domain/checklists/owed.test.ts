import { itemsOwed } from "./owed";
import { itemsOf } from "./render";

const section = (ids, use) => ({ use, items: [...ids].map((id) => ({ id })) });
const checklist = {
	sections: [
		section("a"),
		section("bc", "one-of"),
		section("def", "one-of"),
		section("gh", "if-needed"),
		section("i", "one-of"),
		section("j", "one-of"),
	],
};

test.each([
	["", 5],
	["ai", 5],
	["abci", 4],
	["adefj", 5],
	["abcdi", 7],
	["abcgi", 6],
	["abcdefghij", 10],
])("with %j ticked, %i items are owed", (ids, owed) => {
	const ticked = itemsOf(checklist).filter(({ id }) => ids.includes(id));
	expect(itemsOwed(checklist, ticked)).toBe(owed);
});
