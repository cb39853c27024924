title: "Holding: entries, timing and wind"
phase: navigation
placements: { instrument: 2 }
keywords: [hold, holding pattern, racetrack, teardrop, parallel, direct entry, EFC, five Ts]
objective: Enter a hold from any direction, stay in its protected airspace and leave it on time.
setup:
  - "The clearance copied: fix, direction from it, course, turns, leg length and expect-further-clearance (EFC) time."
  - An estimate of the wind at your altitude.
steps:
  - id: draw
    text: Sketch the hold and your arrival. Turns are to the right unless the chart or ATC says left. Ask for an EFC time if none was given.
    why: The EFC time tells you when to leave if the radio fails.
  - id: slow
    text: Within 3 minutes of the fix, slow to {Vinstrument} with about {instrumentLevelPower}, and lean.
    why: The limits are 200 knots indicated through 6,000 ft MSL, 230 through 14,000 ft and 265 above. Flying slowly saves fuel.
  - id: choose
    text: "Choose the entry from your heading at the fix. Draw a line through the fix at 70° to the inbound course on the holding side: it and the course mark a 180° direct sector, a 110° parallel sector and a 70° teardrop sector."
    why: With right turns, fly a teardrop if the outbound heading lies up to 70° right of your heading, a parallel if up to 110° left, and otherwise a direct entry. With left turns, swap the sides.
  - id: gps
    text: With GPS, check that sequencing is suspended at the fix, by the hold in the flight plan or by OBS mode, and that the inbound course is set.
  - id: direct
    text: For a direct entry, cross the fix and turn in the hold's direction to the outbound heading.
  - id: teardrop
    text: For a teardrop entry, cross the fix, fly 30° off the outbound heading into the holding side for 1 minute, then turn in the hold's direction to join the inbound course.
  - id: parallel
    text: For a parallel entry, cross the fix, fly the outbound heading on the non-holding side for 1 minute, then turn through more than 180° toward the holding side, back to the fix or the inbound course.
  - id: report
    text: "At the fix, turn, time, twist the inbound course, check the throttle and talk: report your time and altitude. Make all turns at standard rate."
  - id: timing
    text: Start outbound timing abeam the fix or when the turn ends, whichever is later. Adjust the outbound leg to make the inbound leg 1 minute at or below 14,000 ft MSL, or 1½ minutes above. With a distance leg, turn inbound at the distance.
  - id: wind
    text: Find the drift correction that holds the inbound course. Outbound, use three times as much, also into the wind.
    why: You cannot correct in the two turns, so the outbound leg makes up for both.
  - id: leave
    text: Check your fuel against the EFC time. When cleared onward, report leaving the hold.
tolerances:
  instrument:
    - Altitude ±100 ft, airspeed ±10 knots and headings ±10°.
    - Track the course within ¾-scale deflection, and correct for wind to cross the fix on time.
errors:
  - Taking the holding radial for the inbound course when holding toward a VOR.
  - Forgetting to start the timer.
  - Correcting downwind on the outbound leg.
  - Letting the GPS sequence past the fix.
acs: [IR.III.B]
handbooks:
  - { book: IFH, section: Holding Procedures, page: 10-10 }
  - { book: IFH, section: Standard Entry Procedures, page: 10-11 }
  - { book: IFH, section: Time Factors, page: 10-12 }
rules: [AIM 5-3-8, AIM 5-3-3]
pictures:
  - ifh-15b-10-6-holding-pattern-entry-procedures.jpg
  - ifh-15b-10-4-standard-holding-pattern-no-wind.jpg
  - ifh-15b-10-5-drift-correction-in-holding-pattern.jpg
questions:
  - id: power
    step: slow
    prompt: About what power holds level flight at the school's holding speed?
    answer: "{instrumentLevelPower}"
    typed: true
  - id: triple
    step: wind
    prompt: In a hold, 6° of correction keeps you on the inbound course. How much do you use outbound?
    answer: 18°
    typed: true
  - id: start-timer
    step: timing
    prompt: When do you start timing the outbound leg of a hold?
    answer: Abeam the fix or wings level, whichever is later
    wrong:
      - Abeam the fix or wings level, whichever comes first
      - Over the fix, as you begin the turn to the outbound heading
      - Halfway through the turn to the outbound heading
  - id: teardrop-heading
    step: teardrop
    prompt: A hold has an inbound course of 360° and right turns. In calm air, what heading do you fly from the fix for a teardrop entry?
    answer: 150°
    typed: true
  - id: why-efc
    step: draw
    prompt: Why must a holding clearance include an expect-further-clearance time?
    answer: It says when to leave if the radio fails
    wrong:
      - It sets the length of each outbound leg
      - It is the time at which your flight plan expires
      - It authorizes a descent to the next altitude
  - id: short-inbound
    step: timing
    prompt: Holding at 4,000 ft, your inbound leg took 45 seconds. What do you change?
    answer: Lengthen the outbound leg
    wrong:
      - Shorten the outbound leg
      - Make both turns at half standard rate
      - Fly 15 seconds past the fix before turning
