title: ILS approach
phase: approach
placements: { instrument: 2 }
keywords:
  [
    precision approach,
    glideslope,
    glide slope,
    localizer,
    DA,
    decision height,
    needles,
    instrument landing system,
  ]
objective: Hold the localizer and glideslope in a stable descent to the decision altitude (DA), then land or miss without delay.
setup:
  - Approach briefed and localizer identified.
  - At {Vinstrument} with about {instrumentLevelPower}, and no more than flaps {flapsFirst}.
steps:
  - id: source
    text:
      - when: { panel: glass }
        text: Set the inbound course and check that the HSI shows LOC with a green needle, and a glideslope indicator.
      - text: Set the inbound course, select VLOC and check that the localizer and glideslope flags are out of view.
  - id: localizer
    text: Hold the assigned heading and altitude until cleared and the needle moves, then turn onto the localizer and find the heading that holds it.
  - id: below
    text: Meet the glideslope from below, at the charted intercept altitude. Finish the before-landing checklist as it comes alive.
    why: False glideslopes lie above the true one, at much steeper angles.
  - id: descend
    text: As the glideslope centers, set about {instrumentDescentPower} and lower the nose. For a 3° slope, descend at five times your groundspeed in ft/min.
  - id: check
    text: Over the charted fix, compare the altimeter with the published glideslope crossing altitude.
    why: This catches a false glideslope or a wrong altimeter setting while there is still height.
  - id: correct
    text: Hold the glideslope with small pitch changes and {Vinstrument} with power. Keep heading changes within 5°, and about 2° close in.
  - id: slope-fails
    text: If the glideslope fails, tell ATC and miss, or continue as a localizer approach only if you briefed it, are above its altitudes and can find its missed approach point.
  - id: decide
    text: Call 500 and 100 ft above DA. At DA, continue only with the required visibility, a runway reference and a normal descent. Otherwise start the missed approach at once.
    why: You decide at DA, so a slight sink below it as the climb begins is allowed for. Leveling off to look is not.
  - id: full-scale
    text: Miss the approach if either needle reaches full scale on final.
tolerances:
  instrument:
    - "Before the final segment: altitude ±100 ft and heading ±10°."
    - "From the final approach fix to DA: no more than ¾-scale deflection of either needle, and airspeed ±10 knots."
    - Miss immediately at DA without the required visual references.
errors:
  - Leaving the CDI on GPS.
  - Chasing the needles instead of flying a heading and a rate of descent.
  - Diving to catch the glideslope from above.
  - Ducking under it on first sight of the ground.
acs: [IR.VI.B]
handbooks:
  - { book: IFH, section: Instrument Landing Systems (ILS), page: 9-35 }
  - { book: IFH, section: ILS Errors, page: 9-40 }
  - { book: IPH, section: ILS Approaches, page: 4-63 }
rules: [14 CFR 91.175(c), 14 CFR 91.175(e), AIM 1-1-9]
pictures:
  - ifh-15b-9-33-instrument-landing-systems.jpg
questions:
  - id: rate
    step: descend
    prompt: Your groundspeed on a 3° glideslope is 80 knots. By the rule of thumb, what rate of descent holds it?
    answer: 400 ft/min
    typed: true
  - id: power
    step: descend
    prompt: About what power do you set as the ILS glideslope centers?
    answer: "{instrumentDescentPower}"
    typed: true
  - id: why-below
    step: below
    prompt: Why intercept an ILS glideslope from below?
    answer: False glideslopes lie above it
    wrong:
      - The localizer fades above it
      - The flag shows above it
      - Markers work only below it
  - id: at-da
    step: decide
    prompt: At the decision altitude of an ILS you see only cloud. What do you do?
    answer: Start the missed approach at once
    wrong:
      - Level off and keep looking
      - Descend another 100 ft
      - Wait for the timer to run out
  - id: crossing
    step: check
    prompt: On the glideslope, why compare the altimeter with the charted crossing altitude?
    answer: To catch a false glideslope or a wrong altimeter setting
  - id: right-source
    step: source
    prompt: Before joining an ILS, what shows that this panel is following the localizer and not the GPS?
    answer:
      - when: { panel: glass }
        text: LOC on the HSI, with a green needle
      - text: VLOC selected, with both flags out of view
