import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps } from "react";
import type { Palette } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: IconName; size?: number; color?: keyof Palette };

/** Decoration only: the control around it carries the label. */
export default function Icon({ name, size = 22, color = "muted" }: Props) {
	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			color={usePalette()[color]}
			style={{ width: size }}
		/>
	);
}
