title: Intentional spins
phase: maneuvers
placements: { cfi: 1 }
when: { spins: [approved, utility], spinRecovery: [throttle-first, ailerons-first] }
keywords: [spin training, spin endorsement, PARE, incipient spin, autorotation, utility category]
objective: Enter a spin in each direction, recognize its phases and recover by the handbook's method while teaching it.
setup:
  - Dual only, with an instructor proficient in spins in this model, and the handbook's spin section read that day.
  - Away from congested areas, airways and airport surface areas, with at least 3 miles of visibility.
  - Parachutes are not required when an instructor gives spin training that a certificate requires.
steps:
  - id: loading
    text:
      - when: { spins: utility }
        text: Work out weight and balance, and confirm that both are in the utility category, with the rear seat and baggage area empty. Check the placards.
      - text: Work out weight and balance, confirm that both are within limits with the baggage area empty, and check that the placards approve spins.
    why: An aft center of gravity flattens a spin, and may make recovery impossible.
  - id: altitude
    text: Remove loose items and tighten the belts. Climb to at least 6,000 ft AGL, so as to be level again by 4,000 ft AGL. Clear the area, above all below.
    why: Allow at least 1,000 ft for a one-turn spin and its recovery.
  - id: configure
    text:
      - when: { induction: carburetor }
        text: With flaps up, apply carburetor heat and close the throttle. Raise the nose as for a power-off stall.
      - text: With flaps up, close the throttle. Raise the nose as for a power-off stall.
  - id: entry
    text: Just before the stall, bring the wheel fully back and apply full rudder in the direction you want to spin, ailerons neutral.
  - id: hold
    text: "Hold those inputs and count against a landmark. Begin the recovery after one turn. If the airspeed is rising, you are in a spiral: release the back pressure, level the wings and ease out at once."
    why: In a spin the wing stays stalled, and the airspeed stays low and steady.
  - when: { spinRecovery: throttle-first }
    steps:
      - id: first
        memory: true
        text: Check the throttle at idle.
      - id: second
        memory: true
        text: Neutralize the ailerons.
  - when: { spinRecovery: ailerons-first }
    steps:
      - id: first
        memory: true
        text: Neutralize the ailerons.
      - id: second
        memory: true
        text: Check the throttle at idle.
  - id: rudder
    memory: true
    text: Apply and hold full rudder opposite to the rotation.
    why: If unsure of the direction, read the turn coordinator's airplane symbol. The ball is no guide.
  - id: forward
    memory: true
    text: Just after the rudder reaches its stop, move the wheel briskly forward far enough to break the stall. Hold both inputs until the rotation stops.
  - id: pull-out
    memory: true
    text: Neutralize the rudder, and ease out of the dive.
    why: Speed builds fast. Stay well below {Vne}, without pulling hard enough to stall again.
  - id: after
    text:
      - when: { induction: carburetor }
        text: With the nose at the horizon, add power, turn carburetor heat off and climb at {Vy}. Reset the heading indicator, and check how the learner feels.
      - text: With the nose at the horizon, add power and climb at {Vy}. Check the attitude and heading instruments, and how the learner feels.
tolerances:
  cfi:
    - Finish no lower than 4,000 ft AGL.
    - Enter and recover on request, and analyze and correct common errors.
errors:
  - Spinning without a weight and balance calculation.
  - Relaxing the back pressure, so that the spin becomes a spiral.
  - Timid rudder or forward wheel in the recovery.
  - Holding opposite rudder after the rotation stops.
acs: [AI.X.I]
handbooks:
  - { book: AFH, section: Intentional Spins, page: 5-25 }
  - { book: AFH, section: Weight and Balance Related to Spins, page: 5-26 }
  - { book: AFH, section: Spin Procedures, page: 5-23 }
rules: [14 CFR 61.183(i), 14 CFR 91.303, 14 CFR 91.307(d), 14 CFR 91.9(a)]
pictures:
  - afh-3c-5-16-spin-entry-and-recovery.jpg
questions:
  - id: order
    step: forward
    prompt: What is this airplane's spin recovery, in order, up to the moment the rotation stops?
    answer:
      - when: { spinRecovery: ailerons-first }
        text: Ailerons neutral, throttle idle, full opposite rudder, wheel briskly forward
      - text: Throttle idle, ailerons neutral, full opposite rudder, wheel briskly forward
  - id: floor
    step: altitude
    prompt: By what height above the ground must you have recovered from an intentional spin?
    answer: 4,000 ft
    typed: true
  - id: spiral
    step: hold
    prompt: What tells you that an intended spin has become a spiral?
    answer: The airspeed is rising
    wrong:
      - The airspeed is low and steady
      - The stall warning keeps sounding
      - The altimeter is unwinding quickly
  - id: loading
    step: loading
    prompt: How must this airplane be loaded for intentional spins?
    answer:
      - when: { spins: utility }
        text: In the utility category, with the rear seat and baggage area empty
      - text: Within its weight and balance limits, with the baggage area empty
