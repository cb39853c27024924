title: Right-seat flying, guarding and taking the controls
phase: maneuvers
placements: { cfi: 1 }
keywords: [right seat, my controls, positive exchange, intervention, parallax, frozen student]
objective: Fly accurately from the right seat, let the learner make safe mistakes, and take over before one becomes unsafe.
setup:
  - Seat locked where you can reach full rudder and the brakes, with the dual controls checked.
  - The exchange of controls briefed before every flight.
steps:
  - id: picture
    text: On the taxiway centerline, note where straight ahead lies from your own seat. Use a line parallel to the fuselage, not the spinner.
    why: Sighting over the spinner makes you land with the nose yawed to the right.
  - id: hands
    text: Fly with your right hand on the wheel and your left on the throttle. Practice turns both ways, slow flight and landings until the swap is automatic.
  - id: parallax
    text:
      - when: { panel: glass }
        text: Read the PFD across the cockpit, and find the standby instruments in case glare hides it.
      - text: Allow for parallax when reading the dials and the ball from the side.
  - id: exchange
    text: 'Exchange the controls in three calls: "You have the flight controls", "I have the flight controls", "You have the flight controls". Look to confirm it.'
  - id: guard
    text: Near the ground and near the stall, keep your feet at the pedals and your hands close to wheel and throttle, without pressing.
    why: A learner who feels your inputs cannot tell what their own are doing.
  - id: limits
    text: Set your limits beforehand, such as a go-around if final is not stable at {Vapp} by 300 ft AGL. With time in hand, ask a question first, then give a direct instruction.
  - id: take
    text: When a limit is reached or time is short, say "I have the flight controls" and take them fully. Fly to safety first, and explain later.
  - id: frozen
    text: If the learner will not let go, repeat the command loudly with their name, and overpower the controls as needed.
    why: A frightened learner can be very strong, which is why you step in early.
  - id: lookout
    text: Keep the lookout, position, fuel and the learner's fatigue in your scan. Talk only about the task during taxi, takeoff and landing.
tolerances:
  cfi:
    - Supervise the learner and step in promptly when needed.
    - Keep the lookout, coordinated flight and a positive exchange of controls while teaching.
errors:
  - Riding the controls.
  - Waiting too long in the hope that the learner will save it.
  - Correcting silently, so that nobody knows who is flying.
  - Relaxing with a good learner.
acs: [FI.I.F]
handbooks:
  - { book: AFH, section: Role of the Flight Instructor, page: 1-6 }
  - { book: AFH, section: Collision Avoidance, page: 1-10 }
rules: [14 CFR 91.109(a), 14 CFR 91.113(b)]
questions:
  - id: three-calls
    step: exchange
    prompt: You have said "You have the flight controls" and the learner has answered. What completes the exchange?
    answer: You say it again and look to confirm
    wrong:
      - You let go without any further word
      - The learner rocks the wings to show control
      - The learner repeats the answer a second time
  - id: why-not-ride
    step: guard
    prompt: Why guard the controls without pressing on them?
    answer: The learner must feel their own inputs
    wrong:
      - The learner could not otherwise log the time
      - Two sets of hands would overload the cables
      - You would become the pilot in command
  - id: take-over
    step: take
    prompt: A learner balloons in the flare and the speed is decaying fast. What do you do?
    answer: Announce it and take the controls
    wrong:
      - Ask what is going wrong
      - Nudge the wheel without saying anything
      - Let it land and discuss it afterward
  - id: stable
    step: limits
    prompt: What full-flap speed do you expect a learner to hold on a stable final in this airplane?
    answer: "{Vapp}"
    typed: true
