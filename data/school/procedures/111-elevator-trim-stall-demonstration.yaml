title: Elevator trim stall demonstration
phase: maneuvers
placements: { cfi: 1 }
keywords: [trim stall, go-around stall, nose-up trim, pitch up]
objective: Show what full power does to an airplane trimmed for landing, and how to keep control of a go-around.
setup:
  - High enough to finish no lower than 3,000 ft AGL, with clearing turns and the pre-maneuver check done.
  - The instructor flies this. Learners watch, and do not practice it solo.
steps:
  - id: slow
    text:
      - when: { carbHeat: routine }
        text: Apply carburetor heat, reduce power and slow below {Vfe}.
      - text: Reduce power and slow below {Vfe}.
  - id: gear
    when: { gear: retractable }
    text: Lower the gear, confirm three green and move the propeller control full forward.
  - id: trim
    text: Extend flaps in stages to {flapsFull}, close the throttle, and trim for a hands-off glide at {Vapp}.
  - id: power
    text:
      - when: { carbHeat: routine }
        text: Advance smoothly to full throttle and turn carburetor heat off, as for a go-around.
      - text: Advance smoothly to full throttle, as for a go-around.
  - id: watch
    text: With a light hold on the wheel, let the nose rise, and point out the yaw to the left. Then center the ball with right rudder before the stall warning comes.
    why: The trim was set for low speed and no power. Thrust and slipstream now pitch the nose far above a climb attitude.
  - id: push
    memory: true
    text: Call out the first sign of the stall, and push firmly to reduce the angle of attack.
    why: The force may surprise you. Control comes from the wheel first, and trim only relieves it.
  - id: level
    memory: true
    text: Level the wings with coordinated controls, and hold a normal climb attitude.
  - id: retrim
    text: Trim nose-down, and bring the flaps to {flapsGoAround}.
  - id: climb
    text:
      - when: { gear: retractable }
        text: With a positive climb and below {VloUp}, raise the gear, then the remaining flap in stages. Climb at {Vy} and trim again.
      - text: With a positive climb, raise the remaining flap in stages. Climb at {Vy} and trim again.
  - id: lesson
    text: Fly a correct go-around for comparison, holding the attitude against the trim from the moment the power comes in.
tolerances:
  cfi:
    - Acknowledge the first sign of the stall, and recover when specified, no lower than 3,000 ft AGL.
    - Retrim, describe what leads to this stall, and analyze and correct common errors.
errors:
  - Setting too little trim for the effect to show.
  - Letting the nose rise into a full, yawing stall.
  - Reaching for the trim before pushing.
  - Raising all the flap at once.
acs: [AI.X.G]
handbooks:
  - { book: AFH, section: Elevator Trim Stall, page: 5-20 }
  - { book: AFH, section: Go-Arounds (Rejected Landings), page: 9-10 }
pictures:
  - afh-3c-9-12-go-around-procedure.jpg
questions:
  - id: situation
    step: power
    prompt: Which real situation does the elevator trim stall imitate?
    answer: A go-around with landing trim
    wrong:
      - An overshot turn from base to final
      - A steep turn entered too slowly
      - An engine failure just after takeoff
  - id: first
    step: push
    prompt: At full power with landing trim, the nose is high and the horn sounds. What comes first?
    answer: Push the wheel forward
    wrong:
      - Roll in nose-down trim
      - Retract all of the flaps
      - Pull the throttle to idle
  - id: flaps
    step: retrim
    prompt: Recovering from an elevator trim stall with full flap, to what setting do you first raise the flaps?
    answer: "{flapsGoAround}"
    typed: true
  - id: trim-speed
    step: trim
    prompt: For what full-flap speed do you trim before an elevator trim stall demonstration?
    answer: "{Vapp}"
    typed: true
