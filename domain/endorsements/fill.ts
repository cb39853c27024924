import { isDate } from "@/domain/paperwork/dates";
import { endorsementText as text } from "@/i18n/endorsements";
import { type Blank, piecesOf } from "./blanks";
import type { Endorsement, Fields, Signer } from "./types";

export type Filled = {
	/** The wording and its signature line. What is still to be filled in stands in brackets. */
	runs: { text: string; missing?: true }[];
	missing: string[];
	/** Absent while anything is missing. */
	finished?: string;
};

/** The circular prints a signature block, or has no "I", where the usual instructor's line does not fit. */
export function takesInstructorLine({ signature, text: wording }: Endorsement): boolean {
	return signature === "" && wording.startsWith("I ");
}

function signatureBlank(endorsement: Endorsement): Blank {
	if (takesInstructorLine(endorsement))
		return { key: "signedOn", label: text.labels.signedOn, kind: "date" };
	const hint = endorsement.signature ? text.sample(endorsement.signature) : text.notAnInstructor;
	return { key: "signature", label: text.labels.signature, kind: "text", hint };
}

/** Each blank once, in reading order. */
export function blanksOf(endorsement: Endorsement): Blank[] {
	const blanks = piecesOf(endorsement.text).filter((piece) => typeof piece !== "string");
	return [...blanks, signatureBlank(endorsement)].filter(
		({ key }, at, all) => all.findIndex((other) => other.key === key) === at,
	);
}

export function lapsedBefore({ standing, until }: Signer, signedOn = ""): boolean {
	return standing !== "ground" && isDate(until) && isDate(signedOn) && until < signedOn;
}

function runOf({ label, kind, options }: Omit<Blank, "key">, typed = ""): Filled["runs"][number] {
	const value = typed.replace(/\s+/g, " ").trim();
	if (kind === "date" && isDate(value)) return { text: `${value.slice(5)}-${value.slice(0, 4)}` };
	const given = kind === "choice" ? options?.includes(value) : kind !== "date" && value !== "";
	return given ? { text: value } : { text: label, missing: true };
}

function signatureRuns(endorsement: Endorsement, fields: Fields, signer: Signer): Filled["runs"] {
	const blank = signatureBlank(endorsement);
	const own = runOf(blank, fields[blank.key]);
	if (!takesInstructorLine(endorsement)) return [own];
	const { standing } = signer;
	const number = signer.number.replace(/\s*CFI\s*$/i, "");
	const runs = [
		{ text: "/s/ " },
		own,
		{ text: " " },
		runOf({ label: text.signer.name, kind: "text" }, signer.name),
		{ text: " " },
		runOf({ label: text.signer.number, kind: "text" }, number),
	];
	if (standing === "ground") return runs;
	const until = lapsedBefore(signer, fields.signedOn) ? "" : signer.until;
	return [
		...runs,
		{ text: standing === "recent" ? "CFI RE " : "CFI Exp. " },
		runOf({ label: text.signer.until[standing], kind: "date" }, until),
	];
}

export function fillIn(endorsement: Endorsement, fields: Fields, signer: Signer): Filled {
	const parts: Filled["runs"] = [
		...piecesOf(endorsement.text).map((piece) =>
			typeof piece === "string" ? { text: piece } : runOf(piece, fields[piece.key]),
		),
		{ text: "\n" },
		...signatureRuns(endorsement, fields, signer),
	];
	const missing = [...new Set(parts.filter((run) => run.missing).map((run) => run.text))];
	const runs = parts.map((run) => (run.missing ? { ...run, text: `[${run.text}]` } : run));
	const finished = missing.length === 0 ? runs.map((run) => run.text).join("") : undefined;
	return { runs, missing, finished };
}
