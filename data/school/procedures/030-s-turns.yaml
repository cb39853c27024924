title: S-turns
phase: maneuvers
placements: { private: 1, cfi: 1 }
keywords: [ground reference, s turns across a road, sturns, wind drift]
objective: Fly equal half circles on each side of a straight line, changing the bank to cancel the wind.
setup:
  - Pre-maneuver check and clearing turns complete, away from people, livestock and towers, with a landing field in reach.
  - Find the wind from smoke, water or your drift.
steps:
  - id: setup
    text: Choose a long, straight road across the wind. Trim at {Vmaneuver}, 600 to 1,000 ft AGL.
  - id: entry
    text: Cross the road downwind, at right angles, with the wings level.
  - id: first
    text: Over the road, roll promptly to the steepest bank, no more than 45°.
    why: The tailwind gives the highest groundspeed, which needs the fastest turn.
  - id: shallow
    text: Shallow the bank steadily as you turn into the wind. Halfway around, the nose points in toward the road, into the wind.
  - id: cross
    text: Time the rollout so that the wings come level just as you cross the road, square to it.
  - id: second
    text: Roll straight into a shallow bank the other way, and steepen it as the wind comes behind you.
    why: Groundspeed is lowest here. Too much bank now makes this half circle too small.
  - id: exit
    text: Cross the road level again. Repeat, or leave and climb at {Vy}.
tolerances:
  private:
    - Enter at 600 to 1,000 ft AGL, and hold altitude within ±100 ft and airspeed within ±10 knots.
  cfi:
    - Enter at 600 to 1,000 ft AGL, and hold altitude within ±100 ft and airspeed within ±10 knots.
errors:
  - Starting the upwind half with too much bank.
  - Finishing the turn before the road and flying straight to it.
  - Forgetting back pressure as the bank steepens.
acs: [PA.V.B, AI.IX.E]
handbooks:
  - { book: AFH, section: S-Turns, page: 7-8 }
  - { book: AFH, section: Constant Radius During Turning Flight, page: 7-3 }
rules: [14 CFR 91.119]
pictures:
  - afh-3c-7-6-s-turns.jpg
  - afh-3c-7-2-effect-of-wind-during-a-turn.jpg
questions:
  - id: speed
    step: setup
    prompt: At what speed do you fly S-turns?
    answer: "{Vmaneuver}"
    typed: true
  - id: road
    step: setup
    prompt: How should the road for S-turns lie?
    answer: Across the wind
    wrong:
      - Along the wind
      - At 45° to the wind
  - id: height
    step: setup
    prompt: Between what heights above ground do you enter S-turns?
    answer: 600 to 1,000 ft
    wrong:
      - 300 to 500 ft
      - 1,500 to 2,000 ft
  - id: upwind
    step: second
    prompt: In S-turns you have just crossed the road heading into the wind. What bank do you use?
    answer: Shallow, then steepening
    wrong:
      - Steep, then shallowing
      - Medium, and held constant
  - id: exit
    step: exit
    prompt: At what speed do you climb away after S-turns?
    answer: "{Vy}"
    typed: true
