title: "Hood work: constant-airspeed climbs and descents"
phase: maneuvers
placements: { private: 2, cfi: 1 }
keywords: [foggles, basic instrument, simulated instrument]
objective: Climb and descend at a set speed and level off, by the instruments alone.
setup:
  - With an instructor or safety pilot looking out, put on the view-limiting device in level, trimmed flight.
steps:
  - id: climb
    text:
      - when: { prop: constant-speed }
        text: Enrich the mixture, raise the nose to the climb attitude and set {climbPower}, propeller first and then throttle, with right rudder.
      - text: Enrich the mixture, raise the nose to the climb attitude and set {climbPower}, with right rudder.
  - id: speed
    text: Let the speed settle at {Vy}, adjust pitch in small steps and trim.
    why: At fixed power, the airspeed tells you whether the pitch is right.
  - id: top
    text: "Lead the level-off by 10 percent of the vertical speed: 70 ft at 700 ft/min. Lower the nose to level, let the speed build, then set {cruisePower} and trim."
  - id: descend
    text:
      - when: { carbHeat: routine }
        text: To descend, apply carburetor heat and set {abeamPower}. Hold altitude until the speed is {Vdownwind}, then lower the nose to keep it.
      - text: To descend, set {abeamPower}. Hold altitude until the speed is {Vdownwind}, then lower the nose to keep it.
  - id: turning
    text: To turn while climbing or descending, use no more than standard rate and keep the same airspeed. Watch both targets, since the heading and the altitude seldom arrive together.
  - id: bottom
    text:
      - when: { carbHeat: routine }
        text: About 100 ft above the altitude, restore cruise power and turn carburetor heat off. Level the nose and trim.
      - text: About 100 ft above the altitude, restore cruise power. Level the nose and trim.
tolerances:
  private:
    - Level off within ±200 ft, with heading ±20° and airspeed ±10 knots.
  cfi:
    - Level off within ±100 ft, with heading ±10° and airspeed ±10 knots.
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Chasing the airspeed.
  - Drifting left in the climb.
  - Flying through the altitude.
acs: [PA.VIII.B, PA.VIII.C, AI.XI.B, AI.XI.C]
handbooks:
  - { book: IFH, section: Straight Climbs and Descents, page: 7-14 }
rules: [14 CFR 91.109(c)]
questions:
  - id: speed
    step: speed
    prompt: At what speed do you climb under the hood?
    answer: "{Vy}"
    typed: true
  - id: climb
    step: climb
    prompt: What power do you set for a climb under the hood?
    answer: "{climbPower}"
  - id: top
    step: top
    prompt: Climbing at 500 ft/min, how far below the altitude do you start to level off?
    answer: 50 ft
    typed: true
  - id: descend
    step: descend
    prompt: At what speed does the school fly a constant-airspeed descent?
    answer: "{Vdownwind}"
    typed: true
