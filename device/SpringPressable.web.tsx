import { type PointerEvent, useRef } from "react";
import { classesOf } from "./classesOf.web";
import type { SpringPressableProps } from "./SpringPressable";

const LONG_PRESS = { ms: 500, slack: 10 };

type Hold = { x: number; y: number; timer: ReturnType<typeof setTimeout>; fired?: boolean };

/** The browser's own button, sprung by the `press` class of public/index.html, so no script runs until it is clicked. */
export default function SpringPressable({
	style,
	onPress,
	onLongPress,
	disabled,
	testID,
	role,
	...rest
}: SpringPressableProps) {
	const hold = useRef<Hold>(undefined);
	const [className, inline] = classesOf([style]);

	const letGo = () => clearTimeout(hold.current?.timer);
	const takeHold = ({ clientX: x, clientY: y }: PointerEvent) => {
		const timer = setTimeout(() => {
			hold.current = { x, y, timer, fired: true };
			onLongPress?.();
		}, LONG_PRESS.ms);
		hold.current = { x, y, timer };
	};
	const follow = ({ clientX, clientY }: PointerEvent) => {
		const { x = clientX, y = clientY } = hold.current ?? {};
		if (Math.hypot(clientX - x, clientY - y) > LONG_PRESS.slack) letGo();
	};
	const holding = onLongPress && {
		onPointerDown: takeHold,
		onPointerMove: follow,
		onPointerUp: letGo,
		onPointerCancel: letGo,
		onPointerLeave: letGo,
		onContextMenu: (event: { preventDefault: () => void }) => event.preventDefault(),
	};

	return (
		<button
			{...rest}
			{...holding}
			type="button"
			role={role}
			disabled={disabled}
			data-testid={testID}
			className={`press ${className}`}
			style={inline ?? undefined}
			// A key's click has no count, and never ends a long press.
			onClick={({ detail }) => (detail > 0 && hold.current?.fired) || onPress?.()}
		/>
	);
}
