import { formatNumber } from "@/domain/numbers";
import type { Quantity } from "./types";

function formatEnd(value: number): string {
	return formatNumber(value, 2).replace(/\.?0+$/, "");
}

/** The number or range alone: "60–70". */
export function formatAmount({ low, high }: Quantity): string {
	return low === high ? formatEnd(low) : `${formatEnd(low)}–${formatEnd(high)}`;
}

export function formatQuantity(quantity: Quantity): string {
	const space = quantity.unit === "°" || quantity.unit === "" ? "" : " ";
	return formatAmount(quantity) + space + quantity.unit;
}
