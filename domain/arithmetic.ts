/** In one degree. */
export const RADIANS = Math.PI / 180;

export function sum(values: number[]): number {
	return values.reduce((total, value) => total + value, 0);
}
