title: Circling approach
phase: approach
placements: { instrument: 2 }
keywords: [circle to land, circling minimums, circling radius, circle]
objective: Maneuver visually from an instrument approach to another runway, inside the protected area and at or above the circling MDA.
setup:
  - The circling MDA, any restrictions and your path to the runway briefed before the approach.
  - Weather well above the minimums at night or near terrain. If it is not, choose a straight-in approach or another airport.
steps:
  - id: category
    text: "Use the circling minimums for the speed you will fly: Category A below 91 knots, Category B from 91 to 120. If you may be even slightly faster than 90, use B."
    why: At low elevations the protected radius is only 1.3 NM from the runway ends for Category A, and obstacle clearance within it may be just 300 ft.
  - id: level
    text: Level off at or above the circling MDA with about {instrumentLevelPower}, holding {Vinstrument}. If the ceiling allows, circle at pattern altitude.
  - id: direction
    text: With the airport in sight, join a downwind or base leg as ATC directs. Without a tower, announce your intentions and turn left unless right traffic is indicated or the procedure says otherwise.
  - id: spacing
    text: Keep your usual distance from the runway, and bank no more than 30°. Keep checking altitude and airspeed.
    why: From a low height, the usual sight picture puts you too close, and the turn to final overshoots.
  - id: descend
    text: Leave the MDA only when a normal descent with normal maneuvers will reach the runway, usually on base or turning final.
  - id: land
    text: Complete the before-landing check. Below {Vfe}, add the landing flap, then slow to {Vapp} and touch down in the first third of the runway.
  - id: lost
    text: If you lose sight of the airport, other than briefly behind the wing in a normal bank, apply full throttle and make a climbing turn toward the landing runway at {Vy}.
    why: That turn keeps you over the protected area while you gain height.
  - id: rejoin
    text: Keep turning until you join the missed approach course for the approach you flew, and tell ATC.
tolerances:
  instrument:
    - Altitude +100/−0 ft until leaving the MDA or your chosen circling altitude.
    - Airspeed ±10 knots and heading or track ±10°.
    - No more than 30° of bank, and touchdown in the first third of the runway.
errors:
  - Descending to the straight-in MDA.
  - Sinking while looking at the runway.
  - Skidding an overshot turn to final instead of going around.
  - Flying the missed approach for the landing runway instead of the approach flown.
acs: [IR.VI.D]
handbooks:
  - { book: IFH, section: Circling Approaches, page: 10-20 }
  - { book: IPH, section: Aircraft Approach Categories, page: 4-8 }
rules: [14 CFR 91.175(e), 14 CFR 91.126(b), AIM 5-4-20, AIM 5-4-21]
pictures:
  - ifh-15b-10-13-circling-approaches.jpg
  - iph-16b-4-2-construction-of-circling-approach-area.jpg
questions:
  - id: lost-sight
    step: lost
    prompt: While circling you enter cloud and lose the airport. Which way is your first climbing turn?
    answer: Toward the landing runway
    wrong:
      - Away from the airport
      - Directly toward the missed approach holding fix
      - Always left, as in a standard traffic pattern
  - id: radius
    step: category
    prompt: How far from the runway ends does the Category A circling area reach at a low-elevation airport?
    answer: 1.3 NM
    typed: true
  - id: bank
    step: spacing
    prompt: What is the steepest bank you may use on a circling approach?
    answer: 30°
    typed: true
  - id: leave-mda
    step: descend
    prompt: When may you descend from the circling MDA?
    answer: When a normal descent will reach the runway
    wrong:
      - As soon as any part of the airport is in sight
      - On passing the missed approach point
      - As soon as the tower clears you to land
  - id: which-miss
    step: rejoin
    prompt: You flew the approach to runway 16 and lose sight of the airport while circling to runway 34. Which missed approach do you join?
    answer: The one for the approach you flew
    wrong:
      - The one for the landing runway
      - Whichever is nearer your heading
      - "Neither: climb straight ahead"
  - id: level-power
    step: level
    prompt: About what power holds your approach speed, level at the circling MDA?
    answer: "{instrumentLevelPower}"
    typed: true
