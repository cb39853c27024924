title: Landing gear operation and checks
phase: pattern
placements: { commercial: 2 }
when: { gear: retractable }
keywords: [retractable gear, three green, GUMPS, gear horn, squat switch, Vlo, Vle, complex]
objective: Raise and lower the gear within its limits, at the same places on every flight, and prove it down before every landing.
setup:
  - Know whether this airplane has automatic gear extension, and how it is overridden.
steps:
  - id: before-start
    text: Before turning on the master switch, check that the gear selector is down. Then look for three green lights.
    why: The squat switch should stop a retraction on the ground, but never rely on it.
  - id: retract
    text: After takeoff, climb at {VyGearDown}. With a positive rate and no runway left to land on, tap the brakes and raise the gear, below {VloUp}.
  - id: confirm-up
    text: Check that the green lights and the in-transit light go out, then climb at {Vy}.
  - id: extend
    text: At midfield downwind, or before the final approach fix or 3 NM out on a straight-in, lower the gear below {VloDown}.
    why: Using the same place every time makes an omission feel wrong.
  - id: confirm-down
    text: Keep your hand on the selector until you see three green and no unsafe light, and say so aloud. With the gear extended, stay below {Vle}.
  - id: dim
    text: If the green lights look dark by day, check that the navigation and panel lights are off.
    why: They dim the gear lights for night flying.
  - id: gumps
    text: "On base, check GUMPS: gas on the fuller tank with the pump on, undercarriage down, mixture rich, propeller forward, seat belts and switches."
  - id: final
    text: On short final, say "three green" once more. Go around if you do not have them, or if the gear horn sounds.
    why: The horn warns of low power without the gear locked down. An approach flown with power may not set it off until the flare.
  - id: after-landing
    text: Touch nothing until clear of the runway and stopped. Then name the flap control before you move it.
tolerances:
  commercial:
    - Operate the gear within its speed limits, and use the checklist.
errors:
  - Moving the selector without checking the lights.
  - Skipping the check after a distraction or an unusual pattern.
  - Raising the gear at the extension limit, which is higher.
  - Troubleshooting in the pattern.
acs: [CA.I.G]
handbooks:
  - { book: AFH, section: Retractable Landing Gear, page: 12-12 }
  - { book: AFH, section: Safety Devices, page: 12-12 }
rules: [14 CFR 61.31(e)]
questions:
  - id: retract-limit
    step: retract
    prompt: Below what speed must you be to raise the gear?
    answer: "{VloUp}"
    typed: true
  - id: extend-limit
    step: extend
    prompt: Below what speed must you be to lower the gear normally?
    answer: "{VloDown}"
    typed: true
  - id: when-up
    step: retract
    prompt: When do you raise the gear after a normal takeoff?
    answer: Climbing, with no usable runway left
    wrong:
      - As soon as the main wheels leave the runway
      - Only after reaching pattern altitude
      - After the first reduction to climb power
  - id: dim
    step: dim
    prompt: By day the gear seems to extend, but all three green lights look dark. What do you check first?
    answer: That the navigation and panel lights are off
    wrong:
      - That the emergency gear lever is held fully down
      - That the propeller control is full forward
      - That the flaps are extended past the first stop
  - id: gumps
    step: gumps
    prompt: What does GUMPS stand for on base leg?
    answer: Gas, undercarriage, mixture, propeller, seat belts and switches
  - id: horn
    step: final
    prompt: The gear horn sounds as you close the throttle on short final. What do you do?
    answer: Go around
    wrong:
      - Lower the gear and land
      - Add power to silence it and land
      - Hold it off while you check the bulbs
