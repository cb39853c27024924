title: Cruise power, leaning and fuel management
phase: climb-cruise
placements: { private: 2, commercial: 1 }
keywords: [lean, mixture, egt, switch tanks, cruise check]
objective: Get the planned speed and fuel burn, and always know how long you can stay up.
setup:
  - Note the takeoff time and the fuel that you saw in the tanks.
steps:
  - id: power
    text:
      - when: { prop: constant-speed }
        text: Level off, let the speed build, then set {cruisePower}, throttle first and then propeller.
      - text: Level off, let the speed build, then set {cruisePower} and trim.
  - id: pump
    text:
      - when: { pump: takeoff-landing }
        text: Confirm the electric fuel pump off and fuel pressure in the green.
  - id: lean
    text:
      - when: { induction: injected }
        text: At 75 percent power or less, lean slowly to peak exhaust gas temperature, then enrich as the handbook directs.
      - text: At 75 percent power or less, lean slowly until RPM begins to fall, then enrich until the engine runs smoothly.
    why: The planned burn assumes a leaned engine. Full rich uses much more.
  - id: tanks
    text:
      - when: { selector: left-right }
        text: "Every 30 minutes, with a field in reach: electric fuel pump on, switch tanks, pump off after a short wait, and check fuel pressure."
      - when: { selector: on-off }
        text: Leave the fuel shutoff valve ON; the tanks feed together.
      - text: Leave the fuel selector on BOTH.
  - id: ice
    text:
      - when: { induction: carburetor }
        text: Watch for a slow loss of RPM. If you see it, apply full carburetor heat and leave it on until the roughness clears.
      - when: { alternateAir: lever }
        text: Watch for a slow loss of manifold pressure in cold, wet air. If you see it, open the alternate air.
    why:
      - when: { induction: carburetor }
        text: The engine runs worse for a moment as the ice melts through it. Do not take the heat off then.
      - text: The governor holds the RPM, so the tachometer hides a blocked intake.
  - id: log
    text: At each checkpoint, figure the fuel used at {fuelBurn} and compare it with the gauges. Believe whichever shows less.
  - id: land
    text: If you would arrive with less than the reserve, land for fuel now.
  - id: enrich
    text: Enrich the mixture before you add power, and gradually as you descend.
tolerances:
  private:
    - Operate the engine and fuel system as the handbook directs, and explain the indications.
  commercial:
    - Operate the engine and fuel system as the handbook directs, and explain the indications.
errors:
  - Cruising full rich on a plan that assumed leaning.
  - Trusting the gauges over the clock.
  - Descending with the mixture still lean.
acs: [PA.I.G, CA.I.G]
handbooks:
  - { book: PHAK, section: Mixture Control, page: 7-9 }
rules: [14 CFR 91.151]
questions:
  - id: power
    step: power
    prompt: What is the school's cruise power for this airplane?
    answer: "{cruisePower}"
  - id: tanks
    step: tanks
    prompt: How do you manage the tanks in cruise?
    answer:
      - when: { selector: left-right }
        text: Switch every 30 minutes, with the pump on
      - when: { selector: on-off }
        text: Leave the shutoff valve ON
      - text: Leave the selector on BOTH
  - id: lean
    step: lean
    certificate: commercial
    prompt: By what indication do you lean this engine in cruise?
    answer:
      - when: { induction: injected }
        text: Peak exhaust gas temperature
      - text: The first fall in RPM
  - id: log
    step: log
    prompt: The gauges show more fuel than your log. Which do you believe?
    answer: The log, since it shows less
    wrong:
      - The gauges, since they measure the tanks
      - The average of the two figures
  - id: log-2
    step: log
    certificate: commercial
    prompt: At what rate do you count down your fuel in cruise?
    answer: "{fuelBurn}"
    typed: true
