import { persisted } from "./persisted";

export const textScales = { small: 0.875, normal: 1, large: 1.2, largest: 1.45 } as const;

export type TextSize = keyof typeof textScales;

export const useReaderStore = persisted<{ textSize: TextSize }>("reader", { textSize: "normal" });

export function useTextScale(): number {
	return useReaderStore(({ textSize }) => textScales[textSize]);
}
