/** Defined somewhere, but met so often in their plain sense that a mark would be noise, or point to the wrong meaning. */
export const everydayWords = new Set(
	`act, administrator, agency, air, aircraft, airplane, airport, airspeed, airway, altitude, applicant, approved, area,
	armed forces, atc, balloon, bearing, brake, category a, category b, center, chart, clearance, consensus standard,
	contact, course, day, deviation, delay time, direct, distress, emergency, employee, engine, error, established, faa, final,
	fix, flag, flight, flight level, flight path, flight plan, fuel, ft, glider, helicopter, if, in, individual, instrument,
	large, lighting, maintain, maintenance, maintenance records, marking, minima, minimums, mode, monitor, negative, on, operate, operation,
	operator, or, out, over, party, performance, person, pilot, position, propeller, provide, radar, radio, rating, receiver, record,
	report, request, rotorcraft, route, runway, segment, service, show, small, speed, stand by, state, target, taxi, terminal, test,
	time, tower, track, traffic, transmit, turn, united states, us, verify, weight, year,
	acknowledge, advisory, airborne, associated, blocked, broadcast, cfr, connection, continue, coordinates, correction, cruise,
	dynamic, eligibility, estimated, fleet, immediately, includes, integrity, obstacle, obstruction, owner, quadrant, separation,
	trajectory, transition, unable`.split(/,\s+/),
);

/** Marked only beside one another, as in "category, class, and type"; alone they mostly mean something else. */
export const ratingWords = new Set(["category", "class", "type"]);

/** The glossary's other abbreviations of two letters mean something else in the AIM: GS is not "ground stop" there. */
export const trustedPairs = new Set(["DA", "DH", "DP", "HF", "IM", "MM", "OM", "PT", "UA"]);

/**
 * The AIM also uses these for something else (CAT II, LDA approach, the airport SFO), or as a plain word in
 * capitals. Each is marked only in a section that spells out the glossary's meaning.
 */
export const severalMeanings = new Set(
	`AAR ADW AIT ALERT ARC ATS CAT CLOUD CLT CTA DCT DSP EAS EST FILED HAA HF LDA MIA MM SAA SDF SFO STA STARS TAS UA VECTOR`.split(
		" ",
	),
);
