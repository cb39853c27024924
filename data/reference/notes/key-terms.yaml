keyTerms:
  - term: Aircraft
    definedIn: 14 CFR 1.1
    definition: Any device used, or meant to be used, for flight in the air.
  - term: Airplane
    definedIn: 14 CFR 1.1
    definition: An engine-driven, fixed-wing aircraft, heavier than air, held up by the air acting on its wings.
  - term: Air traffic clearance
    definedIn: 14 CFR 1.1
    definition: ATC's authorization to proceed under stated conditions in controlled airspace, given to keep known aircraft apart.
  - term: Alternate airport
    definedIn: 14 CFR 1.1
    definition: Where you may land if landing at the intended airport becomes inadvisable.
  - term: Calibrated airspeed
    definedIn: 14 CFR 1.1
    definition: Indicated airspeed corrected for position and instrument error.
  - term: Category
    definedIn: 14 CFR 1.1
    definition: For pilots, a broad kind of aircraft, such as airplane or glider. For aircraft certification, a grouping by use or limits, such as normal or utility.
  - term: Ceiling
    definedIn: 14 CFR 1.1
    definition: The height above the surface of the lowest layer reported as broken, overcast or obscuration, and not as thin or partial.
  - term: Class
    definedIn: 14 CFR 1.1
    definition: For pilots, a group within a category that handles alike, such as single-engine land. For aircraft certification, a broad group such as airplane or rotorcraft.
  - term: Commercial operator
    definedIn: 14 CFR 1.1
    definition: Someone other than an air carrier who carries people or property by air for pay.
  - term: Controlled airspace
    definedIn: 14 CFR 1.1
    definition: Airspace in which ATC serves IFR and VFR flights according to its class. It covers Classes A, B, C, D and E.
  - term: Crewmember
    definedIn: 14 CFR 1.1
    definition: A person assigned a duty in an aircraft during flight time.
  - term: Critical engine
    definedIn: 14 CFR 1.1
    definition: The engine whose failure would hurt performance or handling the most.
  - term: Decision altitude
    definedIn: 14 CFR 1.1
    definition: The altitude, above mean sea level, on an instrument approach at which you must go missed unless you see the required visual reference.
  - term: Flight level
    definedIn: 14 CFR 1.1
    definition: A level of constant pressure, read with the altimeter at 29.92 and stated in hundreds of feet.
  - term: Flight time
    definedIn: 14 CFR 1.1
    definition: Pilot time from when the aircraft first moves under its own power for flight until it comes to rest after landing.
  - term: Flight visibility
    definedIn: 14 CFR 1.1
    definition: How far ahead, on average, you can see and identify prominent objects from the cockpit in flight, unlighted ones by day and lighted ones at night.
  - term: Ground visibility
    definedIn: 14 CFR 1.1
    definition: The prevailing horizontal visibility near the surface, as officially reported.
  - term: IFR conditions
    definedIn: 14 CFR 1.1
    definition: Weather below the minimums for flight under visual flight rules.
  - term: Indicated airspeed
    definedIn: 14 CFR 1.1
    definition: The speed that the airspeed indicator shows, uncorrected for errors of the system.
  - term: Large aircraft
    definedIn: 14 CFR 1.1
    definition: One with a maximum certificated takeoff weight of more than 12,500 pounds.
  - term: Load factor
    definedIn: 14 CFR 1.1
    definition: The ratio of a load on the aircraft to its total weight.
  - term: Maintenance
    definedIn: 14 CFR 1.1
    definition: Inspection, overhaul, repair, preservation and replacing parts, apart from preventive maintenance.
  - term: Major alteration
    definedIn: 14 CFR 1.1
    definition: A change, not listed in the specifications, that might appreciably affect airworthiness or cannot be made by accepted, elementary means.
  - term: Major repair
    definedIn: 14 CFR 1.1
    definition: A repair that might appreciably affect airworthiness if done badly, or cannot be made by accepted, elementary means.
  - term: Minimum descent altitude
    definedIn: 14 CFR 1.1
    definition: The lowest altitude, above mean sea level, to which you may descend on final or while circling on an instrument approach until you see the required visual references.
  - term: Night
    definedIn: 14 CFR 1.1
    definition: From the end of evening civil twilight to the beginning of morning civil twilight. Lights and passenger currency use other periods.
  - term: Nonprecision approach procedure
    definedIn: 14 CFR 1.1
    definition: A standard instrument approach with no electronic glide slope.
  - term: Operate
    definedIn: 14 CFR 1.1
    definition: To use an aircraft for air navigation, or cause or authorize its use, whether or not you own it.
  - term: Operational control
    definedIn: 14 CFR 1.1
    definition: Authority over starting, conducting or ending a flight.
  - term: Pilot in command
    definedIn: 14 CFR 1.1
    definition: The person with final authority and responsibility for the flight, designated as such and holding the ratings that it needs.
  - term: Pilotage
    definedIn: 14 CFR 1.1
    definition: Navigating by looking at landmarks.
  - term: Precision approach procedure
    definedIn: 14 CFR 1.1
    definition: A standard instrument approach with an electronic glide slope, such as an ILS.
  - term: Preventive maintenance
    definedIn: 14 CFR 1.1
    definition: Simple preservation, and replacing small standard parts without complex assembly.
  - term: Prohibited area
    definedIn: 14 CFR 1.1
    definition: Designated airspace in which nobody may fly without the using agency's permission.
  - term: Rating
    definedIn: 14 CFR 1.1
    definition: A statement on a certificate that sets special conditions, privileges or limits.
  - term: Restricted area
    definedIn: 14 CFR 1.1
    definition: Designated airspace in which flight is limited but not wholly forbidden.
  - term: Second in command
    definedIn: 14 CFR 1.1
    definition: The pilot designated as second in command during flight time.
  - term: Small aircraft
    definedIn: 14 CFR 1.1
    definition: One with a maximum certificated takeoff weight of 12,500 pounds or less.
  - term: Special VFR conditions
    definedIn: 14 CFR 1.1
    definition: Weather below basic VFR minimums in controlled airspace, in which some aircraft may still be allowed to fly visually.
  - term: Time in service
    definedIn: 14 CFR 1.1
    definition: For maintenance records, the time from leaving the ground until touching it at the next landing.
  - term: Traffic pattern
    definedIn: 14 CFR 1.1
    definition: The prescribed flow of aircraft landing at, taxiing on or taking off from an airport.
  - term: True airspeed
    definedIn: 14 CFR 1.1
    definition: The aircraft's speed through undisturbed air.
  - term: Type
    definedIn: 14 CFR 1.1
    definition: For pilots, a specific make and basic model of aircraft.
  - term: VFR over-the-top
    definedIn: 14 CFR 1.1
    definition: Flying above a cloud layer under VFR, and not on an IFR flight plan.
  - term: Authorized instructor
    definedIn: 14 CFR 61.1
    definition: A flight or ground instructor, or another person whom the FAA authorizes, teaching within their privileges.
  - term: Complex airplane
    definedIn: 14 CFR 61.1
    definition: One with retractable gear, flaps and a controllable-pitch propeller. Digital control of the engine and propeller (FADEC) counts. A seaplane needs only the flaps and propeller.
  - term: Cross-country time
    definedIn: 14 CFR 61.1
    definition: Time on a flight that navigates to a landing at another point. Toward an airplane private or commercial certificate or instrument rating, a landing must be more than 50 nautical miles in a straight line from the original departure.
  - term: Flight training
    definedIn: 14 CFR 61.1
    definition: Training received in flight, in an aircraft, from an authorized instructor.
  - term: Instrument training
    definedIn: 14 CFR 61.1
    definition: Training from an authorized instructor in actual or simulated instrument conditions.
  - term: Knowledge test
    definedIn: 14 CFR 61.1
    definition: The written or computer test of the knowledge areas for a certificate or rating.
  - term: Practical test
    definedIn: 14 CFR 61.1
    definition: The checkride, with oral questions and maneuvers, for a certificate, rating or authorization.
  - term: High-performance airplane
    definedIn: 14 CFR 61.31
    definition: One with an engine of more than 200 horsepower.
  - term: Solo flight time
    definedIn: 14 CFR 61.51
    definition: Time as the only occupant of the aircraft, with a narrow exception for airships.
  - term: Technically advanced airplane
    definedIn: 14 CFR 61.129
    definition: One with an electronic primary flight display, a GPS moving map display and a two-axis autopilot integrated with navigation.
  - term: Aerobatic flight
    definedIn: 14 CFR 91.303
    definition: An intentional abrupt change of attitude, abnormal attitude or abnormal acceleration that normal flight does not need.
  - term: Aircraft accident
    definedIn: 49 CFR 830.2
    definition: An occurrence, between boarding for flight and everyone getting off, in which someone dies or is seriously injured or the aircraft is substantially damaged.
  - term: Incident
    definedIn: 49 CFR 830.2
    definition: An occurrence in operating an aircraft, short of an accident, that affects or could affect safety.
  - term: Fatal injury
    definedIn: 49 CFR 830.2
    definition: An injury that causes death within 30 days of the accident.
  - term: Serious injury
    definedIn: 49 CFR 830.2
    definition: One that needs more than 48 hours in hospital starting within 7 days, or involves a broken bone (except simple breaks of fingers, toes or nose), severe bleeding, nerve, muscle or tendon damage, an internal organ, second- or third-degree burns, or any burns over more than 5 percent of the body.
  - term: Substantial damage
    definedIn: 49 CFR 830.2
    definition: Damage that harms strength, performance or handling and would normally need major repair or replacement. Listed items, such as failure of one engine, damage to landing gear and ground damage to a propeller, do not count.
