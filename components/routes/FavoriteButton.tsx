import IconButton from "@/components/ui/IconButton";
import type { Route } from "@/domain/routes/types";
import { useFavoriteRoutes } from "@/hooks/useFavoriteRoutes";
import { routeText } from "@/i18n/routes";

export default function FavoriteButton({ route }: { route: Route }) {
	const { ids, toggle } = useFavoriteRoutes();
	const favorite = ids.includes(route.id);
	return (
		<IconButton
			icon={favorite ? "star" : "star-outline"}
			color={favorite ? "accent" : "muted"}
			label={favorite ? routeText.removeFavorite(route.name) : routeText.addFavorite(route.name)}
			onPress={() => toggle(route)}
		/>
	);
}
