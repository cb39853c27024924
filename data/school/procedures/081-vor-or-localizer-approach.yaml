title: VOR or localizer approach
phase: approach
placements: { instrument: 2 }
keywords: [nonprecision, non-precision, LOC, MDA, step-down, timed approach, back course, VDP]
objective: Track a ground-based course down to the MDA, and reach it in time to land normally or miss.
setup:
  - Approach briefed, with the time from the final approach fix (FAF) to the missed approach point worked out for your groundspeed.
  - At {Vinstrument}, with no more than flaps {flapsFirst}.
steps:
  - id: source
    text: Tune and identify the station, set the final approach course and put the CDI on the VOR or localizer.
    why: GPS may supply fixes and distance, but the ground signal must be displayed and monitored on final. It never replaces a localizer.
  - id: established
    text: Keep your last assigned altitude until cleared for the approach and established on a published segment.
  - id: faf
    text: At the FAF, start the timer, set about {instrumentDescentPower} and descend at {Vinstrument}. Report if asked. Reduce power further if the profile needs over 500 ft/min, but do not exceed 1,000 ft/min.
  - id: track
    text: Correct by 5° or less, and by about 2° close in on a localizer. On a back course with a conventional CDI, correct away from the needle.
    why: A localizer is about four times as sensitive as a VOR.
  - id: stepdown
    text: Cross every step-down fix at or above its altitude. If you cannot identify a fix, use the minimums that do not depend on it.
  - id: level
    text: Call 500 and 100 ft above the MDA. Start leveling 100 ft above it, with about {instrumentLevelPower}, and never sink below it.
    why: The MDA is a floor, with no allowance for dipping under.
  - id: decide
    text: Leave the MDA only with the required flight visibility, a runway reference in sight and a normal descent to the runway. Do not leave it before a charted visual descent point.
  - id: missed
    text: Fly the missed approach if you reach the missed approach point without all three. If the needle goes full scale or a flag appears, climb at once, but make no turn before that point.
tolerances:
  instrument:
    - "Before the FAF: altitude ±100 ft and heading ±10°."
    - Airspeed ±10 knots and no more than ¾-scale deflection throughout.
    - Hold the MDA +100/−0 ft to the visual descent point or missed approach point.
errors:
  - Leaving the CDI on GPS for a localizer.
  - Forgetting the timer.
  - Descending so slowly that you reach the MDA too close to land.
  - Leveling off without adding power.
acs: [IR.VI.A]
handbooks:
  - { book: IPH, section: VOR Approach, page: 4-66 }
  - { book: IPH, section: Localizer Approaches, page: 4-75 }
  - { book: IPH, section: Descent Rates and Glidepaths for Nonprecision Approaches, page: 4-37 }
rules: [14 CFR 91.175(c), 14 CFR 91.175(i), AIM 1-2-3, AIM 5-4-5]
pictures:
  - iph-16b-4-28-approach-segments-and-obstacle-clearance.jpg
  - ifh-15b-9-34-localizer-coverage-limits.png
questions:
  - id: descent-power
    step: faf
    prompt: At the final approach fix of a VOR approach, about what power do you set for a 500 ft/min descent?
    answer: "{instrumentDescentPower}"
    typed: true
  - id: level-power
    step: level
    prompt: About what power do you set to level off at the MDA and keep your approach speed?
    answer: "{instrumentLevelPower}"
    typed: true
  - id: vectored
    step: established
    prompt: On a vector at 3,000 ft you are cleared for a VOR approach whose next segment is charted at 2,200 ft. When may you descend?
    answer: Once on a published segment
    wrong:
      - After your readback
      - Once within 10 NM of the airport
      - As soon as the station is identified
  - id: timing
    step: faf
    prompt: Which speed do you use to look up the time from the final approach fix to the missed approach point?
    answer: Groundspeed
    wrong:
      - Indicated airspeed
      - True airspeed
      - Calibrated airspeed
  - id: full-scale
    step: missed
    prompt: Inside the final approach fix, in cloud, the localizer needle goes to full scale. What do you do?
    answer: Start the missed approach
    wrong:
      - Turn 30° toward it and keep descending
      - Level off at the MDA and wait for it
      - Switch the CDI to GPS
  - id: leave-mda
    step: decide
    prompt: What three things do you need to descend below the MDA on a localizer approach?
    answer: The required flight visibility, a runway reference in sight, and a position for a normal descent
