title: Door open in flight
phase: emergency
placements: { private: 1 }
keywords: [door pops, open window, baggage door]
objective: Keep flying when a door opens, and land normally to close it.
setup:
  - Push on each door after latching it, as part of the before-takeoff check.
steps:
  - id: fly
    text: Fly the airplane. Expect noise, wind and some buffet, but little change in handling.
    why: The door trails only a few inches open. Accidents come from the distraction.
  - id: runway
    text: If you are still on the ground with room to stop, reject the takeoff.
  - id: climb
    text: If airborne, keep climbing at {Vy} to pattern altitude.
  - id: belts
    text: Keep belts fastened, reassure the passengers and stow loose papers. Do not reach for the door near the ground.
  - id: land
    text:
      - when: { gear: retractable }
        text: Tell the tower or traffic, and fly a normal pattern with the whole before-landing check, including three green lights. Fly final at {Vapp}.
      - text: Tell the tower or traffic, and fly a normal pattern with the whole before-landing check. Fly final at {Vapp}.
    why:
      - when: { gear: retractable }
        text: A distraction in the pattern is how the gear gets forgotten.
      - text: The airflow holds the door ajar, so it is hard to shut in flight and easy on the ground.
  - id: close
    text:
      - when: { doors: one }
        text: Stop clear of the runway, then close the door and fasten the side latch and then the upper latch.
      - text: Stop clear of the runway, then pull the door shut, lock it and push on it to check.
tolerances:
  private:
    - Identify the malfunction, take the right action and complete the checklist while keeping control of the airplane.
errors:
  - Letting go of the controls to grab the door.
  - Rushing a low, tight pattern.
  - Skipping the before-landing check.
acs: [PA.IX.C]
handbooks:
  - { book: AFH, section: Door Opening In-Flight, page: 18-17 }
rules: [14 CFR 91.107(a)]
questions:
  - id: fly
    step: fly
    prompt: A door pops open as you climb through 200 ft after takeoff. What comes first?
    answer: Keep flying the airplane
    wrong:
      - Pull it shut at once
      - Turn back to the runway at once
  - id: climb
    step: climb
    prompt: A door opens after takeoff. At what speed do you climb to pattern altitude?
    answer: "{Vy}"
    typed: true
  - id: land
    step: land
    prompt: You return to land with a door ajar. What is your speed on final?
    answer: "{Vapp}"
    typed: true
  - id: close
    step: close
    prompt: Back on the ground, how do you secure a door that opened in flight?
    answer:
      - when: { doors: one }
        text: Side latch, then the upper latch
      - text: Pull it shut, lock it and push on it
