import { router } from "expo-router";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { useOnline } from "@/hooks/useOnline";
import { ruleNoticesText as text } from "@/i18n/ruleNotices";

/** The server is asked only when this is opened. */
export default function RuleNoticesLink() {
	const online = useOnline();
	return (
		<RowGroup>
			<Row
				icon="newspaper-outline"
				label={text.title}
				hint={online ? undefined : text.offline}
				onPress={() => router.push("/rule-notices")}
			/>
		</RowGroup>
	);
}
