title: Secondary stall demonstration
phase: maneuvers
placements: { cfi: 1 }
keywords: [second stall, rushed recovery, pulling too soon, stall recovery error]
objective: Show that pulling up too soon after a stall stalls the wing again, and costs more height than a patient recovery.
setup:
  - High enough for two stalls and a finish no lower than 3,000 ft AGL, with clearing turns and the pre-maneuver check done.
  - The instructor flies this. Learners watch, and do not practice it solo.
steps:
  - id: baseline
    text: First fly an ordinary power-off stall and recovery, and have the learner note the height lost.
  - id: entry
    text:
      - when: { carbHeat: routine }
        text: Climb back. With flaps up, apply carburetor heat, close the throttle and glide at {Vg}.
      - text: Climb back. With flaps up, close the throttle and glide at {Vg}.
  - id: prop
    when: { prop: constant-speed }
    text: Move the propeller control full forward.
    why: Full power is then ready for the recovery.
  - id: first-stall
    text: Note the altitude, then raise the nose smoothly to a stall, wings level and ball centered.
  - id: rush
    text: Lower the nose only briefly, then pull back again before the speed has returned, as a pilot would who saw the ground coming. Keep it coordinated.
  - id: second-stall
    text: Call out the second stall, and point to the attitude and airspeed.
    why: The wing stalls at its critical angle of attack, even with the nose below the horizon and the speed above {Vs1}.
  - id: unload
    memory: true
    text: Reduce the angle of attack, and keep it reduced until the buffet and warning stop.
    why: The second stall is often deeper, and more likely to drop a wing.
  - id: level
    memory: true
    text:
      - when: { carbHeat: routine }
        text: Level the wings with coordinated controls, add full power and turn carburetor heat off.
      - text: Level the wings with coordinated controls, and add full power.
  - id: climb
    text: Let the speed build, ease out of the descent and climb at {Vy}.
  - id: lesson
    text: Compare the two height losses. Teach that recovery is judged by unstalling the wing, not by the fewest feet lost.
tolerances:
  cfi:
    - Recover promptly from the second stall, no lower than 3,000 ft AGL.
    - Describe what leads to this stall, and analyze and correct common errors.
errors:
  - Pulling violently, or at a speed near Va.
  - Letting the ball slide out at the second stall.
  - Trying to recover with power alone.
  - Rushing the second recovery as well.
acs: [AI.X.H]
handbooks:
  - { book: AFH, section: Secondary Stall, page: 5-18 }
  - { book: AFH, section: Fundamentals of Stall Recovery, page: 5-15 }
pictures:
  - afh-3c-5-11-power-off-stall-and-recovery.jpg
questions:
  - id: cause
    step: rush
    prompt: What causes a secondary stall?
    answer: Pulling up too soon in a recovery
    wrong:
      - Holding the nose down too long
      - Adding power with the nose down
      - Leveling the wings too early
  - id: nose-low
    step: second-stall
    prompt: How can a secondary stall happen with the nose below the horizon?
    answer: The pull takes the wing past its critical angle of attack, whatever the attitude
  - id: recover
    step: unload
    prompt: The wing stalls a second time during a recovery. What do you do first?
    answer: Reduce the angle of attack
    wrong:
      - Add full power and hold the attitude
      - Pick up the low wing
      - Extend a stage of flap for more lift
  - id: climb
    step: climb
    prompt: At what speed do you climb away after a secondary stall demonstration?
    answer: "{Vy}"
    typed: true
