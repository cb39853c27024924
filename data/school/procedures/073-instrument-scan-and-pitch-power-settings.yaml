title: Instrument scan and pitch-power settings
phase: maneuvers
placements: { instrument: 1 }
keywords: [cross-check, control and performance, by the numbers]
objective: Fly each phase by setting a known attitude and power, then confirming the result.
setup:
  - With an instructor or safety pilot looking out, put on the view-limiting device in level, trimmed flight.
steps:
  - id: method
    text: Set attitude and power, trim, cross-check the performance instruments, then adjust.
  - id: scan
    text:
      - when: { panel: vacuum }
        text: Scan out from the attitude indicator and back, and include the turn coordinator and suction gauge.
      - text: Scan out from the attitude display to the tapes and back, and include the standby instruments.
    why: An independent instrument in the scan is what shows up a failure.
  - id: primary
    text: In straight-and-level flight, judge pitch by the altimeter, bank by the heading and power by the airspeed. Make each correction on the attitude indicator.
  - id: climb
    text: Climb with {climbPower} at {VcruiseClimb}.
  - id: cruise
    text: Cruise level with {cruisePower}.
  - id: level
    text: For holding and approaches, fly level at {Vinstrument} with about {instrumentLevelPower}.
  - id: descend
    text: For 500 ft/min down at that speed, set about {instrumentDescentPower}.
  - id: turn
    text: Turn at standard rate, or with no more degrees of bank than you have to turn. Lead the roll-out by half the bank.
  - id: correct
    text: "Correct an altitude error at a vertical speed of twice the error: 200 ft/min for 100 ft. Write down the settings that this airplane really needs."
tolerances:
  instrument:
    - Altitude ±100 ft, heading ±10°, airspeed ±10 knots and bank ±5°.
errors:
  - Fixating on one instrument or leaving one out.
  - Chasing a needle instead of setting an attitude.
  - Flying out of trim.
acs: [IR.IV.A]
handbooks:
  - { book: IFH, section: Instrument Cross-Check, page: 6-10 }
  - { book: IFH, section: Common Cross-Check Errors, page: 6-11 }
rules: [14 CFR 91.109(c)]
questions:
  - id: level
    step: level
    prompt: What power holds level flight at the instrument approach speed?
    answer: "{instrumentLevelPower}"
    typed: true
  - id: descend
    step: descend
    prompt: What power gives 500 ft/min down at the instrument approach speed?
    answer: "{instrumentDescentPower}"
    typed: true
  - id: cruise
    step: cruise
    prompt: What power do you set for level cruise on instruments?
    answer: "{cruisePower}"
    typed: true
  - id: correct
    step: correct
    prompt: You are 150 ft low. At what rate do you climb back?
    answer: 300 ft/min
    typed: true
  - id: method
    step: method
    prompt: You have set an attitude and power. What comes next?
    answer: Trim
    wrong:
      - Adjust the power again
      - Correct on the vertical speed
