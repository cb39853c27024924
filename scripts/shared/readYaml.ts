import { isNode, LineCounter, parseDocument } from "yaml";
import type { core, ZodType } from "zod";
import type { Place, Problems } from "./problems";
import { readText } from "./readText";
import { yamlFaults } from "./yamlFaults";

export type YamlFile<Value> = { value: Value; placeOf: (...path: PropertyKey[]) => Place };

/** A union reports one failure for each of its forms: the form that got deepest is the one meant. */
function explain(issue: core.$ZodIssue): { path: PropertyKey[]; message: string }[] {
	if (issue.code === "unrecognized_keys") {
		return issue.keys.map((key) => ({
			path: [...issue.path, key],
			message: "this key is not known",
		}));
	}
	if (issue.code === "invalid_type" && (issue.input === undefined || issue.input === null))
		return [
			{ path: issue.path, message: issue.input === null ? "this is empty" : "this is missing" },
		];
	if (issue.code === "invalid_value") {
		const found = issue.input === undefined ? "missing" : JSON.stringify(issue.input);
		return [
			{ path: issue.path, message: `this is ${found}; use one of: ${issue.values.join(", ")}` },
		];
	}
	if (issue.code !== "invalid_union" || issue.errors.length === 0) return [issue];
	const forms = issue.errors.map((form) => form.flatMap(explain));
	const depth = (form: { path: PropertyKey[] }[]) =>
		Math.max(...form.map(({ path }) => path.length));
	const [meant = []] = forms.sort((a, b) => depth(b) - depth(a) || a.length - b.length);
	return meant.map(({ path, message }) => ({ path: [...issue.path, ...path], message }));
}

/** Reads and validates a YAML file. Every scalar arrives as text, so "1.10" and "no" stay as typed. */
export function readYaml<Value>(
	file: string,
	schema: ZodType<Value>,
	problems: Problems,
): YamlFile<Value> | undefined {
	const text = readText(file, problems);
	if (text === undefined) return undefined;
	const lineCounter = new LineCounter();
	const document = parseDocument(text, {
		lineCounter,
		schema: "failsafe",
		prettyErrors: false,
		logLevel: "error",
	});
	const at = (offset: number): Place => ({ file, line: lineCounter.linePos(offset).line });
	const faults = yamlFaults(document, text);
	for (const { offset, message } of faults) problems.error(at(offset), message);
	if (faults.length > 0) return undefined;
	const placeOf = (...path: PropertyKey[]): Place => {
		const node = document.getIn(path, true);
		if (isNode(node) && node.range) return at(node.range[0]);
		return path.length > 0 ? placeOf(...path.slice(0, -1)) : { file, line: 1 };
	};
	let data: unknown;
	try {
		data = document.toJS();
	} catch (error) {
		problems.error({ file }, (error as Error).message);
		return undefined;
	}
	const result = schema.safeParse(data, { reportInput: true });
	if (result.success) return { value: result.data, placeOf };
	for (const { path, message } of result.error.issues.flatMap(explain)) {
		problems.error(placeOf(...path), `${path.join(".") || "the file"}: ${message}`);
	}
	return undefined;
}
