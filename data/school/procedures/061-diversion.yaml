title: Diversion
phase: navigation
placements: { private: 2, commercial: 1 }
keywords: [divert, alternate, weather ahead]
objective: Turn promptly toward a better airport, and know that you have the fuel to reach it.
setup:
  - Keep track of your position and of the nearest usable airport on every leg.
steps:
  - id: choose
    text: Decide early. Choose an airport for its weather, runway and the airspace on the way. Do not divert into the DC SFRA or Class B unless you meet its rules or declare an emergency.
  - id: turn
    text: Note the time, estimate the course from a VOR rose on the chart and turn now. Refine it afterward.
    why: Every minute spent on arithmetic takes you toward what you are avoiding.
  - id: time
    text: Measure the distance, estimate ground speed from {cruiseSpeed} and the wind, and work out your arrival time.
    why: "A rough figure is enough: 90 knots covers 1½ NM a minute, and 120 knots covers 2."
  - id: fuel
    text: Figure the fuel at {fuelBurn}, and confirm that the reserve remains.
  - id: altitude
    text: Check terrain, obstacles and airspace on the new line, and change altitude if the new course calls for it.
  - id: weather
    text: Update the weather ahead from Flight Service, a broadcast or a cockpit display.
    why: Datalink radar pictures are many minutes old. Use them to stay far from weather, never to pick a way through it.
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
    prompt: At what hourly rate do you figure the fuel for a diversion?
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
