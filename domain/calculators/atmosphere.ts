const STANDARD_ALTIMETER = 29.92;
const SEA_LEVEL_KELVIN = 288.15;

export function pressureAltitude(elevationFt: number, altimeterInHg: number): number {
	return elevationFt + 1000 * (STANDARD_ALTIMETER - altimeterInHg);
}

export function standardTemperature(pressureAltitudeFt: number): number {
	return 15 - (2 * pressureAltitudeFt) / 1000;
}

export function densityAltitude(pressureAltitudeFt: number, celsius: number): number {
	return pressureAltitudeFt + 120 * (celsius - standardTemperature(pressureAltitudeFt));
}

/** Without compressibility, which a trainer does not meet. */
export function trueAirspeed(
	calibratedKt: number,
	pressureAltitudeFt: number,
	celsius: number,
): number {
	const pressureRatio = (1 - 6.8756e-6 * pressureAltitudeFt) ** 5.2559;
	return calibratedKt / Math.sqrt((pressureRatio * SEA_LEVEL_KELVIN) / (celsius + 273.15));
}
