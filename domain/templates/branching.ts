import type { EquipmentKey } from "@/domain/fleet/equipment";
import type { Airplane } from "@/domain/fleet/types";

type ConditionKey = EquipmentKey | "base";

/** Holds when, for every key, the airplane has one of the listed values. */
export type Condition = Partial<Record<ConditionKey, string[]>>;

/** A template, or alternatives of which the first that fits the airplane is used. */
export type Wording = string | { when?: Condition; text: string }[];

export function holds(condition: Condition | undefined, airplane: Airplane): boolean {
	for (const name in condition) {
		const key = name as ConditionKey;
		const actual = key === "base" ? airplane.baseCode : airplane.equipment[key];
		if (!condition[key]?.includes(actual)) return false;
	}
	return true;
}

/** Undefined when no alternative fits: whatever the wording belongs to is then dropped. */
export function chooseTemplate(wording: Wording, airplane: Airplane): string | undefined {
	if (typeof wording === "string") return wording;
	return wording.find(({ when }) => holds(when, airplane))?.text;
}

export function everyTemplate(wording: Wording): string[] {
	return typeof wording === "string" ? [wording] : wording.map(({ text }) => text);
}

export function bothConditions(outer?: Condition, inner?: Condition): Condition | undefined {
	if (!outer || !inner) return outer ?? inner;
	const merged = { ...outer, ...inner };
	for (const key of Object.keys(outer) as ConditionKey[]) {
		merged[key] = merged[key]?.filter((value) => outer[key]?.includes(value));
	}
	return merged;
}
