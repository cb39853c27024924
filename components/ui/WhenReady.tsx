import { type ReactNode, Suspense, useState } from "react";
import Retrying from "./Retrying";

/**
 * Suspense with a spinner that goes as soon as the children can be drawn. Left to itself React keeps
 * a fallback up for 300 ms, far longer than a read takes, but it does not hold back a state update.
 */
export default function WhenReady({ children }: { children: ReactNode }) {
	const [tries, setTries] = useState(0);
	return <Suspense fallback={<Retrying tries={tries} setTries={setTries} />}>{children}</Suspense>;
}
