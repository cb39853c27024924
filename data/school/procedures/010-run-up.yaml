title: Run-up and before-takeoff check
phase: ground
placements: { private: 1, commercial: 1 }
keywords: [runup, mag check, magnetos, before takeoff, pre-takeoff, CIGAR, fouled plug]
objective: Prove the engine, controls and instruments, and set the airplane up for takeoff.
setup:
  - Stop clear of the taxiway, into the wind, on clean pavement with the nosewheel straight.
  - Hold the brakes and glance outside often for creep.
steps:
  - id: controls
    text: Move the flight controls to their stops and watch that they are free and correct.
    why: The aileron on the side you turn the wheel toward must rise.
  - id: instruments
    text: Set the altimeter and check it within 75 ft of field elevation. Check the heading against the compass and the attitude indicator erect.
  - id: fuel
    text:
      - when: { selector: left-right }
        text: Select the fuller tank now, before the run-up, and set mixture rich.
      - when: { selector: on-off }
        text: Confirm the fuel shutoff valve ON and set mixture rich.
      - text: Confirm the fuel selector on BOTH and set mixture rich.
    why:
      - when: { selector: left-right }
        text: The run-up proves the tank that you will take off on. Do not change tanks after it.
  - id: power
    text: With the engine warm, set {runupRpm}.
  - id: magnetos
    text: Run on each magneto in turn, returning the key to BOTH after each. Accept a smooth drop of no more than {magDrop}, with no more than {magDifference} between the two.
    why: No drop at all suggests a broken ground wire, which leaves a magneto live, or wrong timing.
  - id: rough
    text: If one magneto runs rough, try the handbook's leaning procedure for a fouled plug and test again. If it still fails, taxi back.
  - id: propeller
    when: { prop: constant-speed }
    text: Cycle the propeller control, three times if the engine is cold, and see the RPM fall and recover. Leave it full forward.
    why: This tests the governor and sends warm oil to the hub.
  - id: induction
    text:
      - when: { induction: carburetor }
        text: Apply carburetor heat, look for a small RPM drop, then turn it off. A drop followed by a rise means that there was ice.
      - when: { alternateAir: lever }
        text: Open alternate air, check that the engine runs smoothly, and close it.
  - id: gauges
    text: Check oil pressure and temperature, the alternator under load, the annunciators and suction where fitted.
  - id: idle
    text: Close the throttle to check a steady idle, then set {groundRpm}.
  - id: configure
    text:
      - when: { pump: takeoff-landing, primer: hand }
        text: Turn the electric fuel pump on, set trim and flaps for takeoff, and confirm the primer locked.
      - when: { pump: takeoff-landing }
        text: Turn the electric fuel pump on, and set trim and flaps for takeoff.
      - when: { pump: priming }
        text: Confirm the electric fuel pump off, and set trim and flaps for takeoff.
      - text: Set trim and flaps for takeoff, and confirm the primer locked.
  - id: autopilot
    when: { autopilot: fitted }
    text: Test the autopilot and its disconnect as its supplement directs, leave it off and recheck the trim.
  - id: final
    text: Set radios and transponder, latch doors and windows, check belts and lights, and give the takeoff briefing.
tolerances:
  private:
    - Complete the checklist with attention inside and out, and confirm that the engine is fit for takeoff.
  commercial:
    - Complete the checklist with attention inside and out, and confirm that the engine is fit for takeoff.
errors:
  - Taking off with the key on one magneto.
  - Leaving the mixture leaned for taxi.
  - Reading the checklist aloud without looking at the item.
acs: [PA.II.F, CA.II.F]
handbooks:
  - { book: AFH, section: Before Takeoff Check, page: 2-21 }
questions:
  - id: rpm
    step: power
    prompt: What RPM do you set for the run-up?
    answer: "{runupRpm}"
    typed: true
  - id: drop
    step: magnetos
    prompt: What is the greatest acceptable drop on one magneto at run-up?
    answer: "{magDrop}"
    wrong:
      - "{magDrop+50}"
      - "{magDrop-50}"
      - "{magDrop+100}"
  - id: no-drop
    step: magnetos
    certificate: commercial
    prompt: At run-up one magneto position shows no RPM drop at all. What does that suggest?
    answer: A broken ground wire
    wrong:
      - A healthy ignition system
      - A lead-fouled spark plug
  - id: difference
    step: magnetos
    prompt: At run-up, how far apart may the two magneto drops be?
    answer: "{magDifference}"
    typed: true
  - id: induction
    step: induction
    certificate: commercial
    prompt: How do you check this engine's second source of intake air at run-up?
    answer:
      - when: { induction: carburetor }
        text: Apply carburetor heat and look for a small RPM drop
      - text: Open alternate air, check smooth running, and close it
  - id: configure
    step: configure
    prompt: After the run-up, what do you set or confirm besides trim and flaps?
    answer:
      - when: { pump: takeoff-landing, primer: hand }
        text: Electric fuel pump on and primer locked
      - when: { pump: takeoff-landing }
        text: Electric fuel pump on
      - when: { pump: priming }
        text: Electric fuel pump off
      - text: Primer locked
