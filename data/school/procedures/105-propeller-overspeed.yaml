title: Propeller overspeed
phase: emergency
placements: { commercial: 2 }
when: { prop: constant-speed }
keywords: [runaway prop, governor failure, over red line, overrev, high RPM]
objective: Bring a runaway propeller back under the red line, and land before the cause stops the engine.
setup:
  - The signs are a rising howl and RPM above the red line.
  - In training, talk it through. Never overspeed the engine on purpose.
steps:
  - id: throttle
    memory: true
    text: Pull the throttle back until the RPM is below the red line.
    why: With the governor lost, the blades go to low pitch and act as a fixed-pitch propeller.
  - id: oil
    memory: true
    text: Check the oil pressure.
    why: The governor works on engine oil, so an overspeed may be the first sign that the oil is gone.
  - id: prop
    memory: true
    text: Pull the propeller control to full decrease, then set an RPM if it responds.
  - id: slow
    memory: true
    text: Reduce airspeed by raising the nose.
    why: The airflow drives the propeller, so a lower speed allows more power at the same RPM.
  - id: power
    memory: true
    text: Use only as much throttle as keeps the RPM below the red line.
  - id: oil-lost
    text: If oil pressure is low or oil temperature is rising, expect the engine to stop. Keep your height, choose a landing site and be ready to glide at {Vg}.
  - id: divert
    text: Declare an emergency and fly to the nearest suitable airport, at about {Vy}.
  - id: land
    text: Lower the gear when the runway is assured, and confirm three green. Plan to land from the first approach.
    why: There may be too little power for a go-around.
  - id: report
    text: Write down the highest RPM and how long it lasted. The airplane stays on the ground until a mechanic has inspected it.
tolerances:
  commercial:
    - Recognize the malfunction, choose the right action and complete the checklist.
errors:
  - Working the propeller control while the throttle stays open.
  - Lowering the nose, which drives the RPM higher.
  - Overlooking the oil pressure.
  - Not reporting a brief overspeed.
acs: [CA.IX.C]
handbooks:
  - { book: AFH, section: Blade Angle Control, page: 12-7 }
  - { book: AFH, section: Governing Range, page: 12-8 }
  - { book: AFH, section: Abnormal Engine Instrument Indication, page: 18-16 }
rules: [14 CFR 91.3(b), 14 CFR 91.7]
questions:
  - id: first
    step: throttle
    prompt: In cruise the RPM suddenly runs past the red line. What do you do first?
    answer: Pull the throttle back
    wrong:
      - Pull the mixture to cutoff
      - Lower the nose to unload it
      - Push the propeller control forward
  - id: gauge
    step: oil
    prompt: Which gauge do you check at once in a propeller overspeed?
    answer: Oil pressure
    wrong:
      - Fuel pressure
      - Exhaust gas temperature
      - Alternator output
  - id: blades
    step: throttle
    prompt: Where do this airplane's propeller blades go if the governor loses oil pressure?
    answer: To low pitch
    wrong:
      - To high pitch
      - To full feather
      - Into reverse pitch
  - id: why-slow
    step: slow
    prompt: Why slow down with an overspeeding propeller?
    answer: The airflow is driving the propeller
    wrong:
      - The governor resets itself at low speed
      - Oil pressure rises as airspeed falls
      - The blades feather below best glide
  - id: memory
    step: power
    prompt: What are the five memory items for a propeller overspeed?
    answer: Throttle back, check oil pressure, propeller to full decrease, reduce airspeed, throttle to stay below the red line
  - id: glide
    step: oil-lost
    prompt: After an overspeed the oil pressure falls to zero and the engine stops. What speed do you fly?
    answer: "{Vg}"
    typed: true
