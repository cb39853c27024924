title: Lost procedures
phase: navigation
placements: { private: 2, commercial: 1 }
keywords: [five cs, unsure of position, disoriented]
objective: Find your position before fuel or daylight becomes the problem.
setup:
  - "Keep the log up to date: your last known position and its time bound the search."
steps:
  - id: check
    text: Note the time and fuel, and check your heading against the compass. Mark where heading and time since the last fix should have put you.
  - id: climb
    text: Climb at {Vy}, if cloud and airspace allow.
    why: Height extends your view, your radio and radar coverage.
  - id: conserve
    text: Reduce power to about {downwindPower} and lean. Circle a prominent landmark and look for it on the chart, rather than wander toward the DC SFRA.
  - id: fix
    text: Use the GPS's nearest-airport page, or cross the radials of two VORs. Confirm the result on the ground.
  - id: call
    text: If still unsure, call approach or 121.5, and say plainly that you are lost, with your fuel in minutes. Squawk 7700 if fuel, weather or daylight is short.
  - id: comply
    text: Follow the controller's help while staying clear of cloud. Land with power before the fuel or the light runs out.
tolerances:
  private:
    - Use a sound method to find your position, keep a suitable heading and altitude, and ask for help when it is needed.
  commercial:
    - Use a sound method to find your position, keep a suitable heading and altitude, and ask for help when it is needed.
errors:
  - Descending to read signs.
  - Changing heading at random.
  - Waiting too long to ask.
acs: [PA.VI.D, CA.VI.D]
handbooks:
  - { book: PHAK, section: Lost Procedures, page: 16-34 }
rules: [AIM 6-2-1, AIM 6-1-2]
questions:
  - id: climb
    step: climb
    prompt: Why climb when you are lost?
    answer: It extends your view and radio range
    wrong:
      - It makes the compass read more steadily
      - It takes you out of controlled airspace
  - id: climb-2
    step: climb
    prompt: You are lost and decide to climb. At what speed?
    answer: "{Vy}"
    typed: true
  - id: conserve
    step: conserve
    certificate: commercial
    prompt: About what power do you set to save fuel while you find your position?
    answer: "{downwindPower}"
  - id: call
    step: call
    prompt: You are lost and have no ATC frequency. Where do you call?
    answer: 121.5
    wrong:
      - 122.8
      - 122.75
      - 123.45
