title: Flight deck setup, passenger briefing and exchange of controls
phase: preflight
placements: { private: 1, commercial: 1 }
keywords:
  [SAFETY briefing, cockpit management, seat belts, you have the controls, sterile cockpit, pax]
objective: Arrange the flight deck, prepare everyone aboard, and leave no doubt about who is flying.
setup:
  - Preflight inspection complete, engine off and brakes set.
steps:
  - id: seat
    text: Set the seat so that you see over the nose and reach full rudder and brake. Rock it to prove that it is locked.
    why: A seat that slides back on takeoff makes you pull the wheel with it.
  - id: organize
    text: Secure loose items. Put the checklist, airport diagram and charts within reach, check that databases are current, and keep mounts and cables clear of the controls.
  - id: belts
    text: Show each person how to fasten and release the belt and shoulder harness, and tell them to wear both for taxi, takeoff and landing.
  - id: exits
    text:
      - when: { doors: one }
        text: Show how to work both latches of the one cabin door, on the right, and agree who leaves first.
      - text: Show how to latch and open both cabin doors, and agree who leaves by which.
    why: After an accident you may be unable to help.
  - id: equipment
    text: Point out the vents, sick bags and fire extinguisher. Tell passengers to stay off the controls and, on the ground, to leave toward the tail, away from the propeller.
  - id: emergencies
    text: "Say what they must do in an emergency landing: tighten the harness, unlatch a door only when you ask, and get out and upwind as soon as the airplane stops."
  - id: sterile
    text: Ask for quiet during taxi, takeoff and landing, except to point out traffic or anything that seems wrong. Invite questions.
  - id: exchange
    text: 'Agree who is pilot in command, and rehearse the three-step exchange: "You have the flight controls", "I have the flight controls", "You have the flight controls". Look to see that the other pilot has them.'
  - id: fuel
    text:
      - when: { selector: left-right }
        text: "Put a hand on the fuel selector, on the left side wall: LEFT, RIGHT and OFF."
      - when: { selector: on-off }
        text: "Put a hand on the fuel shutoff valve, on the floor: ON and OFF."
      - when: { selector: both-with-shutoff }
        text: Put a hand on the fuel selector and on the separate shutoff valve.
      - text: Put a hand on the fuel selector, which has its own OFF position.
    why: In a fire you must find it without searching.
  - id: autopilot
    when: { autopilot: fitted }
    text: Find the autopilot disconnect switch and circuit breaker.
tolerances:
  private:
    - Secure all items, set up the avionics and give a complete passenger briefing.
  commercial:
    - Secure all items, set up the avionics and give a complete passenger briefing.
errors:
  - Letting go of the controls before the other pilot confirms.
  - Describing the door latch without having the passenger try it.
  - Leaving the tablet or checklist in a bag in the back.
acs: [PA.II.B, CA.II.B]
handbooks:
  - { book: AFH, section: Ground Operations, page: 2-14 }
  - { book: AFH, section: Resource Management, page: 2-13 }
rules: [14 CFR 91.105, 14 CFR 91.107(a), 14 CFR 91.21]
questions:
  - id: seat
    step: seat
    prompt: Why rock the seat after adjusting it?
    answer: It could slide back on takeoff
    wrong:
      - It sets the harness reel
      - It settles the balance
  - id: belts
    step: belts
    certificate: commercial
    prompt: What must the pilot in command of a light trainer see that every passenger is briefed on?
    answer: Working the belt and harness
    wrong:
      - Operating the radio
      - The planned route
  - id: exits
    step: exits
    prompt: What do you show a passenger about getting out of this airplane?
    answer:
      - when: { doors: one }
        text: The one door on the right and both its latches
      - text: How to latch and open both cabin doors
  - id: exchange
    step: exchange
    prompt: You said "You have the flight controls" and heard "I have the flight controls". What comes next?
    answer: Say it again, and look to check
    wrong:
      - Nothing more is needed
      - Follow through lightly
  - id: shutoff
    step: fuel
    prompt: During flight deck setup, which control do you locate for shutting off the fuel?
    answer:
      - when: { selector: on-off }
        text: The ON and OFF valve on the floor
      - when: { selector: both-with-shutoff }
        text: The separate shutoff valve
      - text: The fuel selector, with its OFF position
