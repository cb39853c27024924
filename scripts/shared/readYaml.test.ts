import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { scratchFolder } from "@/testing/scratchFolder";
import { Problems } from "./problems";
import { readYaml } from "./readYaml";
import { listOf, textSchema, wordingSchema } from "./schemas";

const schema = z.strictObject({
	text: wordingSchema,
	phase: z.enum(["takeoff", "landing"]).optional(),
	wrong: listOf(textSchema),
});

function read(text) {
	const file = join(scratchFolder(), "trial.yaml");
	writeFileSync(file, text);
	const problems = new Problems();
	return { value: readYaml(file, schema, problems)?.value, errors: problems.errors.join("\n") };
}

test.each([
	["text: Use radio #2 first", /:1: error: "#2" would start a comment/],
	["text: !Never turn back", /:1: error: "!Never" would be dropped/],
	["text: Go\nwrong: [1,500 ft, 900 ft]", /:2: error: "1,500" would be split at its comma/],
	["text: Go\nphase: Takeoff", /:2: error: phase: this is "Takeoff"; use one of: takeoff, landing/],
	["phase: takeoff", /text: this is missing/],
	["", /the file: this is empty/],
	["text: Go\nwrong:\n\t- Stop", /:3: error: indent with spaces, not tabs$/],
	["```yaml\ntext: Go\n```", /:1: error: remove the ``` lines/],
	["text:\u00a0Go\nphase: takeoff", /:1: error: a no-break space follows the colon/],
])("refuses %j and names the cause", (text, expected) => {
	const { value, errors } = read(text);
	expect(value).toBeUndefined();
	expect(errors).toMatch(expected);
});

test("comments, quoted text and lists of numbers are read as written", () => {
	const text = 'text: Climb to 1,500 ft # a remark\nwrong: ["1,500 ft", "Radio #2", 10, 200]';
	expect(read(text).value).toEqual({
		text: "Climb to 1,500 ft",
		wrong: ["1,500 ft", "Radio #2", "10", "200"],
	});
});
