import Button from "@/components/ui/Button";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import Section from "@/components/ui/Section";
import { searchText } from "@/i18n/search";
import { askToConfirm } from "@/store/useConfirmStore";
import { useSearchStore } from "@/store/useSearchStore";

export default function RecentSearches({ onChoose }: { onChoose: (query: string) => void }) {
	const recent = useSearchStore((state) => state.recent);

	const forget = async () => {
		if (
			await askToConfirm({
				title: searchText.confirmForget,
				confirmLabel: searchText.forget,
				destructive: true,
			})
		)
			useSearchStore.setState({ recent: [] });
	};

	if (recent.length === 0) return null;
	return (
		<Section
			title={searchText.recent}
			action={<Button look="quiet" label={searchText.forget} onPress={forget} />}
		>
			<Cluster>
				{recent.map((query) => (
					<Chip key={query} icon="time-outline" label={query} onPress={() => onChoose(query)} />
				))}
			</Cluster>
		</Section>
	);
}
