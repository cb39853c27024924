import type { CSSProperties } from "react";
import { StyleSheet } from "react-native";

/** react-native-web's `StyleSheet` is also the function that turns styles into classes and what is left inline. */
export const classesOf = StyleSheet as unknown as (
	styles: unknown[],
) => [string, CSSProperties | null];
