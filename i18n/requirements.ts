/** Our summaries of the rules. A test finds each figure here in the paragraph that the line cites. */
export const requirementText = {
	groups: {
		ground: "On the ground",
		flight: "In flight",
		conduct: "Conditions",
		tasks: "Tasks of the Instrument ACS",
		eligibility: "Eligibility",
		training: "Training and endorsements",
		test: "For the practical test",
		graduation: "Part 141 graduation",
	},
	items: {
		reviewGround: "At least 1 hour of ground training, unless exempt as a flight instructor",
		reviewRules: "The current general operating and flight rules of part 91 reviewed",
		reviewRated: "Flown in an aircraft for which the pilot is rated",
		reviewFlight: "At least 1 hour of flight training",
		reviewManeuvers: "The maneuvers and procedures that you chose, flown safely",
		ipcAircraft: "In an aircraft or an allowed device of the right category",
		ipcGiver:
			"Given by an authorized instructor, an examiner or another person whom the rule names",

		age17: "At least 17 years old",
		age18: "At least 18 years old",
		english: "Reads, speaks, writes and understands English",
		holdsStudent: "Holds a U.S. student, sport or recreational pilot certificate",
		holdsPrivate: "Holds at least a private pilot certificate, or qualifies as a military pilot",
		holdsPrivateAirplane:
			"Holds at least a private pilot certificate with an airplane rating, or is applying for it too",
		holdsCommercial:
			"Holds a commercial or ATP certificate in the category and class, and an instrument rating",
		medical: "Holds at least a third-class medical certificate, if one is required",
		citizenship:
			"TSA eligibility on record: for a U.S. citizen or national, that this was verified",
		knowledgeEndorsed: "Ground training done, and endorsed for the knowledge test",
		fundamentalsEndorsed: "Endorsed on the fundamentals of instructing",
		fundamentalsPassed: "Fundamentals of instructing test passed, unless exempt",
		instructorKnowledge: "Flight instructor knowledge test passed",
		spins: "Endorsed for stall awareness, spin entry, spins and recovery",
		practicalEndorsed: "Trained in the areas of operation, and endorsed for the practical test",
		experience: "Aeronautical experience complete (see the final stage check data sheet)",
		knowledgePassed:
			"Knowledge test passed within the 24 calendar months before the month of the practical test",
		knowledgeReport: "Knowledge test report in hand",
		recentTraining:
			"Endorsed for training within the 2 calendar months before the month of application",
		deficiencies: "Endorsed on the subjects missed in the knowledge test, if any",
		application: "Application form completed and signed",
		instructorRecord: "The test endorsements entered in your own records",
		enrolledPrivate:
			"Held at least a private pilot certificate before enrolling in the flight portion",
		enrolledPrivateAirplane:
			"Held at least a private pilot certificate, with the airplane category and class, before enrolling in the flight portion",
		holdsInstrument: "Holds an instrument-airplane rating before completing the course",
		courseComplete: "The approved course's training completed",
		finalTests: "The required final tests passed",
		graduated: "Graduation certificate issued",
		testInTime: "Practical test planned within 60 days after graduation",

		total: "Total flight time",
		courseFlight: "Flight time in the course, dual and solo",
		courseTraining: "Flight training in the course",
		groundTraining: "Ground training",
		dual: "Flight training from an instructor",
		dualCrossCountry: "Cross-country training",
		dualNight: "Night training",
		nightCrossCountry: "A night training cross-country of over 100 NM in total",
		nightLandings: "Night training takeoffs and full-stop landings, each with a traffic pattern",
		byInstruments: "Training by reference to instruments",
		testPreparation61:
			"Test preparation with an instructor, within the 2 calendar months before the month of the test",
		testPreparation141: "Test preparation within the 60 days before the test",
		solo: "Solo time in a single-engine airplane",
		soloCrossCountry: "Solo cross-country time",
		longSolo61:
			"A solo cross-country of 150 NM in total, with full-stop landings at 3 points and a segment of more than 50 NM in a straight line",
		longSolo141:
			"A solo cross-country of 100 NM, with landings at 3 points or more and a segment of more than 50 NM in a straight line",
		towerLandings:
			"Solo takeoffs and full-stop landings at an airport with an operating tower, each with a traffic pattern",

		picCrossCountry: "Cross-country time as pilot in command",
		picCrossCountryAirplane: "Cross-country time as pilot in command in airplanes",
		instrumentTime: "Actual or simulated instrument time",
		instrumentDual: "Instrument time with an instructor who holds an instrument-airplane rating",
		instrumentRecent:
			"Instrument training in an airplane within the 2 calendar months before the test",
		instrumentCourse: "Instrument training in the course",
		ifrCrossCountry61:
			"A dual cross-country under IFR on a filed flight plan: 250 NM along airways or ATC routing, an approach at each airport, and 3 kinds of approach",
		ifrCrossCountry141:
			"A dual cross-country under IFR: 250 NM along airways or ATC routing, a segment of at least 100 NM in a straight line between airports, an approach at each airport, and 3 kinds of approach",

		powered: "Time in powered aircraft",
		airplanes: "Time in airplanes",
		pic: "Time as pilot in command",
		picAirplanes: "Time as pilot in command in airplanes",
		commercialDual: "Training in the commercial areas of operation",
		hood: "Instrument training with a view-limiting device",
		hoodSingle: "Instrument training with a view-limiting device in a single-engine airplane",
		complex: "Training in a complex, turbine or technically advanced airplane",
		dayTrip:
			"A 2-hour training cross-country by day, to more than 100 NM in a straight line from the departure point",
		nightTrip:
			"A 2-hour training cross-country at night, to more than 100 NM in a straight line from the departure point",
		soloOrDuties:
			"Solo time, or else time performing the duties of pilot in command with an instructor aboard",
		longTrip61:
			"In that time, a cross-country of at least 300 NM in total, with landings at 3 points or more, one at least 250 NM in a straight line from the departure point",
		longTrip141:
			"In that time, a cross-country with landings at 3 points or more and a segment of at least 250 NM in a straight line",
		soloNight: "In that time, night VFR",
		soloNightLandings:
			"In that time, night takeoffs and landings at an airport with an operating tower, each with a traffic pattern",

		picInClass: "Time as pilot in command in the category and class",
	},
	ipcTasks: {
		"IR.III.B": "Holding Procedures",
		"IR.IV.B": "Recovery from Unusual Flight Attitudes",
		"IR.V.A": "Intercepting and Tracking Navigational Systems and DME Arcs",
		"IR.VI.A": "Non-precision Approach",
		"IR.VI.B": "Precision Approach",
		"IR.VI.C": "Missed Approach",
		"IR.VI.D": "Circling Approach",
		"IR.VI.E": "Landing from an Instrument Approach",
		"IR.VII.B":
			"One Engine Inoperative (Simulated) during Straight-and-Level Flight and Turns (AMEL, AMES)",
		"IR.VII.C":
			"Instrument Approach and Landing with an Inoperative Engine (Simulated) (AMEL, AMES)",
		"IR.VII.D": "Approach with Loss of Primary Flight Instrument Indicators",
		"IR.VIII.A": "Checking Instruments and Equipment",
	},
};
