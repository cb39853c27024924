title: Engine fire during start
phase: emergency
placements: { private: 1 }
keywords: [induction fire, ground fire, overprime, backfire, flames, fire extinguisher]
objective: Draw an intake fire into the engine, cut off its fuel, and get everyone out if it keeps burning.
setup:
  - Most start fires follow too much priming, often in cold weather. Know where the extinguisher is before you turn the key.
steps:
  - id: crank
    memory: true
    text: Keep cranking.
    why: The turning engine sucks the flames and the pooled fuel into the cylinders.
  - when: { selector: [on-off, both, both-with-shutoff] }
    steps:
      - id: starts
        memory: true
        text: If the engine starts, run it at about {runupRpm} for a minute or two with the brakes held, then shut it down for inspection.
      - id: throttle
        memory: true
        text: If it does not start, go on with every step below. First, open the throttle fully.
      - id: mixture
        memory: true
        text: Pull the mixture to cutoff and keep cranking.
      - id: fuel
        memory: true
        text:
          - when: { selector: both-with-shutoff }
            text: Pull the fuel shutoff valve out to OFF and turn the electric fuel pump off.
          - when: { selector: on-off }
            text: Set the fuel shutoff valve OFF.
          - text: Set the fuel selector OFF.
  - when: { selector: left-right }
    steps:
      - id: mixture
        memory: true
        text: Pull the mixture to cutoff.
      - id: throttle
        memory: true
        text: Open the throttle.
      - id: fuel
        memory: true
        text: Turn the electric fuel pump off and the fuel selector OFF.
  - id: switches
    memory: true
    text:
      - when: { panel: glass }
        text: Once the fire is out, or after a few seconds if it is not, stop cranking and turn magnetos, standby battery and master switch off.
      - text: Once the fire is out, or after a few seconds if it is not, stop cranking and turn magnetos and master switch off.
  - id: evacuate
    memory: true
    text:
      - when: { doors: one }
        text: Get everyone out through the cabin door, right seat first, then away behind the wing and upwind. Take the extinguisher if it is at hand.
      - text: Get everyone out through both doors, then away behind the wing and upwind. Take the extinguisher if it is at hand.
  - id: fight
    text: If it still burns, call the fire service. If the fire is small, aim the extinguisher at its base through the cowl openings, and leave the cowling closed.
    why: Opening the cowling gives the fire air and puts your face in its path.
  - id: ground
    text: Report the fire, and do not start again until a mechanic has inspected the airplane.
    why: Hoses, wiring and the air filter can be burned with nothing showing outside.
tolerances:
  private:
    - Carry out the immediate actions from memory, then confirm them with the checklist.
errors:
  - Letting go of the starter at the first sign of smoke.
  - Priming more, or pumping the throttle, when the engine is already flooded.
  - Staying aboard to fight a fire that is growing.
acs: [PA.IX.C]
handbooks:
  - { book: AFH, section: Engine Starting, page: 2-16 }
rules: [14 CFR 91.7]
questions:
  - id: first
    step: crank
    prompt: Flames show at the cowling while you are cranking. What do you do first?
    answer: Keep cranking
    wrong:
      - Release the starter and wait
      - Prime again to make it start
      - Open the cowling to find the fire
  - id: why
    step: crank
    prompt: Why does turning the engine over help with an intake fire during start?
    answer: It draws the fire into the engine
    wrong:
      - It pumps oil over the cylinders
      - It drains the battery
  - id: controls
    step: mixture
    prompt: An engine on fire during start has not started. In what order do you set the engine controls as you crank?
    answer:
      - when: { selector: left-right }
        text: Mixture to cutoff, then throttle open
      - text: Throttle fully open, then mixture to cutoff
  - id: fuel
    step: fuel
    prompt: During a start fire, with the mixture at cutoff, how do you shut off the fuel supply?
    answer:
      - when: { selector: left-right }
        text: Electric pump off and selector OFF
      - when: { selector: both-with-shutoff }
        text: Shutoff valve OFF and electric pump off
      - when: { selector: on-off }
        text: Shutoff valve OFF
      - text: Selector OFF
  - id: exit
    step: evacuate
    prompt: A start fire keeps burning and the switches are off. How does everyone leave?
    answer:
      - when: { doors: one }
        text: Through the one cabin door, right seat first, then behind the wing and upwind
      - text: Through both doors, then behind the wing and upwind
  - id: after
    step: ground
    prompt: A brief start fire went out and you see no damage. What must happen before the next start?
    answer: A mechanic inspects it
    wrong:
      - Ten minutes' cooling
      - You drain and sample the fuel again
