/** One row of the FAA's list. `usage` names who uses it in this sense, such as METAR or ATC. */
export type Contraction = { short: string; meaning: string; usage: string };
