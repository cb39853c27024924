import { openBrowserAsync } from "expo-web-browser";
import AppText from "@/components/ui/AppText";
import EmptyState from "@/components/ui/EmptyState";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { formatDay } from "@/domain/dateText";
import { attempt } from "@/hooks/attempt";
import { useOnline } from "@/hooks/useOnline";
import { useRuleNotices } from "@/hooks/useRuleNotices";
import { ruleNoticesText as text } from "@/i18n/ruleNotices";
import CallFailure from "./CallFailure";

export default function RuleNoticesPage() {
	const online = useOnline();
	const { data, error, isPending, refetch } = useRuleNotices(online);
	if (!online) {
		return (
			<Page>
				<EmptyState icon="cloud-offline-outline" title={text.offline} hint={text.offlineHint} />
			</Page>
		);
	}
	return (
		<Page>
			<AppText color="muted">{text.hint}</AppText>
			<CallFailure error={error} wording={{ unreachable: text.offline }} onRetry={refetch} />
			{isPending && <Loading />}
			{data?.length === 0 && (
				<EmptyState icon="newspaper-outline" title={text.empty} hint={text.emptyHint} />
			)}
			{data?.length ? (
				<RowGroup>
					{data.map(({ id, title, date, url }) => (
						<Row
							key={id}
							role="link"
							label={title}
							hint={formatDay(date)}
							onPress={() => attempt(() => openBrowserAsync(url))}
						/>
					))}
				</RowGroup>
			) : null}
		</Page>
	);
}
