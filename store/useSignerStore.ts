import type { Signer } from "@/domain/endorsements/types";
import { persisted } from "./persisted";

export const useSignerStore = persisted<Signer>("signer", {
	name: "",
	number: "",
	standing: "recent",
	until: "",
});
