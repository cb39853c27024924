import NotFound from "@/components/ui/NotFound";
import { CHECK_ID } from "@/domain/routes/types";
import { useSchoolDocument } from "@/hooks/useSchool";
import RouteCheck from "./RouteCheck";
import RoutePage from "./RoutePage";

export default function RouteDetail({ id, onOpen }: { id: string; onOpen: (id: string) => void }) {
	const route = useSchoolDocument("routes").routes.find((candidate) => candidate.id === id);
	if (id === CHECK_ID) return <RouteCheck />;
	return route ? <RoutePage key={id} route={route} onOpen={onOpen} /> : <NotFound />;
}
