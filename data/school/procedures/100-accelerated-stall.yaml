title: Accelerated stall
phase: maneuvers
placements: { commercial: 2, cfi: 1 }
keywords: [accelerated maneuver stall, turning stall, load factor, high-speed stall, G stall]
objective: Feel the wing approach a stall well above its level-flight stall speed, and recover at the first sign.
setup:
  - High enough to finish no lower than 3,000 ft AGL.
  - Clearing turns and the pre-maneuver check done, and loose items stowed.
steps:
  - id: configure
    text: Keep the flaps up.
    why: The airplane's load limit is lower with flaps extended.
  - id: slow
    text:
      - when: { carbHeat: routine }
        text: Apply carburetor heat, reduce power and slow in level flight to {Vs1+30}.
      - text: Reduce power and slow in level flight to {Vs1+30}.
  - id: prop
    when: { prop: constant-speed }
    text: With the gear up, move the propeller control full forward once the power is reduced.
    why: Full power is then ready for the recovery.
  - id: limit
    text: "Confirm that you are below Va for today's weight: {Va} at maximum weight, but {VaLighter}."
    why: Below Va the wing stalls before the load limit is reached. A lighter airplane reaches that limit at a lower speed.
  - id: bank
    text: Roll into a coordinated 45° bank.
  - id: pull
    text: Increase back pressure smoothly and firmly, holding altitude with the ball centered.
    why: In a level 45° turn the load is about 1.4 G, and the stall speed is about 19% higher.
  - id: cue
    text: Call out the first sign of the stall, horn or buffet, and recover there.
  - id: unload
    memory: true
    text: Release back pressure until the warning stops.
    why: Using aileron while the wing is stalled can deepen the roll and lead to a spin.
  - id: level
    memory: true
    text: Roll the wings level with coordinated aileron and rudder.
  - id: power
    memory: true
    text:
      - when: { carbHeat: routine }
        text: Add power as needed, with carburetor heat off.
      - text: Add power as needed.
  - id: climb
    text: Accelerate to {Vy}, climb back to the assigned altitude and set {cruisePower}.
tolerances:
  commercial:
    - Enter no faster than Va, in a coordinated 45° bank.
    - Acknowledge the first sign of the stall, and recover as the airplane's handbook directs.
    - Finish no lower than 3,000 ft AGL.
  cfi:
    - Enter no faster than Va, in a coordinated 45° bank.
    - Acknowledge the first sign of the stall, and recover as the airplane's handbook directs.
    - Finish no lower than 3,000 ft AGL.
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Pulling so gently that the airplane spirals down instead.
  - Jerking the wheel.
  - Slipping or skidding at the stall.
  - Rolling level before reducing the angle of attack.
acs: [CA.VII.D, AI.X.E]
handbooks:
  - { book: AFH, section: Accelerated Stalls, page: 5-19 }
  - { book: AFH, section: Fundamentals of Stall Recovery, page: 5-15 }
pictures:
  - phak-25-5-53-angle-of-bank-changes-load-factor-in-lev.png
questions:
  - id: bank
    step: bank
    prompt: What bank do you use for an accelerated stall?
    answer: 45°
    typed: true
  - id: va
    step: limit
    prompt: Before an accelerated stall you check maneuvering speed. What is it at maximum weight?
    answer: "{Va}"
    typed: true
  - id: first-action
    step: unload
    prompt: The horn sounds in a steep, hard-pulled turn. What do you do first?
    answer: Release back pressure
    wrong:
      - Roll the wings level
      - Apply full throttle and hold the pitch
      - Apply full rudder against the turn
  - id: why-clean
    step: configure
    prompt: Why are accelerated stalls flown with the flaps up?
    answer: The load limit is lower with flap
    wrong:
      - The stall warning is disabled with flap
      - Flap raises the stall speed in a turn
      - Flap keeps the wing from stalling in a bank
  - id: rise
    step: pull
    prompt: By about how much does a level 45° turn raise the stall speed?
    answer: 19%
    wrong:
      - 7%
      - 41%
      - 100%
  - id: entry-speed
    step: slow
    prompt: To what speed does the school slow this airplane before rolling into an accelerated stall?
    answer: "{Vs1+30}"
    typed: true
