title: Pitot-static, vacuum or display failure
phase: emergency
placements: { private: 3, instrument: 1 }
keywords: [blocked pitot, blocked static, red x, ahrs, pfd, suction, gyro]
objective: Find which instrument is wrong, and fly by the rest.
setup:
  - Know which instruments share a source in this airplane.
steps:
  - id: fly
    text: Set a known attitude and power, such as wings level and nose level with {cruisePower}. They give their usual speed, whatever the airspeed indicator says.
  - id: compare
    text: Compare instruments that have different sources, and find the one that disagrees with the rest.
  - id: pitot
    text: If only the airspeed is wrong, turn pitot heat on.
    why: With the inlet blocked and the drain open, the airspeed falls to zero. With both blocked, it rises in a climb and falls in a descent.
  - id: static
    text: If the altimeter is frozen and the vertical speed stays at zero, open the alternate static source, if fitted. Without one, trust none of the three pressure instruments.
    why: With the port blocked, the airspeed reads high as you descend, so you are slower than it shows. On the alternate source, cabin pressure makes altitude and airspeed read a little high.
  - id: gyro
    text:
      - when: { panel: vacuum }
        text: If suction is low, cover the attitude and heading indicators, and fly by the turn coordinator and compass.
      - text: If attitude or heading shows a red X, turn the autopilot off and fly by the standby instruments and compass.
  - id: air-data
    when: { panel: glass }
    text: If airspeed and altitude show red Xs, use the standby airspeed indicator and altimeter.
    why: They bypass the air data computer but share its pitot tube and static port, so a blockage affects both sets.
  - id: display
    text:
      - when: { panel: glass }
        text: If the primary display goes dark, press the red DISPLAY BACKUP button and use the other screen.
  - id: land
    text: Stay in or reach visual conditions, and tell ATC; under IFR that report is required. With no airspeed indication, choose a long runway and fly your usual attitudes, setting {abeamPower} abeam the touchdown point.
tolerances:
  private:
    - Identify the malfunction, take the right action and complete the checklist while keeping control of the airplane.
  instrument:
    - Explain the failure's indications, and keep control by the remaining instruments.
errors:
  - Following a gyro as it slowly winds down.
  - Chasing a false airspeed.
  - Leaving a failed instrument uncovered.
acs: [PA.IX.C, IR.II.B]
handbooks:
  - { book: PHAK, section: Blocked Pitot System, page: 8-10 }
  - { book: IFH, section: Pneumatic System Failure, page: 11-7 }
  - { book: IFH, section: Pitot/Static System Failure, page: 11-8 }
rules: [14 CFR 91.187, 14 CFR 91.183]
questions:
  - id: static
    step: static
    prompt: The altimeter is frozen and the vertical speed stays at zero in a climb. What is blocked?
    answer: The static port
    wrong:
      - The pitot tube alone
      - The vacuum filter
  - id: gyro
    step: gyro
    certificate: instrument
    prompt: Your attitude indication has failed. By what do you fly this airplane?
    answer:
      - when: { panel: vacuum }
        text: The turn coordinator and compass
      - text: The standby instruments and compass
  - id: fly
    step: fly
    certificate: instrument
    prompt: You doubt the airspeed indicator in level cruise. What power do you set?
    answer: "{cruisePower}"
  - id: land
    step: land
    prompt: Landing with no airspeed indication, what power do you set abeam?
    answer: "{abeamPower}"
  - id: static-2
    step: static
    certificate: instrument
    prompt: On the alternate static source, how does the altimeter read?
    answer: A little high
    wrong:
      - A little low
      - Frozen at its last value
