import { lazy, Suspense } from "react";
import type { SheetProps } from "./OpenSheet";

const OpenSheet = lazy(async () => ({ default: (await import("./animated")).OpenSheet }));

/** A bottom sheet, shown while it is rendered. Its gesture code loads when the first one opens. */
export default function Sheet(props: SheetProps) {
	return (
		<Suspense>
			<OpenSheet {...props} />
		</Suspense>
	);
}
