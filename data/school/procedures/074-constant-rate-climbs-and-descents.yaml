title: Constant-rate climbs and descents
phase: maneuvers
placements: { instrument: 1 }
keywords: [vertical s, 500 fpm, rate climb]
objective: Hold a vertical speed and an airspeed together.
setup:
  - With an instructor or safety pilot looking out, put on the view-limiting device in level, trimmed flight.
steps:
  - id: start
    text: Fly level at {Vinstrument} with about {instrumentLevelPower}.
  - id: climb
    text: To climb, enrich the mixture, then add power and raise the nose together for 500 ft/min, with right rudder.
  - id: hold
    text: Once settled, hold the rate with pitch and the speed with power. If full throttle cannot give both, keep the speed.
    why: The vertical speed lags, so make a small change and wait.
  - id: descend
    text: To descend, set about {instrumentDescentPower} and let the nose down for 500 ft/min at {Vinstrument}.
  - id: clock
    text: "Check against the clock: 125 ft every 15 seconds."
  - id: level
    text: Lead the level-off by 50 ft, restore {instrumentLevelPower} and trim.
  - id: report
    text: Under IFR, tell ATC if you cannot climb or descend at 500 ft/min.
tolerances:
  instrument:
    - Altitude ±100 ft, heading ±10°, airspeed ±10 knots and bank ±5°.
errors:
  - Chasing the vertical speed.
  - Letting the speed decay to hold a rate.
  - Losing the heading as power changes.
acs: [IR.IV.A]
handbooks:
  - { book: IFH, section: Constant Rate Climbs, page: 7-47 }
  - { book: IFH, section: Descents, page: 7-16 }
rules: [AIM 4-4-10, AIM 5-3-3]
questions:
  - id: descend
    step: descend
    prompt: What power starts a constant-rate descent of 500 ft/min?
    answer: "{instrumentDescentPower}"
    typed: true
  - id: level
    step: level
    prompt: What power do you restore on leveling from a constant-rate descent?
    answer: "{instrumentLevelPower}"
    typed: true
  - id: hold
    step: hold
    prompt: Settled in a constant-rate climb, what holds the rate?
    answer: Pitch
    wrong:
      - Power
      - Rudder trim
  - id: report
    step: report
    prompt: Under IFR, you must tell ATC if you cannot climb or descend at what rate?
    answer: 500 ft/min
    typed: true
