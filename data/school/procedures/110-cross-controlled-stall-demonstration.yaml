title: Cross-controlled stall demonstration
phase: maneuvers
placements: { cfi: 1 }
keywords: [cross control stall, skidding stall, base to final stall, skid, crossed controls]
objective: Show how hurrying an overshot turn to final with rudder leads to a stall that rolls the airplane toward the ground.
setup:
  - High enough to finish no lower than 3,000 ft AGL, with clearing turns done and the spin recovery briefed.
  - The instructor flies this. Learners watch, and do not practice it solo.
steps:
  - id: limit
    text:
      - when: { spins: prohibited }
        text: Spins are prohibited in this airplane, so recover at the first sign of the stall, every time.
      - text: Recover at the first sign of the stall. Go on to a full stall only if the airplane is loaded within its limits for spins, with height to recover from one.
  - id: configure
    text:
      - when: { gear: retractable }
        text: Below {VloDown}, lower the gear and confirm three green. Leave the flaps up.
      - text: Leave the flaps up.
    why: The dive that can follow would overspeed extended flaps.
  - id: glide
    text:
      - when: { carbHeat: routine }
        text: Apply carburetor heat, close the throttle, and trim for a glide at {Vg}.
      - text: Close the throttle, and trim for a glide at {Vg}.
  - id: prop
    when: { prop: constant-speed }
    text: Move the propeller control full forward.
    why: Full power is then ready for the recovery.
  - id: turn
    text: Pick a road as the runway centerline, and roll into a medium bank as if overshooting it.
  - id: cross
    text: Press too much rudder into the turn, hold the bank with opposite aileron, and pull to keep the nose up. Point out the ball, far to the outside.
    why: In a skid the inside wing stalls first, so the airplane rolls further into the turn, often with little warning.
  - id: unload
    memory: true
    text: Call out the stall cue, and reduce the angle of attack.
  - id: coordinate
    memory: true
    text: Take out the excess rudder and aileron, then roll level with coordinated controls. If it begins to rotate, use this airplane's spin recovery.
  - id: power
    text:
      - when: { carbHeat: routine }
        text: Add power, turn carburetor heat off and climb at {Vy}.
      - when: { gear: retractable }
        text: Add power. With a positive climb, raise the gear below {VloUp} and climb at {Vy}.
      - text: Add power and climb at {Vy}.
  - id: lesson
    text: "Compare the height lost with the height of a turn to final. Teach the cure: keep the ball centered, and go around from an overshoot."
tolerances:
  cfi:
    - Acknowledge the first sign of the stall, and recover when specified, no lower than 3,000 ft AGL.
    - Describe what leads to this stall, and analyze and correct common errors.
errors:
  - Setting up a slip instead of a skid.
  - Trying to lift the low wing with aileron while stalled.
  - Adding power before the wing is flying.
  - Showing the stall without tying it to the traffic pattern.
acs: [AI.X.F]
handbooks:
  - { book: AFH, section: Cross-Control Stall, page: 5-20 }
  - { book: AFH, section: Spin Awareness, page: 5-22 }
pictures:
  - afh-3c-3-13-indications-of-a-slip-and-skid.jpg
questions:
  - id: which-way
    step: cross
    prompt: The airplane stalls in a skidding left turn. Which way does it roll?
    answer: Left, into the turn
    wrong:
      - Right, toward wings level
      - Neither way, it pitches straight down
      - Whichever way the wind is blowing
  - id: why-clean
    step: configure
    prompt: Why are the flaps left up for a cross-controlled stall demonstration?
    answer: The dive could overspeed them
    wrong:
      - They would keep the wing from stalling
      - They would blank the stall warning
      - They would prevent the airplane skidding
  - id: how-far
    step: limit
    prompt: How far may you take a cross-controlled stall in this airplane?
    answer:
      - when: { spins: prohibited }
        text: To the first sign only, because spins are prohibited
      - text: To the first sign, or to a full stall only when loaded for spins and high enough
  - id: glide
    step: glide
    prompt: At what speed do you trim the glide for a cross-controlled stall demonstration?
    answer: "{Vg}"
    typed: true
