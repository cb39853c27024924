import type { Procedure } from "@/domain/procedures/types";
import { attempt } from "./attempt";
import { useAirplane } from "./useAirplane";
import { useSchool } from "./useSchool";

const loadPrinting = () =>
	Promise.all([import("@/device/sharePdf"), import("@/domain/procedures/printout")]);

export function useProcedureExport(): (procedures: Procedure[]) => Promise<boolean> {
	const airplane = useAirplane();
	const school = useSchool();
	return (procedures) =>
		attempt(async () => {
			const [{ sharePdf }, { proceduresPrintout }] = await loadPrinting();
			await sharePdf(proceduresPrintout(procedures, airplane, school, new Date()));
		});
}
