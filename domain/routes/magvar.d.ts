declare module "magvar" {
	/** Degrees, east positive, by the World Magnetic Model. */
	export function magvar(lat: number, lon: number, heightKm: number, when: Date): number;
}
