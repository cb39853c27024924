import { format } from "date-fns/format";

/** A recording's length or position: "1:05". */
export function clockOf(seconds: number): string {
	return format(new Date(2000, 0, 1, 0, 0, Math.floor(seconds)), "m:ss");
}
