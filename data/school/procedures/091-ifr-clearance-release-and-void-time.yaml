title: IFR clearance, release and void time
phase: ground
placements: { instrument: 3 }
keywords: [CRAFT, clearance delivery, readback, hold for release, cleared as filed, pick up IFR]
objective: Copy, understand and set up an IFR clearance, and take off only inside the time that ATC has protected for you.
setup:
  - Flight plan filed, weather copied and the filed route in front of you.
  - The clearance frequency or telephone number from the Chart Supplement.
steps:
  - id: request
    text: While parked, call clearance delivery or ground. Without a tower, use the remote frequency or telephone, and give your runway and when you will be ready.
  - id: copy
    text: "Write it in CRAFT order: clearance limit, route, altitude, departure frequency and transponder code."
    why: '"As filed" covers the route only. It includes neither your filed altitude nor a departure procedure, which ATC states.'
  - id: readback
    text: Read it back with your call sign. Ask about anything unclear, and say "unable" to anything you cannot fly.
  - id: set
    text: Trace the route on the chart, then set the GPS, first course, heading bug, frequency and code.
  - id: altitude
    text: Note the altitude to maintain and the one to expect. Climb only to the first until cleared higher.
    why: The expected altitude is for a radio failure.
  - id: release
    text: If told "hold for release", do not depart under IFR until released. With a release time, do not leave before it.
  - id: void
    text: With a void time, check your clock against ATC's and be airborne before that time. Do not rush the run-up to make it.
  - id: not-off
    text: If you are not off in time, stay on the ground and call ATC at once, within the time they gave and never more than 30 minutes.
    why: Other IFR traffic is held for you, and after 30 minutes ATC starts search and rescue.
  - id: airborne
    text: If you depart VFR to pick up the clearance, stay in VFR conditions and clear of terrain until you have it. Meet the rules of any airspace you are in, such as the DC SFRA.
tolerances:
  instrument:
    - Copy, read back and comply correctly and promptly, in standard phraseology.
    - Set frequencies, navigation and transponder to match the clearance.
errors:
  - Copying while taxiing.
  - Flying the filed route when a different one was issued.
  - Taking a clearance for a release or a takeoff clearance.
  - Departing after the void time.
acs: [IR.III.A]
handbooks:
  - { book: IFH, section: Clearances, page: 10-3 }
  - { book: IPH, section: Departures From Airports Without an Operating Control Tower, page: 1-43 }
rules: [14 CFR 91.123, 14 CFR 91.173, AIM 4-4-7, AIM 5-2-3, AIM 5-2-6, AIM 5-2-7]
questions:
  - id: craft
    step: copy
    prompt: What five items do you copy, in order, in an IFR clearance?
    answer: Clearance limit, route, altitude, departure frequency, transponder code
  - id: expect
    step: altitude
    prompt: Your clearance is "maintain 3,000, expect 6,000 ten minutes after departure". Ten minutes pass with the radio working. What do you do?
    answer: Stay at 3,000 ft
    wrong:
      - Climb to 6,000 ft and report leaving
      - Climb to 6,000 ft without a call
      - Climb to the altitude that you filed
  - id: missed-void
    step: not-off
    prompt: Your void time passes while you are still at the hold line. What do you do?
    answer: Stay on the ground and call ATC
    wrong:
      - Depart within 5 minutes
      - Depart and explain once airborne
      - Wait, as the plan cancels itself
  - id: overdue
    step: not-off
    prompt: How long after a void time, with no word from you, does ATC start search and rescue?
    answer: 30 minutes
    typed: true
  - id: hold-release
    step: release
    prompt: Your IFR clearance ends with "hold for release". What does that mean?
    answer: Do not depart under IFR yet
    wrong:
      - Depart and hold at the first fix
      - Line up and wait
      - Depart, but remain in the traffic pattern
  - id: as-filed
    step: copy
    prompt: What does "cleared as filed" cover?
    answer: The route
    wrong:
      - The route and the altitude you filed
      - The route and permission to take off
      - The route and the approach at the destination
