import { startTransition, useEffect, useState } from "react";

/** Follows `value` one painted frame late. React may commit a merely deferred value before it paints. */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
	const [shown, setShown] = useState(first);
	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		const frame = requestAnimationFrame(() => {
			timer = setTimeout(() => startTransition(() => setShown(value)));
		});
		return () => {
			cancelAnimationFrame(frame);
			clearTimeout(timer);
		};
	}, [value]);
	return shown;
}
