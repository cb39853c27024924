title: Rectangular course
phase: maneuvers
placements: { private: 1, cfi: 1 }
keywords: [ground reference, rectangle, wind drift, crab, box pattern]
objective: Fly a track at an even distance around a rectangular field, correcting for wind as in a traffic pattern.
setup:
  - Pre-maneuver check and clearing turns complete, away from people, livestock and towers, with a landing field in reach.
  - Find the wind from smoke, water or your drift.
steps:
  - id: setup
    text: Choose a field with one long side along the wind. Trim at {Vmaneuver}, 600 to 1,000 ft AGL.
  - id: entry
    text: Enter at 45° to the downwind leg, and fly parallel to the boundary about half a mile out.
  - id: to-base
    text: At the downwind corner, roll into the steepest bank, no more than 45°, and shallow it as you turn. Turn more than 90°, to crab into the wind.
    why: Groundspeed is highest here, so the same radius needs the most bank.
  - id: to-upwind
    text: At the next corner, start with a medium bank and shallow it. Turn less than 90°.
    why: You were already pointing partly into the wind.
  - id: to-crosswind
    text: From the upwind leg, start with the shallowest bank and steepen it to medium. Turn less than 90°, to leave a crab into the wind.
  - id: to-downwind
    text: From the crosswind leg, start with a medium bank and steepen it. Turn more than 90°.
  - id: exit
    text: Keep looking for traffic and obstacles. Leave from the downwind leg and climb at {Vy}.
tolerances:
  private:
    - Enter at 600 to 1,000 ft AGL, and hold altitude within ±100 ft and airspeed within ±10 knots.
  cfi:
    - Enter at 600 to 1,000 ft AGL, and hold altitude within ±100 ft and airspeed within ±10 knots.
errors:
  - Pointing the nose along the boundary instead of tracking along it.
  - Skidding to keep the corner tight.
  - Watching the field and losing altitude.
acs: [PA.V.B, AI.IX.E]
handbooks:
  - { book: AFH, section: Rectangular Course, page: 7-5 }
  - { book: AFH, section: Drift and Ground Track Control, page: 7-2 }
rules: [14 CFR 91.119]
pictures:
  - afh-3c-7-4-rectangular-course.jpg
  - afh-3c-7-1-wind-drift.jpg
questions:
  - id: speed
    step: setup
    prompt: At what speed do you fly the rectangular course?
    answer: "{Vmaneuver}"
    typed: true
  - id: entry
    step: entry
    prompt: How do you enter a rectangular course?
    answer: At 45° to the downwind leg
    wrong:
      - At 90° to the upwind boundary
      - On the crosswind leg
  - id: steepest
    step: to-base
    prompt: Where in a rectangular course is the bank steepest?
    answer: Turning off the downwind leg
    wrong:
      - Turning off the upwind leg
      - Turning onto the upwind leg
  - id: amount
    step: to-crosswind
    prompt: In a rectangular course, how far do you turn from upwind to crosswind?
    answer: Less than 90°
    wrong:
      - Exactly 90°
      - More than 90°
  - id: exit
    step: exit
    prompt: At what speed do you climb away from a rectangular course?
    answer: "{Vy}"
    typed: true
