import type { Target } from "@/domain/library/paths";

export type Endorsement = {
	/** Its number in this revision, "A.10". Another revision may give that number to another text. */
	id: string;
	/** "AC 61-65K", and its date as YYYY-MM-DD. */
	revision: string;
	revisedOn: string;
	page: string;
	group: string;
	title: string;
	/** As the heading prints it, and the paragraphs that it names. */
	citation: string;
	rules: Target[];
	/** What the circular says before and after the wording. Neither goes into a logbook. */
	guidance: string;
	note: string;
	/** The wording, with its blanks in brackets. */
	text: string;
	/** The circular's sample, where it prints one in place of the usual instructor's line. */
	signature: string;
};

/** What has been typed or chosen, by the key of each blank. */
export type Fields = Record<string, string>;

export const standings = ["recent", "expiring", "ground"] as const;

export type Signer = {
	name: string;
	number: string;
	standing: (typeof standings)[number];
	/** The end of recent experience, or the certificate's expiry. */
	until: string;
};
