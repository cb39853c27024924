title: Slow flight
phase: maneuvers
placements: { private: 1, commercial: 2, cfi: 1 }
keywords:
  [MCA, minimum controllable airspeed, back side of the power curve, reversed command, stall horn]
objective: Fly straight, turn, climb and descend just above the stall warning, without setting it off.
setup:
  - Pre-maneuver check and clearing turns complete, high enough to finish no lower than 1,500 ft AGL.
  - These steps use the landing configuration. An evaluator may ask for any other.
steps:
  - id: reduce
    text:
      - when: { carbHeat: routine }
        text: Apply carburetor heat, set {abeamPower} and raise the nose to hold altitude as you slow.
      - text: Set {abeamPower} and raise the nose to hold altitude as you slow.
  - id: gear
    when: { gear: retractable }
    text: Below {VloDown}, lower the gear and confirm three green lights. Once slow, set the propeller control full forward.
  - id: flaps
    text: Below {Vfe}, extend the flaps in stages to {flapsFull}.
  - id: find
    text: Slow until the stall warning just begins and note the speed. Lower the nose to silence it and hold a few knots more. The published stall speed in this configuration is {Vs0}.
    why: The aim is a speed at which any more angle of attack or load, or any less power, would bring the warning.
  - id: hold
    text:
      - when: { carbHeat: routine }
        text: Add power to hold altitude, with carburetor heat off. Control speed with pitch and altitude with power, and trim.
      - text: Add power to hold altitude. Control speed with pitch and altitude with power, and trim.
    why: Induced drag is high here and flying slower takes more power, so pulling back alone makes you sink.
  - id: rudder
    text: Keep the ball centered with right rudder. Expect soft controls that need larger movements.
  - id: maneuver
    text: Turn at a shallow bank with a little more power. Climb and descend by changing power at the same speed. If the warning sounds, lower the nose and add power at once.
  - id: recover
    text: Recover with full power, lowering the nose to hold altitude, and retract the flaps to {flapsGoAround}.
  - id: gear-up
    when: { gear: retractable }
    text: Holding altitude and accelerating, raise the gear while still below {VloUp}.
  - id: clean
    text: As speed builds past {Vx}, retract the remaining flap in stages.
  - id: cruise
    text: Return to cruise at {cruisePower}, and trim.
tolerances:
  private:
    - Altitude ±100 ft, heading ±10°, airspeed +10/−0 knots and bank ±10°, with no stall warning.
  commercial:
    - Altitude ±50 ft, heading ±10°, airspeed +5/−0 knots and bank ±5°, with no stall warning.
  cfi:
    - Altitude ±50 ft, heading ±10°, airspeed +5/−0 knots and bank ±5°, with no stall warning, while explaining the maneuver.
errors:
  - Flying on with the stall warning sounding.
  - Adding power late, and sinking in the entry.
  - Too little right rudder.
  - Raising all the flap at once.
acs: [PA.VII.A, CA.VII.A, AI.X.A]
handbooks:
  - { book: AFH, section: Slow Flight, page: 5-9 }
  - { book: AFH, section: Performing the Slow Flight Maneuver, page: 5-10 }
questions:
  - id: flap-limit
    step: flaps
    prompt: Entering slow flight, what speed must you be below to extend full flap?
    answer: "{Vfe}"
    typed: true
  - id: stall
    step: find
    prompt: In slow flight with full flap, what is the published stall speed beneath you?
    answer: "{Vs0}"
    wrong:
      - "{Vs1}"
      - "{Vs0-6}"
      - "{Vs1+7}"
  - id: horn
    step: maneuver
    prompt: The stall warning sounds in a slow flight turn. What do you do?
    answer: Lower the nose and add power
    wrong:
      - Hold it, with the horn on
      - Raise the flaps and turn on
  - id: sinking
    step: hold
    prompt: In slow flight you are on speed but sinking. What corrects it?
    answer: More power
    wrong:
      - More back pressure
      - Less flap
  - id: recover
    step: recover
    prompt: Recovering from slow flight at full power, to what setting do the flaps come first?
    answer: "{flapsGoAround}"
    typed: true
  - id: altitude
    step: hold
    certificate: commercial
    prompt: Why does holding altitude in slow flight take so much power?
    answer: Induced drag is high
    wrong:
      - Parasite drag is at its peak
      - The wing is partly stalled
