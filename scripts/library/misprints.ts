/**
 * Footnote marks and exponents that a copy of the source may have on the line, where they pass for
 * digits of the figure beside them. Each is written as it is meant, and the section's own footnotes prove it.
 */
export const raisedMarks: Record<string, string[]> = {
	"14 CFR 60 Appendix F": ["Meters²)"],
	"14 CFR 121.181": ["Vso²"],
	"14 CFR 121.183": ["Vso²"],
	"14 CFR 135.371": ["Vso²"],
	"14 CFR 135.373": ["Vso²"],
	"AIM 1-1-17": [
		...["Type¹", "Route²", "Terminal²", "Approach³", "DME³", "held⁴", "Mount⁴", "X⁵"],
		...["¹To", "²Requires", "³Requires", "⁴VFR", "⁵Hand"],
	],
	"AIM 2-3-3": ["X¹", "X²"],
	"AIM 4-1-11": ["123.400¹", "123.450²", "¹This", "²Mobile"],
	"AIM 4-5-9": ["Interval¹", "(95%)²", "AWOS ³", "¹The"],
	"AIM 5-1-6": [
		"MIA¹ SRQ² 3407/10615³ 3407/11546 TNP⁴ LAX⁵",
		"ORD¹ IOW² KP49G³ KD34U⁴ KL16O⁵ OAL⁶ MOD2⁷ SFO⁸",
	],
	"AIM 7-1-2": ["minimum.¹", "minimum.²", "changes¹", "mishap,¹"],
	"AIM 7-1-9": ["Interval¹", "(95%)²", "AWOS ³", "¹The"],
	"AIM 7-1-21": ["Chop.¹", "Turbulence.¹", "Turbulence. ¹"],
};

/** As printed, then as meant. */
export const misprints: Record<string, [string, string][]> = {
	// The square root of the density ratio, not half of it.
	"14 CFR 1.1": [["/ρ) 1/2", "/ρ)^(1/2)"]],
	// The same sentence gives it as 191 mm.
	"14 CFR 25 Appendix F": [["7. 1/2 inches", "7\u00a01/2 inches"]],
	// Forms 6120.1 and 6120.2, set as if they were a fraction.
	"49 CFR 830.15": [["6120. 1/2", "6120.1/2"]],
};
