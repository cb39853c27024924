import { useSuspenseQuery } from "@tanstack/react-query";
import { openingDocuments } from "@/db/openingDocuments";
import { schoolDatabase } from "@/db/schoolDatabase";
import { readSchoolDocument, type SchoolDocuments } from "@/db/schoolDocuments";
import type { Procedure } from "@/domain/procedures/types";
import type { School } from "@/domain/school";

export function schoolDocumentQuery<Name extends keyof SchoolDocuments>(name: Name) {
	return {
		queryKey: ["school", name],
		queryFn: async () => readSchoolDocument(await schoolDatabase(), name),
		initialData: (openingDocuments as Partial<SchoolDocuments>)[name],
		gcTime: Number.POSITIVE_INFINITY,
	};
}

/** A document of school.db. The screen suspends the first time, while it is read. */
export function useSchoolDocument<Name extends keyof SchoolDocuments>(
	name: Name,
): SchoolDocuments[Name] {
	return useSuspenseQuery(schoolDocumentQuery(name)).data as SchoolDocuments[Name];
}

export function useSchool(): School {
	return openingDocuments.school;
}

export function useGuide(): Procedure[] {
	return openingDocuments.guide;
}
