import type { ComponentProps } from "react";
import { useSection } from "@/hooks/useLibrary";
import Contents from "./Contents";

/** One level of the part tree. */
export default function Branch({
	id,
	...list
}: Omit<ComponentProps<typeof Contents>, "section"> & { id: string }) {
	const section = useSection(id);
	return section && <Contents section={section} {...list} />;
}
