title: Autopilot use and failure
phase: approach
placements: { instrument: 2 }
when: { autopilot: fitted }
keywords:
  [
    coupled approach,
    AP disconnect,
    runaway trim,
    flight director,
    GFC 700,
    KAP 140,
    modes,
    automation,
  ]
objective: Use the autopilot to cut your workload, know what it is doing at all times, and take over at once when it misbehaves.
setup:
  - Read the autopilot's flight manual supplement. Its speed, flap and minimum height limits and its failure checklist govern.
  - Know by touch the disconnect switch and the autopilot's circuit breaker.
steps:
  - id: test
    text: Before takeoff, run the supplement's test. Check that you can overpower the autopilot and that the disconnect works, then reset the trim for takeoff.
  - id: engage
    text: Above the minimum engagement height, trim the airplane, set the heading bug and target altitude, and engage.
  - id: verify
    text: After every button press, read the active and armed modes aloud from the annunciator.
    why: The button is only a request. The annunciator shows what the autopilot will do.
  - id: speed
    text: Manage power and watch the airspeed, above all in a vertical speed climb or after a level-off.
    why: The autopilot has no throttle, and may trade away airspeed toward a stall to hold its target.
  - id: approach
    text: Use heading mode for vectors. When cleared for the approach, arm approach mode, check that it captures, and hold {Vinstrument} with power.
  - id: hand-fly
    text: Disconnect at the DA, on leaving the MDA, or at the supplement's minimum height, whichever comes first. Hand-fly in icing.
  - id: grip
    memory: true
    text: If it pitches, rolls or trims unexpectedly, grip the wheel firmly and regain the attitude.
  - id: disconnect
    memory: true
    text: Press and hold the autopilot disconnect and trim interrupt switch.
    why: If you only pull against an engaged autopilot, it trims against you and the force grows.
  - id: retrim
    memory: true
    text: Retrim with the manual wheel.
  - id: breaker
    memory: true
    text: Pull the autopilot's circuit breaker, then release the switch.
  - id: after
    text: Leave it off for the rest of the flight. Tell ATC if you need a lighter workload, and write up the fault.
tolerances:
  instrument:
    - Operate and manage the installed equipment. The tolerances of the task being flown still apply.
errors:
  - Assuming that a mode has captured.
  - Changing the CDI source without checking the lateral mode afterward.
  - Reprogramming while the airplane goes the wrong way.
  - Re-engaging after a malfunction.
acs: [IR.II.B]
handbooks:
  - { book: IFH, section: Autopilot Systems, page: 5-25 }
  - { book: IPH, section: Autopilot Modes, page: 4-36 }
  - { book: PHAK, section: Autopilot, page: 6-12 }
rules: [14 CFR 91.9(a), 14 CFR 91.213(d)]
questions:
  - id: mode-proof
    step: verify
    prompt: You have pressed the autopilot's approach button. What proves that the mode is armed?
    answer: The mode annunciator
    wrong:
      - The click of the button
      - The course needle centering
      - The movement of the trim wheel
  - id: vs-climb
    step: speed
    prompt: What is the hazard of a long autopilot climb in vertical speed mode?
    answer: Airspeed decays toward a stall
    wrong:
      - The engine overspeeds as the air thins
      - The autopilot ignores the heading bug
      - The altimeter setting is lost
  - id: no-fight
    step: disconnect
    prompt: Why must you disconnect an autopilot that pitches down, and not just pull against it?
    answer: It trims against your pull
    wrong:
      - Pulling erases the active flight plan
      - Pulling trips the avionics master switch
      - The elevator is locked while it is engaged
  - id: runaway
    step: disconnect
    prompt: The trim runs away with the autopilot on. You have gripped the wheel. What are the next three actions?
    answer: Press and hold the disconnect, retrim by hand, pull the circuit breaker
  - id: when-arm
    step: approach
    prompt: On vectors to an ILS, when do you arm the autopilot's approach mode?
    answer: When cleared for the approach
    wrong:
      - When told to expect it
      - After crossing the final approach fix
      - As soon as the localizer is identified
  - id: reengage
    step: after
    prompt: After an autopilot malfunction, everything seems normal again. May you re-engage it?
    answer: No, leave it off
    wrong:
      - Yes, after one reset of its breaker
      - Yes, but in heading mode only
      - Yes, once in visual conditions
