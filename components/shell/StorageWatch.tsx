import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Banner from "@/components/ui/Banner";
import { space } from "@/constants/layout";
import { useStorageTrouble } from "@/hooks/useStorageTrouble";

/** Stays in sight for as long as the user's records cannot be opened. */
export default function StorageWatch() {
	const trouble = useStorageTrouble();
	const { bottom } = useSafeAreaInsets();
	if (!trouble) return null;
	return (
		<View style={{ padding: space.sm, paddingBottom: space.sm + bottom }}>
			<Banner tone="danger" message={trouble} />
		</View>
	);
}
