title: Power-off stall
phase: maneuvers
placements: { private: 1, commercial: 2, cfi: 1 }
keywords: [approach stall, landing stall, approach to landing stall, dirty stall, stall recovery]
objective: Recognize a stall in the landing configuration and recover by reducing the angle of attack.
setup:
  - Pre-maneuver check and clearing turns complete, high enough to finish no lower than 1,500 ft AGL.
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
  - id: descend
    text: Descend at {Vapp} as if on final, then close the throttle.
  - id: stall
    text: Raise the nose smoothly and hold it up with increasing back pressure, straight or at up to 20° of bank, with the ball centered. Expect the stall near {Vs0} with the wings level.
  - id: cues
    text: "Call out the cues: soft controls, the warning and the buffet. Private applicants go on to the full stall; Commercial and CFI applicants recover at the first indication or the full stall, as asked."
  - id: unload
    text: "Reduce the angle of attack: move the wheel forward until the warning and buffet stop. Stop any yaw with rudder."
    why: Only a lower angle of attack ends a stall. Power just limits the height lost.
  - id: level
    text: Then level the wings with coordinated aileron and rudder.
    why: Aileron against a wing that is still stalled can deepen its stall and lead to a spin.
  - id: power
    text:
      - when: { induction: carburetor }
        text: Apply full throttle and carburetor heat off, with right rudder.
      - text: Apply full throttle, with right rudder.
  - id: first-flap
    text: Retract the flaps to {flapsGoAround} and ease into a climb as flying speed returns.
  - id: gear-up
    when: { gear: retractable }
    text: With a positive rate of climb, raise the gear below {VloUp}.
  - id: climb
    text: Climbing at {Vx} or more, retract the remaining flap in stages. Climb at {Vy} to the assigned altitude and return to cruise.
tolerances:
  private:
    - Heading ±10° if straight; in a turn, the assigned bank of no more than 20°, ±10°.
    - Acknowledge the cues and recover promptly after a full stall, no lower than 1,500 ft AGL.
  commercial:
    - Heading ±10° if straight; in a turn, the assigned bank of no more than 20°, ±5°.
    - Recover at the first indication or after a full stall, as asked, no lower than 1,500 ft AGL.
  cfi:
    - Heading ±10° if straight; in a turn, the assigned bank of no more than 20°, ±5°.
    - Recover at the first indication or after a full stall, as asked, no lower than 1,500 ft AGL, explaining the cues and the recovery.
errors:
  - Adding power without lowering the nose.
  - Pulling up too soon, into a secondary stall.
  - Diving far more than the recovery needs.
  - Raising all the flap at once.
acs: [PA.VII.B, CA.VII.B, AI.X.C]
handbooks:
  - { book: AFH, section: "Full Stalls, Power-Off", page: 5-17 }
  - { book: AFH, section: Fundamentals of Stall Recovery, page: 5-15 }
pictures:
  - afh-3c-5-11-power-off-stall-and-recovery.jpg
  - phak-25-5-5-coefficients-of-lift-and-drag-at-various.png
questions:
  - id: first
    step: unload
    prompt: The airplane stalls with full flap and the throttle closed. What comes first?
    answer: Reduce the angle of attack
    wrong:
      - Add power, nose held up
      - Level the wings first
  - id: speed
    step: stall
    prompt: Near what speed does this airplane stall with full flap, wings level, at maximum weight?
    answer: "{Vs0}"
    typed: true
  - id: entry
    step: descend
    prompt: At what speed do you descend before a power-off stall?
    answer: "{Vapp}"
    typed: true
  - id: flaps
    step: first-flap
    prompt: In a power-off stall recovery, to what setting do you first retract the flaps?
    answer: "{flapsGoAround}"
    typed: true
  - id: wing
    step: level
    certificate: commercial
    prompt: A wing drops at the stall. Why not lift it with aileron straight away?
    answer: It can deepen that wing's stall
    wrong:
      - It would overstress the hinges
      - It would blank the rudder
  - id: bank
    step: stall
    certificate: commercial
    prompt: What is the greatest bank that may be assigned for a turning power-off stall?
    answer: 20°
    typed: true
