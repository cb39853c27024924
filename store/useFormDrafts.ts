import type { RiskDraft } from "@/domain/risk/draft";
import { persisted } from "./persisted";

/** Only the fields that were changed, as they were typed. */
export type MinimumsDraft = { typed?: Record<string, string>; nightAllowed?: boolean };

type Drafts = { risk?: RiskDraft; minimums?: MinimumsDraft };

/** What was entered in a form that counts only once it is saved. It outlasts the screen and a restart. */
export const useFormDrafts = persisted<Drafts>("form-drafts", {});
