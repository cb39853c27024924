import { type Document, isCollection, visit, type YAMLError } from "yaml";

type YamlFault = { offset: number; message: string };

const QUOTE_IT = "put the text in quotation marks";

function explainSyntax({ code, message, pos: [offset] }: YAMLError, text: string): YamlFault {
	const line = text.slice(text.lastIndexOf("\n", offset) + 1).split("\n", 1)[0] ?? "";
	if (code === "TAB_AS_INDENT") return { offset, message: "indent with spaces, not tabs" };
	if (line.startsWith("```")) return { offset, message: "remove the ``` lines around the text" };
	if (line.includes(":\u00a0"))
		return { offset, message: "a no-break space follows the colon: type an ordinary space" };
	return {
		offset,
		message: `${message}. Text that starts with "{" or holds ": " needs quotation marks.`,
	};
}

/** The first syntax error, or else each place where valid YAML would drop or split a writer's words. */
export function yamlFaults(document: Document, text: string): YamlFault[] {
	const [syntax] = document.errors;
	if (syntax) return [explainSyntax(syntax, text)];
	const faults: YamlFault[] = [];
	visit(document, {
		Scalar(_, { type, range, tag, value }, path) {
			if (type !== "PLAIN" || !range) return;
			const [offset, end] = range;
			const after = text.slice(end, end + 40);
			const parent = path.at(-1);
			const comment = /^ +(#\w+)/.exec(after)?.[1];
			const inList = isCollection(parent) && parent.flow;
			if (tag) faults.push({ offset, message: `"${tag}" would be dropped: ${QUOTE_IT}` });
			if (comment)
				faults.push({ offset, message: `"${comment}" would start a comment: ${QUOTE_IT}` });
			if (inList && /(^|\D)\d{1,3}$/.test(String(value)) && /^,\d{3}(?!\d)/.test(after)) {
				const message = `"${value}${after.slice(0, 4)}" would be split at its comma: ${QUOTE_IT}, or a space after the comma`;
				faults.push({ offset, message });
			}
		},
	});
	return faults;
}
