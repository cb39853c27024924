title: Power-on stall
phase: maneuvers
placements: { private: 1, commercial: 2, cfi: 1 }
keywords: [departure stall, takeoff stall, full power stall, stall recovery]
objective: Recognize a stall in a takeoff or departure climb and recover without letting the airplane yaw.
setup:
  - Pre-maneuver check and clearing turns complete, high enough to finish no lower than 1,500 ft AGL.
  - - when: { gear: retractable }
      text: Flaps up, with the gear extended for a takeoff stall or retracted for a departure stall.
    - text: Flaps up, unless a takeoff setting is assigned.
steps:
  - id: reduce
    text:
      - when: { carbHeat: routine }
        text: Apply carburetor heat, set {abeamPower} and hold altitude as you slow.
      - text: Set {abeamPower} and hold altitude as you slow.
  - id: gear
    when: { gear: retractable }
    text: For a takeoff stall, lower the gear below {VloDown} and confirm three green lights.
  - id: slow
    text:
      - when: { prop: constant-speed }
        text: Slow to liftoff speed, {Vr}, and set the propeller control full forward.
      - text: Slow to liftoff speed, {Vr}.
    why: Adding power at a higher speed makes the nose very high before the wing stalls.
  - id: power
    text:
      - when: { induction: carburetor }
        text: Set carburetor heat off and apply full throttle, or an assigned setting of at least 65% power.
      - text: Apply full throttle, or an assigned setting of at least 65% power.
  - id: pitch
    text: Raise the nose smoothly above the climb attitude and hold it, straight or at up to 20° of bank. Judge attitude by the wingtips. With power on, the stall comes a little below the clean, power-off stall speed of {Vs1}.
  - id: rudder
    text: Add right rudder as the speed falls, keeping the ball centered and the ailerons near neutral.
    why: A stall with yaw is how a spin begins, usually to the left.
  - id: cues
    text: "Call out the cues: soft controls, the warning and the buffet. Private applicants go on to the full stall; Commercial and CFI applicants recover at the first indication or the full stall, as asked."
  - id: unload
    text: "Reduce the angle of attack: move the wheel forward until the warning and buffet stop. Stop any yaw with rudder. If rotation begins, use the spin recovery."
  - id: level
    text: Level the wings with coordinated controls and confirm full throttle.
  - id: gear-up
    when: { gear: retractable }
    text: If the gear is extended, wait for a positive rate of climb and raise the gear below {VloUp}.
  - id: climb
    text: As speed returns, ease into a climb, retract any flap in stages and hold {Vy}. Level at the assigned altitude and return to cruise.
tolerances:
  private:
    - Heading ±10° if straight; in a turn, the assigned bank of no more than 20°, ±10°.
    - Acknowledge the cues and recover promptly after a full stall, no lower than 1,500 ft AGL.
  commercial:
    - Heading ±10° if straight; in a turn, the assigned bank of no more than 20°, ±10°.
    - Recover at the first indication or after a full stall, as asked, no lower than 1,500 ft AGL.
  cfi:
    - Heading ±10° if straight; in a turn, the assigned bank of no more than 20°, ±10°.
    - Recover at the first indication or after a full stall, as asked, no lower than 1,500 ft AGL, explaining the cues and the recovery.
errors:
  - Too little right rudder.
  - Pulling up abruptly instead of letting the speed decay.
  - Holding the heading with aileron.
  - Climbing again before the wing is flying.
acs: [PA.VII.C, CA.VII.C, AI.X.D]
handbooks:
  - { book: AFH, section: "Full Stalls, Power-On", page: 5-18 }
  - { book: AFH, section: Stall Recognition, page: 5-13 }
pictures:
  - afh-3c-5-12-power-on-stall.png
questions:
  - id: entry
    step: slow
    prompt: To what speed do you slow before adding power for a power-on stall?
    answer: "{Vr}"
    typed: true
  - id: power
    step: power
    certificate: commercial
    prompt: What is the least percentage of power allowed for a power-on stall on the practical test?
    answer: 65%
    typed: true
  - id: rudder
    step: rudder
    prompt: Nearing a power-on stall, the ball slides right. What do you risk by ignoring it?
    answer: A spin to the left
    wrong:
      - A spin to the right
      - An overspeed of the propeller
  - id: recover
    step: unload
    prompt: The airplane stalls at full power. What ends the stall?
    answer: Moving the wheel forward
    wrong:
      - Holding the attitude
      - Extending some flap
  - id: climb
    step: climb
    prompt: At what speed do you climb away, clean, after a power-on stall?
    answer: "{Vy}"
    wrong:
      - "{Vs1+5}"
      - "{Vy+15}"
  - id: when
    step: cues
    certificate: commercial
    prompt: On the Commercial test, when do you recover from a power-on stall?
    answer: At the first indication or after the full stall, as the evaluator asks
