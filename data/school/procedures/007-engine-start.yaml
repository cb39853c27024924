title: Engine start, normal
phase: ground
placements: { private: 1, commercial: 1 }
keywords: [startup, start up, prime, clear prop, crank, starter, oil pressure]
objective: Start the engine without hazard to anyone nearby, and confirm at once that it has oil pressure.
setup:
  - Preflight and passenger briefing complete, with nothing behind that the propeller blast could harm.
  - Use the airplane's own checklist for the amount of prime and the starter's limits.
steps:
  - id: prepare
    text: Set and hold the brakes. Check circuit breakers in and avionics off.
  - id: standby
    when: { panel: glass }
    text: Test the standby battery as the handbook directs, then set its switch to ARM.
    why: Unless it is armed, it cannot keep the primary display running when the main battery fades.
  - id: fuel
    text:
      - when: { selector: left-right }
        text: Select the tank with less fuel.
      - when: { selector: on-off }
        text: Turn the fuel shutoff valve ON.
      - when: { selector: both-with-shutoff }
        text: Set the fuel selector to BOTH and push the shutoff valve in.
      - text: Set the fuel selector to BOTH.
    why:
      - when: { selector: left-right }
        text: Starting on one tank and running up on the other proves that both feed.
  - id: propeller
    when: { prop: constant-speed }
    text: Set the propeller control full forward and alternate air closed, and confirm the gear selector is down.
  - when: { induction: carburetor }
    steps:
      - id: mixture
        text: Set mixture rich and carburetor heat off.
      - id: power
        text:
          - when: { pump: takeoff-landing }
            text: Turn on the master and beacon, then the electric fuel pump, and check fuel pressure.
          - text: Turn on the master and beacon.
      - id: prime
        text: Prime as the temperature needs, then push the primer in and lock it. Open the throttle slightly.
        why: An unlocked primer lets extra fuel through, so the engine runs rough.
      - id: clear
        text: Look all around, call "Clear" through the window and wait for an answer.
      - id: crank
        text: With the mixture rich and a hand on the throttle, engage the starter. Release it as the engine fires.
  - when: { induction: injected }
    steps:
      - id: power
        text: With the throttle slightly open and the mixture at cutoff, turn on the master and beacon.
      - id: prime
        text: Turn the electric fuel pump on and advance the mixture until fuel flow shows steady, then return it to cutoff. Skip this if the engine is warm.
        why: Fuel goes straight to the intake ports, so a few seconds too many floods the engine.
      - id: prime-pump-off
        when: { pump: priming }
        text: Turn the electric fuel pump off.
      - id: clear
        text: Look all around, call "Clear" through the window and wait for an answer.
      - id: crank
        text: Engage the starter with the mixture at cutoff. As the engine fires, release it and advance the mixture smoothly to rich.
  - id: idle
    text: Set {groundRpm}.
    why: High RPM before the oil circulates wears the engine.
  - id: oil
    text: Look at the oil pressure. If it has not risen within 30 seconds, shut down; the handbook may allow longer in very cold weather.
  - id: pump-off
    when: { pump: takeoff-landing }
    text: Turn the electric fuel pump off and check that fuel pressure holds.
    why: This proves the engine-driven pump.
  - id: after
    text: Check that the alternator is charging, turn on the avionics, raise the flaps and lean for taxi.
tolerances:
  private:
    - Position the airplane safely, clear the area and start by the checklist.
  commercial:
    - Position the airplane safely, clear the area and start by the checklist.
errors:
  - Calling "Clear" while already cranking.
  - Pumping the throttle, which can pool fuel and start a fire.
  - Letting the airplane creep while looking inside.
acs: [PA.II.C, CA.II.C]
handbooks:
  - { book: AFH, section: Engine Starting, page: 2-16 }
rules: [AIM 4-3-24]
questions:
  - id: mixture
    step: crank
    prompt: Where is the mixture while you crank for a normal start in this airplane?
    answer:
      - when: { induction: injected }
        text: At cutoff
      - text: Full rich
    wrong:
      - - when: { induction: injected }
          text: Full rich
        - text: At cutoff
      - About halfway in
  - id: prime
    step: prime
    prompt: How do you prime this engine for a normal start?
    answer:
      - when: { induction: injected }
        text: Electric pump on, mixture forward until fuel flow is steady, then cutoff
      - text: With the hand primer, then push it in and lock it
  - id: oil
    step: oil
    prompt: On a mild day, within how many seconds of starting must oil pressure rise?
    answer: 30 seconds
    typed: true
  - id: idle
    step: idle
    prompt: What RPM do you set as soon as the engine starts?
    answer: "{groundRpm}"
    typed: true
  - id: fuel
    step: fuel
    certificate: commercial
    prompt: How is the fuel selected for engine start in this airplane?
    answer:
      - when: { selector: left-right }
        text: On the tank with less fuel
      - when: { selector: on-off }
        text: Shutoff valve ON
      - when: { selector: both-with-shutoff }
        text: Selector on BOTH, shutoff valve in
      - text: Selector on BOTH
  - id: racing
    step: idle
    certificate: commercial
    prompt: Why keep the RPM low just after start?
    answer: The oil has not yet circulated
    wrong:
      - The magnetos are still cold
      - The battery would overcharge
