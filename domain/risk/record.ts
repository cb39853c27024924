import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { type FlightRules, flightRules, type RiskScore, riskLevels } from "./assess";

export type RiskAssessment = RiskScore & { at: number; rules: FlightRules; tail: string };

export const riskAssessments = defineRecord<RiskAssessment>("riskAssessment", () =>
	z.object({
		at: z.int(),
		rules: z.enum(flightRules),
		tail: z.string(),
		answers: z.record(z.string(), z.int()),
		total: z.int(),
		level: z.enum(riskLevels),
	}),
);
