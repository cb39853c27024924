title: Standard-rate, timed and compass turns
phase: maneuvers
placements: { instrument: 1 }
keywords: [unos, ands, magnetic compass, partial panel]
objective: Turn to a heading without the heading indicator.
setup:
  - With an instructor or safety pilot looking out, put on the view-limiting device in level, trimmed flight.
  - Fly level at {Vinstrument} with about {instrumentLevelPower}.
steps:
  - id: rate
    text: Roll to a standard rate, about 14° of bank at this speed, and check that 30 seconds gives 90°.
  - id: timed
    text: For a timed turn, divide the heading change by 3 to get the seconds. Start the clock as you start to roll in, and start to roll out, at the same rate, when the time is up.
  - id: north
    text: "Turning to north by compass, roll out early, by about the latitude plus half the bank: some 45° in northern Virginia."
    why: In the northern hemisphere the compass lags the turn near north.
  - id: south
    text: "Turning to south, go past it by about the latitude minus half the bank: some 30° in northern Virginia."
    why: Near south the compass runs ahead of the turn.
  - id: east
    text: On east or west, lead by half the bank only. There, speeding up swings the compass toward north, and slowing toward south.
  - id: settle
    text: Read the compass only in steady, level flight, and trim off what remains with a short timed turn.
tolerances:
  instrument:
    - Altitude ±100 ft, heading ±10°, airspeed ±10 knots and bank ±5°.
errors:
  - Reading the compass while it swings.
  - Turning the wrong way, because the card reads backward.
  - Letting the turn rate wander.
acs: [IR.IV.A]
handbooks:
  - { book: IFH, section: Timed Turns, page: 7-21 }
  - { book: IFH, section: Compass Turns, page: 7-21 }
rules: [14 CFR 91.205(d)]
questions:
  - id: timed
    step: timed
    prompt: How long does a standard-rate turn of 120° take?
    answer: 40 seconds
    typed: true
  - id: north
    step: north
    prompt: Turning to north by the compass in Virginia, when do you roll out?
    answer: Before it shows north
    wrong:
      - As it shows north
      - After it has passed north
  - id: east
    step: east
    prompt: Heading east, you speed up. Which way does the compass swing?
    answer: Toward north
    wrong:
      - Toward south
      - It stays steady
  - id: south
    step: south
    prompt: What does the compass do as you turn through south?
    answer: It runs ahead of the turn
