title: Procedure turn and hold-in-lieu
phase: approach
placements: { instrument: 2 }
keywords: [course reversal, PT, HILPT, NoPT, barb, full approach, 45/180]
objective: Reverse course inside the protected area and arrive on the inbound course at the charted altitude.
setup:
  - Approach briefed and clearance received.
  - At {Vinstrument}, with about {instrumentLevelPower}.
steps:
  - id: required
    text: Fly a charted reversal unless you are on radar vectors to final, on a NoPT route, cleared straight in, or on a timed approach from a holding fix. In those cases fly it only with ATC's clearance. If in doubt, ask.
  - id: outbound
    text: Cross the fix, turn to track the outbound course and start the timer. Descend to the procedure turn altitude only once outbound, past or abeam the fix, and obey any entry altitude.
  - id: limit
    text: Fly outbound about 2 minutes, less with a tailwind. Complete the whole reversal within the charted distance, usually 10 NM.
    why: Obstacle clearance ends at the edge of that area.
  - id: turn
    text: Turn 45° to the barbed side, fly 1 minute, then turn 180° away from the fix. Set the inbound course.
    why: A barb fixes only the side, and leaves the kind of turn to you. A charted teardrop or hold must be flown as drawn.
  - id: hold
    text: For a hold-in-lieu, drawn as a bold racetrack, make the usual holding entry and keep to the charted leg time or distance.
  - id: circuits
    text: Once the entry puts you on the inbound course, continue the approach if cleared. Get ATC's approval for any further circuit.
    why: ATC is spacing other traffic on the assumption that you will not go round again.
  - id: inbound
    text: Intercept the inbound course. Stay at the reversal altitude until established, then descend to the next charted altitude with about {instrumentDescentPower}.
  - id: sequence
    text: Check that the GPS is sequencing toward the final approach fix, and report inbound if asked.
tolerances:
  instrument:
    - Altitude ±100 ft, heading ±10°, airspeed ±10 knots and no more than ¾-scale deflection.
errors:
  - Skipping a required reversal because you happen to be lined up.
  - Letting a tailwind carry you past the distance limit.
  - Descending before you are established inbound.
  - Flying an extra circuit without telling ATC.
acs: [IR.VI.A]
handbooks:
  - { book: IFH, section: Procedure Turns, page: 1-20 }
  - { book: IFH, section: Holding in Lieu of Procedure Turn, page: 1-20 }
  - { book: IPH, section: Course Reversal, page: 4-43 }
rules: [14 CFR 91.175(j), AIM 5-4-9]
questions:
  - id: when-not
    step: required
    prompt: In which four cases do you leave out a charted procedure turn?
    answer: Radar vectors to final, a NoPT route, a straight-in clearance, or a timed approach from a holding fix
  - id: distance
    step: limit
    prompt: Within what distance of the fix must a procedure turn usually be completed?
    answer: 10 NM
    typed: true
  - id: barb
    step: turn
    prompt: What does a procedure turn barb on the chart dictate?
    answer: The side on which to turn
    wrong:
      - That only a 45°/180° turn may be flown
      - The exact point at which to start the turn
      - The time to be flown on the outbound leg
  - id: extra-lap
    step: circuits
    prompt: Cleared for the approach, you are too high after a hold-in-lieu entry and want another circuit. What do you do?
    answer: Get ATC's approval first
    wrong:
      - Fly it, since the approach clearance covers it
      - Extend the outbound leg beyond the charted limit
      - Continue and lose the height on final
  - id: descend
    step: inbound
    prompt: When may you descend below the procedure turn altitude?
    answer: Once established inbound
    wrong:
      - As you turn inbound
      - On completing the one-minute outbound leg
      - As soon as the approach clearance is read back
  - id: power
    step: inbound
    prompt: Established inbound after a procedure turn, about what power do you set to descend at approach speed?
    answer: "{instrumentDescentPower}"
    typed: true
