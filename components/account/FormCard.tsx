import type { ReactNode } from "react";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import { space } from "@/constants/layout";
import { commonText } from "@/i18n/common";

type Props = {
	action: string;
	look?: "primary" | "danger";
	busy: boolean;
	onSubmit: () => void;
	cancel?: string;
	onCancel?: () => void;
	children: ReactNode;
};

export default function FormCard({
	action,
	look = "primary",
	busy,
	onSubmit,
	cancel = commonText.cancel,
	onCancel,
	children,
}: Props) {
	return (
		<Card style={{ gap: space.lg }}>
			{children}
			<Cluster>
				<Button look={look} label={action} busy={busy} onPress={onSubmit} />
				{onCancel && <Button label={cancel} disabled={busy} onPress={onCancel} />}
			</Cluster>
		</Card>
	);
}
