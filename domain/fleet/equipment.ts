/** What content may branch on. Each key is a column of a school's models.csv. */
export const equipmentOptions = {
	induction: ["carburetor", "injected"],
	carbHeat: ["routine", "if-icing", "none"],
	alternateAir: ["lever", "automatic", "none"],
	primer: ["hand", "pump"],
	selector: ["both", "both-with-shutoff", "on-off", "left-right"],
	pump: ["none", "priming", "takeoff-landing"],
	flapControl: ["electric", "manual"],
	shortTakeoff: ["flaps-up", "flaps-down"],
	slips: ["flap-caution", "unrestricted"],
	gear: ["fixed", "retractable"],
	prop: ["fixed", "constant-speed"],
	spins: ["approved", "utility", "prohibited"],
	spinRecovery: ["throttle-first", "ailerons-first", "rudder-first"],
	wing: ["high", "low"],
	doors: ["one", "two"],
	pitchControl: ["elevator", "stabilator"],
	panel: ["vacuum", "glass"],
	autopilot: ["fitted", "none"],
} as const;

export type EquipmentKey = keyof typeof equipmentOptions;
export type Equipment = { [Key in EquipmentKey]: (typeof equipmentOptions)[Key][number] };

export const equipmentKeys = Object.keys(equipmentOptions) as EquipmentKey[];
