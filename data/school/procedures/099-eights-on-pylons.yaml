title: Eights on pylons
phase: maneuvers
placements: { commercial: 2, cfi: 1 }
keywords: [pivotal altitude, 8s on pylons, pylon eights, on-pylon, ground reference]
objective: Fly a figure eight around two pylons, keeping a line of sight parallel to the wing on each by changing altitude.
setup:
  - An open area away from people, buildings and towers, with a field you could land in.
  - Clearing turns and the pre-maneuver check done.
steps:
  - id: pivotal
    text: "Work out the pivotal altitude: groundspeed in knots, squared, divided by 11.3, gives feet above the pylons. Do it for the downwind and upwind groundspeeds, and add the ground elevation."
    why: It depends on groundspeed alone, not on bank. At 90 knots it is about 720 ft, and at 100 knots about 885 ft.
  - id: pylons
    text: Choose two pylons at the same elevation, on a line across the wind, far enough apart for 3 to 5 seconds of level flight between turns.
  - id: entry
    text: Trim at {Vmaneuver} with flaps up. Fly diagonally downwind between the pylons at the highest pivotal altitude, and leave the power set.
  - id: roll-in
    text: As the first pylon reaches your reference line, roll in to put the line on it. Use no more than 40° of bank.
    why: The line runs from your eye, parallel to the lateral axis. It need not pass through the wingtip.
  - id: ahead
    text: If the pylon moves ahead of the line, descend.
    why: You are above pivotal altitude. Descending also adds speed, which raises the pivotal altitude to meet you.
  - id: behind
    text: If the pylon moves behind the line, climb.
  - id: coordinate
    text: Keep the ball centered, and never hold the pylon with rudder. Expect to be lowest heading into the wind. Break off rather than go below a safe, legal height.
  - id: cross
    text: Roll out on the diagonal, correct for drift, look for traffic and turn the other way on the second pylon. Leave on the entry heading.
tolerances:
  commercial:
    - Keep the reference line on the pylon with smooth, continuous corrections.
    - No more than 40° of bank, and no slips or skids.
  cfi:
    - Keep the reference line on the pylon with smooth, continuous corrections.
    - No more than 40° of bank, and no slips or skids.
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Yawing the wing onto the pylon.
  - Trying to fly a constant radius or altitude.
  - Using airspeed instead of groundspeed in the formula.
  - Staring at the pylon and not looking for traffic or towers.
acs: [CA.V.E, AI.IX.F]
handbooks:
  - { book: AFH, section: Eights-on-Pylons, page: 7-14 }
rules: [14 CFR 91.119]
pictures:
  - afh-3c-7-10-eights-on-pylons.jpg
  - afh-3c-7-11-line-of-sight.jpg
  - afh-3c-7-14-bank-angle-versus-pivotal-altitude.jpg
questions:
  - id: depends
    step: pivotal
    prompt: What determines pivotal altitude?
    answer: Groundspeed
    wrong:
      - Angle of bank
      - Indicated airspeed
      - Distance from the pylon
  - id: compute
    step: pivotal
    prompt: About what is the pivotal altitude at a groundspeed of 100 knots?
    answer: 885 ft AGL
    wrong:
      - 665 ft AGL
      - 1,000 ft AGL
      - 1,130 ft AGL
  - id: moves-ahead
    step: ahead
    prompt: In eights on pylons, the pylon moves ahead of your reference line. What do you do?
    answer: Descend
    wrong:
      - Climb a little
      - Add inside rudder
      - Reduce the power
  - id: max-bank
    step: roll-in
    prompt: What is the steepest bank allowed in eights on pylons?
    answer: 40°
    typed: true
  - id: entry-speed
    step: entry
    prompt: At what airspeed does the school enter eights on pylons in this airplane?
    answer: "{Vmaneuver}"
    typed: true
  - id: lowest
    step: coordinate
    prompt: Where in a turn on a pylon will you be lowest?
    answer: Heading into the wind
    wrong:
      - Heading directly downwind
      - Wherever the bank is steepest
      - On the diagonal between the pylons
