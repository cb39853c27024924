title: VOR and GPS navigation, flight following
phase: navigation
placements: { private: 2, commercial: 1 }
keywords: [radial, direct to, radar advisories, cdi, obs]
objective: Track a VOR or GPS course, and get traffic advisories on the way.
setup:
  - Check the database date and NOTAMs for the aids on your route.
steps:
  - id: identify
    text: Tune the VOR and identify it by its Morse code.
    why: A station under maintenance may still send a signal, with its identifier removed.
  - id: source
    text:
      - when: { panel: glass }
        text: "Use the CDI key to choose the source: a green needle is VOR, a magenta one GPS."
      - text: Check whether the course indicator is showing the VOR or the GPS.
  - id: position
    text: "To find where you are, center the needle with a FROM flag: the course shown is your radial. Cross it with a second VOR or a GPS distance."
  - id: course
    text: To fly to the station, center the needle with a TO flag and turn to that course.
    why: With heading and selected course opposed, the needle senses in reverse.
  - id: intercept
    text: To join a given course, set it, turn parallel to it, then turn 30° to 45° toward the needle. Roll out on the course as the needle centers.
  - id: track
    text: If the needle drifts, turn 20° toward it. When it centers, take out half of that, and refine.
  - id: passage
    text: Near the station, hold your heading while the needle swings. You have passed it when TO changes to FROM; a GPS changes to the next waypoint.
  - id: gps
    text: For GPS, enter the route on the ground and check each leg's course and distance against your log. Look along any direct line for airspace.
  - id: lost-signal
    text: If a flag or a GPS warning appears, hold your heading, stop following that needle, and go on by the chart or another source.
  - id: following
    text: Call approach with your call sign, type, position, altitude and destination, ask for flight following, and set the code given.
  - id: duty
    text: Keep looking for traffic, and tell the controller before you change altitude. Flight following is no clearance into Class B.
tolerances:
  private:
    - Altitude ±200 ft and heading ±15°.
  commercial:
    - Altitude ±100 ft and heading ±10°.
errors:
  - Using a VOR without identifying it.
  - Following the wrong source.
  - Programming head-down.
acs: [PA.VI.B, CA.VI.B]
handbooks:
  - { book: PHAK, section: Tracking With VOR, page: 16-25 }
  - { book: PHAK, section: VFR Use of GPS, page: 16-32 }
rules: [AIM 1-1-3, AIM 4-1-15, 14 CFR 91.131(a)]
questions:
  - id: identify
    step: identify
    prompt: A VOR gives a steady needle but no Morse code. What does that suggest?
    answer: It is under maintenance
    wrong:
      - You are overhead
      - You are on the reciprocal radial
  - id: source
    step: source
    prompt: How do you tell which source drives the course needle in this airplane?
    answer:
      - when: { panel: glass }
        text: "By its color: green VOR, magenta GPS"
      - text: By the VOR or GPS selection of the indicator
  - id: duty
    step: duty
    certificate: commercial
    prompt: You have flight following and Class B lies ahead. May you enter?
    answer: Only with a clearance
    wrong:
      - Yes, once you have a transponder code
      - Yes, once the controller uses your call sign
  - id: track
    step: track
    prompt: Tracking a VOR course, the needle drifts left. What is your first correction?
    answer: 20° left
    wrong:
      - 20° right
      - 45° left
      - 5° right
  - id: position
    step: position
    prompt: The VOR needle centers on 240° with a FROM flag. Where are you?
    answer: Southwest of the station
    wrong:
      - Northeast of the station
      - It depends on your heading
