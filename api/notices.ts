import { ruleNoticesSchema } from "@/domain/api/notices";
import { callServer } from "./client";

export function fetchRuleNotices() {
	return callServer("/notices", { reply: ruleNoticesSchema });
}
