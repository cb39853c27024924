title: Missed approach
phase: approach
placements: { instrument: 2 }
keywords: [going missed, the miss, MAP, go around IFR, SUSP, cram climb clean]
objective: Change from descent to climb without delay, on instruments, and follow the missed approach procedure.
setup:
  - The first heading and altitude memorized in the briefing.
  - Miss at the DA or missed approach point (MAP) without the required references, on losing them later, on a full-scale needle or failed guidance, or when told to.
steps:
  - id: disconnect
    when: { autopilot: fitted }
    memory: true
    text: Disconnect the autopilot, and expect a trim force.
  - id: power
    memory: true
    text: Apply full throttle, with the mixture set for the climb, and add right rudder.
  - id: pitch
    memory: true
    text: Raise the nose to the climb attitude on the attitude indicator, wings level.
    why: Acceleration feels like pitching up, and tempts you to push toward the ground.
  - id: flaps
    memory: true
    text: If at full flap, retract to {flapsGoAround} at once and climb at {VgoAround}. With a positive climb on the altimeter and VSI, accelerate and raise the rest in stages.
  - id: climb
    memory: true
    text: Climb at {Vy} and trim.
    why: The procedure assumes at least 200 ft per NM, or more if charted. That is 300 ft/min at a groundspeed of 90 knots.
  - id: early
    text: If you miss early, climb at once, observing any charted maximum altitude, but follow the final course to the MAP before turning.
    why: Obstacles are cleared only for a turn that starts at or after the MAP.
  - id: navigate
    text: Fly the published procedure, or ATC's instructions if you were given others. Past the MAP, resume GPS sequencing and check the CDI source.
  - id: report
    text: Once climbing and on course, report the missed approach and say what you want next.
  - id: decide
    text: Complete the checklist, then weigh fuel and weather. Try again only if something will be different; otherwise go to the alternate.
tolerances:
  instrument:
    - Start promptly and report to ATC.
    - Airspeed ±10 knots, heading or course ±10° and altitude ±100 ft.
errors:
  - Talking or pressing buttons before climbing.
  - Looking outside for the runway while pitching up.
  - Turning before the MAP.
  - Raising all the flap at once.
acs: [IR.VI.C]
handbooks:
  - { book: IFH, section: Missed Approaches, page: 10-21 }
  - { book: IPH, section: Missed Approach, page: 4-39 }
rules: [14 CFR 91.175(e), AIM 5-4-21, AIM 5-5-5, AIM 5-3-3]
questions:
  - id: climb-speed
    step: climb
    prompt: What speed do you climb at on a missed approach, once the flaps are up?
    answer: "{Vy}"
    typed: true
  - id: early-miss
    step: early
    prompt: You abandon an approach 2 NM before the missed approach point. The procedure calls for a climbing right turn. What do you do?
    answer: Climb now, and turn at that point
    wrong:
      - Climb and turn right at once
      - Descend to the MDA first
      - Turn now, and climb later
  - id: gradient
    step: climb
    prompt: Unless the chart says more, what climb gradient does a missed approach assume?
    answer: 200 ft per NM
    typed: true
  - id: illusion
    step: pitch
    prompt: Why set the pitch on the attitude indicator, and not by feel, as you add power to miss an approach?
    answer: Acceleration feels like pitching up
    wrong:
      - Acceleration feels like a dive
      - The airspeed lags at full power
      - Propwash upsets the altimeter
  - id: when-report
    step: report
    prompt: When do you tell ATC that you have missed the approach?
    answer: Once climbing and on course
    wrong:
      - Before adding power
      - Only on reaching the holding fix
      - Only if you are not in radar contact
  - id: full-flap
    step: flaps
    prompt: You lose sight of the runway with full flap down and apply full throttle. What do you do with the flaps?
    answer: Retract to {flapsGoAround} at once, then the rest in stages once climbing
