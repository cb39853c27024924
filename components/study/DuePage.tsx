import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { speak, stop } from "expo-speech";
import { useEffect } from "react";
import { Linking } from "react-native";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import { readDueForecast } from "@/hooks/readDueForecast";
import { useAirplane } from "@/hooks/useAirplane";
import { dueText as text } from "@/i18n/due";
import { studyText } from "@/i18n/study";
import Waiting from "./Waiting";

/** Says what is due each time it comes to the front or its link is opened, counting afresh. */
export default function DuePage() {
	const airplane = useAirplane();
	const focused = useIsFocused();
	const forecast = useQuery({
		queryKey: ["due", airplane.tail],
		queryFn: () => readDueForecast(airplane),
		enabled: focused,
		staleTime: 0,
		gcTime: 0,
		refetchOnWindowFocus: false,
		refetchOnReconnect: false,
	});
	const { data, isFetching, isSuccess, refetch } = forecast;
	const notice = isSuccess && focused && !isFetching ? data[0] : undefined;

	useEffect(() => {
		if (!notice) return;
		speak(notice.spoken, { language: "en-US" });
		return () => void stop();
	}, [notice]);

	useEffect(() => {
		const link = Linking.addEventListener("url", ({ url }) => {
			if (url.endsWith("/due")) refetch();
		});
		return () => link.remove();
	}, [refetch]);

	if (!isSuccess) return <Waiting on={[forecast]} />;
	return (
		<Page>
			<Hero title={data[0].title} hint={data[0].spoken}>
				<Cluster>
					<Button
						look="primary"
						icon="play-outline"
						label={studyText.home.start}
						onPress={() => router.push("/review")}
					/>
					<Button icon="volume-high-outline" label={text.sayAgain} onPress={() => refetch()} />
				</Cluster>
			</Hero>
		</Page>
	);
}
