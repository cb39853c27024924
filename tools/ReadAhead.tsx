import { usePrefetchQuery } from "@tanstack/react-query";
import { libraryQuery } from "@/hooks/useLibrary";
import { schoolDocumentQuery } from "@/hooks/useSchool";

/** Reads what the slowest tools open with, while the user is still choosing one. */
export default function ReadAhead() {
	usePrefetchQuery(schoolDocumentQuery("routes"));
	usePrefetchQuery(schoolDocumentQuery("outlines"));
	usePrefetchQuery(schoolDocumentQuery("riskItems"));
	usePrefetchQuery(libraryQuery(["opened"], async () => true));
	return null;
}
