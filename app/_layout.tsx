import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { lazy, Suspense } from "react";
import Appearance from "@/components/shell/Appearance";
import AppHeader from "@/components/shell/AppHeader";
import FleetGate from "@/components/shell/FleetGate";
import Notices from "@/components/shell/Notices";
import Startup from "@/components/shell/Startup";
import ConfirmDialog from "@/components/ui/ConfirmDialog";
import Loading from "@/components/ui/Loading";
import { showInWidget } from "@/device/homeWidget";
import { useAfterStartup } from "@/hooks/useAfterStartup";
import { commonText } from "@/i18n/common";
import { queryClient } from "@/store/queryClient";

export { default as ErrorBoundary } from "@/components/shell/Failure";
export { default as SuspenseFallback } from "@/components/ui/Loading";

const WidgetFeed = lazy(() => import("@/components/shell/WidgetFeed"));
const Background = lazy(() => import("@/components/shell/Background"));

preventAutoHideAsync();

export default function RootLayout() {
	const started = useAfterStartup();
	return (
		<QueryClientProvider client={queryClient}>
			<Appearance>
				<Startup>
					<Suspense fallback={<Loading />}>
						<FleetGate>
							<Stack
								screenOptions={{
									header: ({ options, route }) => (
										<AppHeader
											title={options.title}
											kind={route.name === "settings" ? "modal" : "page"}
										/>
									),
								}}
							>
								<Stack.Screen name="(tabs)" options={{ headerShown: false }} />
								{/* It slides up like a modal but stays in the stack: iOS shows no dialog over a native modal. */}
								<Stack.Screen
									name="settings"
									options={{ title: commonText.settings, animation: "slide_from_bottom" }}
								/>
							</Stack>
							<Suspense>{started && showInWidget && <WidgetFeed />}</Suspense>
						</FleetGate>
					</Suspense>
					<Suspense>{started && <Background />}</Suspense>
					<Notices />
					<ConfirmDialog />
				</Startup>
			</Appearance>
		</QueryClientProvider>
	);
}
