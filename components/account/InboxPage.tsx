import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import Cluster from "@/components/ui/Cluster";
import EmptyState from "@/components/ui/EmptyState";
import Hero from "@/components/ui/Hero";
import Loading from "@/components/ui/Loading";
import { space } from "@/constants/layout";
import { REPORT_LIFE_DAYS } from "@/domain/api/limits";
import { useAccount } from "@/hooks/useAccount";
import { useInbox } from "@/hooks/useSharing";
import { accountText } from "@/i18n/account";
import { sharingText } from "@/i18n/sharing";
import CallFailure from "./CallFailure";
import InboxCard from "./InboxCard";

const text = sharingText.inbox;

export default function InboxPage() {
	const code = useAccount()?.instructorCode ?? "";
	const inbox = useInbox();
	return (
		<CardList
			data={inbox.data?.pages.flat()}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <InboxCard report={item} />}
			ListHeaderComponent={
				<View style={styles.end}>
					<Hero eyebrow={accountText.code} title={code} hint={accountText.codeHint}>
						<Cluster>
							<Button
								icon="refresh-outline"
								label={text.refresh}
								busy={inbox.isRefetching}
								onPress={() => inbox.refetch()}
							/>
						</Cluster>
					</Hero>
					<CallFailure error={inbox.error} wording={sharingText.failures} onRetry={inbox.refetch} />
					{inbox.isPending && <Loading />}
				</View>
			}
			ListEmptyComponent={
				inbox.isSuccess ? (
					<EmptyState
						icon="mail-outline"
						title={text.empty}
						hint={text.emptyHint(REPORT_LIFE_DAYS)}
					/>
				) : null
			}
			ListFooterComponent={
				inbox.hasNextPage ? (
					<View style={styles.end}>
						{inbox.isFetchNextPageError && (
							<CallFailure
								error={inbox.error}
								wording={sharingText.failures}
								onRetry={inbox.fetchNextPage}
							/>
						)}
						<Button
							label={text.more}
							busy={inbox.isFetchingNextPage}
							onPress={() => inbox.fetchNextPage()}
						/>
					</View>
				) : null
			}
		/>
	);
}

const styles = StyleSheet.create({ end: { gap: space.lg, paddingVertical: space.lg } });
