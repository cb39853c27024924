title: Partial-panel approach
phase: emergency
placements: { instrument: 2 }
keywords:
  [
    no-gyro,
    no gyro,
    vacuum failure,
    AHRS failure,
    PFD failure,
    red X,
    standby instruments,
    reversionary,
  ]
objective: Keep control without the primary attitude and heading instruments, and fly a nonprecision approach on what remains.
setup:
  - For practice, the instructor covers or dims the instruments.
  - In a real failure, go to visual conditions if any are within reach.
steps:
  - when: { panel: vacuum }
    steps:
      - id: control
        text: Hold the wings level on the turn coordinator, and pitch on the altimeter, airspeed and VSI.
        why: The turn coordinator is electric, so it keeps working when the vacuum system fails.
      - id: confirm
        text: Check the suction gauge and compare the instruments. Cover the attitude and heading indicators if they have failed.
        why: A dying gyro leans slowly, and you will follow it for as long as you can see it.
      - id: heading
        text: Use timed turns at no more than standard rate, 3° a second. Read the compass only in steady, level flight, and use GPS track to hold a course.
  - when: { panel: glass }
    steps:
      - id: control
        text: Hold the wings level and set pitch on the standby attitude indicator, with the standby airspeed indicator and altimeter.
      - id: confirm
        text: If the PFD is dark, press DISPLAY BACKUP to put the flight instruments on the MFD. If attitude and heading show red Xs, stay on the standby attitude indicator.
        why: Both screens take attitude from the same AHRS, so changing screens cannot cure its failure.
      - id: heading
        text: Without a heading display, use the compass in steady, level flight and GPS track to hold a course. Keep turns shallow.
  - id: autopilot
    when: { autopilot: fitted }
    text: Do not rely on the autopilot unless its supplement says that it works without the failed source.
  - id: report
    text: Tell ATC what has failed, and declare an emergency if in cloud. Ask for the best weather nearby and a long straight final.
  - id: no-gyro
    text: "If you need them, ask for no-gyro vectors. Start and stop each turn when told: standard rate, then half standard rate once on final."
  - id: configure
    text: Slow early to {Vinstrument} with about {instrumentLevelPower}, and trim. Change only one thing at a time.
  - id: descend
    text: At the final approach fix, set about {instrumentDescentPower} and let the trimmed airplane descend. Correct the course with turns of a few seconds.
  - id: finish
    text: Level at the MDA and land if you have the required references. To miss, add full throttle, keep the wings level and hold {Vy} before any turn.
tolerances:
  instrument:
    - "Before the final approach fix: altitude ±100 ft and heading ±10°."
    - Airspeed ±10 knots, no more than ¾-scale deflection, and the MDA +100/−0 ft.
    - Tell ATC if you cannot comply with a clearance.
errors:
  - Following an instrument that you know has failed.
  - Chasing the compass in a turn.
  - Turning, descending and changing flap together.
  - Keeping the failure from ATC.
acs: [IR.VII.D, IR.VI.A]
handbooks:
  - { book: IFH, section: Pneumatic System Failure, page: 11-7 }
  - { book: IFH, section: Electronic Flight Display Malfunction, page: 11-4 }
  - { book: IFH, section: Timed Turns, page: 7-21 }
rules: [14 CFR 91.187, 14 CFR 91.3(b), AIM 5-3-3, AIM 5-4-11]
questions:
  - id: bank-source
    step: control
    prompt: The primary attitude display fails in cloud. What do you use to hold the wings level?
    answer:
      - when: { panel: glass }
        text: The standby attitude indicator
      - text: The turn coordinator
    wrong:
      - The vertical speed indicator and altimeter
      - The ball of the inclinometer alone
      - The course deviation indicator
  - id: timed-turn
    step: heading
    when: { panel: vacuum }
    prompt: With the heading indicator failed, how long is a standard-rate turn from 090° to 150°?
    answer: 20 seconds
    typed: true
  - id: red-x
    step: confirm
    when: { panel: glass }
    prompt: Attitude and heading show red Xs. Why will DISPLAY BACKUP not bring them back?
    answer: Both screens use the same AHRS
    wrong:
      - The MFD cannot show them
      - It needs the standby battery
      - It needs the autopilot on
  - id: no-gyro-final
    step: no-gyro
    prompt: On a no-gyro approach, how fast do you turn once on final?
    answer: Half standard rate
    wrong:
      - Full standard rate
      - Twice standard rate
      - At a fixed 25° of bank
  - id: tell-atc
    step: report
    prompt: You lose your primary attitude and heading instruments in cloud. What do you tell ATC and ask for?
    answer: Report the failure, declare an emergency, and ask for better weather and a long straight final
  - id: descent-power
    step: descend
    prompt: On partial panel, about what power starts the descent at the final approach fix?
    answer: "{instrumentDescentPower}"
    typed: true
  - id: miss-speed
    step: finish
    prompt: You miss an approach on partial panel. What airspeed do you hold in the climb?
    answer: "{Vy}"
    typed: true
