import { sharePdf } from "@/device/sharePdf";
import { proceduresPrintout } from "@/domain/procedures/printout";
import type { Procedure } from "@/domain/procedures/types";
import { attempt } from "./attempt";
import { useAirplane } from "./useAirplane";
import { useSchool } from "./useSchool";

export function useProcedureExport(): (procedures: Procedure[]) => Promise<boolean> {
	const airplane = useAirplane();
	const school = useSchool();
	return (procedures) =>
		attempt(() => sharePdf(proceduresPrintout(procedures, airplane, school, new Date())));
}
