import { createContext } from "react";

/** What marked text needs from the reader or the sheet around it. */
export type Reading = {
	/** Lit wherever it occurs. */
	query: string;
	onTerm: (definition: number) => void;
	/** A link is about to open another screen. */
	onLeave?: () => void;
};

export const ReadingContext = createContext<Reading>({ query: "", onTerm: () => {} });
