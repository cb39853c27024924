import { useMutation } from "@tanstack/react-query";
import type { Account } from "@/domain/api/auth";
import { useSessionStore } from "@/store/useSessionStore";

/** Undefined while signed out. */
export function useAccount(): Account | undefined {
	return useSessionStore((state) => state.session?.user);
}

/** A call whose input, a password perhaps, is not kept once its form has gone. */
export function useAccountCall<Input, Reply>(call: (input: Input) => Promise<Reply>) {
	return useMutation({ mutationFn: (input: Input) => call(input), gcTime: 0 });
}
