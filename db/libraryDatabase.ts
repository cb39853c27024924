import { once } from "./once";
import { openBundled } from "./openBundled";

export const libraryDatabase = once(() =>
	openBundled("library", require("@/generated/library.db")),
);
