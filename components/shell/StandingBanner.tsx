import type { ComponentProps } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Banner from "@/components/ui/Banner";
import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

/** A banner under every screen. */
export default function StandingBanner(banner: ComponentProps<typeof Banner>) {
	const { bottom } = useSafeAreaInsets();
	const backgroundColor = usePalette().page;
	return (
		<View style={{ backgroundColor, padding: space.sm, paddingBottom: space.sm + bottom }}>
			<Banner {...banner} />
		</View>
	);
}
