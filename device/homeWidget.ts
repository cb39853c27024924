import type { DueNotice } from "@/domain/study/dueNotice";

/**
 * Undefined in a build with no widget. With NATIVE_EXTENSIONS=1, metro.config.js takes this
 * file's `.extension.tsx` twins in its place.
 */
export const showInWidget: ((forecast: DueNotice[]) => Promise<void>) | undefined = undefined;
