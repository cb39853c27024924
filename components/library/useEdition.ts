import { formatDay } from "@/domain/dateText";
import { useSchoolDocument } from "@/hooks/useSchool";
import { readerText } from "@/i18n/reader";

export function useEdition(source: string): { notice: string; note?: string } {
	const found = useSchoolDocument("editions").find(({ id }) => id === source);
	return { notice: readerText.edition(found && formatDay(found.edition)), note: found?.note };
}
