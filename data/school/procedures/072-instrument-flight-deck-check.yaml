title: Instrument flight deck check and VOR check
phase: ground
placements: { instrument: 1 }
keywords: [taxi check, vot, instrument cockpit check]
objective: Prove each instrument and radio before you depend on it in cloud.
setup:
  - Confirm the altimeter, static system and transponder checks within 24 calendar months, and current databases.
  - Feel that pitot heat works during the walk-around.
steps:
  - id: static
    text:
      - when: { panel: glass }
        text: "Set the primary and standby altimeters: each should read within 75 ft of field elevation. Check that no airspeed or vertical speed shows."
      - text: "Set the altimeter: it should read within 75 ft of field elevation. Check that the airspeed reads zero, and note where the vertical speed rests."
  - id: attitude
    text:
      - when: { panel: vacuum }
        text: Check suction in the green and the attitude indicator erect within 5 minutes. Set the heading indicator to the compass.
      - text: Check that both displays show no red X, and that the standby instruments agree with them.
  - id: compass
    text: Check that the compass is full of fluid and shows a known heading, and that the alternator is charging.
  - id: taxi
    text: In taxi turns, the turn indicator shows the turn, the ball goes to the outside, headings follow and the attitude shows no more than 5° of bank.
  - id: vor
    text: To use VOR under IFR, confirm a check within 30 days. On a VOT, the needle centers on 360° FROM or 180° TO.
  - id: limits
    text: Accept ±4° on a VOT or ground checkpoint, ±6° in the air, or 4° between two receivers.
  - id: log
    text: Record the date, place and bearing error, and sign.
  - id: gps
    text: Check the GPS's self-test, its database dates and that it shows your true position.
  - id: set
    text: Check the clock, then set radios, course, altitude and transponder for the departure.
tolerances:
  instrument:
    - Check the instruments and avionics, and decide whether the airplane is fit for instrument flight.
errors:
  - Taxiing head-down.
  - Naming instruments without reading them.
  - Leaving the VOR check unlogged.
acs: [IR.II.C]
handbooks:
  - { book: IFH, section: Systems Preflight Procedures, page: 5-36 }
  - { book: IFH, section: VOR Receiver Accuracy Check, page: 9-16 }
rules: [14 CFR 91.171, 14 CFR 91.411, AIM 1-1-4, 14 CFR 91.413]
questions:
  - id: static
    step: static
    prompt: How far from field elevation may the altimeter read before an IFR flight?
    answer: 75 ft
    typed: true
  - id: vor
    step: vor
    prompt: Within how many days must a VOR have been checked for IFR use?
    answer: 30 days
    typed: true
  - id: limits
    step: limits
    prompt: What error is allowed in a VOT check?
    answer: ±4°
    wrong:
      - ±2°
      - ±6°
      - ±10°
  - id: attitude
    step: attitude
    prompt: How do you check this airplane's attitude source after start?
    answer:
      - when: { panel: vacuum }
        text: Suction in the green, indicator erect within 5 minutes
      - text: No red X, and the standby instruments agree
  - id: taxi
    step: taxi
    prompt: In a left taxi turn, where does the ball go?
    answer: To the right
    wrong:
      - To the left
      - It stays centered
