title: RNAV (GPS) approach to LPV minimums
phase: approach
placements: { instrument: 2 }
keywords: [WAAS, LPV, glidepath, GPS approach, vertical guidance, APV, downgrade]
objective: Fly a WAAS glidepath to a decision altitude (DA), ready for the receiver to withdraw it.
setup:
  - "A WAAS receiver approved for LPV, with a current database. Check the airplane's flight manual supplement: not every IFR GPS qualifies."
  - At {Vinstrument}, with no more than flaps {flapsFirst}.
steps:
  - id: brief
    text: Brief two lines of minimums, the LPV DA and the LNAV MDA with its step-down fixes, and check the GPS and WAAS NOTAMs.
    why: The receiver decides which service you get, and may decide late.
  - id: source
    text:
      - when: { panel: glass }
        text: Activate the approach and keep the HSI on GPS. The glidepath shows as a magenta diamond beside the altimeter.
      - text: Activate the approach, keep the CDI on GPS and set the OBS to the final course. The glidepath shows on the glideslope needle.
  - id: annunciation
    text: Before the final approach fix (FAF), read the annunciation aloud. Use LPV minimums only if it says LPV.
  - id: downgrade
    text: If it drops to LNAV before the FAF, fly the step-downs to the LNAV MDA. After the FAF, miss the approach on any integrity warning or loss of course guidance. If only the glidepath goes, continue only if the receiver shows LNAV and you are above the LNAV altitudes.
  - id: intercept
    text: Keep each charted altitude by the altimeter until you meet the glidepath at the FAF altitude.
    why: Outside the FAF, the glidepath does not assure that you meet the step-down altitudes.
  - id: descend
    text: As the glidepath centers, set about {instrumentDescentPower}, hold {Vinstrument} and check the altimeter at the FAF.
  - id: track
    text: Match track to desired track, and make ever smaller corrections.
    why: The guidance is angular, like an ILS, so it grows more sensitive toward the runway.
  - id: decide
    text: At DA on the barometric altimeter, continue only with the required visibility, a runway reference and a normal descent. Otherwise climb at once, and resume sequencing after the missed approach waypoint.
tolerances:
  instrument:
    - "Before the final segment: altitude ±100 ft and heading ±10°."
    - "From the FAF to DA: no more than ¾-scale deflection laterally or vertically, and airspeed ±10 knots."
    - Miss immediately at DA without the required visual references.
errors:
  - Taking any glidepath for LPV without reading the annunciation.
  - Briefing no LNAV minimums.
  - Switching the CDI to VLOC out of ILS habit.
  - Reading DA from GPS altitude.
acs: [IR.VI.B]
handbooks:
  - { book: IPH, section: RNAV (GPS) Approach Using WAAS, page: 4-63 }
  - { book: IFH, section: Wide Area Augmentation System (WAAS), page: 9-32 }
  - { book: IPH, section: Vertical Navigation, page: 4-23 }
rules: [AIM 1-1-18, AIM 5-4-5, 14 CFR 91.175(c)]
questions:
  - id: downgraded
    step: downgrade
    prompt: Before the final approach fix the annunciation changes from LPV to LNAV. How do you continue?
    answer: By the step-downs to the MDA
    wrong:
      - On the glidepath to the DA
      - On the glidepath to the LNAV/VNAV decision altitude
      - At 500 ft/min to 100 ft above the LPV minimums
  - id: which-altitude
    step: decide
    prompt: What tells you that you have reached the DA on an LPV approach?
    answer: The barometric altimeter
    wrong:
      - The GPS altitude readout
      - The distance to the threshold
      - The time from the final approach fix
  - id: two-lines
    step: brief
    prompt: Why brief the LNAV minimums when you plan to fly to LPV minimums?
    answer: The receiver may withdraw the glidepath
  - id: sensitivity
    step: track
    prompt: How does the lateral guidance behave on an LPV final as you near the runway?
    answer: It grows more sensitive
    wrong:
      - It stays at 1 NM
      - It stays at 2 NM full scale
      - It grows steadily less sensitive
  - id: where-shown
    step: source
    prompt: Where does this panel show an LPV glidepath?
    answer:
      - when: { panel: glass }
        text: As a magenta diamond beside the altimeter
      - text: On the CDI's glideslope needle
  - id: speed
    step: descend
    prompt: What speed do you hold down an LPV glidepath?
    answer: "{Vinstrument}"
    typed: true
