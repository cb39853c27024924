title: Constant-speed propeller operation
phase: climb-cruise
placements: { commercial: 2 }
when: { prop: constant-speed }
keywords: [blue lever, manifold pressure, governor, prop control, complex, cycle the prop, MP]
objective: Set power with throttle and propeller control in the right order, from run-up to landing.
setup:
  - The throttle sets manifold pressure. The propeller control sets RPM, which a governor holds by changing blade angle with engine oil.
  - The handbook's power table gives the approved combinations.
steps:
  - id: cycle
    text: At {runupRpm} in the run-up, draw the propeller control back until the RPM starts to fall, then return it full forward. Do it three times on a cold engine, within the handbook's limit on the drop.
    why: This tests the governor and fills the hub with warm oil.
  - id: takeoff
    text: Take off with the propeller control full forward and full throttle. Check that the RPM comes up to the red line and no further.
    why: Low blade angle and high RPM let the engine make its full power.
  - id: reduce
    text: To reduce power, bring back the throttle first and then the propeller. At 1,000 ft AGL, set {climbPower}.
  - id: climb
    text: Add throttle as you climb, to hold the manifold pressure.
    why: It falls by about 1 inHg for each 1,000 ft.
  - id: cruise
    text: Level off, accelerate, set {cruisePower} and lean.
  - id: increase
    text: To increase power, enrich the mixture, raise the RPM, and only then open the throttle.
    why: High manifold pressure at low RPM, outside the power table, strains the engine and risks detonation.
  - id: monitor
    text: Watch manifold pressure for signs of power loss.
    why: The governor holds the RPM steady, and so hides a blocked intake or a weak cylinder.
  - id: descend
    text: In the descent, ease the throttle back as manifold pressure rises, and enrich the mixture. Set {downwindPower} for the pattern.
  - id: landing
    text: With the power reduced for landing, move the propeller control smoothly full forward.
    why: Full power is then ready for a go-around. At low power the blades are already at their stop, so the RPM does not surge.
tolerances:
  commercial:
    - Operate the propeller system as the airplane's handbook directs, and use the checklist.
errors:
  - Moving the levers in the wrong order.
  - Pulling the mixture instead of the propeller control.
  - Pushing the propeller forward at cruise power and speed.
  - Going around with cruise RPM still set.
acs: [CA.I.G]
handbooks:
  - { book: AFH, section: Constant-Speed Prop Operation, page: 12-8 }
  - { book: PHAK, section: Adjustable-Pitch Propeller, page: 7-6 }
rules: [14 CFR 61.31(e)]
questions:
  - id: increase
    step: increase
    prompt: With a constant-speed propeller, in what order do you increase power?
    answer: Mixture, propeller, throttle
    wrong:
      - Throttle, propeller, mixture
      - Mixture, throttle, propeller
      - Throttle, mixture, propeller
  - id: climb-power
    step: reduce
    prompt: What power do you set at 1,000 ft AGL after takeoff with a constant-speed propeller, and which lever moves first?
    answer: "{climbPower}, throttle first"
  - id: cycle-rpm
    step: cycle
    prompt: At what engine speed do you cycle the propeller in the run-up?
    answer: "{runupRpm}"
    typed: true
  - id: mp-falls
    step: climb
    prompt: Manifold pressure drops slowly in a climb though you have not moved the throttle. Why?
    answer: The outside air pressure is falling
    wrong:
      - The governor is losing its oil pressure
      - The mixture is becoming too lean
      - The blades have reached their stop
  - id: why-forward
    step: landing
    prompt: Why set the propeller control full forward before landing?
    answer: To have full power for a go-around
    wrong:
      - To reduce the propeller's drag on final
      - To keep the oil warm at low power
      - To silence the gear warning horn
  - id: power-loss
    step: monitor
    prompt: In cruise with a constant-speed propeller, what first shows that the air intake is icing over?
    answer: Falling manifold pressure
    wrong:
      - Falling RPM
      - A steady rise on the tachometer
      - Rising oil pressure and temperature
