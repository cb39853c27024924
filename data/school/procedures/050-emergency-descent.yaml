title: Emergency descent
phase: emergency
placements: { private: 1, commercial: 2 }
keywords: [get down fast, rapid descent, spiral down]
objective: Lose height as fast as the airplane safely allows, for a fire, smoke or a medical emergency.
setup:
  - In practice, clear the area below and pick a level-off altitude of at least 1,500 ft AGL.
  - Where the airplane's handbook gives its own procedure, use that.
steps:
  - id: cause
    text: For an engine fire, do its memory items first and leave the fuel shut off. Descend at the speed that the fire procedure gives, take only the bank and the level-off from this one, and glide to a forced landing.
    why: The engine steps here are for a healthy engine. Restoring fuel would feed the fire.
  - id: clear
    text: Look below and to the side you will turn toward. Leave the flaps up and, with a healthy engine, enrich the mixture.
  - id: throttle
    text:
      - when: { carbHeat: routine }
        text: Apply carburetor heat, then close the throttle.
      - when: { pump: takeoff-landing }
        text: Close the throttle. Unless there is a fire or a smell of fuel, turn the electric fuel pump on.
      - text: Close the throttle.
  - id: drag
    text:
      - when: { gear: retractable }
        text: Slow below {VloDown}, lower the gear and move the propeller control full forward.
    why: Both add drag, so you come down faster at the same speed.
  - id: bank
    text: Roll into a bank of 30° to 45° and lower the nose.
    why: The bank keeps a positive load on the airplane as the nose drops, and lets you look for traffic and a landing site.
  - id: speed
    text:
      - when: { gear: retractable }
        text: In smooth air, descend at {Vle-10}, which leaves a margin below the gear limit of {Vle}.
      - text: In smooth air, descend at {Vno-10}, which leaves a margin below the top of the green arc, {Vno}.
  - id: rough
    text: "In turbulence, also stay below maneuvering speed: {Va} at maximum weight, and less when lighter. Use whichever limit is lower."
  - id: call
    text: Declare the emergency as soon as you can, and complete the checklist for its cause.
  - id: level
    text: "Lead the level-off by 10 percent of the descent rate: 150 ft at 1,500 ft/min. Roll the wings level first, then raise the nose smoothly."
    why: Rolling and pulling together at high speed overloads the rising wing.
  - id: recover
    text:
      - when: { gear: retractable }
        text: To land, confirm three green lights. In practice, level off, slow below {VloUp} and raise the gear, adding power gradually, then complete the cruise checklist.
      - when: { carbHeat: routine }
        text: Land, or in practice add power gradually, turn carburetor heat off and complete the cruise checklist.
      - text: Land, or in practice add power gradually and complete the cruise checklist.
tolerances:
  private:
    - Bank between 30° and 45°.
    - Hold the chosen airspeed within +0/−10 knots, and level off within ±100 ft.
  commercial:
    - Bank between 30° and 45°.
    - Hold the chosen airspeed within +0/−10 knots, and level off within ±100 ft.
errors:
  - Pushing over with wings level.
  - Letting the speed run past the limit.
  - Pulling up abruptly while still banked.
acs: [PA.IX.A, CA.IX.A]
handbooks:
  - { book: AFH, section: Emergency Descents, page: 18-8 }
rules: [14 CFR 91.3(b), AIM 6-3-1]
questions:
  - id: bank
    step: bank
    prompt: What bank do you use in an emergency descent?
    answer: 30° to 45°
    wrong:
      - 10° to 15°
      - 55° to 60°
      - "None: wings level"
  - id: speed
    step: speed
    prompt: What speed does the school use for an emergency descent in smooth air?
    answer:
      - when: { gear: retractable }
        text: "{Vle-10}"
      - text: "{Vno-10}"
    typed: true
  - id: rough
    step: rough
    certificate: commercial
    prompt: At maximum weight, what is the maneuvering speed that limits an emergency descent in turbulence?
    answer: "{Va}"
    typed: true
  - id: throttle
    step: throttle
    prompt: With a healthy engine, how do you take the power off for an emergency descent?
    answer:
      - when: { carbHeat: routine }
        text: Carburetor heat on, throttle closed
      - when: { pump: takeoff-landing }
        text: Throttle closed, electric fuel pump on
      - text: Throttle closed
  - id: level
    step: level
    certificate: commercial
    prompt: Why roll the wings level before pulling out of an emergency descent?
    answer: Rolling while pulling overloads a wing
  - id: cause
    step: cause
    prompt: You have shut the fuel off for an engine fire and begin an emergency descent. What do you do with the fuel?
    answer: Leave it shut off
    wrong:
      - Restore it once the flames are out
      - Restore it for the level-off
