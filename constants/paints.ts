/** The colors of signs, markings and lights. They carry meaning, so no theme changes them. */
export const paints = {
	red: "#c8102e",
	yellow: "#ffd520",
	white: "#ffffff",
	black: "#000000",
	pink: "#f7a1c4",
	green: "#2ee66b",
	pavement: "#44484d",
	grass: "#4f7346",
	sky: "#b9c7d3",
} as const;
