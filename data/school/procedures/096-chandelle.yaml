title: Chandelle
phase: maneuvers
placements: { commercial: 2, cfi: 1 }
keywords: [climbing turn, maximum performance turn, 180 climbing turn, commercial maneuvers]
objective: Reverse direction in a maximum-performance climbing turn that ends wings level, just above the stall.
setup:
  - No lower than 1,500 ft AGL, with clearing turns and the pre-maneuver check done.
  - A landmark off the wingtip to mark the 90° point.
steps:
  - id: entry
    text: Fly level with flaps up at {Vmaneuver}, or at the handbook's entry speed if it gives one. Stay at or below Va for today's weight.
  - id: pump
    when: { pump: takeoff-landing }
    text: Turn the electric fuel pump on and select the fuller tank.
  - id: prop
    when: { prop: constant-speed }
    text: With the gear up, move the propeller control full forward before adding power.
    why: Raising the RPM first keeps the engine from high manifold pressure at low RPM.
  - id: bank
    text: Roll into a coordinated 30° bank.
  - id: power
    text:
      - when: { prop: constant-speed }
        text: Advance smoothly to full throttle as you begin to raise the nose.
      - text: Begin to raise the nose and advance smoothly to full throttle, keeping the RPM below the red line.
  - id: first-half
    text: To the 90° point, hold the bank constant and raise the pitch steadily, reaching the highest pitch there.
    why: Too much pitch stalls you before the turn is done. Too little leaves you fast at the end.
  - id: second-half
    text: From 90° to 180°, hold that pitch and roll out at a steady rate, about 10° of bank for each 30° of turn. Keep adding back pressure as the speed falls.
  - id: rudder
    text: Add right rudder as you slow, and keep the ball centered.
    why: Rolling out of a left chandelle takes a lot of right rudder. Out of a right one, adverse yaw helps, and you mostly ease the pressure you have.
  - id: finish
    text: Reach wings level at the 180° point just above the stall, near {Vs1+5}, and hold it for a moment.
  - id: recover
    text: Lower the nose gently to level flight, keeping the height you gained. As speed returns, set {cruisePower}.
tolerances:
  commercial:
    - About 30° of bank, held constant to the 90° point.
    - Finish the rollout at 180° ±10°, just above stall speed and without stalling.
    - Return to level flight with the least loss of altitude, never below 1,500 ft AGL.
  cfi:
    - About 30° of bank, held constant to the 90° point.
    - Finish the rollout at 180° ±10°, just above stall speed and without stalling.
    - Return to level flight with the least loss of altitude, never below 1,500 ft AGL.
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Letting the bank steepen in the first half.
  - Letting the nose fall during the rollout.
  - Reaching wings level before the 180° point.
  - Too little right rudder at the top.
acs: [CA.V.C, AI.IX.C]
handbooks:
  - { book: AFH, section: Chandelle, page: 10-4 }
pictures:
  - afh-3c-10-3-chandelle.jpg
questions:
  - id: entry-speed
    step: entry
    prompt: What is the school's entry speed for a chandelle in this airplane?
    answer: "{Vmaneuver}"
    typed: true
  - id: bank
    step: bank
    prompt: What bank do you set to begin a chandelle?
    answer: 30°
    typed: true
  - id: first-half
    step: first-half
    prompt: What happens to pitch and bank in the first 90° of a chandelle?
    answer: Bank constant, pitch rising
    wrong:
      - Pitch constant, bank decreasing
      - Pitch and bank both increasing
      - Pitch rising, bank decreasing
  - id: back-pressure
    step: second-half
    prompt: Why do you keep adding back pressure in the second half of a chandelle?
    answer: To hold the pitch as speed falls
    wrong:
      - To keep the nose rising
      - To keep the bank steep
      - To finish in a full stall
  - id: end-speed
    step: finish
    prompt: Near what speed should a chandelle end?
    answer: "{Vs1+5}"
    wrong:
      - "{Vs1+20}"
      - "{Vs1+30}"
      - "{Vs1+40}"
  - id: power
    step: power
    prompt: How do you set the power as a chandelle's climb begins?
    answer:
      - when: { prop: constant-speed }
        text: Full throttle, with the propeller control already full forward
      - text: Full throttle, keeping the RPM below the red line
