title: RNAV (GPS) approach to an MDA
phase: approach
placements: { instrument: 2 }
keywords: [LNAV, LP, LNAV+V, GPS approach, RAIM, advisory glidepath, nonprecision, TAA]
objective: Fly a GPS approach with lateral guidance to LNAV or LP minimums, keeping every altitude by the altimeter.
setup:
  - A current database, and the approach loaded from it by name. Waypoints entered by hand are not allowed.
  - With a receiver that lacks WAAS, a RAIM prediction for your arrival.
  - At {Vinstrument}, with no more than flaps {flapsFirst}.
steps:
  - id: activate
    text: When cleared to a fix or given vectors, activate the approach or the proper leg, and check the active waypoint.
  - id: source
    text:
      - when: { panel: glass }
        text: Check that the HSI shows GPS with a magenta needle. The course sets itself on each leg.
      - text: Set the CDI source to GPS, and turn the OBS to the new desired track on each leg.
  - id: segments
    text: Once cleared for the approach, fly each published leg at or above its altitude. Turn early at a fly-by waypoint, and only after crossing a fly-over waypoint.
  - id: mode
    text: "Before the final approach fix (FAF), confirm the approach annunciation: LNAV, LNAV+V, LP or the receiver's own. Without it, or with an integrity warning, do not descend: follow the course to the missed approach point and tell ATC."
    why: The needle tightens from 1 NM full scale to 0.3 NM or less only in approach mode.
  - id: descend
    text: At the FAF, set about {instrumentDescentPower} and hold {Vinstrument}. Adjust power for a steady descent that meets each step-down altitude.
  - id: advisory
    text: Treat a +V glidepath as advice only. Keep the step-down altitudes and the MDA by the altimeter.
    why: It gives no obstacle protection below the MDA, and it does not turn the MDA into a DA.
  - id: level
    text: Start leveling 100 ft above the MDA with about {instrumentLevelPower}. Go lower only with the required visibility, a runway reference and a normal descent, and not before a charted visual descent point.
  - id: missed
    text: If you cannot land, climb at the missed approach waypoint at the latest. After crossing it, resume sequencing if the receiver shows SUSP.
tolerances:
  instrument:
    - "Before the FAF: altitude ±100 ft and heading ±10°."
    - Airspeed ±10 knots and no more than ¾-scale deflection throughout.
    - Hold the MDA +100/−0 ft to the visual descent point or missed approach point.
errors:
  - Loading the approach but never activating it.
  - Reading the distance to the next waypoint as the distance to the runway.
  - Following an advisory glidepath through the MDA.
  - Using LP minimums when the receiver shows LNAV.
acs: [IR.VI.A]
handbooks:
  - { book: IFH, section: GPS Instrument Approaches, page: 9-29 }
  - { book: IPH, section: GPS Stand-Alone/RNAV (GPS) Approach, page: 4-60 }
  - { book: IPH, section: Terminal Arrival Areas, page: 4-58 }
rules: [AIM 1-1-17, AIM 1-1-18, AIM 5-4-5, 14 CFR 91.175(c)]
pictures:
  - iph-16b-2-53-fly-by-and-fly-over-waypoints.jpg
questions:
  - id: plus-v
    step: advisory
    prompt: The GPS shows LNAV+V on final. Which minimums do you use?
    answer: The LNAV MDA
    wrong:
      - The LNAV/VNAV DA
      - The LPV decision altitude
      - The LP MDA plus 50 ft
  - id: no-mode
    step: mode
    prompt: You reach the final approach fix and the GPS has not entered approach mode. What do you do?
    answer: Stay level, follow the course and tell ATC
    wrong:
      - Descend to the circling minimums
      - Descend while you reload the approach
      - Turn at once for the holding fix
  - id: each-leg
    step: source
    prompt: On an RNAV approach with this panel, what must you do with the course selector at each new leg?
    answer:
      - when: { panel: glass }
        text: Only check it, since it sets itself
      - text: Turn the OBS to the new desired track
  - id: fly-over
    step: segments
    prompt: When do you start the turn at a fly-over waypoint?
    answer: After crossing it
    wrong:
      - Half a mile before it
      - When the needle starts to move
      - As soon as it becomes the active waypoint
  - id: susp
    step: missed
    prompt: Past the missed approach waypoint the GPS shows SUSP. What does that mean?
    answer: Sequencing is paused until you resume it
    wrong:
      - The receiver has lost its integrity monitoring
      - The approach has been withdrawn by NOTAM
      - The database has no missed approach
  - id: power
    step: descend
    prompt: Crossing the final approach fix on an LNAV approach, about what power do you set first?
    answer: "{instrumentDescentPower}"
    typed: true
