notes:
  - id: 14 CFR 91.3
    title: The pilot in command's authority
    summary: The pilot in command is directly responsible for the aircraft and has the final say. In an in-flight emergency needing immediate action you may break any rule of this part as far as needed, and you report in writing if the FAA asks.
    terms: PIC authority, final authority, emergency authority, emergency deviation
    questions: Who is responsible for the flight? Can I break the rules in an emergency? Must I file a report after declaring an emergency?
  - id: 14 CFR 91.7
    title: Airworthiness
    summary: Nobody may fly an unairworthy aircraft. The pilot in command decides whether it is safe to fly, and ends the flight when an unairworthy condition arises.
    terms: airworthy, safe for flight, squawk
    questions: Who decides whether the airplane is airworthy? What if something breaks in flight? Can I fly an unairworthy airplane?
  - id: 14 CFR 91.9
    title: Flight manual and placards
    summary: Obey the operating limitations in the flight manual, markings and placards, and have the required manual or material aboard.
    terms: POH, AFM, ARROW, AROW, operating limitations, pilot's operating handbook, weight and balance
    questions: Must the POH be in the airplane? Do I have to obey placards? Is it legal to fly over gross weight?
  - id: 14 CFR 91.11
    title: Interfering with the crew
    summary: Nobody may assault, threaten, intimidate or interfere with a crewmember on duty aboard an aircraft.
    terms: unruly passenger
    questions: May a passenger interfere with the pilot? Is threatening a crewmember illegal? Which rule covers unruly passengers?
  - id: 14 CFR 91.13
    title: Careless or reckless operation
    summary: Do not operate an aircraft, in flight or on an airport's surface, so carelessly or recklessly as to endanger another's life or property.
    terms: catch-all rule, reckless flying, buzzing
    questions: What is careless and reckless operation? Does it apply while taxiing? Can legal flying still be reckless?
  - id: 14 CFR 91.15
    title: Dropping objects
    summary: You may drop something from an aircraft only if it creates no hazard, with reasonable precautions against injury and damage.
    terms: throw things out, flour bombing, scatter ashes
    questions: Can I drop things from an airplane? Is scattering ashes legal? May I throw something out the window?
  - id: 14 CFR 91.17
    title: Alcohol and drugs
    summary: Do not act as crew within 8 hours of drinking, while under the influence, with an alcohol concentration of 0.04 or more, or while using a drug that impairs safety. Except in an emergency or for a patient under care, do not carry someone who appears intoxicated.
    terms: hangover
    paragraphs:
      - at: (a)(1)
        terms: bottle to throttle, drinking, beer
        questions: How long after drinking can I fly?
      - at: (a)(4)
        terms: BAC, blood alcohol
        questions: What is the blood alcohol limit for pilots?
      - at: (b)
        terms: drunk passenger
        questions: Can I carry a drunk passenger?
  - id: 14 CFR 91.19
    title: Carrying drugs
    summary: You may not fly knowing that narcotics, marijuana or depressant or stimulant drugs are aboard. The exception is carriage authorized by a federal or state statute or agency; do not assume that a state's legalizing a drug is such authority.
    terms: weed, cannabis, pot
    questions: Can I carry marijuana in an airplane? What if my passenger has drugs? Does state law make it legal to fly with cannabis?
  - id: 14 CFR 91.21
    title: Portable electronics
    summary: On IFR and air carrier flights, most portable electronics may be used only once they are found not to interfere with navigation or communication. On a private flight the pilot or operator decides.
    terms: iPad, EFB, tablet, cell phone, PED
    questions: Can I use an iPad in flight? Can passengers use electronics under IFR? Who approves portable devices?
  - id: 14 CFR 91.25
    title: Safety reports and enforcement
    summary: The FAA does not use reports made to NASA's safety reporting program for enforcement, except for accidents and crimes.
    terms: NASA report, NASA form, ASRS, immunity
    questions: Can a NASA report be used against me? What does ASRS not protect? Should I file a NASA form after a violation?
  - id: 14 CFR 91.103
    title: Preflight action
    summary: Before any flight, learn all available information about it, including runway lengths and takeoff and landing distances. For IFR or a flight away from the airport, add weather, fuel, alternatives and known ATC delays.
    terms: NWKRAFT, preflight planning, required preflight information
    questions: What must I know before a flight? Is a weather briefing required? Must I calculate takeoff and landing distance?
  - id: 14 CFR 91.105
    title: Crew at their stations
    summary: Required crew stay at their stations with belts fastened, unless duties or physiological needs call them away. Installed shoulder harnesses are worn for takeoff and landing unless they hinder duties.
    terms: pilot seat belt, shoulder harness
    questions: Must the pilot wear a seatbelt the whole flight? When must the pilot wear a shoulder harness? Can a pilot leave the seat?
  - id: 14 CFR 91.107
    title: Seat belts and briefing
    summary: The pilot in command sees that everyone is briefed on their belts and told to fasten them. Everyone must wear them for taxi, takeoff and landing, with shoulder harnesses where installed. A child who has not reached the second birthday may be held by an adult.
    terms: seatbelt
    paragraphs:
      - at: (a)(1)
        terms: passenger briefing, SAFETY briefing
        questions: What must I brief passengers on?
      - at: (a)(3)
        terms: lap child, infant, baby, car seat
        questions: When must passengers wear seatbelts? Can a baby sit on a lap? Can I use a child car seat?
  - id: 14 CFR 91.109
    title: Instruction and safety pilots
    summary: Instruction needs working dual controls, with narrow exceptions. Simulated instrument flight needs a safety pilot in the other control seat with adequate vision and at least a private certificate in the category and class.
    paragraphs:
      - at: (a)
        terms: dual controls, throwover yoke
        questions: Are dual controls required for instruction?
      - at: (c)
        terms: safety pilot, under the hood, foggles
        questions: Who can be my safety pilot? Can I fly under the hood alone?
  - id: 14 CFR 91.111
    title: Flying near other aircraft
    summary: Do not fly close enough to create a collision hazard. Formation flight needs the agreement of each pilot in command, and is forbidden with passengers for hire.
    terms: formation flying, too close
    questions: Is formation flying legal? How close can I fly to another airplane? Can I fly formation with paying passengers?
  - id: 14 CFR 91.113
    title: Right of way
    summary: See and avoid, and give way to any aircraft in distress. Head-on, both turn right; converging in the same category, the one on the right has the right of way; and an overtaking aircraft gives way and passes on the right. A converging airplane yields to balloons, gliders, airships and aircraft towing or refueling. Aircraft on final or landing go first, and of two approaching to land the lower does, but may not cut in.
    terms: who yields, give way
    questions: Who has the right of way?
    paragraphs:
      - at: (b)
        terms: see and avoid
      - at: (d)
        terms: converging, glider, balloon
        questions: Does a glider have right of way over an airplane? Who gives way when converging?
      - at: (e)
        terms: head-on
        questions: Which way do I turn when head-on?
      - at: (f)
        terms: overtaking, passing
        questions: On which side do I pass?
      - at: (g)
        questions: Who goes first on final?
  - id: 14 CFR 91.115
    title: Right of way on water
    summary: On the water, keep clear of vessels. When crossing, the one on the other's right has the right of way; head-on, each turns right.
    terms: seaplane, floatplane, boats
    questions: Who has right of way between a seaplane and a boat? How do I pass on the water? What if I meet a vessel head-on?
  - id: 14 CFR 91.117
    title: Speed limits
    summary: Indicated airspeed is limited to 250 knots below 10,000 feet MSL. It is 200 knots under Class B or in a VFR corridor through it, and at or below 2,500 feet above the surface within 4 nautical miles of a Class C or D primary airport, unless you are inside Class B.
    terms: speed limit, maximum airspeed, how fast
    paragraphs:
      - at: (a)
        questions: How fast can I fly below 10,000 feet?
      - at: (b)
        questions: What is the speed limit in Class C or D?
      - at: (c)
        terms: under the Bravo shelf
        questions: What is the speed limit under Class B?
  - id: 14 CFR 91.119
    title: Minimum safe altitudes
    summary: Except for takeoff and landing, stay high enough to land without undue hazard if the engine fails. Over congested areas or open-air crowds keep 1,000 feet above the highest obstacle within 2,000 feet horizontally; elsewhere 500 feet above the surface, or over open water and sparsely populated areas 500 feet from any person, vessel, vehicle or structure.
    terms: how low, low flying, buzzing
    questions: How low can I fly?
    paragraphs:
      - at: (b)
        terms: over a city, over houses, crowd
        questions: What is the minimum altitude over a city?
      - at: (c)
        terms: beach, 500 foot rule
        questions: How close can I fly to people or boats? How low can I fly over open country?
  - id: 14 CFR 91.121
    title: Altimeter settings
    summary: Below 18,000 feet MSL use the current setting of a station along the route within 100 nautical miles, or else another suitable station; with no radio, use field elevation or a setting obtained before departure. At or above 18,000 feet set 29.92.
    terms: Kollsman window, baro setting, standard pressure, lowest usable flight level, QNH
    questions: When do I set 29.92? Which altimeter setting do I use en route? What if no altimeter setting is available?
  - id: 14 CFR 91.123
    title: Obeying ATC
    summary: Follow a clearance unless it is amended, there is an emergency or a collision avoidance advisory requires otherwise, and ask at once if unsure. If given priority in an emergency, report within 48 hours when ATC asks.
    terms: pilot deviation, ATC instructions, TCAS RA, emergency priority report
    questions: When can I deviate from a clearance? Must I follow ATC instructions? What if I do not understand a clearance? When is a report due after emergency priority?
  - id: 14 CFR 91.125
    title: Light gun signals
    summary: In flight, steady green clears you to land, flashing green means return for landing, steady red give way and circle, and flashing red that the airport is unsafe and you must not land. On the ground, steady green clears takeoff, flashing green taxi, steady red means stop, flashing red clear the runway and flashing white return to your start; alternating red and green always means extreme caution.
    terms: light gun, tower light signals, NORDO, radio failure
    questions: What do the light gun signals mean? What does flashing red mean? What does steady green mean? What does flashing white mean?
  - id: 14 CFR 91.126
    title: Airports in Class G
    summary: Approaching to land without a tower, an airplane makes all turns to the left unless the airport shows right traffic. Where a tower operates, be in contact with it before coming within 4 nautical miles of the airport at or below 2,500 feet AGL.
    terms: non-towered, uncontrolled airport, Class Golf
    paragraphs:
      - at: (b)
        terms: left traffic, right traffic, pattern direction
        questions: Which way do I turn in the pattern? Is left traffic mandatory?
      - at: (d)
        questions: Must I call a tower in Class G?
  - id: 14 CFR 91.127
    title: Airports in Class E
    summary: The Class G airport rules apply, and departures follow any pattern prescribed for the airport. Where a tower operates, be in contact with it before coming within 4 nautical miles of the airport at or below 2,500 feet AGL.
    terms: Class Echo airport, non-towered
    questions: What are the rules at a Class E airport? Must I call a tower in Class E? Which departure pattern applies in Class E?
  - id: 14 CFR 91.129
    title: Class D operations
    summary: Establish two-way radio contact before entering and keep it while inside. At a towered airport you need a clearance to taxi on a runway or taxiway, take off or land, and on a runway with a visual glide path you stay at or above it until lower is needed to land.
    terms: Class Delta, towered airport, controlled airport, satellite airport
    paragraphs:
      - at: (c)
        questions: What do I need to enter Class D?
      - at: (d)
        terms: radio failure VFR
        questions: What if my radio fails in Class D?
      - at: (e)(3)
        terms: VASI glide path
        questions: Must I stay above the VASI?
      - at: (i)
        questions: Do I need a clearance to taxi?
  - id: 14 CFR 91.130
    title: Class C operations
    summary: Establish two-way radio contact before entering and keep it inside, with an altitude-reporting transponder and ADS-B Out. From a satellite airport with no tower, call as soon as practicable after departure.
    terms: Class Charlie
    paragraphs:
      - at: (c)
        terms: Class C entry
        questions: What do I need to enter Class C? Do I need a clearance for Class C?
      - at: (c)(2)
        questions: How do I leave a satellite airport in Class C?
      - at: (d)
        terms: Class C equipment
  - id: 14 CFR 91.131
    title: Class B operations
    summary: You need an ATC clearance before entering, a two-way radio, an altitude-reporting transponder and ADS-B Out. The pilot in command holds at least a private certificate or has the required training and endorsement, and to take off or land at certain listed airports must hold at least a private certificate.
    terms: Class Bravo, Class B entry
    questions: What do I need to enter Class B?
    paragraphs:
      - at: (a)(1)
        terms: Bravo clearance
        questions: Do I need a clearance for the Bravo?
      - at: (b)
        questions: What certificate do I need in Class B?
      - at: (c)
        terms: Class B equipment
  - id: 14 CFR 91.133
    title: Restricted and prohibited areas
    summary: Do not fly in a prohibited area, or in a restricted area against its restrictions, without permission from the using or controlling agency.
    terms: special use airspace, hot restricted area
    questions: Can I fly through a restricted area? Who gives permission to enter? Can I enter a prohibited area?
  - id: 14 CFR 91.135
    title: Class A operations
    summary: Flight in Class A is under IFR, on a clearance received before entry, with two-way radio, transponder and ADS-B Out.
    terms: Class Alpha, flight levels
    questions: Can I fly VFR in Class A? What do I need to enter Class A? What equipment does Class A require?
  - id: 14 CFR 91.137
    title: Disaster and hazard TFRs
    summary: The FAA may restrict flight by NOTAM to protect people from a surface hazard, make room for relief aircraft, or prevent crowding by sightseers. Who may enter depends on the kind.
    terms: TFR, wildfire, forest fire, disaster area
    questions: Can I fly through a TFR? Can I fly near a wildfire?
    paragraphs:
      - at: (a)
        questions: Why are temporary flight restrictions issued?
  - id: 14 CFR 91.139
    title: Emergency air traffic rules
    summary: In an emergency affecting the air traffic system the FAA may issue rules with immediate effect, announced by NOTAM.
    terms: emergency NOTAM, airspace shutdown
    questions: How are emergency air traffic rules announced? Can the FAA close airspace at once? Must I obey an emergency NOTAM?
  - id: 14 CFR 91.141
    title: Presidential TFRs
    summary: Do not fly over or near where the President, Vice President or other public figures visit or travel, contrary to the restrictions in a NOTAM.
    terms: VIP TFR, presidential TFR
    questions: Can I fly near the President? What is a VIP TFR? Where are presidential restrictions published?
  - id: 14 CFR 91.144
    title: Very high pressure
    summary: When barometric pressure exceeds, or will exceed, 31 inches of mercury, follow the restrictions published by NOTAM.
    terms: high altimeter setting, 31.00
    questions: What if the altimeter setting is above 31.00? Can I fly in abnormally high pressure? Who publishes high pressure restrictions?
  - id: 14 CFR 91.145
    title: Air show and sporting event TFRs
    summary: The FAA may restrict flight by NOTAM around aerial demonstrations and major sporting events.
    terms: stadium TFR, airshow TFR, ball game
    questions: Can I fly over a stadium? Is there a TFR for an air show? Which events get flight restrictions?
  - id: 14 CFR 91.146
    title: Charity flights
    summary: Passenger flights for a charitable, nonprofit or community event are allowed under set conditions, among them day VFR, nonstop and within 25 statute miles. A private pilot needs 500 hours.
    terms: fundraiser, charity rides
    questions: Can I give rides for charity? How many hours does a private pilot need for charity flights? What are the limits on fundraiser flights?
  - id: 14 CFR 91.147
    title: Sightseeing for hire
    summary: Nonstop passenger flights for pay that return to the same airport and stay within 25 statute miles need a letter of authorization and a drug and alcohol testing program.
    terms: air tour, scenic flight, LOA
    questions: Can I sell sightseeing flights? How far may an air tour go? Do scenic flights need a letter of authorization?
  - id: 14 CFR 91.151
    title: VFR fuel
    summary: Start a VFR airplane flight with enough fuel, given wind and forecast weather, to reach the first landing and then fly at normal cruise for 30 minutes by day or 45 at night.
    terms: fuel reserve, minimum fuel, gas
    questions: How much fuel do I need for VFR?
    paragraphs:
      - at: (a)(1)
        questions: What is the day fuel reserve?
      - at: (a)(2)
        terms: night fuel reserve
        questions: What is the night VFR reserve?
  - id: 14 CFR 91.153
    title: VFR flight plan
    summary: Lists what a VFR flight plan contains. Once you activate one, you must tell Flight Service or ATC when you cancel or complete it.
    terms: file a flight plan, close flight plan
    questions: What goes in a VFR flight plan? Must I close my flight plan? Whom do I tell when I cancel a VFR plan?
  - id: 14 CFR 91.155
    title: VFR weather minimums
    summary: In Class C and D, and Class E below 10,000 feet MSL, you need 3 statute miles and to stay 500 feet below, 1,000 above and 2,000 horizontally from clouds; Class B needs 3 miles and clear of clouds. In an airport's controlled surface area, flying beneath the ceiling needs one of at least 1,000 feet. Class G and higher altitudes differ, so learn the whole table.
    terms: VMC, VFR minima, Bravo, Charlie, Delta, Echo, Golf
    questions: What are the Class G minimums at night?
    paragraphs:
      - at: (a)
        terms: cloud clearance, cloud clearances, 3-152, 5-111, visibility requirements, distance from clouds
        questions: How far must I stay from clouds? What visibility do I need for VFR? What are the minimums above 10,000 feet? What are the Class E weather minimums?
      - at: (c)
        questions: What ceiling do I need to take off VFR?
      - at: (b)(2)
        terms: Class G night pattern exception
  - id: 14 CFR 91.157
    title: Special VFR
    summary: With an ATC clearance, an airplane may fly in an airport's surface area clear of clouds with 1 statute mile of flight visibility; takeoff and landing need 1 mile of ground visibility where it is reported. Between sunset and sunrise the pilot and airplane must be qualified and equipped for IFR.
    terms: SVFR
    paragraphs:
      - at: (b)
        questions: What are the special VFR minimums?
      - at: (b)(4)
        terms: special VFR at night
        questions: Can I get special VFR at night? Do I need an instrument rating for SVFR?
  - id: 14 CFR 91.159
    title: VFR cruising altitudes
    summary: In level cruise more than 3,000 feet above the surface and below 18,000 feet MSL, fly odd thousands plus 500 feet on magnetic courses 0 through 179, and even thousands plus 500 on 180 through 359.
    terms: hemispheric rule, east is odd, NEODD SWEVEN, eastbound, westbound, direction of flight
    questions: What altitude do I fly eastbound? What altitude do I fly heading west? When do VFR cruising altitudes apply? Is it magnetic course or heading?
  - id: 14 CFR 91.161
    title: Washington, DC awareness training
    summary: To fly VFR as pilot in command or second in command within 60 nautical miles of the DCA VOR/DME you must have completed the FAA's special awareness training.
    terms: SFRA course, DC training, 60 mile ring
    questions: Do I need training to fly near Washington? Who must take the SFRA course? Must I show my SFRA certificate?
  - id: 14 CFR 91.167
    title: IFR fuel
    summary: In IFR conditions an airplane carries fuel to reach the destination, then the alternate if one is required, then fly 45 minutes at normal cruise.
    terms: IFR fuel reserve, alternate fuel
    questions: How much fuel do I need for IFR? What is the IFR reserve? Must I carry fuel for an alternate?
  - id: 14 CFR 91.169
    title: IFR flight plans and alternates
    summary: An airplane needs an alternate unless the destination has an instrument approach and, from 1 hour before to 1 hour after arrival, a ceiling of at least 2,000 feet and 3 statute miles are forecast. At your arrival time the alternate must be forecast to meet the alternate minimums published for its approach or, if none are, 600 feet and 2 miles with a precision approach and 800 and 2 with a nonprecision one. With no approach, it must allow descent from the MEA and landing under basic VFR.
    paragraphs:
      - at: (b)
        terms: 1-2-3 rule, 123 rule
        questions: When do I need an alternate?
      - at: (c)
        terms: alternate minimums, 600-2, 800-2
        questions: What weather must my alternate have?
      - at: (c)(2)
        questions: Can an airport with no approach be my alternate?
  - id: 14 CFR 91.171
    title: VOR check
    summary: "To use VOR under IFR it must have been checked within 30 days: within 4 degrees on a test signal, at a ground checkpoint or against a second VOR, or 6 degrees over an airborne checkpoint. Record the date, place and error, and sign."
    terms: AVIATES
    paragraphs:
      - at: (a)
        questions: How often is a VOR check required?
      - at: (b)
        terms: VOT, VOR accuracy
        questions: What are the VOR check tolerances?
      - at: (c)
        terms: dual VOR check
      - at: (d)
        terms: VOR log
        questions: What do I log for a VOR check?
  - id: 14 CFR 91.173
    title: IFR clearance required
    summary: To fly IFR in controlled airspace you must file an IFR flight plan and receive a clearance.
    terms: file IFR
    questions: When do I need an IFR clearance? Must I file to fly in clouds? Is a clearance needed for IFR in Class G?
  - id: 14 CFR 91.175
    title: Landing and takeoff under IFR
    summary: Go below DA or MDA only when in position for a normal descent to the runway, with the required flight visibility and a listed visual reference in sight; otherwise fly the missed approach. Approach lights alone allow descent only to 100 feet above the touchdown zone, unless their red terminating bars or red side row bars are distinctly visible.
    terms: decision altitude
    paragraphs:
      - at: (c)
        terms: descend below minimums
        questions: When can I descend below MDA or DA?
      - at: (c)(3)
        terms: runway environment
        questions: What counts as the runway environment? How low can I go with only the approach lights?
      - at: (e)
        terms: going missed
        questions: When must I go missed?
      - at: (f)
        terms: takeoff minimums, zero-zero
        questions: Do takeoff minimums apply to part 91?
      - at: (h)
        terms: RVR conversion
      - at: (j)
        terms: no procedure turn
        questions: When is a procedure turn not allowed?
  - id: 14 CFR 91.177
    title: Minimum IFR altitudes
    summary: Stay at or above the published minimum altitude. Where there is none, keep 1,000 feet above the highest obstacle within 4 nautical miles of the course, or 2,000 feet in designated mountainous areas.
    terms: MEA, MOCA, MCA, off-airway, IFR obstacle clearance
    questions: How low can I fly IFR? When may I fly at the MOCA? What is the IFR clearance over mountains?
  - id: 14 CFR 91.179
    title: IFR cruising altitudes
    summary: In controlled airspace fly the altitude ATC assigns. In uncontrolled airspace below 18,000 feet MSL, fly odd thousands on magnetic courses 0 through 179 and even thousands on 180 through 359.
    paragraphs:
      - at: (a)
        terms: VFR-on-top altitude
        questions: What altitude do I fly VFR-on-top?
      - at: (b)
        terms: IFR hemispheric rule
        questions: What altitude do I file eastbound IFR? Which altitudes apply to IFR in uncontrolled airspace?
  - id: 14 CFR 91.181
    title: Course under IFR
    summary: In controlled airspace, fly the centerline of an airway or the direct course between the fixes of your route, though you may maneuver to clear traffic.
    terms: airway centerline
    questions: Must I fly the airway centerline? What course do I fly off airways? May I maneuver for traffic under IFR?
  - id: 14 CFR 91.183
    title: IFR radio reports
    summary: Under IFR in controlled airspace, keep a listening watch and report required positions, unforecast weather and anything affecting safety.
    terms: mandatory reports, compulsory reporting points
    questions: What must I report under IFR? Do I report unforecast weather? Are position reports needed in radar contact?
  - id: 14 CFR 91.185
    title: Lost communications under IFR
    summary: If you are in VFR conditions or reach them later, stay VFR and land as soon as practicable. Otherwise fly the route assigned, vectored to, expected or filed, in that order, at the highest of the assigned, minimum and expected altitudes for each segment. When to leave the clearance limit depends on whether an approach begins there, and on your expect-further-clearance time or estimated arrival.
    terms: lost comms, NORDO, radio failure in IMC
    questions: What do I do if I lose my radios IFR?
    paragraphs:
      - at: (c)(1)
        terms: AVEF, AVE-F
        questions: What route do I fly with lost comms?
      - at: (c)(2)
        terms: MEA
        questions: What altitude do I fly after radio failure?
      - at: (c)(3)
        terms: clearance limit, EFC
        questions: When do I leave the clearance limit?
  - id: 14 CFR 91.187
    title: Reporting failures under IFR
    summary: Under IFR in controlled airspace, tell ATC as soon as practical of any navigation, approach or communication equipment failure, how it affects you and what help you want.
    terms: equipment failure report, malfunction
    questions: Must I tell ATC that my GPS failed? What goes in a malfunction report? Which failures do I report under IFR?
  - id: 14 CFR 91.203
    title: Aircraft certificates aboard
    summary: The aircraft must carry a current airworthiness certificate, displayed where passengers or crew can read it, and an effective registration.
    paragraphs:
      - at: (a)
        terms: ARROW, AROW, aircraft documents, required paperwork
        questions: What documents must be in the airplane?
      - at: (a)(2)
        terms: registration
        questions: Must the registration be aboard?
      - at: (b)
        questions: Where must the airworthiness certificate be displayed?
  - id: 14 CFR 91.205
    title: Required instruments and equipment
    summary: Lists what a powered aircraft with a standard airworthiness certificate must have working for day VFR, what night adds, and what IFR adds.
    terms: minimum equipment
    paragraphs:
      - at: (b)
        terms: ATOMATOFLAMES, A TOMATO FLAMES, TOMATO FLAMES, GOOSE A CAT, day VFR equipment
        questions: What equipment is required for day VFR?
      - at: (b)(9)
        questions: Must the fuel gauges work?
      - at: (b)(12)
        questions: When is flotation gear required?
      - at: (c)
        terms: FLAPS, night equipment
        questions: What do I need for night VFR?
      - at: (c)(4)
        questions: Is a landing light required?
      - at: (d)
        terms: GRABCARD, IFR instruments
        questions: Which instruments are required for IFR? Do I need a clock or an attitude indicator?
      - at: (e)
        questions: When is DME required?
  - id: 14 CFR 91.207
    title: Emergency locator transmitter
    summary: Most airplanes need an ELT, inspected every 12 calendar months. Replace or recharge its battery after more than 1 cumulative hour of use or at 50 percent of its life; training within 50 nautical miles of the home airport is among the exceptions.
    terms: emergency beacon, AVIATES
    questions: Can I fly without an ELT?
    paragraphs:
      - at: (c)
        terms: ELT battery
        questions: When must the ELT battery be replaced?
      - at: (d)
        terms: ELT inspection
        questions: How often is the ELT inspected?
  - id: 14 CFR 91.209
    title: Aircraft lights
    summary: Outside Alaska, position lights must be on from sunset to sunrise. Anticollision lights, if fitted, must be on whenever you operate, by day too, unless the pilot in command judges it safer to turn them off.
    terms: nav lights, navigation lights, strobes, beacon
    questions: When must nav lights be on? Can I turn off the strobes? Must the beacon be on in daytime?
  - id: 14 CFR 91.211
    title: Oxygen
    summary: Required crew use oxygen for any time beyond 30 minutes at cabin altitudes above 12,500 feet up to 14,000, and all the time above 14,000. Above 15,000 feet everyone aboard must be provided with it.
    terms: O2, oxygen requirements, oxygen mask, cannula, high altitude
    paragraphs:
      - at: (a)
        questions: When do I need oxygen? How high can I fly without oxygen?
      - at: (a)(3)
        questions: When must passengers be given oxygen?
  - id: 14 CFR 91.213
    title: Inoperative equipment
    summary: Without a minimum equipment list or a special flight permit, a small piston airplane may take off with an item inoperative only if no day-VFR certification rule, equipment list, operating rule for that flight or airworthiness directive requires it. The item must be removed or deactivated, and placarded, with any maintenance recorded, and a rated pilot or mechanic must find it no hazard.
    terms: inop, broken instrument, deferred
    paragraphs:
      - at: (a)
        terms: MEL
        questions: What is a minimum equipment list?
      - at: (d)
        terms: KOEL, kinds of operations equipment list
        questions: Can I fly with something broken? Can I fly with a burned-out light?
      - at: (d)(3)
        terms: placard
        questions: How do I placard inoperative equipment?
  - id: 14 CFR 91.215
    title: Transponders
    summary: An altitude-reporting transponder is generally required in Class A, B and C, within 30 nautical miles of listed Class B airports, above Class B and C up to 10,000 feet MSL, and at or above 10,000 feet MSL except at or below 2,500 feet above the surface. A working one must be on in controlled airspace.
    terms: Mode C, Mode S, xpdr, altitude encoder
    paragraphs:
      - at: (b)
        questions: Where do I need a transponder?
      - at: (b)(2)
        terms: Mode C veil
        questions: What is the Mode C veil?
      - at: (c)
        questions: Must my transponder be on?
      - at: (d)
        questions: Can I fly with a broken transponder?
  - id: 14 CFR 91.225
    title: ADS-B Out
    summary: ADS-B Out is required in Class A, B and C, within 30 nautical miles of listed Class B airports, above Class B and C up to 10,000 feet MSL, in Class E at or above 10,000 feet MSL except at or below 2,500 feet above the surface, and in some Gulf coastal airspace.
    terms: ADSB, UAT, 1090ES
    questions: Can I fly without ADS-B?
    paragraphs:
      - at: (d)
        terms: ADS-B mandate, rule airspace
        questions: Where is ADS-B required?
      - at: (f)
        questions: Can I turn ADS-B off?
      - at: (g)
        terms: ADAPT
        questions: What if my ADS-B fails?
  - id: 14 CFR 91.303
    title: Aerobatics
    summary: No aerobatics over congested areas or open-air crowds, in an airport's Class B, C, D or E surface area, within 4 nautical miles of a federal airway's centerline, below 1,500 feet above the surface, or with visibility under 3 statute miles.
    terms: acrobatics, acro, loops, rolls, spins, stunts
    questions: Where can I do aerobatics? What is the minimum altitude for aerobatics? What counts as aerobatic flight?
  - id: 14 CFR 91.307
    title: Parachutes
    summary: With anyone but crew aboard, everyone needs a parachute for intentional banks over 60 degrees or pitch over 30 degrees; spins and other maneuvers required for a certificate are excepted when taught by an instructor. A synthetic emergency parachute must have been packed within 180 days.
    terms: chute
    paragraphs:
      - at: (a)
        terms: repack
        questions: How often must a parachute be repacked?
      - at: (c)
        terms: bank limit
        questions: When is a parachute required?
      - at: (d)
        terms: spin training parachute
        questions: Are parachutes required for spin training?
  - id: 14 CFR 91.313
    title: Restricted category aircraft
    summary: A restricted category aircraft flies only for its special purpose and related needs, and does not carry people or property for hire. Without a waiver or special operating limitations it may not fly over dense population, in a congested airway or near a busy passenger airport.
    terms: crop duster, ag plane
    questions: What can a restricted category aircraft do?
    paragraphs:
      - at: (d)
        questions: Can it carry passengers?
      - at: (e)
        questions: Can it fly over a city?
  - id: 14 CFR 91.319
    title: Experimental aircraft
    summary: An experimental aircraft flies only for its certificated purpose and generally not for hire; unless authorized, only by day under VFR and not over dense population. Everyone carried, and ATC when you use its services, must be told that it is experimental.
    terms: homebuilt, kit plane, amateur-built
    questions: What are the limits on an experimental? Can I carry passengers in a homebuilt?
    paragraphs:
      - at: (d)(2)
        questions: Can an experimental fly at night or IFR?
  - id: 14 CFR 91.403
    title: Who answers for maintenance
    summary: The owner or operator is primarily responsible for keeping the aircraft airworthy, including compliance with airworthiness directives.
    terms: owner responsibility, AD compliance
    questions: Who is responsible for maintaining the airplane? Who must see that ADs are complied with? Is the renter or the owner responsible for maintenance?
  - id: 14 CFR 91.405
    title: Maintenance required
    summary: The owner or operator has the aircraft inspected, has defects repaired between inspections, and sees that the records show its return to service. An item lawfully left inoperative may wait until the next required inspection, when it is repaired, replaced, removed or inspected.
    terms: squawks, discrepancies
    questions: Must squawks be fixed between inspections? Who makes sure the logbook entry is made? How long can an item stay inoperative?
  - id: 14 CFR 91.407
    title: Flying after maintenance
    summary: After maintenance an aircraft needs a recorded approval for return to service. If the work may have appreciably changed how it flies, and ground checks do not prove otherwise, a rated pilot with at least a private certificate flies it and logs the check before anyone but crew is carried.
    terms: test flight, return to service, post-maintenance flight
    questions: Is a test flight needed after maintenance? Who can do a maintenance check flight? Can I carry passengers after a major repair?
  - id: 14 CFR 91.409
    title: Annual and 100-hour inspections
    summary: An aircraft needs an annual inspection within the preceding 12 calendar months. One that carries people for hire, or is provided by the person giving instruction for hire, also needs one every 100 hours, which may be overrun by up to 10 hours only to reach the place of inspection. The overrun counts toward the next 100 hours.
    terms: AVIATES, AV1ATES, required inspections
    questions: Does an annual count as a 100-hour?
    paragraphs:
      - at: (a)
        terms: annual
        questions: How long is an annual good for?
      - at: (b)
        terms: hundred hour, 100 hr
        questions: When is a 100-hour inspection required? Can I overfly the 100-hour? Does a rental need a 100-hour?
      - at: (d)
        terms: progressive inspection
  - id: 14 CFR 91.411
    title: Altimeter and static checks
    summary: For IFR in controlled airspace, the static system, altimeter and altitude reporting system must have been tested within the preceding 24 calendar months.
    paragraphs:
      - at: (a)
        terms: pitot-static check, pitot static inspection, IFR certification, AVIATES
        questions: How often is the pitot-static check due? Do I need an altimeter inspection for VFR?
      - at: (b)
        questions: Who can test the static system?
  - id: 14 CFR 91.413
    title: Transponder check
    summary: A transponder may be used only if it was tested and inspected within the preceding 24 calendar months.
    terms: transponder inspection, transponder certification, AVIATES
    questions: How often must the transponder be inspected? Is the transponder check needed for VFR? Can I use a transponder that is out of inspection?
  - id: 14 CFR 91.417
    title: Maintenance records
    summary: The owner keeps records of work and inspections until the work is repeated or superseded, or for 1 year. Total time and the status of life-limited parts, inspections and airworthiness directives are kept and go with the aircraft when it is sold.
    terms: aircraft logbooks, engine log, airframe log
    paragraphs:
      - at: (a)
        questions: What must the aircraft logbooks show?
      - at: (a)(2)
        terms: AD records
        questions: Where do I find AD compliance?
      - at: (b)
        questions: How long must maintenance records be kept?
