import type { SheetProps } from "./OpenSheet";
import { useAnimatedParts } from "./useAnimatedParts";

/** A bottom sheet, shown while it is rendered. */
export default function Sheet(props: SheetProps) {
	const parts = useAnimatedParts();
	return parts ? <parts.OpenSheet {...props} /> : null;
}
