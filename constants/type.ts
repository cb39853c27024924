/** Each family has the name of its file, under which the web build declares it. */
export const fonts = {
	regular: "Inter_400Regular",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
} as const;

export const ICON_FONT = "Ionicons";

export const textStyles = {
	display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
	title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
	heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
	strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
	body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
	label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
	small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
	tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
	eyebrow: {
		fontFamily: fonts.semibold,
		fontSize: 12,
		lineHeight: 16,
		letterSpacing: 0.8,
		textTransform: "uppercase",
	},
} as const;

export type TextVariant = keyof typeof textStyles;
