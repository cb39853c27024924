import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import StudyStatePill from "@/components/study/StudyStatePill";
import AppText from "@/components/ui/AppText";
import Cluster from "@/components/ui/Cluster";
import Icon from "@/components/ui/Icon";
import IconButton from "@/components/ui/IconButton";
import ListCardFrame from "@/components/ui/ListCardFrame";
import Pill from "@/components/ui/Pill";
import type Swipe from "@/components/ui/Swipe";
import Touchable from "@/components/ui/Touchable";
import { space } from "@/constants/layout";
import type { Procedure } from "@/domain/procedures/types";
import type { StudyState } from "@/domain/study/states";
import { toggleHighlight } from "@/hooks/useHighlights";
import { procedureText as text } from "@/i18n/procedures";
import HighlightButton from "./HighlightButton";
import QuickSpeeds from "./QuickSpeeds";

type Props = {
	procedure: Procedure;
	courses: string;
	highlighted: boolean;
	state: StudyState;
	open: boolean;
	/** Undefined unless procedures are being selected. */
	picked?: boolean;
	speedsShown: boolean;
	/** Undefined until the gesture code has loaded. */
	Swipeable?: typeof Swipe;
	onPress: (id: string) => void;
	onToggleSpeeds: (id: string) => void;
};

function ProcedureRow({
	procedure,
	courses,
	highlighted,
	state,
	open,
	picked,
	speedsShown,
	Swipeable,
	onPress,
	onToggleSpeeds,
}: Props) {
	const { id, title, phase } = procedure;
	// With a mouse, the release that ends a swipe also arrives as a press.
	const dragged = useRef(false);

	const setDragged = (value: boolean) => {
		dragged.current = value;
	};

	const card = (
		<ListCardFrame marked={highlighted} selected={picked ?? open}>
			<Touchable
				role={picked === undefined ? "button" : "checkbox"}
				aria-checked={picked}
				onPress={() => dragged.current || onPress(id)}
				onLongPress={() => dragged.current || toggleHighlight(procedure, highlighted)}
				style={styles.body}
			>
				{picked !== undefined && (
					<Icon
						name={picked ? "checkmark-circle" : "ellipse-outline"}
						color={picked ? "accent" : "muted"}
					/>
				)}
				<View style={styles.text}>
					<AppText variant="heading">{title}</AppText>
					<Cluster style={styles.pills}>
						<Pill label={text.phases[phase]} tone={phase === "emergency" ? "danger" : "muted"} />
						<StudyStatePill state={state} />
					</Cluster>
					<AppText variant="small" color="muted">
						{courses}
					</AppText>
				</View>
			</Touchable>
			<View>
				<HighlightButton procedure={procedure} highlighted={highlighted} />
				<IconButton
					icon="speedometer-outline"
					color={speedsShown ? "accent" : "muted"}
					label={text.quickSpeedsFor(title)}
					aria-expanded={speedsShown}
					onPress={() => onToggleSpeeds(id)}
				/>
			</View>
		</ListCardFrame>
	);

	return (
		<View>
			{Swipeable ? (
				<Swipeable
					label={text.quickSpeeds}
					onDragChange={setDragged}
					onSwipe={() => onToggleSpeeds(id)}
				>
					{card}
				</Swipeable>
			) : (
				card
			)}
			{speedsShown && <QuickSpeeds procedure={procedure} />}
		</View>
	);
}

// The list makes these elements in a callback, which the compiler cannot cache.
export default memo(ProcedureRow);

const styles = StyleSheet.create({
	body: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		paddingLeft: space.md,
		paddingVertical: space.sm,
	},
	text: { flex: 1, gap: space.xs },
	pills: { gap: space.xs },
});
