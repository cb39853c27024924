title: "Hood work: straight-and-level and turns to headings"
phase: maneuvers
placements: { private: 2, cfi: 1 }
keywords: [foggles, basic instrument, simulated instrument]
objective: Hold altitude and heading, and turn to a heading, by the instruments alone.
setup:
  - With an instructor or safety pilot looking out, put on the view-limiting device in level, trimmed flight.
steps:
  - id: set
    text: Set {cruisePower}, put the level attitude on the attitude indicator and trim.
  - id: scan
    text: "Look from the attitude indicator to one other instrument and back: altimeter, heading, airspeed, turn rate."
  - id: correct
    text: For an altitude error under 100 ft, change pitch by about half the thickness of the miniature airplane's wing. For more, use a whole thickness and adjust power. Believe the instruments over your senses.
  - id: enter
    text: To turn, roll in on the attitude indicator, add a little back pressure and confirm a standard rate, 3° a second, on the turn indicator. Keep the ball centered.
    why: "The bank needed is about 15 percent of true airspeed: 15° at 100 knots."
  - id: small
    text: For a small heading change, bank no more degrees than you have to turn.
  - id: rollout
    text: Start the roll-out half the bank angle before the new heading, and relax the back pressure.
tolerances:
  private:
    - "Straight and level: altitude ±200 ft, heading ±20°, airspeed ±10 knots."
    - "Turns: standard rate, altitude ±200 ft, roll-out ±10°, airspeed ±10 knots."
  cfi:
    - "Straight and level: altitude ±100 ft, heading ±10°, airspeed ±10 knots."
    - "Turns: standard rate, altitude ±100 ft, roll-out ±10°, airspeed ±10 knots."
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Staring at one instrument.
  - Gripping the control wheel.
  - Chasing the vertical speed.
acs: [PA.VIII.A, PA.VIII.D, AI.XI.A, AI.XI.D]
handbooks:
  - { book: IFH, section: Straight-and-Level Flight, page: 7-2 }
  - { book: IFH, section: Turns to Predetermined Headings, page: 7-20 }
rules: [14 CFR 91.109(c), 14 CFR 61.109(a)(3)]
questions:
  - id: set
    step: set
    prompt: What power do you set for level cruise under the hood?
    answer: "{cruisePower}"
  - id: enter
    step: enter
    prompt: How many degrees a second is a standard-rate turn?
    answer: 3°
    typed: true
  - id: rollout
    step: rollout
    prompt: You are turning right to 090° with 16° of bank. On what heading do you start the roll-out?
    answer: 082°
    wrong:
      - 074°
      - 090°
      - 098°
  - id: scan
    step: scan
    prompt: To which instrument does your scan keep returning?
    answer: The attitude indicator
    wrong:
      - The vertical speed indicator
      - The airspeed indicator
