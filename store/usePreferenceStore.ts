import type { Certificate, Role } from "@/domain/school";
import { persisted } from "./persisted";

export const themeChoices = ["system", "light", "dark"] as const;

export type Preferences = {
	role: Role;
	certificate: Certificate;
	/** Null until the first run is done. */
	tail: string | null;
	/** The last different airplane, which Compare starts from. */
	previousTail?: string;
	theme: (typeof themeChoices)[number];
};

export const usePreferenceStore = persisted<Preferences>("preferences", {
	role: "student",
	certificate: "private",
	tail: null,
	theme: "system",
});
