import { CircularProgressBase } from "react-native-circular-progress-indicator";
import { usePalette } from "@/hooks/usePalette";

const STROKE = 10;

export default function Ring({ percent, size }: { percent: number; size: number }) {
	const palette = usePalette();
	return (
		<CircularProgressBase
			value={percent}
			initialValue={percent}
			duration={0}
			radius={size / 2}
			activeStrokeWidth={STROKE}
			inActiveStrokeWidth={STROKE}
			activeStrokeColor={percent > 0 ? palette.good : palette.border}
			inActiveStrokeColor={palette.border}
		/>
	);
}
