import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/layout";

/** A row of chips, pills or buttons that wraps. */
export default function Cluster({ style, ...rest }: ViewProps) {
	return <View {...rest} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({
	cluster: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
});
