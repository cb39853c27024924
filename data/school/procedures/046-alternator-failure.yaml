title: Alternator failure
phase: emergency
placements: { private: 1, commercial: 1 }
keywords:
  [low voltage, electrical failure, low volts, dead battery, ammeter, load shed, overvoltage]
objective: Recognize that the battery is carrying the load, try one reset, and land while it still has charge.
setup:
  - The engine does not depend on the electrical system. How long the battery lasts depends on its age and the load, so count on minutes.
steps:
  - id: recognize
    text:
      - when: { panel: glass }
        text: "Confirm the failure: a LOW VOLTS warning, falling bus voltage and a negative main battery current."
      - when: { selector: left-right }
        text: "Confirm the failure: the alternator light is on and the ammeter stays at zero when you add a load."
      - text: "Confirm the failure: the voltage warning light is on and the ammeter shows a discharge."
    why:
      - when: { selector: left-right }
        text: This ammeter shows the alternator's output, so zero means that it is making none.
      - text: A warning at idle that clears with more RPM is not a failure.
  - id: breaker
    text: Check the alternator switch and circuit breakers. If there is any smell of burning, reset nothing and use the electrical fire procedure.
  - id: reset
    text: Reduce the load, then switch the alternator off and on once. Some handbooks call for the radios off first, and for both sides of the master switch.
    why: That resets an overvoltage trip caused by a passing spike. A second trip means a real fault.
  - id: off
    text: If it does not stay on line, turn the alternator side of the master switch off and leave the battery side on.
  - id: shed
    text: "Turn off all that you can spare: the second radio, other spare avionics, unneeded lights and chargers, and pitot heat unless you need it. Keep one radio and the transponder."
    why: Heaters, lights and transmitting drain the battery fastest.
  - id: standby
    when: { panel: glass }
    text: Confirm the standby battery switch is at ARM. When the main battery fades, it runs the primary display and essential equipment for a limited time.
  - id: tell
    text: Tell ATC now that you may lose the radio and transponder, and agree on a plan. At night or in cloud, declare an emergency.
  - id: divert
    text:
      - when: { base: [KHEF, KJYO] }
        text: Land at the nearest suitable airport. If you are outside the SFRA, choose one that is outside it too.
      - text: Land at the nearest suitable airport, keeping clear of the SFRA.
    why: The SFRA requires a working radio and transponder all the way to the ground.
  - id: configure
    text:
      - when: { flapControl: electric }
        text: Leave the flaps until the landing is assured. If the battery is flat, land without them at {VappFlapsUp}.
      - when: { gear: retractable }
        text: Lower the gear early, below {VloDown}, and check three greens while you still have power. If the battery is flat, use the emergency extension below {VgearEmergency}, and expect no gear lights, electric fuel pump or stall warning.
      - text: Land normally at {Vapp}. The flaps are manual, but a flat battery leaves you without the electric fuel pump and stall warning.
    why:
      - when: { flapControl: electric }
        text: The flap motor draws heavily, and flaps that go down may not come up for a go-around.
tolerances:
  private:
    - Recognize the failure, take the right action and complete the checklist.
  commercial:
    - Recognize the failure, take the right action and complete the checklist.
errors:
  - Missing the warning until the radios fade.
  - Resetting the alternator over and over.
  - Passing good airports to get the airplane home.
acs: [PA.IX.C, CA.IX.C]
handbooks:
  - { book: AFH, section: Electrical System, page: 18-13 }
  - { book: PHAK, section: Electrical System, page: 7-30 }
rules: [14 CFR 91.7(b), 14 CFR 93.339(a), AIM 6-1-2]
questions:
  - id: sign
    step: recognize
    prompt: What do the electrical gauges show after the alternator fails in cruise?
    answer:
      - when: { panel: glass }
        text: Falling bus voltage and a negative battery current
      - when: { selector: left-right }
        text: Zero on the ammeter, even with a load added
      - text: A discharge on the ammeter
  - id: resets
    step: reset
    prompt: How many times do you try to reset an alternator that has dropped off line?
    answer: Once
    wrong:
      - Three times
      - Until it holds
  - id: switch
    step: off
    prompt: The alternator will not reset. How do you leave the split master switch?
    answer: Alternator off, battery on
    wrong:
      - Alternator on, battery off
      - Alternator off, battery off
  - id: flat
    step: configure
    prompt: The battery goes flat after an alternator failure. How do you configure to land?
    answer:
      - when: { flapControl: electric }
        text: Flaps up, at {VappFlapsUp}
      - when: { gear: retractable }
        text: Use the emergency gear extension below {VgearEmergency}; the flaps still work
      - text: Normally, at {Vapp}, since the flaps are manual
  - id: tell
    step: tell
    certificate: commercial
    prompt: When do you tell ATC about an alternator failure that will not reset?
    answer: At once
    wrong:
      - When the radio starts to fade
      - Only after landing, to save the battery
  - id: drain
    step: shed
    certificate: commercial
    prompt: Which of these saves the most battery after an alternator failure in clear daylight?
    answer: Pitot heat and lights off
    wrong:
      - Flying on a single magneto
      - Leaning to the best economy setting
