title: Emergency gear extension and gear-up landing
phase: emergency
placements: { commercial: 2 }
when: { gear: retractable }
keywords:
  [gear failure, no green, unsafe gear, belly landing, wheels up, free fall, manual extension]
objective: Get the gear locked down when the normal system fails or, if it will not lock, land so that everyone walks away.
setup:
  - Use the airplane's own checklist. It differs where automatic gear extension is fitted.
steps:
  - id: climb
    text: Leave the pattern, climb to a safe height, trim and check your fuel. Tell ATC.
    why: A gear fault is rarely urgent. Flying into the ground while studying it is the real danger.
  - id: electrical
    text: Check that the master switch is on and the gear circuit breakers are in.
  - id: lights
    text: By day, turn the navigation and panel lights off. If one green light is out, swap its bulb with one that works.
  - id: slow
    text: Slow below {VgearEmergency}.
    why: The gear falls under its own weight, and the nose leg must swing into the airflow.
  - id: selector
    text: Put the gear selector down.
  - id: lever
    text: Move the emergency gear lever to its emergency down position, and hold it there.
    why: This releases the hydraulic pressure that holds the gear up, and needs no electrical power.
  - id: yaw
    text: If a leg does not lock, yaw from side to side with the rudder. With three green, leave the gear down, land and have it inspected.
  - id: prepare
    text: If it still will not lock, declare an emergency. Choose a long paved runway with rescue services, use up spare fuel, stow loose items, tighten belts and brief the exit.
  - id: approach
    text: "For a gear-up landing, fly a normal powered approach with the flap that the handbook gives: {Vapp} with full flap, or {VappFlapsUp} with none. Unlatch the door if the handbook says to."
  - id: secure
    text: With the runway assured, close the throttle, pull the mixture to cutoff, and turn off the fuel selector, magnetos and master switch.
    why: Do not try to stop the propeller to save the engine. It turns a safe landing into a forced one.
  - id: touchdown
    text: Touch down wings level at the lowest controllable speed. If one leg is unlocked, hold its weight off as long as you can. Once stopped, get out and move upwind.
tolerances:
  commercial:
    - Recognize the malfunction, choose the right action and complete the checklist.
errors:
  - Troubleshooting low in the pattern.
  - Using the emergency lever too fast for the gear to lock.
  - Cycling the gear again after getting three green.
  - Choosing grass, which can dig in and turn the airplane over.
acs: [CA.IX.C]
handbooks:
  - { book: AFH, section: Emergency Gear Extension, page: 12-14 }
  - { book: AFH, section: Landing Gear Malfunction, page: 18-11 }
rules: [14 CFR 91.3(b), AIM 6-3-1]
questions:
  - id: speed
    step: slow
    prompt: Below what speed do you slow before using the emergency gear lever?
    answer: "{VgearEmergency}"
    typed: true
  - id: first
    step: climb
    prompt: On downwind the gear gives you only two green lights. What do you do first?
    answer: Leave the pattern and climb
    wrong:
      - Use the emergency lever on base leg
      - Land gently on the two locked wheels
      - Turn off the master switch to reset it
  - id: how
    step: lever
    prompt: How does the emergency lever get the gear down?
    answer: It releases the hydraulic pressure
    wrong:
      - It starts a second pump
      - It fires a gas bottle
      - It winds the legs down by cable
  - id: one-light
    step: lights
    prompt: One green gear light stays dark. How do you rule out the simplest cause?
    answer: Swap its bulb with one that works
  - id: not-locked
    step: yaw
    prompt: You have used the emergency lever, and one main leg has not locked. What next?
    answer: Yaw from side to side
    wrong:
      - Dive to the gear's limit speed
      - Raise the gear and land on the belly
      - Bounce the other wheel on the runway
  - id: secure
    step: secure
    prompt: With the runway assured on a gear-up landing, what do you shut off?
    answer: Throttle closed, mixture to cutoff, then fuel selector, magnetos and master off
