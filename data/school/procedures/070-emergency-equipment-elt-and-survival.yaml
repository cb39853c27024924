title: Emergency equipment, ELT and survival
phase: emergency
placements: { private: 3, commercial: 3 }
keywords: [fire extinguisher, survival kit, beacon, rescue]
objective: Use what the airplane carries, and be found quickly after an off-airport landing.
setup:
  - Dress for the ground that you fly over, and carry water, a first-aid kit, a light and a phone.
steps:
  - id: locate
    text: Before flight, find the extinguisher and read its gauge, and find the ELT's switch and battery date.
  - id: brief
    text: Show passengers the belts, door latches, extinguisher, ELT switch and survival kit, and how each works.
    why: After a forced landing, they may be the only ones able to use them.
  - id: call
    text: Before a forced landing, while gliding at {Vg}, squawk 7700, give your position and turn the ELT on from the panel if you can.
  - id: exit
    text:
      - when: { doors: one }
        text: After stopping, check that fuel, magnetos and master are off. Leave by the one cabin door, on the right, or kick out a window if it is jammed. Move upwind.
      - text: After stopping, check that fuel, magnetos and master are off. Leave by either door, and move upwind.
  - id: fire
    text: For a small fire, pull the extinguisher's pin, aim at the base and sweep. Air the cabin once the fire is out.
  - id: elt
    text: Once there is no risk of fire, confirm that the ELT is on, and leave it on. Treat injuries and try 911.
  - id: stay
    text: Stay by the airplane, keep warm and dry, and lay out signals.
    why: Searchers find an airplane far more easily than a person.
  - id: test
    text: "Test an ELT only on the ground: a 121.5 MHz one in the first 5 minutes of an hour, for no more than three sweeps, and a 406 MHz one only as its maker directs."
  - id: upkeep
    text: The ELT needs an inspection every 12 calendar months, and a new battery after more than 1 hour of total use or at half its life.
tolerances:
  private:
    - Identify the equipment and gear suited to the flight, and brief passengers on their use.
  commercial:
    - Identify the equipment and gear suited to the flight, and brief passengers on their use.
errors:
  - Stowing the kit out of reach.
  - Turning the ELT off to save its battery.
  - Walking for help.
acs: [PA.IX.D, CA.IX.D]
handbooks:
  - { book: AFH, section: Emergency Response Systems, page: 18-22 }
rules: [14 CFR 91.207, AIM 6-2-4]
questions:
  - id: stay
    step: stay
    prompt: Why stay by the airplane after a remote forced landing?
    answer: It is easier to find than you
    wrong:
      - The ELT needs an operator
      - The regulations require it
  - id: test
    step: test
    certificate: commercial
    prompt: When may a 121.5 MHz ELT be tested?
    answer: In the first 5 minutes of an hour
    wrong:
      - In the last 5 minutes of an hour
      - At any time, for up to a minute
  - id: exit
    step: exit
    prompt: What cabin doors does this airplane have?
    answer:
      - when: { doors: one }
        text: One, on the right
      - text: One on each side
  - id: call
    step: call
    certificate: commercial
    prompt: At what speed do you glide while you make the distress call and turn on the ELT?
    answer: "{Vg}"
    typed: true
