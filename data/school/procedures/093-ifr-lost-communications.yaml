title: IFR lost communications
phase: emergency
placements: { instrument: 3 }
keywords: [lost comms, NORDO, 7600, radio failure, AVEF, MEA, comm failure]
objective: After a radio failure under IFR, fly the route, altitude and timing that ATC expects of you.
setup:
  - Keep a written note of each clearance, each "expect" and your takeoff time.
steps:
  - id: check
    text: Keep flying the clearance. Check volume, frequency, audio panel, headset plugs and for a stuck microphone, and try the other radio and the hand microphone.
  - id: electrical
    text: Check the ammeter and the low-voltage warning.
    why: A silent radio may be the first sign of a failed alternator, which is the greater emergency.
  - id: call
    text: Try the previous frequency, Flight Service, another aircraft and 121.5. Listen on the VOR's voice channel, and transmit your intentions blind.
  - id: squawk
    text: Squawk 7600.
  - id: vfr
    text: If you are in VFR conditions or reach them, stay VFR, land as soon as practicable and telephone ATC.
  - id: route
    text: Otherwise fly the route last assigned. If on a vector, go direct to the fix, route or airway named in it. With no assigned route, fly the one you were told to expect, and failing that the one you filed.
  - id: altitude
    text: On each segment, fly the highest of the last assigned altitude, the minimum IFR altitude and any altitude you were told to expect. An expected altitude counts from its time or fix, and not at all if that had passed before the radio failed.
    why: "Choose again for each segment: after a high MEA ends, come back down to the higher of the other two."
  - id: limit-approach
    text: If the clearance limit is a fix where an approach begins, start the descent or approach as close as possible to your expect-further-clearance (EFC) time or, without one, your ETA as filed or amended.
  - id: limit-other
    text: If it is not such a fix, leave it at the EFC time or, without one, on arrival. Go to a fix where an approach begins, and start down as close as possible to your ETA.
  - id: land
    text: Fly the approach, watch for light signals from a tower, and call ATC after landing.
tolerances:
  instrument:
    - Recognize the failure and try to restore contact.
    - Decide whether to continue or deviate, and when to begin the approach.
errors:
  - Squawking 7600 before checking the volume.
  - Flying back into cloud after reaching VFR conditions.
  - Descending to an MEA that is below the assigned altitude.
  - Losing control while troubleshooting.
acs: [IR.VII.A]
handbooks:
  - { book: IPH, section: Communication Failure, page: 2-47 }
  - { book: IFH, section: Communication/Navigation System Malfunction, page: 11-8 }
rules: [14 CFR 91.185, AIM 6-4-1, AIM 6-4-2, AIM 6-4-3]
questions:
  - id: code
    step: squawk
    prompt: Which transponder code tells ATC that your radio has failed?
    answer: 7600
    wrong:
      - 7500
      - 7700
      - 1200
  - id: altitude
    step: altitude
    prompt: Your radio fails in cloud. You were assigned 5,000 ft with no altitude to expect, you filed 8,000 ft, and this segment's MEA is 6,000 ft. What do you fly on this segment?
    answer: The MEA
    wrong:
      - The altitude last assigned
      - The altitude that you filed
      - The MEA plus 500 ft
  - id: route-order
    step: route
    prompt: In what order of priority do you choose a route after losing communications in cloud?
    answer: Assigned, vectored, expected, filed
  - id: break-out
    step: vfr
    prompt: With failed radios under IFR, you fly into widespread VFR conditions. What do you do?
    answer: Stay VFR and land as soon as practicable
    wrong:
      - Fly the clearance to your destination
      - Hold in the clear until your ETA
      - Land at once in the nearest field
  - id: efc
    step: limit-approach
    prompt: Your radio fails while you hold at an initial approach fix, your clearance limit, with an EFC time. When do you start the approach?
    answer: At the EFC time
    wrong:
      - At the end of the present circuit
      - At the ETA in your flight plan
      - Ten minutes after squawking 7600
  - id: ammeter
    step: electrical
    prompt: Why look at the ammeter when the radios go quiet?
    answer: The alternator may have failed, leaving the battery to run down
