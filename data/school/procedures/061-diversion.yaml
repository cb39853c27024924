title: Diversion
phase: navigation
placements: { private: 2, commercial: 1 }
keywords: [divert, alternate, weather ahead]
objective: Turn promptly toward a better airport, and know that you have the fuel to reach it.
setup:
  - Keep track of your position and of the nearest usable airport on every leg.
steps:
  - id: choose
    text: Decide early. Choose an airport for its weather, runway and the airspace on the way.
  - id: turn
    text: Note the time, estimate the course from a VOR rose on the chart and turn now. Refine it afterward.
    why: Every minute spent on arithmetic takes you toward what you are avoiding.
  - id: time
    text: Measure the distance, and figure the time from {cruiseSpeed} and the wind.
  - id: fuel
    text: Figure the fuel at {fuelBurn}, and confirm that the reserve remains.
  - id: altitude
    text: Check terrain, obstacles and airspace on the new line, and change altitude if the new course calls for it.
  - id: tell
    text: Tell ATC, amend your flight plan, and get the airport's weather, frequency and pattern. Call dispatch after landing.
tolerances:
  private:
    - Altitude ±200 ft and heading ±15°.
  commercial:
    - Altitude ±100 ft and heading ±10°.
errors:
  - Deciding late.
  - Planning before turning.
  - Cutting through airspace on the new line.
acs: [PA.VI.C, CA.VI.C]
handbooks:
  - { book: PHAK, section: Flight Diversion, page: 16-34 }
rules: [14 CFR 91.103(a)]
questions:
  - id: turn
    step: turn
    prompt: You have chosen a diversion airport. What comes next?
    answer: Note the time and turn
    wrong:
      - Work out an exact wind correction
      - Amend the flight plan
  - id: time
    step: time
    prompt: From what airspeed do you estimate the time to a diversion airport?
    answer: "{cruiseSpeed}"
    typed: true
  - id: fuel
    step: fuel
    certificate: commercial
    prompt: A diversion will take one hour. At what rate do you figure its fuel?
    answer: "{fuelBurn}"
    typed: true
  - id: turn-2
    step: turn
    certificate: commercial
    prompt: What on a sectional gives a quick magnetic course?
    answer: A VOR compass rose
    wrong:
      - A line of longitude
      - An isogonic line alone
