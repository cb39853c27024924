title: Lazy eight
phase: maneuvers
placements: { commercial: 2, cfi: 1 }
keywords: [lazy 8, lazy eights, commercial maneuvers, coordination]
objective: Fly two opposite 180° turns, each a climb and a descent, with pitch, bank and speed changing all the time.
setup:
  - No lower than 1,500 ft AGL, with clearing turns and the pre-maneuver check done.
  - Distant landmarks at 45°, 90° and 135° from the entry heading.
steps:
  - id: entry
    text: Trim level with flaps up at {Vmaneuver}, at or below Va for today's weight. Note the altitude, and leave power and trim alone from here on.
  - id: start
    text: Raise the nose slowly while rolling very slowly toward the 45° landmark.
    why: The rate of turn grows as the speed falls, so a quick roll reaches 45° before the nose is up.
  - id: at-45
    text: At 45° of turn, have the highest pitch and about 15° of bank.
  - id: at-90
    text: At 90°, have about 30° of bank, the greatest altitude and the lowest speed, 5 to 10 knots above the stall. Let the nose slice down through the horizon at the landmark.
  - id: at-135
    text: At 135°, have the lowest pitch, with the bank back to about 15°.
  - id: at-180
    text: At 180°, arrive wings level at the entry altitude and speed.
  - id: reverse
    text: Without pausing, begin the same turn the other way. Keep the ball centered throughout.
    why: Slow at the top of a right turn, you need right rudder and may need left aileron to stop overbanking. The controls are crossed, yet the flight is coordinated.
  - id: adjust
    text: If each loop ends high at the entry speed, use less power next time; if low, use more. Finish in level flight and set {cruisePower}.
tolerances:
  commercial:
    - About 30° of bank at the steepest point, with pitch, roll rate and airspeed always changing.
    - "At each 180° point: entry altitude ±100 ft, entry airspeed ±10 knots and heading ±10°."
  cfi:
    - About 30° of bank at the steepest point, with pitch, roll rate and airspeed always changing.
    - "At each 180° point: entry altitude ±100 ft, entry airspeed ±10 knots and heading ±10°."
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Rolling too fast at the start.
  - Reaching the highest pitch at 90° instead of 45°.
  - Diving through the second half and ending fast.
  - Watching the instruments instead of the landmarks.
acs: [CA.V.D, AI.IX.D]
handbooks:
  - { book: AFH, section: Lazy Eight, page: 10-6 }
pictures:
  - afh-3c-10-4-lazy-eight.jpg
questions:
  - id: highest-pitch
    step: at-45
    prompt: Where in a lazy eight is the nose highest?
    answer: At 45° of turn
    wrong:
      - At 90° of turn
      - At 135° of turn
      - At 180° of turn
  - id: ninety
    step: at-90
    prompt: What are the bank, pitch, altitude and speed at the 90° point of a lazy eight?
    answer: About 30° of bank, nose passing through the horizon, greatest altitude, lowest speed
  - id: bank-135
    step: at-135
    prompt: About how much bank should you have at the 135° point of a lazy eight?
    answer: 15°
    typed: true
  - id: entry-speed
    step: entry
    prompt: At what speed does the school enter a lazy eight in this airplane?
    answer: "{Vmaneuver}"
    typed: true
  - id: ends-high
    step: adjust
    prompt: Each half of your lazy eight ends on speed but 150 ft high. What do you change?
    answer: Enter with less power
    wrong:
      - Enter with more power
      - Use a steeper bank at the top
      - Trim nose-down at the 90° point
  - id: slow-roll
    step: start
    prompt: Why must the roll into a lazy eight be so slow?
    answer: The turn quickens as speed falls
    wrong:
      - The ailerons are too heavy at entry speed
      - The turn slows down as the nose rises
      - A quick roll would exceed the load limit
