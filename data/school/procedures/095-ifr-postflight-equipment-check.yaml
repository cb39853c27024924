title: IFR postflight equipment check
phase: postflight
placements: { instrument: 3 }
keywords: [squawk sheet, discrepancy, write-up, avionics check, log approaches, after IFR flight]
objective: Find and record anything that would make the airplane unfit for the next pilot's flight in cloud.
setup:
  - Parked, with the engine still running and your notes from the flight at hand.
steps:
  - id: cancel
    text: If no tower was operating, confirm that your IFR flight plan is canceled.
    why: Until it is, other IFR traffic cannot use the airport, and a search will follow.
  - id: attitude
    text:
      - when: { panel: glass }
        text: Look for red Xs and stored alerts, and compare the PFD with the standby instruments and the compass.
      - text: Check the suction, that the attitude indicator is erect, and the heading indicator against the compass. Note drift of more than 3° in 15 minutes.
  - id: altimeter
    text: With the current setting, compare the altimeter with the known elevation. Write up an error of 75 ft or more. Note where the VSI rests.
  - id: avionics
    text: Note any flag, GPS integrity warning, weak radio or transponder complaint from ATC, and check that the alternator is charging.
  - id: dates
    text: Check when the database expires and when the VOR check is due. Log any VOR check you made, with date, place, bearing error and signature.
  - id: shutdown
    text: Turn off pitot heat and the avionics, and shut down by the checklist. Listen for grinding as any gyros run down.
  - id: outside
    text: Inspect the antennas, static port and leading edges. Fit the pitot cover once the tube is cool.
  - id: write-up
    text: "Write each fault in the discrepancy record: what it did, when, and what you tried. Tell dispatch, even if the fault went away."
    why: An intermittent fault often tests well on the ground, so your description is all that the mechanic has.
  - id: log
    text: Log the instrument time, the place and type of each approach, and the name of any safety pilot.
tolerances:
  instrument:
    - Inspect the airplane after flight, and record discrepancies and servicing needs.
errors:
  - Passing on a fault by word of mouth.
  - Writing only "inoperative".
  - Leaving out a fault that cleared itself.
  - Covering a hot pitot tube.
acs: [IR.VIII.A]
handbooks:
  - { book: IFH, section: Engine Shut Down, page: 5-38 }
  - { book: IFH, section: Cancelling IFR Flight Plans, page: 10-3 }
rules: [14 CFR 91.171, 14 CFR 91.205(d), 14 CFR 91.213(d), 14 CFR 61.51(g), AIM 5-1-15, AIM 7-2-3]
questions:
  - id: altimeter-error
    step: altimeter
    prompt: Parked with the current setting, at what error from the known elevation do you write up the altimeter?
    answer: 75 ft
    typed: true
  - id: vor-log
    step: dates
    prompt: What four things go in the record of a VOR check?
    answer: Date, place, bearing error and signature
  - id: intermittent
    step: write-up
    prompt: A navigation flag showed for a minute in flight and then cleared. What do you do after landing?
    answer: Write it up and tell dispatch
    wrong:
      - Nothing, as it cleared
      - Mention it to the next pilot if you meet
      - Note it in your own logbook and nowhere else
  - id: log-approach
    step: log
    prompt: What must your logbook show for an approach to count toward instrument currency?
    answer: Its place and type, and any safety pilot
    wrong:
      - The reported ceiling and visibility
      - The controller's initials
      - The lowest altitude reached
  - id: panel-check
    step: attitude
    prompt: Parked after an IFR flight, how do you check this panel's attitude and heading instruments?
    answer:
      - when: { panel: glass }
        text: Look for red Xs and alerts, and compare the PFD with the standby instruments and compass
      - text: Check the suction, that the attitude indicator is erect, and the heading against the compass
  - id: why-cancel
    step: cancel
    prompt: What follows if you forget to cancel IFR at a non-towered airport?
    answer: Other IFR traffic is held and a search begins
    wrong:
      - The plan closes itself when the transponder goes off
      - The plan is changed to a VFR flight plan
      - The airport operator has to close it for you
