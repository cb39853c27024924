title: Intercepting and tracking courses
phase: navigation
placements: { instrument: 1 }
keywords: [radial, CDI, OBS, HSI, bracketing, needle, wind correction angle, airway]
objective: Join an assigned VOR or GPS course at a sensible angle, then find the heading that keeps you on it.
setup:
  - Level and trimmed, with the heading checked against the compass.
  - For IFR use, a VOR check within the preceding 30 days and a current GPS database.
steps:
  - id: identify
    text: Tune the VOR and identify it by its Morse code, or select the GPS waypoint and check its name, bearing and distance.
    why: A station under maintenance may transmit a signal with no identifier, or with the code TEST. Do not navigate by it.
  - id: source
    text:
      - when: { panel: glass }
        text: "Set the HSI to the source you mean to follow, and check the needle's color: green for VOR or localizer, magenta for GPS."
      - text: "Check which receiver drives the CDI: VLOC for a VOR or localizer, GPS for a GPS course."
    why: A needle on the wrong source looks just as believable as one on the right source.
  - id: course
    text: "Set the course you will fly: the radial itself when outbound, its reciprocal when inbound. Expect FROM outbound and TO inbound."
    why: Radials are named from the station. With the wrong end set, a conventional CDI senses in reverse.
  - id: intercept
    text: "Picture your position, then turn to cross the course from your side of it: about 30° when close, 45° for most intercepts, and never more than 90°."
  - id: lead
    text: Hold that heading until the needle moves, then lead the turn so that you roll out as it centers.
    why: The nearer the station, the faster the needle moves and the earlier you must turn.
  - id: bracket
    text: If the needle drifts, turn 20° toward it. When it centers, take out half, and keep halving the changes until one heading holds it still.
  - id: reference
    text: Bug that heading and fly it, correcting by 5° or less. With GPS, adjust until track matches desired track.
  - id: passage
    text: Close to a VOR, hold your heading through the needle's swings. Station passage is the first complete reversal from TO to FROM.
  - id: failure
    text: If a flag appears or the signal is lost, hold your heading, change to another source and tell ATC.
tolerances:
  instrument:
    - Altitude ±100 ft, airspeed ±10 knots and selected headings ±5°.
    - No more than ¾-scale deflection of the CDI.
errors:
  - Setting the radial instead of its reciprocal when inbound.
  - Turning until the needle moves instead of choosing a heading and waiting.
  - Returning to the course heading after each correction, so that the wind blows you off again.
  - Chasing the needle over the station.
acs: [IR.V.A]
handbooks:
  - { book: IFH, section: Function of VOR, page: 9-11 }
  - { book: IFH, section: VOR Operational Errors, page: 9-14 }
  - { book: IFH, section: IFR Flight Using GPS, page: 9-28 }
rules: [14 CFR 91.171, 14 CFR 91.181, 14 CFR 91.187, AIM 1-1-3]
pictures:
  - ifh-15b-9-11-vor-transmitter-ground-station.png
questions:
  - id: inbound-course
    step: course
    prompt: You are told to track inbound on the 070 radial of a VOR. What course do you set?
    answer: 250°
    typed: true
  - id: check-source
    step: source
    prompt: Before following a VOR course, how do you confirm that the needle shows the VOR and not the GPS?
    answer:
      - when: { panel: glass }
        text: The HSI is on the VOR source and its needle is green
      - text: The CDI source is set to VLOC
  - id: no-ident
    step: identify
    prompt: A VOR gives a steady needle but no Morse identifier. What do you do?
    answer: Use another source
    wrong:
      - Use it while the flag stays out of view
      - Use it for tracking but not for approaches
      - Use it within 25 NM of the station
  - id: halve
    step: bracket
    prompt: While tracking a radial you turned 20° toward a drifting needle, and it has now centered. What next?
    answer: Take out half of the correction
    wrong:
      - Turn back to the course heading
      - Hold the whole correction
      - Turn another 20° the same way
  - id: station-passage
    step: passage
    prompt: What marks station passage as you fly over a VOR?
    answer: The first complete TO-to-FROM reversal
    wrong:
      - The first full-scale swing of the course needle
      - The first flicker of the warning flag
      - The moment the needle centers again outbound
  - id: greatest-angle
    step: intercept
    prompt: What is the greatest angle at which you should intercept a VOR course?
    answer: 90°
    wrong:
      - 120°
      - 135°
      - 60°
