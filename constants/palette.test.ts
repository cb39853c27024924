import { palettes, toneColors } from "./palette";

function luminance(hex) {
	const [red, green, blue] = [1, 3, 5]
		.map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
	const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
	return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))(
	"every ink has AA contrast on every ground in the %s theme",
	(_, palette) => {
		const tones = ["muted", "accent", "good", "caution", "danger"].map((tone) =>
			toneColors(palette, tone),
		);
		for (const ground of [palette.page, palette.card, ...tones.map((tone) => tone.ground)]) {
			for (const ink of [palette.text, ...tones.map((tone) => tone.ink)]) {
				expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
			}
		}
		for (const { ink } of tones)
			expect(contrast(palette.onAccent, ink)).toBeGreaterThanOrEqual(4.5);
	},
);
