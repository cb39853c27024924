title: Approach briefing and setup
phase: approach
placements: { instrument: 2 }
keywords: [plate, approach chart, brief, minimums, load and activate, approach category, ATIS]
objective: Finish the thinking and the button-pushing before the approach begins, so that only the flying is left.
setup:
  - In level flight well before the initial approach fix, with a current chart and the NOTAMs.
steps:
  - id: weather
    text: Get the weather, set the altimeter and compare the wind, ceiling and visibility with the approaches available.
  - id: chart
    text: Confirm the airport, procedure name and chart dates. Read the notes and the equipment required.
    why: A note, a NOTAM, a remote altimeter setting or failed approach lights can raise the minimums or forbid the approach.
  - id: load
    text:
      - when: { panel: glass }
        text: Load the approach and transition, and compare each waypoint on the MFD with the chart. Set the HSI source, the course and the minimums.
      - text: Load the approach and transition in the GPS, and compare each waypoint with the chart. Set the CDI source and the OBS, and reset the heading indicator to the compass.
    why: Loading vectors-to-final can remove fixes that ATC later sends you to. Load a transition instead.
  - id: radios
    text: Tune and identify the navigation aids, and put the tower or CTAF frequency in standby.
  - id: profile
    text: Say aloud the final course, each altitude, the final approach fix, the runway length and the lights you expect to see.
  - id: category
    text: Choose the line of minimums. Category A covers speeds below 91 knots; if you fly faster, up to 120 knots, use Category B.
    why: The faster airplane needs more room to turn, above all when circling.
  - id: missed
    text: Say the DA or MDA and the missed approach point. Memorize the first heading and altitude of the missed approach.
  - id: autopilot
    when: { autopilot: fitted }
    text: Say which autopilot modes you will use and where you will disconnect.
  - id: slow
    text: Before the initial approach fix or the base vector, slow to {Vinstrument} with about {instrumentLevelPower}. Finish the before-landing checklist before the final approach fix.
  - id: not-ready
    text: If you are not ready, ask for a delaying vector or a hold.
tolerances:
  instrument:
    - "Before the final segment: altitude ±100 ft, heading ±10°, airspeed ±10 knots and no more than ¾-scale deflection."
    - Adjust the minimums for category, NOTAMs and inoperative equipment.
errors:
  - Reading the chart aloud without setting anything.
  - Briefing the wrong one of two approaches to the same runway.
  - Skipping the notes.
  - Losing heading or altitude while head down.
acs: [IR.VI.A, IR.VI.B]
handbooks:
  - { book: IPH, section: Instrument Approach Procedure (IAP) Briefing, page: 4-35 }
  - { book: IPH, section: Aircraft Approach Categories, page: 4-8 }
  - { book: IFH, section: Instrument Approach Procedure Charts, page: 1-12 }
rules: [14 CFR 97.3, 14 CFR 91.175(a), AIM 5-4-5, AIM 5-4-7]
pictures:
  - ifh-15b-1-10-instrument-approach-chart.jpg
questions:
  - id: speed
    step: slow
    prompt: To what speed do you slow before the initial approach fix?
    answer: "{Vinstrument}"
    typed: true
  - id: faster
    step: category
    prompt: Your airplane is in approach Category A, but today you fly the approach at 100 knots. Which minimums apply?
    answer: Category B
    wrong:
      - Category A
      - Category C
      - Category D
  - id: memorize
    step: missed
    prompt: Which part of the missed approach must you know by heart before starting down?
    answer: The first heading and altitude
    wrong:
      - The entry to the hold
      - The next frequency
      - The distance to the hold
  - id: transition
    step: load
    prompt: You expect vectors to an RNAV approach. Why load a transition and not vectors-to-final?
    answer: ATC may send you to a fix that vectors-to-final removes
  - id: behind
    step: not-ready
    prompt: ATC turns you toward final before you have briefed the approach. What do you do?
    answer: Ask for a delaying vector
    wrong:
      - Brief it on final
      - Follow the needles and skip the notes
      - Add 100 ft to the minimums and continue
  - id: panel-setup
    step: load
    prompt: With an approach loaded and its waypoints checked, what else do you set on this panel?
    answer:
      - when: { panel: glass }
        text: The HSI source, the course and the minimums
      - text: The CDI source, the OBS, and the heading indicator to the compass
