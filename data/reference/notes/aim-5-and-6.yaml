notes:
  - id: AIM 5-1-1
    title: Preflight preparation
    summary: Get a briefing, by yourself or from Flight Service, with weather and NOTAMs, and use current charts.
    terms: flight planning
    questions: How do I get a preflight briefing?
    paragraphs:
      - at: (a)
        terms: self-briefing
        questions: Is a self-briefing acceptable?
      - at: (d)
        terms: current charts
        questions: Should my charts be current?
  - id: AIM 5-1-3
    title: NOTAMs
    summary: NOTAMs carry time-critical information that is temporary or not yet charted. The paragraph explains their kinds, format and contractions.
    terms: notice to air missions
    questions: Where do I find NOTAMs? How do I read a NOTAM?
    paragraphs:
      - at: (g)
        questions: What are the types of NOTAM?
      - at: (g)(1)
        terms: NOTAM D
      - at: (g)(2)
        terms: FDC NOTAM
        questions: What is an FDC NOTAM?
  - id: AIM 5-1-5
    title: Filing a VFR flight plan
    summary: "A VFR flight plan is normally optional, and strongly recommended for search and rescue protection. Flights abroad, into an ADIZ or in the Washington, DC SFRA have their own filing requirements. A tower does not activate it for you: do that with Flight Service."
    terms: ICAO flight plan
    questions: How do I file VFR?
    paragraphs:
      - at: (a)
        questions: Is a VFR flight plan required?
      - at: (c)
        terms: stopover
      - at: (d)
        terms: open flight plan, activate
        questions: How do I open my flight plan?
  - id: AIM 5-1-6
    title: Filing an IFR flight plan
    summary: File at least 30 minutes before departure, and have a clearance before entering controlled airspace in weather below VFR minimums.
    terms: file IFR
    paragraphs:
      - at: (a)(6)
        questions: How early should I file IFR?
      - at: (b)
        questions: How do I describe my route?
      - at: (b)(5)
        terms: preferred route
      - at: (c)
        terms: direct routing
        questions: Can I file direct?
  - id: AIM 5-1-12
    title: Changing a flight plan
    summary: Tell ATC of a change in true airspeed of 5 percent or 10 knots, whichever is greater, as well as of altitude, destination or route.
    terms: TAS change, amend flight plan
    questions: When do I report an airspeed change? What counts as a flight plan change? Must I report a new destination?
  - id: AIM 5-1-14
    title: Closing a VFR flight plan
    summary: Close your flight plan with Flight Service; a tower does not do it for you. Search and rescue begins if it is still open half an hour after your estimated time of arrival.
    terms: forgot to close, overdue, cancel VFR flight plan
    questions: How do I close my flight plan? What if I forget to close it? Does the tower close my VFR flight plan?
  - id: AIM 5-1-15
    title: Canceling IFR
    summary: You may cancel in VFR conditions outside Class A. An operating tower closes the plan when you land; elsewhere you must cancel it yourself.
    terms: cancel IFR, close IFR flight plan
    paragraphs:
      - at: (b)
        questions: How do I cancel IFR? When may I cancel in the air?
      - at: (f)
        questions: Who closes my IFR plan at a non-towered airport?
  - id: AIM 5-2-3
    title: IFR clearance with no tower
    summary: The Chart Supplement gives the frequency or telephone number for getting a clearance at an airport without a tower.
    terms: pick up clearance, clearance by phone
    questions: How do I get an IFR clearance at an uncontrolled airport? Whom do I phone for a clearance? Can Flight Service relay my clearance?
  - id: AIM 5-2-5
    title: Line up and wait
    summary: Taxi onto the runway and wait; it is not a takeoff clearance. Query the tower if the wait grows long or you hear conflicting traffic.
    terms: LUAW, position and hold
    paragraphs:
      - at: (a)
        questions: What does line up and wait mean? May I take off after line up and wait?
      - at: (c)
        questions: How long should I wait on the runway?
  - id: AIM 5-2-6
    title: Cleared as filed
    summary: '"Cleared as filed" covers your filed route, but not the altitude or a departure procedure, which are stated separately.'
    terms: abbreviated clearance, full route clearance
    questions: What does cleared as filed include? When should I ask for a full route clearance?
    paragraphs:
      - at: (f)
        questions: Does as filed include my altitude?
  - id: AIM 5-2-7
    title: Void times and releases
    summary: You may not depart IFR at or after a void time, or while held for release. If you do not depart, tell ATC as soon as possible; a search starts if it has not heard from you within 30 minutes after the void time.
    paragraphs:
      - at: (a)(1)
        terms: clearance void time
        questions: What is a void time? What if I miss my void time?
      - at: (a)(2)
        terms: hold for release
        questions: What does hold for release mean?
      - at: (a)(4)
        terms: EDCT
  - id: AIM 5-2-9
    title: Instrument departures
    summary: Departure procedures give obstacle clearance, assuming unless stated that you cross the departure end of the runway at least 35 feet up, climb to 400 feet above that end before turning, and gain at least 200 feet per nautical mile.
    terms: SID, ODP, DP, diverse departure
    questions: Must I fly the ODP?
    paragraphs:
      - at: (a)
        questions: How do a SID and an ODP differ?
      - at: (e)(1)
        terms: climb gradient
        questions: What is the standard climb gradient?
      - at: (e)(7)
        terms: VCOA
      - at: (h)(9)
        terms: climb via
        questions: What does climb via mean?
  - id: AIM 5-3-2
    title: Position reports
    summary: Out of radar contact, report at compulsory points with your identification, position, time, altitude, next point with its estimate, and the point after that.
    paragraphs:
      - at: (b)
        terms: compulsory reporting point
      - at: (c)
        questions: When are position reports required?
      - at: (c)(3)
        questions: Do I report in radar contact?
      - at: (d)
        terms: PTA
        questions: What is in a position report?
  - id: AIM 5-3-3
    title: Reports to make unasked
    summary: Lists what to report under IFR without being asked, such as leaving an altitude, a missed approach, entering or leaving a hold, lost equipment, and being unable to climb or descend 500 feet per minute.
    terms: MARVELOUS VFR C500, mandatory IFR reports
    paragraphs:
      - at: (a)
        questions: Which reports are required under IFR?
      - at: (a)(1)
        questions: Do I report leaving an altitude?
      - at: (a)(2)
        questions: What extra reports apply without radar?
  - id: AIM 5-3-4
    title: Airways and routes
    summary: Describes VOR airways, jet routes and RNAV routes, and how they are numbered and flown.
    paragraphs:
      - at: (a)(1)
        terms: Victor airway
        questions: What is a Victor airway? How high do airways go?
      - at: (a)(2)
        terms: jet route
      - at: (a)(3)
        terms: T-route, Q-route
        questions: What is a T-route?
  - id: AIM 5-3-6
    title: Changeover points
    summary: Change to the next navaid at the charted changeover point, or else midway or where the airway bends.
    terms: COP
    questions: When do I switch to the next VOR? What is a changeover point? What if no changeover point is charted?
  - id: AIM 5-3-8
    title: Holding
    summary: A standard hold has right turns and a 1 minute inbound leg at or below 14,000 feet MSL, entered direct, parallel or teardrop. The usual speed limits are 200 knots through 6,000 feet, 230 through 14,000 and 265 above.
    terms: holding pattern, EFC, racetrack
    paragraphs:
      - at: (j)(2)
        terms: holding speeds
        questions: What are the maximum holding speeds?
      - at: (j)(3)
        terms: hold entry
        questions: How do I enter a hold?
      - at: (j)(3)(a)
        terms: parallel
      - at: (j)(3)(b)
        terms: teardrop
      - at: (j)(4)
        questions: How long is a holding leg?
      - at: (j)(4)(b)
        questions: When do I start timing outbound?
      - at: (j)(8)
        questions: How do I correct for wind in a hold?
  - id: AIM 5-4-1
    title: Arrival procedures
    summary: 'A STAR is a published route from the en route structure to the terminal area. Being cleared along one is no clearance to descend: keep your assigned altitude until told to descend or to "descend via". Its published speeds apply either way.'
    terms: STAR
    questions: What is a STAR?
    paragraphs:
      - at: (a)(2)
        terms: descend via
        questions: What does descend via mean?
      - at: (c)
        questions: Can I decline a STAR?
  - id: AIM 5-4-5
    title: Approach charts
    summary: Explains how approach charts are named and read, including altitudes, safe altitudes, terminal arrival areas, descent points and RNAV minimums.
    terms: approach plate
    questions: How do I read an approach plate?
    paragraphs:
      - at: (b)
        terms: stepdown fix
      - at: (c)
        terms: MSA
        questions: What does the MSA guarantee?
      - at: (d)
        terms: TAA
        questions: What is a terminal arrival area?
      - at: (h)
        terms: VDP, visual descent point
        questions: What is a VDP?
      - at: (m)(1)
        questions: What do the RNAV minimums lines mean?
      - at: (m)(1)(b)
        terms: LPV
      - at: (m)(1)(e)
        terms: LNAV
  - id: AIM 5-4-6
    title: Approach clearance
    summary: When cleared for an approach, keep your last assigned altitude until established on a published segment, unless given another. Fly a charted course reversal unless you are vectored to final, cleared straight in or on a NoPT route.
    terms: cleared for the approach
    questions: Where do I begin the approach?
    paragraphs:
      - at: (e)
        questions: What does cleared approach allow?
      - at: (h)
        terms: established
        questions: When can I descend after an approach clearance?
  - id: AIM 5-4-7
    title: Approach categories
    summary: Your approach category follows from your reference landing speed, and Category A is below 91 knots. Fly faster than your category's range and you use the higher category's minimums.
    terms: approach speed category
    paragraphs:
      - at: (a)
        questions: What is my approach category? Can I use a lower category?
      - at: (b)
        questions: Which minimums apply if I fly faster?
      - at: (e)
        terms: Category A, Category B
  - id: AIM 5-4-9
    title: Procedure turns
    summary: Fly a charted course reversal unless you are on a NoPT route, vectored to final, on a timed approach or cleared straight in. Stay within the charted distance and at or below 200 knots.
    terms: course reversal
    paragraphs:
      - at: (a)
        terms: NoPT, SHARPTT
        questions: When is a procedure turn required? When can I skip the procedure turn?
      - at: (a)(5)
        terms: HILPT, hold in lieu
        questions: What is a hold in lieu of a procedure turn?
  - id: AIM 5-4-11
    title: Radar approaches
    summary: A controller talks you down, with course and glidepath on a precision approach or course alone on a surveillance approach. On a no-gyro approach, turn at standard rate, and at half of that when told to after the turn onto final.
    terms: GCA
    paragraphs:
      - at: (c)(1)
        terms: PAR
        questions: What is a PAR approach?
      - at: (c)(2)
        terms: ASR
        questions: What is an ASR approach?
      - at: (c)(3)
        terms: no-gyro
        questions: How does a no-gyro approach work?
  - id: AIM 5-4-19
    title: Side-step
    summary: When cleared to, you fly the approach to one runway and land on a close parallel, moving over as soon as it is in sight. Step-down altitudes still apply, and the side-step has its own minimum descent altitude, even from an ILS.
    terms: sidestep
    questions: What is a side-step maneuver? When do I begin the side-step? Which minimums apply to a side-step?
  - id: AIM 5-4-20
    title: Landing and circling minimums
    summary: Explains straight-in and circling minimums. Circling, stay inside the protected area, obey charted restrictions, and keep at or above circling altitude until you can descend to the runway at a normal rate with normal maneuvers.
    questions: Why does an approach have only circling minimums?
    paragraphs:
      - at: (a)
        terms: RVR conversion
      - at: (b)(1)
        terms: circling radius
        questions: How big is the circling area?
      - at: (f)
        terms: circle to land, circling approach
        questions: How do I fly a circling approach?
  - id: AIM 5-4-21
    title: Missed approach
    summary: If you go missed early, you may climb but should not turn before the missed approach point. If you lose sight while circling, begin a climbing turn toward the landing runway and continue it onto the missed approach course. Obstacle clearance assumes at least 200 feet per nautical mile, begun no later than that point and no lower than minimums.
    terms: going missed, MAP
    questions: How do I fly a missed approach?
    paragraphs:
      - at: (b)
        terms: go missed early
        questions: Can I turn before the missed approach point?
      - at: (c)
        questions: What if I lose the runway while circling?
  - id: AIM 5-4-23
    title: Visual approach
    summary: This IFR clearance needs the airport or the aircraft ahead in sight, a ceiling of at least 1,000 feet and 3 miles of visibility. Stay clear of clouds; it has no missed approach segment.
    terms: cleared for the visual
    paragraphs:
      - at: (a)
        questions: What weather does a visual approach need? Am I still IFR on a visual?
      - at: (f)
        questions: What if I go around from a visual?
  - id: AIM 5-4-25
    title: Contact approach
    summary: Only the pilot may ask for a contact approach. It needs an airport with an instrument approach, 1 statute mile of reported ground visibility, and flight clear of clouds with 1 mile of flight visibility.
    terms: contact versus visual
    questions: What is a contact approach? Can ATC assign a contact approach? How does it differ from a visual approach?
  - id: AIM 5-5-8
    title: See and avoid
    summary: When the weather allows, the pilot must see and avoid traffic, terrain and obstacles, whatever the flight plan or radar service.
    terms: collision avoidance responsibility
    questions: Who is responsible for seeing traffic? Must I look outside under IFR? Does radar service relieve me of looking?
  - id: AIM 5-5-15
    title: Minimum fuel
    summary: '"Minimum fuel" tells ATC that you can accept no undue delay. It is not an emergency and gives no priority; if you need priority, declare an emergency and give your fuel in minutes.'
    terms: low fuel, fuel emergency, low on gas
    questions: What does minimum fuel mean? Does minimum fuel give me priority? When do I declare a fuel emergency?
  - id: AIM 5-6-4
    title: ADIZ
    summary: Flying into, within or across an air defense identification zone generally takes a flight plan, a two-way radio and an altitude-reporting transponder.
    terms: DVFR, border crossing, air defense zone
    questions: What do I need to cross the ADIZ? What is a DVFR flight plan? How closely must I keep my ADIZ estimate?
  - id: AIM 5-6-13
    title: Being intercepted
    summary: Follow the interceptor's signals, call on 121.5, and squawk 7700 unless ATC says otherwise.
    terms: intercept
    paragraphs:
      - at: (b)
        terms: fighter jet
        questions: How will a fighter approach me?
      - at: (d)
        questions: What do I do if I am intercepted?
      - at: (d)(2)
        terms: guard
        questions: What frequency do I use when intercepted?
  - id: AIM 5-6-14
    title: Interception signals
    summary: Tabulates the signals between an intercepting and an intercepted aircraft, and the replies.
    terms: rocking wings, follow me
    questions: What does it mean when a fighter rocks its wings? How do I answer an interceptor? How do I signal that I cannot comply?
  - id: AIM 5-6-16
    title: Visual warning system
    summary: Alternating red and green lights aimed at you near Washington mean that ATC has not identified you. Call ATC, or 121.5, at once, and if not in contact turn directly away from the center of the DC SFRA.
    terms: VWS, red green laser, SFRA laser
    questions: What do red and green lights near Washington mean? What do I do if the warning system lights me? Is the warning laser harmful?
  - id: AIM 6-1-1
    title: Authority in an emergency
    summary: In an emergency needing immediate action, the pilot in command may depart from the rules as far as it requires. After departing from a clearance, tell ATC as soon as possible and get an amended one.
    terms: emergency authority
    questions: What may I do in an emergency? Must I tell ATC that I deviated? Who is in charge in an emergency?
  - id: AIM 6-1-2
    title: Ask for help early
    summary: Doubt about your position, fuel, weather or anything else affecting safety is already an urgency condition. Ask for help at once.
    terms: declare an emergency, distress versus urgency
    questions: When should I declare an emergency? Is being lost an emergency? How do distress and urgency differ?
  - id: AIM 6-2-1
    title: Radar help in difficulty
    summary: ATC can guide a VFR pilot in trouble, but may not know that a heading leads into cloud. Without an instrument rating, choose any course that stays VFR; if there is none, say that you are not rated and declare distress. If rated, current and equipped, ask for an IFR clearance.
    terms: VFR into IMC, inadvertent IMC, lost, stuck on top
    questions: What if I fly into clouds under VFR? Can ATC help if I am lost? What do I tell ATC when trapped by weather?
  - id: AIM 6-2-2
    title: Emergency squawk
    summary: In distress or urgency, if you cannot reach ATC at once, squawk 7700 and then make contact.
    terms: emergency code, emergency transponder code
    questions: What do I squawk in an emergency? What does 7700 mean? Will ATC always see my emergency code?
  - id: AIM 6-2-4
    title: ELTs
    summary: ELTs transmit on 121.5, 243.0 or 406 MHz. Test an analog one only in the first 5 minutes after the hour, for no more than three sweeps, and a digital one as its maker directs.
    paragraphs:
      - at: (a)
        terms: 406 beacon
        questions: What frequency does an ELT use?
      - at: (b)
        terms: ELT test
        questions: When can I test an ELT?
      - at: (c)
        terms: false alarm
        questions: What if my ELT goes off by accident?
      - at: (d)
        questions: What do I do if I hear an ELT?
  - id: AIM 6-2-6
    title: Search and rescue
    summary: Explains how a search begins, why a flight plan speeds it, and the signals that survivors can use.
    terms: SAR
    questions: How does search and rescue work?
    paragraphs:
      - at: (f)
        terms: overdue aircraft
      - at: (h)
        terms: survival
      - at: (i)
        terms: ground-to-air signals
        questions: How do I signal from the ground?
      - at: (j)
        questions: What do I do if I see a crash site?
  - id: AIM 6-3-1
    title: Mayday and pan-pan
    summary: Say MAYDAY for distress or PAN-PAN for urgency, preferably three times, on the frequency in use or on 121.5.
    paragraphs:
      - at: (a)
        questions: Whom do I call in an emergency?
      - at: (c)
        terms: pan pan
        questions: How do mayday and pan-pan differ?
      - at: (h)
        terms: guard, emergency frequency
        questions: What is the emergency frequency?
  - id: AIM 6-3-2
    title: Getting help
    summary: Climb if you can, keep your assigned code or squawk 7700 if out of contact, and say who and where you are, what is wrong, what you intend, your fuel and the people aboard.
    terms: five Cs, lost procedures
    paragraphs:
      - at: (a)
        questions: How do I get help in an emergency?
      - at: (a)(3)
        terms: mayday call, souls on board
        questions: What do I say in a mayday call?
      - at: (c)
        questions: What do I do before a forced landing?
  - id: AIM 6-3-3
    title: Ditching
    summary: Explains how to choose a heading from swell and wind, and how to touch down on water. Avoid the face of a swell.
    terms: water landing, swells
    questions: How do I ditch an airplane?
    paragraphs:
      - at: (c)
        questions: Do I land along or across the swells?
      - at: (d)
        questions: How do I judge wind over water?
  - id: AIM 6-3-4
    title: Hijacking
    summary: Squawk 7500 to report unlawful interference.
    terms: hijack code, air piracy
    questions: What is the hijack squawk? What does 7500 mean? How does ATC answer a hijack code?
  - id: AIM 6-4-1
    title: Radio failure
    summary: "For a flight under IFR: if you are in VFR conditions or reach them later, stay VFR and land as soon as practicable, which does not mean as soon as possible. In IFR conditions, follow the rule's order for route, altitude and leaving the clearance limit."
    terms: lost comms, NORDO
    questions: What do I do when my radio fails?
    paragraphs:
      - at: (c)(3)(a)
        terms: AVEF
      - at: (c)(3)(b)
        questions: Which altitude do I fly with lost comms?
      - at: (c)(3)(c)
        questions: When do I start the approach with no radio?
  - id: AIM 6-4-2
    title: Radio failure squawk
    summary: Squawk 7600 when you lose two-way radio.
    terms: lost comms code, NORDO squawk
    questions: What do I squawk for radio failure? What does 7600 mean? Will ATC see my code outside radar coverage?
  - id: AIM 6-4-3
    title: Regaining contact
    summary: Try the previous frequency, Flight Service or 121.5, and listen on navaid voice channels.
    terms: lost the frequency, no answer
    questions: What if ATC does not answer? How do I get back in contact? Can I use guard after losing contact?
