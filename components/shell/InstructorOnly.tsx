import type { ReactNode } from "react";
import NotFound from "@/components/ui/NotFound";
import { isOpenTo } from "@/domain/school";
import { usePreferenceStore } from "@/store/usePreferenceStore";

/** Wraps a route outside tools/, its title included, so that a student cannot open it by address. */
export default function InstructorOnly({ children }: { children: ReactNode }) {
	const role = usePreferenceStore((state) => state.role);
	return isOpenTo(role, "instructor") ? children : <NotFound />;
}
