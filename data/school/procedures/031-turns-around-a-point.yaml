title: Turns around a point
phase: maneuvers
placements: { private: 1, cfi: 1 }
keywords: [ground reference, TAP, circle a point, constant radius, wind drift]
objective: Fly circles of constant radius around a point on the ground, at a constant altitude.
setup:
  - Pre-maneuver check and clearing turns complete, away from people, livestock and towers, with a landing field in reach.
  - Find the wind from smoke, water or your drift.
steps:
  - id: setup
    text: Choose a small, distinct point such as a road junction. Trim at {Vmaneuver}, 600 to 1,000 ft AGL.
  - id: entry
    text: Enter downwind, about a quarter mile to the side of the point. Pick out four marks at that distance to fly over.
    why: Entering downwind shows the steepest bank first, so you know that the radius will work.
  - id: steepest
    text: Abeam the point, roll into the steepest bank, no more than 45°.
  - id: downwind-side
    text: Shallow the bank as you turn toward the wind. On the downwind side, crab with the nose inside the circle.
  - id: upwind
    text: Heading straight into the wind, use the shallowest bank.
    why: Groundspeed is lowest, so the radius needs the slowest turn.
  - id: upwind-side
    text: Steepen the bank again as you come around. On the upwind side, crab with the nose outside the circle.
  - id: exit
    text: Fly at least two circles, to the left or right as assigned, looking for traffic and checking altitude. Leave on the entry heading and climb at {Vy}.
tolerances:
  private:
    - Enter at 600 to 1,000 ft AGL, and hold altitude within ±100 ft and airspeed within ±10 knots.
  cfi:
    - Enter at 600 to 1,000 ft AGL, and hold altitude within ±100 ft and airspeed within ±10 knots.
errors:
  - Holding the wingtip on the point, as in a pylon turn.
  - Using one bank all the way around and drifting downwind.
  - Entering so close that 45° is not enough.
acs: [PA.V.B, AI.IX.E]
handbooks:
  - { book: AFH, section: Turns Around a Point, page: 7-7 }
rules: [14 CFR 91.119]
pictures:
  - afh-3c-7-5-turns-around-a-point.jpg
questions:
  - id: speed
    step: setup
    prompt: At what speed do you fly turns around a point?
    answer: "{Vmaneuver}"
    typed: true
  - id: entry
    step: entry
    prompt: Why enter a turn around a point downwind?
    answer: The steepest bank comes first
    wrong:
      - Groundspeed is lowest there
      - Stall speed is lowest there
  - id: limit
    step: steepest
    prompt: What is the steepest bank to use in a turn around a point?
    answer: 45°
    typed: true
  - id: shallow
    step: upwind
    prompt: Where in a turn around a point is the bank shallowest?
    answer: Heading into the wind
    wrong:
      - Heading downwind
      - Crosswind, on the upwind side
  - id: exit
    step: exit
    prompt: At what speed do you climb away from turns around a point?
    answer: "{Vy}"
    typed: true
