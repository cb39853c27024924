const light = {
	page: "#ffffff",
	card: "#f3f7fb",
	chip: "#eef4f8",
	text: "#11181c",
	muted: "#5f6b76",
	border: "#d9e3ea",
	accent: "#1769aa",
	onAccent: "#ffffff",
	accentSoft: "#e8f4ff",
	good: "#17693a",
	goodSoft: "#e6f6ec",
	caution: "#7d5200",
	cautionSoft: "#fff4dc",
	danger: "#b3261e",
	dangerSoft: "#fdecea",
	scrim: "#09101799",
};

export type Palette = typeof light;

const dark: Palette = {
	page: "#091017",
	card: "#101b25",
	chip: "#16232e",
	text: "#f3f7fa",
	muted: "#98a8b6",
	border: "#263746",
	accent: "#7cc7ff",
	onAccent: "#091017",
	accentSoft: "#10283c",
	good: "#7bd8a0",
	goodSoft: "#0f2c1c",
	caution: "#f2c56b",
	cautionSoft: "#30250c",
	danger: "#ff9d94",
	dangerSoft: "#3a1513",
	scrim: "#000000b3",
};

export const palettes = { light, dark };

export type Tone = "muted" | "accent" | "good" | "caution" | "danger";

/** The ink and the ground of something tinted: a pill, a banner, a marked answer. */
export function toneColors(palette: Palette, tone: Tone): { ink: string; ground: string } {
	return { ink: palette[tone], ground: tone === "muted" ? palette.chip : palette[`${tone}Soft`] };
}
