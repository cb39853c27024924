title: Climbs and level-off
phase: climb-cruise
placements: { private: 1, cfi: 1 }
keywords: [climb, Vx, Vy, best rate, best angle, cruise climb, level off, four fundamentals]
objective: Enter a climb at a chosen speed, hold it by attitude, and level off on a chosen altitude.
setup:
  - Trimmed in level flight, with a heading reference and a target altitude.
  - Look above and ahead, and check the airspace overhead.
steps:
  - id: choose
    text: "Choose the speed: Vx, {Vx}, for the most height over a distance; Vy, {Vy}, for the most height in a time; or {VcruiseClimb} en route."
    why: A cruise climb cools the engine better and lets you see ahead.
  - id: mixture
    text: Enrich the mixture before adding power. At high density altitude, lean as the handbook directs.
  - id: enter
    text:
      - when: { prop: constant-speed }
        text: Raise the nose to the climb attitude and set {climbPower}, propeller first and then throttle. To clear an obstacle, or for the handbook's best rate, use takeoff power instead.
      - text: Raise the nose to the climb attitude and apply {climbPower}.
  - id: rudder
    text: Add right rudder as the speed falls, to hold the heading with the wings level and the ball centered.
  - id: trim
    text: Let the speed settle, correct it with a small change of pitch, and trim.
  - id: turns
    text: Keep a climbing turn shallow, and lower the nose a little to hold the speed.
    why: Bank takes lift from the climb and raises the stall speed.
  - id: monitor
    text: Every 500 ft, lower the nose or turn gently to look ahead. If the oil temperature nears its limit, climb faster and enrich the mixture.
  - id: lead
    text: Begin the level-off early by 10% of the climb rate, or 50 ft at 500 ft/min, lowering the nose smoothly.
  - id: cruise
    text:
      - when: { prop: constant-speed }
        text: Let the airplane accelerate, then set {cruisePower}, throttle first and then propeller. Trim and lean.
      - text: Let the airplane accelerate, then set {cruisePower}. Trim and lean.
    why: Reducing power first leaves you slow and retrimming for minutes.
tolerances:
  private:
    - Enter, hold and leave a coordinated climb at a constant airspeed, in trim.
  cfi:
    - Enter, hold and level off from straight climbs and climbing turns while explaining them, and correct a learner's common errors.
errors:
  - Chasing the airspeed needle.
  - Holding the heading with right aileron instead of rudder.
  - Reducing power before reaching cruise speed.
acs: [AI.VIII.C]
handbooks:
  - { book: AFH, section: Climbs and Climbing Turns, page: 3-17 }
  - { book: AFH, section: Establishing a Climb, page: 3-19 }
pictures:
  - afh-3c-3-19-best-angle-of-climb-verses-best-rate-of.jpg
questions:
  - id: angle
    step: choose
    prompt: Which speed gains the most height over a given distance, with the airplane clean?
    answer: "{Vx}"
    wrong:
      - "{Vy}"
      - "{Vy+10}"
      - "{Vx-8}"
  - id: cruise-climb
    step: choose
    prompt: What is the school's cruise climb speed in this airplane?
    answer: "{VcruiseClimb}"
    typed: true
  - id: rudder
    step: rudder
    prompt: In a wings-level climb the nose drifts left and the ball is right. What is missing?
    answer: Right rudder
    wrong:
      - Right aileron
      - Nose-down trim
  - id: lead
    step: lead
    prompt: Climbing at 700 ft/min, how many feet early do you start to level off?
    answer: 70 ft
    typed: true
  - id: power
    step: cruise
    prompt: After leveling off and accelerating, what power do you set?
    answer: "{cruisePower}"
  - id: order
    step: cruise
    prompt: In what order do you level off from a climb?
    answer: Pitch, accelerate, power, trim
    wrong:
      - Power, pitch, trim, accelerate
      - Trim, power, accelerate, pitch
