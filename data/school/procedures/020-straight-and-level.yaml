title: Straight-and-level flight and trim
phase: climb-cruise
placements: { private: 1, cfi: 1 }
keywords: [trim, cruise attitude, sight picture, level flight, scan, four fundamentals]
objective: Hold heading and altitude by the horizon, with the airplane trimmed so that your attention is free.
setup:
  - Sit at the same height on every flight, and hold the wheel lightly.
  - Choose a distant point straight ahead of your own seat.
steps:
  - id: power
    text: Set {cruisePower} and let the speed settle.
  - id: pitch
    text: Hold a fixed gap between the nose and the horizon, and confirm it on the altimeter.
  - id: bank
    text: Keep both wingtips the same distance from the horizon and the ball centered.
    why: Even a slight bank turns the airplane.
  - id: trim
    text: Hold the attitude with the wheel, then trim until the pressure is gone. Trim nose up if you are pulling. Relax your grip to test it.
    why: Trim removes a force. Using it to move the nose sets up a slow chase.
  - id: scan
    text: Keep about 90% of your attention outside. Search the sky in steps of about 10°, pausing at least a second on each.
  - id: correct
    text: Correct an altitude error under 100 ft with a small change of pitch, and a larger one with pitch and power.
  - id: slow
    text: To slow to {Vdownwind}, set about {downwindPower}, raise the nose gradually to hold altitude, and retrim.
    why: A slower wing needs a greater angle of attack for the same lift.
tolerances:
  private:
    - Hold altitude and heading by outside references, coordinated and in trim.
  cfi:
    - Establish and hold straight-and-level flight while explaining it, and correct a learner's common errors.
errors:
  - Sighting over the center of the cowling instead of straight ahead.
  - Flying one wing low and holding the heading with rudder.
  - Gripping so tightly that you cannot feel an out-of-trim force.
acs: [AI.VIII.A]
handbooks:
  - { book: AFH, section: Straight-and-Level Flight, page: 3-6 }
  - { book: AFH, section: Trim Control, page: 3-10 }
rules: [14 CFR 91.113(b), AIM 8-1-6]
pictures:
  - afh-3c-3-6-nose-reference-for-straight-and-level-fl.jpg
questions:
  - id: power
    step: power
    prompt: What power do you set for straight-and-level cruise?
    answer: "{cruisePower}"
  - id: trim
    step: trim
    prompt: You need steady back pressure to hold altitude. What do you do?
    answer: Hold the attitude and trim nose up
    wrong:
      - Hold the attitude and trim nose down
      - Let go and fly it by trim
  - id: bank
    step: bank
    prompt: In level flight the heading creeps left with the ball centered. What is the likely cause?
    answer: The left wing is low
    wrong:
      - The right wing is low
      - The trim is too nose-up
  - id: scan
    step: scan
    prompt: About what percentage of your attention belongs outside in visual flight?
    answer: 90%
    typed: true
  - id: slow
    step: slow
    prompt: About what power holds {Vdownwind} in level flight?
    answer: "{downwindPower}"
