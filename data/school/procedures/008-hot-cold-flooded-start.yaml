title: "Engine start: hot, cold and flooded"
phase: ground
placements: { private: 1, commercial: 1 }
keywords: [hot start, cold start, flooded, vapor lock, preheat, will not start, overprimed]
objective: Match the start to the engine's condition, without flooding it, overheating the starter or causing a fire.
setup:
  - Complete the normal start as far as priming, and clear the area before every attempt.
  - The hot, cold and flooded steps are alternatives. The airplane's handbook governs each.
steps:
  - id: diagnose
    text: Decide which case you have. An engine that fires briefly and dies wants fuel. A smell of fuel, or weak firing with black smoke, means that it is flooded.
  - id: preheat
    text: "Cold: below freezing, ask for preheat and check that the oil breather is free of ice."
    why: Thick oil is slow to reach the bearings, and cold fuel barely vaporizes.
  - when: { induction: carburetor }
    steps:
      - id: cold
        text: "Cold: use more strokes of the primer, as the handbook lists, and crank at once with mixture rich and the throttle barely open. Lock the primer once it runs. Do not pump the throttle."
        why: Fuel from a pumped throttle runs down into the air box, where a backfire can light it.
      - id: hot
        text: "Hot: do not prime. Crank with the mixture rich and the throttle slightly open."
      - id: flooded
        text:
          - when: { pump: takeoff-landing }
            text: "Flooded: with the electric fuel pump off, mixture at cutoff and throttle fully open, crank. As it fires, retard the throttle and advance the mixture."
          - text: "Flooded: with the mixture at cutoff and throttle fully open, crank for a few turns to clear it. If it fires, retard the throttle at once and advance the mixture; if not, start normally without priming."
        why: This pumps air through the cylinders and adds no fuel.
  - when: { induction: injected }
    steps:
      - id: cold
        text:
          - when: { pump: priming }
            text: "Cold: prime with the pump and mixture as the handbook lists, return the mixture to cutoff, turn the electric fuel pump off and crank. Advance the mixture as it fires."
          - text: "Cold: prime with the pump and mixture as the handbook lists, return the mixture to cutoff and crank. Advance the mixture as it fires."
      - id: hot
        text: "Hot: do not prime at first. Crank with the mixture at cutoff and the throttle slightly open, and advance the mixture as it fires."
        why: Heat boils the fuel in the injector lines after shutdown, so the engine may stumble until the vapor clears.
      - id: flooded
        text: "Flooded: with the electric fuel pump off, mixture at cutoff and throttle well open, crank. As it fires, advance the mixture and retard the throttle promptly."
        why: This pumps air through the cylinders and adds no fuel.
  - id: starter
    text: Crank for no more than 10 seconds at a time, and rest the starter as the handbook directs. After three failures, stop and get help.
  - id: fire
    text: If fire breaks out, keep cranking and go to the checklist for an engine fire during start.
    why: Cranking draws the flames into the engine.
  - id: running
    text: Once it runs, set {groundRpm} and confirm oil pressure. Let a cold engine warm before the run-up.
tolerances:
  private:
    - Choose the start that fits the conditions, and respect the starter's limits.
  commercial:
    - Choose the start that fits the conditions, and respect the starter's limits.
errors:
  - Adding prime to a flooded engine.
  - Being slow on the throttle after a flooded start, so that the airplane lunges.
  - Hand propping, or flying on a battery that has just gone flat.
acs: [PA.II.C, CA.II.C]
handbooks:
  - { book: AFH, section: Engine Starting, page: 2-16 }
  - { book: AFH, section: Hand Propping, page: 2-16 }
questions:
  - id: signs
    step: diagnose
    prompt: The engine fires weakly with black smoke and you smell fuel. What is wrong?
    answer: It is flooded
    wrong:
      - It needs more prime
      - The battery is weak
  - id: flooded
    step: flooded
    prompt: How do you set the controls to crank a flooded engine?
    answer: Mixture cutoff, throttle open
    wrong:
      - Mixture rich, throttle closed
      - Mixture rich, throttle fully open
  - id: hot
    step: hot
    prompt: How do you start this engine when it is hot?
    answer:
      - when: { induction: injected }
        text: No prime, crank at cutoff, and advance the mixture as it fires
      - text: No prime, mixture rich and throttle slightly open
  - id: cold
    step: cold
    certificate: commercial
    prompt: How do you give this engine the fuel it needs for a cold start?
    answer:
      - when: { induction: injected }
        text: Prime with the pump and mixture, then crank at cutoff
      - text: More strokes of the primer, never by pumping the throttle
  - id: starter
    step: starter
    prompt: For how many seconds at most do you crank in one attempt?
    answer: 10 seconds
    typed: true
  - id: fire
    step: fire
    certificate: commercial
    prompt: An overprimed engine backfires and catches fire while you crank. Why keep cranking?
    answer: It draws the flames inside
    wrong:
      - It pumps oil to the fire
      - It protects the battery
