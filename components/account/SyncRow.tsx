import { format } from "date-fns/format";
import { View } from "react-native";
import { describeFailure } from "@/api/failures";
import Button from "@/components/ui/Button";
import Row from "@/components/ui/Row";
import { space } from "@/constants/layout";
import { syncNow } from "@/hooks/accountActions";
import { attempt } from "@/hooks/attempt";
import { accountText } from "@/i18n/account";
import { type SyncStatus, useSyncStore } from "@/store/useSyncStore";

const text = accountText.sync;

function describe({ running, error, syncedAt, oversized }: SyncStatus): string {
	if (running) return text.running;
	if (error) return text.failed(describeFailure(error, { unreachable: text.unreachable }));
	if (!syncedAt) return text.never;
	const done = text.done(format(syncedAt, "MMM d, h:mm a"));
	return oversized ? `${done}. ${text.oversized(oversized)}` : done;
}

export default function SyncRow() {
	const status = useSyncStore((state) => state);
	return (
		<Row
			icon={status.error ? "cloud-offline-outline" : "sync-outline"}
			label={text.title}
			hint={describe(status)}
			actions={
				<View style={{ paddingRight: space.sm }}>
					<Button
						look="quiet"
						label={text.now}
						busy={status.running}
						onPress={() => attempt(syncNow)}
					/>
				</View>
			}
		/>
	);
}
