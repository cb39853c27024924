title: Descents and glides
phase: climb-cruise
placements: { private: 1, cfi: 1 }
keywords: [descent, glide, best glide, Vg, let down, top of descent, four fundamentals]
objective: Descend at a chosen speed and rate, with power or without, and level off on a chosen altitude.
setup:
  - Clear the area below, and choose a heading reference and a level-off altitude.
  - For a cruise descent, allow about 2 minutes for each 1,000 ft.
steps:
  - id: mixture
    text:
      - when: { selector: left-right }
        text: Enrich the mixture as you descend, and select the fuller tank with the electric fuel pump on for the change.
      - text: Enrich the mixture as you descend, and check the fuel.
  - id: heat
    when: { induction: carburetor }
    text:
      - when: { carbHeat: routine }
        text: Apply full carburetor heat before any large power reduction.
      - text: Apply full carburetor heat only if you suspect icing.
    why:
      - when: { carbHeat: routine }
        text: At low power, ice forms easily and the exhaust has little heat to melt it.
      - text: This installation is less prone to ice, though not immune.
  - id: powered
    text: For a powered descent, reduce power, lower the nose for about 500 ft/min and trim. Enter the yellow arc, which begins at {Vno}, only in smooth air, and stay below maneuvering speed in turbulence.
  - id: glide
    text: For a glide, close the throttle, hold altitude until the speed falls to {Vg}, then lower the nose to hold it and trim.
    why: Any other speed, faster or slower, shortens a still-air glide.
  - id: range
    text: Expect about {glideRange} in still air, and less into a headwind. A spot that rises in the windshield is out of reach.
  - id: turns
    text: In a gliding turn, lower the nose a little to hold the speed, and keep the ball centered.
  - id: warm
    text: In a long glide, open the throttle briefly about every 500 ft.
    why: This keeps the engine warm and shows that it will answer.
  - id: level
    text:
      - when: { induction: carburetor }
        text: About 100 ft above the target, add power and raise the nose to level. Set {cruisePower}, turn carburetor heat off and trim.
      - text: About 100 ft above the target, add power and raise the nose to level. Set {cruisePower}, then trim.
tolerances:
  private:
    - Enter, hold and leave a coordinated descent at a constant airspeed, in trim.
  cfi:
    - Enter, hold and level off from straight descents and descending turns while explaining them, and correct a learner's common errors.
errors:
  - Raising the nose to stretch a glide.
  - Lowering the nose at once and wasting the spare speed.
  - Descending with the mixture still leaned for cruise.
acs: [AI.VIII.D]
handbooks:
  - { book: AFH, section: Descents and Descending Turns, page: 3-20 }
  - { book: AFH, section: Glides, page: 3-21 }
pictures:
  - afh-3c-3-24-best-glide-speed-provides-the-greatest-f.jpg
questions:
  - id: glide
    step: glide
    prompt: With the throttle closed, what speed gives the longest glide at maximum weight?
    answer: "{Vg}"
    typed: true
  - id: rough
    step: powered
    prompt: In a cruise descent, at what speed does the yellow arc, for smooth air only, begin?
    answer: "{Vno}"
    wrong:
      - "{Vne}"
      - "{Vno+12}"
      - "{Vno-20}"
  - id: heat
    step: heat
    prompt: When do you use carburetor heat for a descent in this airplane?
    answer:
      - when: { carbHeat: routine }
        text: Before any large power reduction
      - text: Only if icing is suspected
    wrong:
      - - when: { carbHeat: routine }
          text: Only once the engine has begun to run rough
        - text: Before every reduction of power
      - Only when the air is below freezing
  - id: stretch
    step: glide
    prompt: Gliding at best glide speed, you raise the nose and hold it there. What happens to your range?
    answer: It shortens
    wrong:
      - It lengthens
      - It stays the same
  - id: spot
    step: range
    prompt: In a steady glide your chosen field rises in the windshield. What does that mean?
    answer: You will not reach it
    wrong:
      - You will overshoot it
      - You will just reach it
