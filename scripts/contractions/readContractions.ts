import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Contraction } from "@/domain/contractions/types";
import { CONTRACTIONS_PAGE } from "@/scripts/fetch/manifest";
import { parseContractions } from "./parseContractions";

export function readContractions(dir: string): Contraction[] {
	return parseContractions(readFileSync(join(dir, CONTRACTIONS_PAGE), "utf8"));
}
