title: DME arc
phase: navigation
placements: { instrument: 2 }
keywords: [turn ten twist ten, arcing, lead radial, bearing pointer, distance measuring]
objective: Fly a curved path at a fixed distance from a station, and leave it on the assigned course.
setup:
  - Station tuned and identified, with distance shown from that station by DME or an IFR-approved GPS.
  - Level at {Vinstrument}, with about {instrumentLevelPower}.
steps:
  - id: plan
    text: "Note the arc's distance, direction, altitudes and exit course, and work out the first heading: 90° from the radial on which you join."
  - id: distance
    text: Confirm that the distance shown is from the arc's station.
    why: A GPS normally counts down to the next waypoint, which is not the center of the arc.
  - id: join
    text: Start the 90° turn about 0.5 NM before the arc.
    why: That lead suits groundspeeds below 150 knots.
  - id: pointer
    text:
      - when: { panel: glass }
        text: Put a bearing pointer on the station. Let its head fall 5° to 10° behind the wingtip, then turn toward the station until it is as far ahead.
      - text: Set the OBS 10° ahead of your present radial. Each time the needle centers, turn 10° toward the station and twist another 10°.
    why: You fly the arc as a series of short straight legs.
  - id: outside
    text: If the distance grows, turn toward the station, 10° to 20° for each half mile of error.
  - id: inside
    text: If the distance shrinks, hold your heading, or turn about 10° away for each half mile of error.
    why: The arc curves toward the station, so a straight path carries you back out to it.
  - id: altitude
    text: Hold the charted altitude for each segment, and descend only when cleared for the approach and established on the arc.
  - id: exit
    text: At the lead radial, or about 5° before the exit course if none is charted, set the inbound course and source and turn to intercept.
tolerances:
  instrument:
    - Stay within 1 NM of the arc.
    - Altitude ±100 ft, airspeed ±10 knots and selected headings ±5°.
errors:
  - Turning the wrong way onto the arc.
  - Reading the distance to a waypoint instead of the station.
  - Forgetting that the wind's effect changes all the way round.
  - Flying through the final approach course while still twisting.
acs: [IR.V.A]
handbooks:
  - { book: IFH, section: DME Arc, page: 9-17 }
  - { book: IFH, section: Intercepting Lead Radials, page: 9-18 }
  - { book: IPH, section: DME Arcs, page: 4-43 }
rules: [AIM 1-1-7, AIM 1-2-3]
questions:
  - id: lead
    step: join
    prompt: You fly outbound to join a 10 NM arc at training speeds. At what distance from the station do you start the turn?
    answer: 9.5 NM
    typed: true
  - id: method
    step: pointer
    prompt: Established on a DME arc, how do you keep turning around the station with this panel?
    answer:
      - when: { panel: glass }
        text: Keep the bearing pointer within 5° to 10° of the wingtip
      - text: Each time the needle centers, turn 10° and twist the OBS 10°
  - id: too-far
    step: outside
    prompt: On a 12 NM arc the distance reads 12.5 and is steady. What do you do?
    answer: Turn 10° to 20° toward the station
    wrong:
      - Turn 10° to 20° away from the station
      - Hold the present heading
      - Turn 90° and fly straight at the station
  - id: why-hold
    step: inside
    prompt: Slightly inside a DME arc, why can holding your heading correct the error?
    answer: A straight path carries you back out to the arc
  - id: which-distance
    step: distance
    prompt: You use GPS in place of DME on an arc. Which distance must you watch?
    answer: To the arc's station
    wrong:
      - To the next fix
      - To the final approach fix
      - To the landing runway's threshold
  - id: first-heading
    step: plan
    prompt: Outbound on the 090 radial in calm air, you must arc to the south. What is your first heading on the arc?
    answer: 180°
    typed: true
