const GROUPED = /^[+-]?[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;
const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number as people type it ("5,000", "8,5", "−10"). Anything else is undefined, never 0. */
export function parseNumber(input: string): number | undefined {
	const text = input.trim().replace(/[−–]/g, "-").replace(/\s/g, " ");
	if (GROUPED.test(text)) return Number(text.replace(/[, ]/g, ""));
	if (PLAIN.test(text)) return Number(text.replace(",", ".")) + 0;
	return undefined;
}

/** Rounds to a fixed number of decimals and groups the thousands. Never prints "-0". */
export function formatNumber(value: number, decimals = 0): string {
	const fixed = Math.abs(value).toFixed(decimals);
	const sign = value < 0 && Number(fixed) !== 0 ? "-" : "";
	return sign + fixed.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
}
