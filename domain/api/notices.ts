import { z } from "zod";

export const ruleNoticeSchema = z.object({
	id: z.string().min(1).max(100),
	title: z.string().trim().min(1).max(2000),
	date: z.iso.date(),
	url: z.url({ protocol: /^https?$/, error: "Not a web address" }).max(2000),
});

/** `GET /notices`: newest first, with no sign-in. */
export const ruleNoticesSchema = z.array(ruleNoticeSchema);

export type RuleNotice = z.infer<typeof ruleNoticeSchema>;
