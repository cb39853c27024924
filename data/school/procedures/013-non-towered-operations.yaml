title: Non-towered airport operations
phase: pattern
placements: { private: 1, commercial: 1, cfi: 1 }
keywords: [uncontrolled, untowered, CTAF, UNICOM, self announce, 45 entry, teardrop, midfield]
objective: Fit into the traffic at an airport without a tower by being predictable, being heard and looking out.
setup:
  - From the Chart Supplement, note the CTAF, pattern altitude, direction of turns and noise procedures.
  - Landing and anticollision lights on. Expect aircraft that have no radio.
steps:
  - id: inbound
    text: Copy the automated weather and listen on the CTAF. About 10 miles out, announce position, altitude and intentions, with the airport's name first and last.
    why: Several airports may share the frequency.
  - id: runway
    text: Choose the runway from the wind and the traffic. Make all turns left unless right traffic is published or shown.
  - id: entry
    text: Be level at pattern altitude and {Vdownwind} before you join, and enter at 45° to the downwind, abeam midfield.
    why: A descending entry hides the traffic beneath you.
  - id: crossing
    text: From the far side, cross midfield at least 500 ft above pattern altitude, go about 2 miles clear, descend, and then turn back to join on the 45. Turbine traffic may be at 1,500 ft AGL.
  - id: calls
    text: Announce downwind, base, final and clear of the runway.
  - id: checks
    text:
      - when: { gear: retractable }
        text: On downwind, complete the before-landing check, lower the gear below {VloDown} and confirm three green lights.
      - text: On downwind, complete the before-landing check.
  - id: yield
    text: Look along final before you turn base and final. Give way to an aircraft on final or landing. Of two approaching to land the lower has the right of way, but may not use that to cut in.
  - id: blind-spot
    text:
      - when: { wing: high }
        text: Lift the inside wing and look before each turn, since it hides the way you are turning once you bank.
      - text: Look below and to the outside before each turn, since the wing hides traffic beneath you and the raised wing hides the extended final.
  - id: depart
    text: To depart, announce before taxiing and before taking the runway, and look at both approaches. Leave straight out, or by a 45° turn toward the pattern side after reaching pattern altitude.
tolerances:
  private:
    - Hold pattern altitude within ±100 ft and airspeed within ±10 knots.
  commercial:
    - Hold pattern altitude within ±100 ft and airspeed within ±10 knots.
  cfi:
    - Hold pattern altitude within ±100 ft and airspeed within ±10 knots.
errors:
  - Taking a quiet frequency for an empty pattern.
  - Asking "any traffic please advise".
  - Flying a straight-in approach that disrupts the pattern.
acs: [PA.III.A, PA.III.B, CA.III.A, CA.III.B, AI.VI.B]
handbooks:
  - { book: AFH, section: Non-Towered Airports, page: 8-4 }
  - { book: AFH, section: Safety Considerations, page: 8-5 }
rules: [14 CFR 91.126(b), 14 CFR 91.113(g), AIM 4-1-9, AIM 4-3-3, AIM 4-3-4]
pictures:
  - phak-25-14-2_14-3-preferred-entry-crossing-midfield-altern.jpg
diagram: pattern
questions:
  - id: first-call
    step: inbound
    prompt: About how many miles from a non-towered airport do you first announce inbound?
    answer: 10 miles
    typed: true
  - id: speed
    step: entry
    prompt: At what speed do you join the downwind at a non-towered airport?
    answer: "{Vdownwind}"
    typed: true
  - id: crossing
    step: crossing
    prompt: You will cross midfield and descend clear to join on the 45. How high do you cross?
    answer: At least 500 ft above the pattern
    wrong:
      - About 200 ft above the pattern
      - Exactly at pattern altitude
  - id: blind
    step: blind-spot
    prompt: In the pattern, what does this airplane's wing hide from you?
    answer:
      - when: { wing: high }
        text: The direction of the turn, once you bank
      - text: Traffic beneath you, and the extended final while you bank
  - id: lower
    step: yield
    certificate: commercial
    prompt: Two airplanes approach to land at a non-towered airport. Which has the right of way?
    answer: The lower one
    wrong:
      - The faster one
      - The first to announce
