title: Bounce, balloon and porpoise recovery
phase: landing
placements: { private: 1, cfi: 1 }
keywords:
  [bounced landing, ballooning, porpoising, PIO, hard landing, float, wheelbarrow, bad landing]
objective: Recognize a landing that has gone wrong, and choose at once between landing again and going around.
setup:
  - Discuss this before flying; do not provoke these faults.
  - When in doubt, and always on an early solo, go around.
steps:
  - id: prevent
    text:
      - when: { gear: retractable }
        text: Arrive trimmed at {Vapp}, with the gear down and three green lights.
      - text: Arrive trimmed at {Vapp}.
    why: Extra speed causes most floats, balloons and nosewheel-first arrivals.
  - id: balloon
    text: In a small balloon, stop pulling and hold the attitude. Add a little power to cushion the descent, then flare again and close the throttle.
    why: Pushing the nose down turns a balloon into a nosewheel strike.
  - id: bounce
    text: After a small bounce, hold the landing attitude, keep straight and keep the crosswind correction in. Cushion the next touchdown with a little power.
  - id: severe
    text: After a high balloon, a hard or second bounce, any drift, or with runway running short, go around.
    why: Speed is decaying toward the stall, about {Vs0}, with the airplane too high to drop safely.
  - id: porpoise
    text: If the airplane pitches from nosewheel to mains and back, do not chase it with the wheel. Go around at once.
    why: Your corrections arrive late and make each strike harder, until the nose strut fails.
  - id: go-around
    text:
      - when: { induction: carburetor }
        text: To go around, apply full throttle with carburetor heat off, hold a safe attitude and keep straight. The wheels may touch again.
      - text: To go around, apply full throttle, hold a safe attitude and keep straight. The wheels may touch again.
  - id: flaps
    text:
      - when: { gear: retractable }
        text: As speed builds, retract the flaps to {flapsGoAround}. Leave the gear alone until you are climbing steadily, then finish the go-around.
      - text: As speed builds, retract the flaps to {flapsGoAround}, then finish the go-around.
  - id: report
    text: Report any hard or nosewheel-first landing before the airplane flies again.
    why: A bent firewall or mount may not show on a walkaround.
tolerances:
  private:
    - Go around promptly whenever the landing cannot be made safely.
  cfi:
    - Go around promptly whenever the landing cannot be made safely.
errors:
  - Pushing forward to make the airplane land.
  - Trying to save a second bounce.
  - Dropping the crosswind correction while airborne again.
acs: [PA.IV.B, PA.IV.N, AI.VII.B]
handbooks:
  - { book: AFH, section: Round Out Errors, page: 9-31 }
  - { book: AFH, section: Touchdown Errors, page: 9-33 }
pictures:
  - afh-3b-8-37-porpoising.jpg
questions:
  - id: speed
    step: prevent
    prompt: What full-flap approach speed guards against floating and ballooning?
    answer: "{Vapp}"
    typed: true
  - id: balloon
    step: balloon
    prompt: You balloon a couple of feet in the flare, with plenty of runway. What do you do?
    answer: Hold the attitude and cushion with power
    wrong:
      - Push the nose down to regain the runway
      - Raise the flaps so that the airplane settles
  - id: porpoise
    step: porpoise
    prompt: The nosewheel hits first and the airplane starts to porpoise. What do you do?
    answer: Go around
    wrong:
      - Push to pin the nosewheel
      - Brake hard at the next touch
  - id: flaps
    step: flaps
    prompt: Going around from a bounce with full flap, to what setting do you retract first?
    answer: "{flapsGoAround}"
    typed: true
  - id: report
    step: report
    prompt: You landed hard on the nosewheel but see no damage. What next?
    answer: Report it before the next flight
    wrong:
      - Fly a circuit to check it
      - Wait for the next inspection
