import { useQueryClient } from "@tanstack/react-query";
import { type Dispatch, type SetStateAction, useEffect } from "react";
import Loading from "./Loading";

/** `tries` is there only to change, since React tries a boundary's children again when its props do. */
type Props = { tries: number; setTries: Dispatch<SetStateAction<number>> };

/** The fallback of `WhenReady`. It asks for a try once lazy code has had its turn, and after each read. */
export default function Retrying({ setTries }: Props) {
	const reads = useQueryClient().getQueryCache();
	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		const retry = () => {
			clearTimeout(timer);
			timer = setTimeout(() => setTries((tries) => tries + 1));
		};
		retry();
		const stop = reads.subscribe((event) => {
			if (event.type === "updated" && event.action.type === "success") retry();
		});
		return () => {
			stop();
			clearTimeout(timer);
		};
	}, [reads, setTries]);
	return <Loading />;
}
