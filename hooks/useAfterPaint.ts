import { startTransition, useEffect, useState } from "react";
import { afterPaint } from "./afterPaint";

/** Follows `value` one painted frame late. React may commit a merely deferred value before it paints. */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
	const [shown, setShown] = useState(first);
	useEffect(() => afterPaint(() => startTransition(() => setShown(value))), [value]);
	return shown;
}
