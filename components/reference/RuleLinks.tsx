import { router } from "expo-router";
import { sectionRoute } from "@/components/library/sectionRoute";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import { targetOf } from "@/domain/library/paths";

export default function RuleLinks({ rules }: { rules: string[] }) {
	return (
		<Cluster>
			{rules.map((rule) => (
				<Chip
					key={rule}
					icon="book-outline"
					label={rule}
					onPress={() => router.push(sectionRoute(targetOf(rule)))}
				/>
			))}
		</Cluster>
	);
}
