title: Clearing turns and pre-maneuver check
phase: maneuvers
placements: { private: 1, commercial: 2, cfi: 1 }
keywords: [clear the area, premaneuver, pre maneuver checklist, practice area, traffic scan, CHAPS]
objective: Make sure of the airspace, the height and the airplane before every maneuver.
setup:
  - Be in the practice area, away from towns, airways and traffic patterns.
steps:
  - id: altitude
    text: Choose an altitude that lets you finish slow flight or a stall no lower than 1,500 ft AGL. Ground reference maneuvers are flown at 600 to 1,000 ft AGL.
  - id: field
    text: Pick an emergency landing field, and note the wind and any airspace above or beside you.
  - id: fuel
    text:
      - when: { selector: left-right }
        text: Select the fuller tank with the electric fuel pump on, and enrich the mixture.
      - when: { selector: on-off }
        text: Confirm the fuel shutoff valve ON, and enrich the mixture.
      - text: Set the fuel selector to BOTH, and enrich the mixture.
  - id: cabin
    text: Check the engine gauges, tighten belts, stow loose items and turn on the landing light.
  - id: autopilot
    when: { autopilot: fitted }
    text: Disconnect the autopilot.
    why: Left engaged, it trims nose up to hold altitude as you slow, which works against a stall recovery.
  - id: speed
    text: Slow to {Vmaneuver}, or less if maneuvering speed at today's weight is lower. Maneuvering speed is {Va} at maximum weight, falling to {VaLighter}.
  - id: call
    text: Announce your position, altitude and intentions on the practice area frequency.
  - id: turns
    text: Make two 90° turns in opposite directions, or one of 180°, at a medium bank. Look ahead, behind, above and below.
    why: The turns uncover what the wings and nose hide, and make you easier to see.
  - id: begin
    text: Pick an outside reference, note heading and altitude, and begin at once. Clear again before the next maneuver.
tolerances:
  private:
    - Clear the area before each maneuver, and keep looking for traffic during it.
  commercial:
    - Clear the area before each maneuver, and keep looking for traffic during it.
  cfi:
    - Clear the area before each maneuver, and keep looking for traffic during it.
errors:
  - Turning without really looking.
  - Forgetting to look below before a stall.
  - Taking so long to set up that the area is no longer clear.
acs: [PA.V.A, PA.VII.A, CA.V.A, CA.VII.A, AI.X.A]
handbooks:
  - { book: AFH, section: Stall Training, page: 5-16 }
rules: [14 CFR 91.113(b), 14 CFR 91.119, AIM 8-1-8]
questions:
  - id: floor
    step: altitude
    prompt: What is the lowest height above ground, in feet, at which a practice stall may end?
    answer: 1,500 ft
    typed: true
  - id: fuel
    step: fuel
    prompt: How is the fuel set in the pre-maneuver check?
    answer:
      - when: { selector: left-right }
        text: Electric pump on, fuller tank
      - when: { selector: on-off }
        text: Shutoff valve ON
      - text: Selector on BOTH
  - id: speed
    step: speed
    prompt: What is the school's maneuver entry speed for this airplane?
    answer: "{Vmaneuver}"
    typed: true
  - id: turns
    step: turns
    prompt: Which turns clear the area before a maneuver?
    answer: Two of 90°, or one of 180°
    wrong:
      - One of 45°, either way
      - Two of 30°, one in each direction
  - id: weight
    step: speed
    certificate: commercial
    prompt: Flying solo with little fuel, why might you enter a maneuver below the usual speed?
    answer: Maneuvering speed falls with weight
    wrong:
      - Stall speed rises when light
      - The flap limit falls with weight
