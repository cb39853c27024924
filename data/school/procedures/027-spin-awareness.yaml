title: Spin awareness and recovery
phase: emergency
placements: { private: 1, commercial: 2 }
keywords: [spin, PARE, incipient spin, autorotation, stall spin, base to final, spiral dive]
objective: Know how a spin begins, prevent it, and recover from memory if one develops.
setup:
  - - when: { spins: prohibited }
      text: Intentional spins are prohibited in this airplane. Rehearse the recovery on the ground.
    - when: { spins: utility }
      text: This is a ground exercise. Intentional spins need an instructor and utility category loading, with the rear seat and baggage area empty.
    - text: This is a ground exercise. Intentional spins need an instructor, flaps up and the handbook's loading limits.
  - The order of recovery differs between airplanes, and the airplane's handbook governs.
steps:
  - id: prevent
    text: A spin needs a stall and yaw together. Keep the ball centered, and lower the nose at the first stall warning. If you overshoot final, go around rather than hurry the turn with rudder.
    why: At pattern height there may be no room to recover.
  - id: phases
    text: "Know its four phases: the entry; the incipient phase, while the rotation builds; the developed spin, steady in rotation, airspeed and descent; and the recovery."
    why: The earlier you recover, the less height it takes.
  - id: recognize
    text: "In a spin the nose is low, rotation is fast and the airspeed stays low. If the airspeed is rising fast it is a spiral dive: close the throttle, level the wings and ease out."
  - when: { spinRecovery: throttle-first }
    steps:
      - id: throttle
        memory: true
        text: Close the throttle.
        why: Power flattens the spin and speeds it up.
      - id: ailerons
        memory: true
        text: Hold the ailerons neutral.
      - id: rudder
        memory: true
        text: Apply and hold full rudder opposite to the rotation.
        why: If unsure of the direction, read the turn indicator, never the ball.
      - id: wheel
        memory: true
        text: Move the wheel briskly forward, far enough to break the stall.
  - when: { spinRecovery: ailerons-first }
    steps:
      - id: ailerons
        memory: true
        text: Hold the ailerons neutral.
      - id: throttle
        memory: true
        text: Close the throttle.
        why: Power flattens the spin and speeds it up.
      - id: rudder
        memory: true
        text: Apply and hold full rudder opposite to the rotation.
        why: If unsure of the direction, read the turn indicator, never the ball.
      - id: wheel
        memory: true
        text: Move the wheel briskly forward, far enough to break the stall.
  - when: { spinRecovery: rudder-first }
    steps:
      - id: rudder
        memory: true
        text: Apply and hold full rudder opposite to the rotation.
        why: If unsure of the direction, read the turn indicator, never the ball.
      - id: wheel
        memory: true
        text: Move the wheel fully forward.
      - id: ailerons
        memory: true
        text: Hold the ailerons neutral.
      - id: throttle
        memory: true
        text: Close the throttle.
        why: Power flattens the spin and speeds it up.
  - id: neutral
    memory: true
    text: Hold these inputs until rotation stops, then center the rudder.
    why: Rudder held too long can spin the airplane the other way.
  - id: dive
    memory: true
    text: Ease out of the dive, without a second stall and before the speed nears {Vne}. Retract any flap as you do, before the speed passes {Vfe}.
  - id: after
    text: Add power once the nose is above the horizon and the speed is falling. Land, and report the spin so that the airplane can be inspected.
tolerances:
  private:
    - Explain how a spin begins, its phases and the recovery for this airplane. No spin is flown on this test.
  commercial:
    - Explain how a spin begins, its phases and the recovery for this airplane. No spin is flown on this test.
errors:
  - Using aileron against the rotation.
  - Holding the wheel back because the nose is low.
  - Giving up on the inputs before they have had time to work.
acs: [PA.VII.D, CA.VII.E]
handbooks:
  - { book: AFH, section: Spin Awareness, page: 5-22 }
  - { book: AFH, section: Spin Procedures, page: 5-23 }
  - { book: AFH, section: Spiral Dive, page: 5-26 }
rules: [14 CFR 91.9(a), 14 CFR 91.303]
pictures:
  - afh-3c-5-16-spin-entry-and-recovery.jpg
questions:
  - id: cause
    step: prevent
    prompt: What two things together produce a spin?
    answer: A stall and yaw
    wrong:
      - A steep bank and high speed
      - A low nose and full power
  - id: order
    step: rudder
    prompt: Give the four spin recovery inputs for this airplane, in order.
    answer:
      - when: { spinRecovery: rudder-first }
        text: Opposite rudder, wheel forward, ailerons neutral, throttle idle
      - when: { spinRecovery: ailerons-first }
        text: Ailerons neutral, throttle idle, opposite rudder, wheel forward
      - text: Throttle idle, ailerons neutral, opposite rudder, wheel forward
  - id: direction
    step: rudder
    prompt: You are spinning to the left. What rudder do you apply?
    answer: Full right
    wrong:
      - Full left
      - Whichever side the ball is on
  - id: spiral
    step: recognize
    certificate: commercial
    prompt: The nose is low, the airplane is turning and the airspeed is rising fast. What is it?
    answer: A spiral dive
    wrong:
      - A developed spin
      - An incipient flat spin
  - id: stopped
    step: neutral
    prompt: In a spin recovery the rotation has just stopped. What comes next?
    answer: Center the rudder
    wrong:
      - Add full power
      - Pull fully back on the wheel
  - id: limit
    step: dive
    certificate: commercial
    prompt: Pulling out of the dive after a spin, what is the never-exceed speed?
    answer: "{Vne}"
    typed: true
