import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import type { RenderedStep } from "@/domain/procedures/render";
import { procedureText as text } from "@/i18n/procedures";
import StepLine from "./StepLine";

type Props = {
	steps: RenderedStep[];
	/** The step that a link points at. */
	markedId?: string;
	onMarkedAt: (y: number) => void;
	/** What follows the steps. Chair-flying hides it, since it gives the numbers away. */
	children: ReactNode;
};

export default function StepList({ steps, markedId, onMarkedAt, children }: Props) {
	const [revealed, setRevealed] = useState<number>();
	const flying = revealed !== undefined;
	return (
		<>
			<Section
				title={text.steps}
				action={
					<Button
						icon={flying ? "eye-outline" : "eye-off-outline"}
						label={flying ? text.showAll : text.chairFly}
						onPress={() => setRevealed(flying ? undefined : 0)}
					/>
				}
			/>
			{steps.slice(0, revealed).map((step) =>
				step.id === markedId && !flying ? (
					<Card
						key={step.id}
						tone="caution"
						style={styles.step}
						onLayout={({ nativeEvent }) => onMarkedAt(nativeEvent.layout.y - 3 * space.huge)}
					>
						<StepLine step={step} />
					</Card>
				) : (
					<View key={step.id} style={styles.step}>
						<StepLine step={step} />
					</View>
				),
			)}
			{!flying ? (
				children
			) : revealed < steps.length ? (
				<EmptyState icon="eye-off-outline" title={text.recall(revealed + 1, steps.length)}>
					<Button
						look="primary"
						label={text.reveal(revealed + 1)}
						onPress={() => setRevealed(revealed + 1)}
					/>
				</EmptyState>
			) : (
				<EmptyState icon="checkmark-circle-outline" title={text.chairFlown}>
					<Button label={text.again} onPress={() => setRevealed(0)} />
				</EmptyState>
			)}
		</>
	);
}

const styles = StyleSheet.create({ step: { marginTop: -space.sm } });
