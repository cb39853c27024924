title: Steep spiral
phase: maneuvers
placements: { commercial: 2, cfi: 1 }
keywords: [gliding spiral, spiral down, descending turns around a point, commercial maneuvers]
objective: Glide through at least three turns at a constant radius around a point, as you would to lose height over a landing site.
setup:
  - High enough to finish three turns above 1,500 ft AGL. Allow about 1,000 ft a turn.
  - Clearing turns done, with a good look below, and a point chosen near a field you could land in.
steps:
  - id: position
    text: Approach downwind, flaps up, so that the point passes close beside you. Note the heading.
  - id: pump
    when: { pump: takeoff-landing }
    text: Turn the electric fuel pump on, then select the fuller tank.
  - id: throttle
    text:
      - when: { carbHeat: routine }
        text: Just before the point is abeam, apply full carburetor heat, then close the throttle.
      - when: { carbHeat: if-icing }
        text: Just before the point is abeam, close the throttle. Use carburetor heat if icing is suspected.
      - when: { gear: retractable }
        text: Just before the point is abeam, close the throttle. Expect the gear warning horn.
      - text: Just before the point is abeam, close the throttle.
  - id: speed
    text: Glide at {Vg+10} and trim.
    why: A steep bank raises the stall speed by 19% at 45° and 41% at 60°, so the school adds a margin to best glide.
  - id: bank
    text: Abeam the point, roll in. Choose a radius that needs about 45° at the steepest, and never exceed 60°.
  - id: wind
    text: Bank most steeply when heading downwind and least when heading upwind.
    why: The faster you cross the ground, the more bank the same circle takes.
  - id: pitch
    text: Hold the speed with pitch as the bank changes. If it runs away, shallow the bank before raising the nose. Count each turn aloud.
  - id: clear-engine
    text: Once each turn, when heading into the wind, open the throttle briefly to clear the engine.
    why: A long idle glide cools the engine and fouls the plugs. Into the wind, the burst disturbs your circle least.
  - id: recover
    text:
      - when: { carbHeat: [routine, if-icing] }
        text: After three turns, roll out on the entry heading, no lower than 1,500 ft AGL. Add power smoothly, check carburetor heat off and return to {cruisePower}.
      - text: After three turns, roll out on the entry heading, no lower than 1,500 ft AGL. Add power smoothly and return to {cruisePower}.
tolerances:
  commercial:
    - At least three 360° turns at a constant radius, with no more than 60° of bank.
    - Airspeed ±10 knots and rollout heading ±10°.
    - Finish no lower than 1,500 ft AGL.
  cfi:
    - At least three 360° turns at a constant radius, with no more than 60° of bank.
    - Airspeed ±10 knots and rollout heading ±10°.
    - Finish no lower than 1,500 ft AGL.
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Starting too far from the point, or too low.
  - Holding one bank and drifting downwind.
  - Pushing the nose round with rudder.
  - Losing count of the turns.
acs: [CA.V.B, AI.IX.B]
handbooks:
  - { book: AFH, section: Steep Spiral, page: 10-3 }
pictures:
  - afh-3c-10-2-steep-spiral.jpg
  - phak-25-5-53-angle-of-bank-changes-load-factor-in-lev.png
questions:
  - id: speed
    step: speed
    prompt: At what speed does the school fly a steep spiral in this airplane?
    answer: "{Vg+10}"
    typed: true
  - id: max-bank
    step: bank
    prompt: What bank must you never exceed in a steep spiral?
    answer: 60°
    typed: true
  - id: steepest
    step: wind
    prompt: Where in a steep spiral is the bank steepest?
    answer: Heading downwind
    wrong:
      - Heading into the wind
      - Crosswind, on the upwind side
      - Crosswind, on the downwind side
  - id: floor
    step: recover
    prompt: By what height above the ground must a steep spiral be complete?
    answer: 1,500 ft
    typed: true
  - id: why-clear
    step: clear-engine
    prompt: Why open the throttle briefly in each turn of a steep spiral?
    answer: To keep the engine warm and its plugs clear
    wrong:
      - To regain the height lost on the downwind side
      - To keep the stall warning from sounding
      - To tighten the turn on the upwind side
  - id: engine-setup
    step: throttle
    prompt: What do you do with the engine controls to begin a steep spiral?
    answer:
      - when: { carbHeat: routine }
        text: Full carburetor heat, then close the throttle
      - when: { carbHeat: if-icing }
        text: Close the throttle, with carburetor heat only if icing is suspected
      - text: Close the throttle
