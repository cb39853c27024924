import { NEW_PER_DAY } from "@/domain/study/queue";
import { persisted } from "./persisted";

export const useStudyStore = persisted("study", { newPerDay: NEW_PER_DAY.initial });
