title: "Inadvertent IMC: 180° turn and ATC help"
phase: emergency
placements: { private: 2 }
keywords: [vfr into imc, in cloud, lost horizon]
objective: Keep control in cloud and get back to visual conditions.
setup:
  - "Turn back or land while you can still see: this procedure is for when that has failed."
steps:
  - id: instruments
    memory: true
    text: Go to the instruments and stay there. Level the wings, hold altitude and trim.
  - id: heading
    memory: true
    text: Note your heading and its reciprocal. If terrain is near, first apply full power and climb straight ahead at {Vy}.
  - id: turn
    memory: true
    text: Turn to the reciprocal with about 15° of bank, and never more than standard rate. At standard rate it takes one minute.
    why: The last place known to be clear is behind you.
  - id: spiral
    text: If the airspeed rises and the altimeter unwinds, reduce power, level the wings, and only then ease the nose up.
    why: Pulling while banked tightens a spiral dive.
  - id: autopilot
    text:
      - when: { autopilot: fitted }
        text: If you are trained on the autopilot, let it hold heading and altitude.
  - id: heat
    text:
      - when: { induction: carburetor }
        text: Turn pitot heat on, and apply carburetor heat if RPM falls.
      - text: Turn pitot heat on.
  - id: call
    text: If you are not soon clear, squawk 7700 and call Mayday on your frequency or 121.5. Say that you are a VFR pilot in cloud.
  - id: follow
    text: "Do one thing at a time: turn, or climb, or descend. Keep your head still, and land as soon as you are clear."
tolerances:
  private:
    - Keep control while you find the frequency, call and set up navigation, and comply with ATC.
    - "As in hood work: altitude ±200 ft, heading ±20°, airspeed ±10 knots, and roll-out from a turn ±10°."
errors:
  - Looking outside for the ground.
  - Banking steeply to get out sooner.
  - Delaying the call for fear of trouble.
acs: [PA.VIII.F, PA.VIII.A, PA.VIII.D]
handbooks:
  - { book: AFH, section: Attitude Control, page: 18-18 }
rules: [AIM 6-2-1, AIM 6-3-1, AIM 8-1-5]
questions:
  - id: instruments
    step: instruments
    prompt: You have flown into cloud. What comes first?
    answer: Wings level on the instruments
    wrong:
      - Descend to find the ground
      - Call ATC and declare an emergency
  - id: turn
    step: turn
    prompt: How long does a standard-rate 180° turn take?
    answer: 60 seconds
    typed: true
  - id: heading
    step: heading
    prompt: In cloud by accident with terrain near, at what speed do you climb?
    answer: "{Vy}"
    typed: true
  - id: call
    step: call
    prompt: What do you tell ATC after entering cloud by accident?
    answer: Mayday, and that you are a VFR pilot in cloud
