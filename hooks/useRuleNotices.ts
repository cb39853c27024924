import { useQuery } from "@tanstack/react-query";
import { fetchRuleNotices } from "@/api/notices";

export function useRuleNotices(enabled: boolean) {
	return useQuery({ queryKey: ["rule-notices"], queryFn: fetchRuleNotices, staleTime: 0, enabled });
}
