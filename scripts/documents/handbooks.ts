import { handbookId } from "@/domain/documents/references";
import { type Handbook, handbooks } from "@/domain/procedures/types";
import { procedureText } from "@/i18n/procedures";
import { HANDBOOKS } from "@/scripts/fetch/manifest";

const chapterTitles: Record<Handbook, string[]> = {
	AFH: [
		"Introduction to Flight Training",
		"Ground Operations",
		"Basic Flight Maneuvers",
		"Energy Management",
		"Maintaining Aircraft Control",
		"Takeoffs and Departure Climbs",
		"Ground Reference Maneuvers",
		"Airport Traffic Patterns",
		"Approaches and Landings",
		"Performance Maneuvers",
		"Night Operations",
		"Transition to Complex Airplanes",
		"Transition to Multiengine Airplanes",
		"Transition to Tailwheel Airplanes",
		"Transition to Turbopropeller-Powered Airplanes",
		"Transition to Jet-Powered Airplanes",
		"Transition to Light Sport Airplanes",
		"Emergency Procedures",
	],
	PHAK: [
		"Introduction to Flying",
		"Aeronautical Decision-Making",
		"Aircraft Construction",
		"Principles of Flight",
		"Aerodynamics of Flight",
		"Flight Controls",
		"Aircraft Systems",
		"Flight Instruments",
		"Flight Manuals and Other Documents",
		"Weight and Balance",
		"Aircraft Performance",
		"Weather Theory",
		"Aviation Weather Services",
		"Airport Operations",
		"Airspace",
		"Navigation",
		"Aeromedical Factors",
	],
	IFH: [],
	IPH: [
		"Departure Procedures",
		"En Route Operations",
		"Arrivals",
		"Approaches",
		"Improvement Plans",
		"Airborne Navigation Databases",
		"Helicopter Instrument Procedures",
	],
};

export type HandbookFile = {
	book: Handbook;
	id: string;
	title: string;
	path: string;
	name: string;
};

export const handbookFiles: HandbookFile[] = handbooks.flatMap((book) => {
	const chapters = chapterTitles[book].map((title, index) => `Chapter ${index + 1}: ${title}`);
	return (chapters.length > 0 ? chapters : [procedureText.handbooks[book]]).map((title, index) => {
		const path = HANDBOOKS[book].path(index + 1);
		const name = path.slice(path.lastIndexOf("/") + 1);
		return { book, id: handbookId(book, index + 1), title, path, name };
	});
});
