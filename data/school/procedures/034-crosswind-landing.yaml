title: Crosswind landing
phase: landing
placements: { private: 1, commercial: 1, cfi: 1 }
keywords: [xwind, x-wind, cross wind, wing low, sideslip, crab, gusty]
objective: Touch down in a crosswind with no drift and the airplane pointing along the centerline.
setup:
  - Work out the crosswind with gusts. The demonstrated figure is {crosswind}; it is not a limitation, and your own limit may be lower.
  - Have another runway or airport in mind.
steps:
  - id: check
    text:
      - when: { selector: left-right }
        text: "Complete the before-landing check: belts, electric fuel pump on, fuller tank and mixture rich."
      - when: { selector: on-off }
        text: "Complete the before-landing check: belts, fuel shutoff valve ON and mixture rich."
      - text: "Complete the before-landing check: belts, fuel selector on BOTH and mixture rich."
  - id: gear
    when: { gear: retractable }
    text: At midfield, below {VloDown}, lower the gear. Keep your hand on the selector until you see three green lights.
    why: The navigation light switch dims the greens, so that by day they can look unlit.
  - id: heat
    when: { induction: carburetor }
    text:
      - when: { carbHeat: routine }
        text: Apply full carburetor heat before reducing power.
      - text: Leave carburetor heat off unless you suspect icing.
  - id: pattern
    text: Abeam the touchdown point, set {abeamPower}. Below {VfeFirst}, select flaps {flapsFirst} and descend at {Vabeam}. Crab on each leg, and turn final early if base has a tailwind.
  - id: final
    text:
      - when: { slips: flap-caution }
        text: On final, crab along the centerline with the least flap that the runway allows, and no more than {flapsSecond} for a long sideslip.
      - text: On final, crab along the centerline with the least flap that the runway allows.
  - id: speed
    text: Fly {Vapp} with full flap, {VappFlapsUp} with none, and between them with partial flap. Add half the gust factor.
  - id: final-check
    when: { gear: retractable }
    text: On final, set the propeller control full forward and say aloud "gear down, three green".
  - id: slip
    text: Before the round out, align the nose with the runway using rudder, and lower the upwind wing to stop the drift.
    why: Aileron controls where you are across the runway; rudder controls where the nose points.
  - id: limit
    text: If full rudder will not hold the nose straight, or you cannot stop the drift, go around and use another runway.
  - id: flare
    text: Hold the slip through the flare, adding aileron and rudder as the speed falls.
  - id: touchdown
    text: Touch down on the upwind main wheel, then the other main, then the nosewheel.
    why: Touching while crabbed or drifting side-loads the wheels and starts a swerve.
  - id: rollout
    text: Keep straight with rudder, and turn the wheel further into the wind as you slow, until it is at the stop.
tolerances:
  private:
    - Approach speed +10/−5 knots, with the gust factor applied.
    - Touch down on or within 400 ft beyond the chosen point, aligned over the centerline with no drift.
  commercial:
    - Approach speed ±5 knots, with the gust factor applied.
    - Touch down on or within 200 ft beyond the chosen point, aligned over the centerline with no drift.
  cfi:
    - Approach speed ±5 knots, and touchdown on or within 200 ft beyond the chosen point, while explaining the landing.
errors:
  - Leveling the wings in the flare.
  - Touching down in the crab.
  - Centering the ailerons on the rollout.
acs: [PA.IV.B, CA.IV.B, AI.VII.B]
handbooks:
  - { book: AFH, section: Crosswind Approach and Landing, page: 9-15 }
  - { book: AFH, section: Max Safe Crosswind Velocities, page: 9-18 }
rules: [AIM 4-3-3]
pictures:
  - afh-3b-8-15-crabbed-approach.jpg
  - afh-3b-8-16-sideslip-approach.jpg
  - afh-3b-8-38-drifting-during-touchdown.jpg
diagram: normal-landing
questions:
  - id: controls
    step: slip
    prompt: You are landing with a crosswind from the left. How are the controls held?
    answer: Left aileron, right rudder
    wrong:
      - Right aileron, left rudder
      - Left aileron and left rudder
  - id: wheel
    step: touchdown
    prompt: Which wheel touches first in a crosswind landing?
    answer: The upwind main
    wrong:
      - The downwind main
      - Both mains
  - id: gust
    step: speed
    prompt: You are landing flaps up, with the wind 30° off the runway at 6 knots gusting 16. What speed do you fly on final?
    answer: "{VappFlapsUp+5}"
    typed: true
  - id: flaps
    step: final
    prompt: How much flap do you use in a strong crosswind in this airplane?
    answer:
      - when: { slips: flap-caution }
        text: The least the runway allows, and no more than {flapsSecond} for a long sideslip
      - text: The least the runway allows
  - id: rudder
    step: limit
    certificate: commercial
    prompt: On short final in a crosswind, full rudder will not keep the nose straight. What do you do?
    answer: Go around
    wrong:
      - Land in the crab
      - Slow down and add flap
  - id: rollout
    step: rollout
    certificate: commercial
    prompt: What do you do with the ailerons as you slow after a crosswind landing?
    answer: Turn further into the wind
    wrong:
      - Center them smoothly
      - Turn gradually away from the wind
