import { once } from "./once";
import { openBundled } from "./openBundled";

export const schoolDatabase = once(() => openBundled("school", require("@/generated/school.db")));
