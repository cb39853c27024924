import { createContext, useContext } from "react";
import { type Palette, palettes } from "@/constants/palette";

export const PaletteContext = createContext(palettes.light);

export function usePalette(): Palette {
	return useContext(PaletteContext);
}
