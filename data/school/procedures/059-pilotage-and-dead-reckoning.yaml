title: Pilotage and dead reckoning
phase: navigation
placements: { private: 2, commercial: 1 }
keywords: [checkpoints, nav log, ground speed]
objective: Follow a route with chart, compass and clock alone.
setup:
  - Fold the chart to the route, and have the log and a pencil in reach.
steps:
  - id: start
    text: Note the time over your starting point and turn to the planned heading. Check it against a landmark.
  - id: compass
    text:
      - when: { panel: vacuum }
        text: In steady level flight, set the heading indicator to the compass, and do so again every 15 minutes.
      - text: In steady level flight, check the heading display against the compass.
  - id: cruise
    text: Set {cruisePower}, lean and hold the heading. Your log assumes {cruiseSpeed}, corrected for the forecast wind.
  - id: identify
    text: "Read from clock to chart to ground: know when a checkpoint is due, then confirm it by three features."
    why: One town or lake looks much like another.
  - id: speed
    text: At each checkpoint note the time, work out ground speed and revise your arrival time and fuel.
  - id: correct
    text: "If you are off course, work out the track error: miles off, times 60, divided by miles flown. Turn toward the course by twice that, fly the same distance again to regain it, then take out half of the turn."
    why: One mile off after 60 is 1°. Turning by the error alone only parallels the course.
  - id: missed
    text: If a checkpoint does not appear, hold your heading to the next. If that is missing too, use the lost procedure.
tolerances:
  private:
    - Altitude ±200 ft and heading ±15°.
    - Verify position within 3 NM of the route, and reach checkpoints within 5 minutes of the estimate.
  commercial:
    - Altitude ±100 ft and heading ±10°.
    - Verify position within 2 NM of the route, and reach checkpoints within 3 minutes of the estimate.
errors:
  - Forgetting the start time.
  - Making the ground fit the chart.
  - Flying head-down in the log.
acs: [PA.VI.A, CA.VI.A]
handbooks:
  - { book: PHAK, section: Pilotage, page: 16-12 }
  - { book: PHAK, section: Dead Reckoning, page: 16-13 }
rules: [14 CFR 91.159]
questions:
  - id: correct
    step: correct
    prompt: You are 2 NM off course after 30 NM. What is your track error?
    answer: 4°
    typed: true
  - id: cruise
    step: cruise
    prompt: In still air, what speed should your checkpoint times show in this airplane?
    answer: "{cruiseSpeed}"
    typed: true
  - id: compass
    step: compass
    certificate: commercial
    prompt: How do you keep the heading right on a long leg?
    answer:
      - when: { panel: vacuum }
        text: Reset the indicator to the compass every 15 minutes
      - text: Check the display against the compass
  - id: missed
    step: missed
    prompt: A checkpoint has not appeared on time. What do you do?
    answer: Hold the heading to the next
    wrong:
      - Circle until you find it
      - Descend for a closer look
