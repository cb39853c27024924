title: Forward slip to a landing
phase: landing
placements: { private: 1, cfi: 1 }
keywords: [slip, slipping, too high, lose altitude, cross control]
objective: Steepen the approach without gaining speed, then straighten and land at the chosen point.
setup:
  - Plan a final that is higher than usual, and note the crosswind.
  - Keep slips short when fuel is low, since a tank outlet can uncover.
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
  - id: flaps
    text:
      - when: { slips: flap-caution }
        text: Below {Vfe}, use no more than flaps {flapsSecond} for the slip.
      - text: Below {Vfe}, set flaps as needed, up to {flapsFull}.
    why:
      - when: { slips: flap-caution }
        text: With more flap, a slip can disturb the airflow at the tail and make the nose oscillate.
  - id: final-check
    when: { gear: retractable }
    text: On final, set the propeller control full forward and say aloud "gear down, three green".
  - id: idle
    text: Lined up on final, close the throttle.
    why: Power works against the purpose of the slip.
  - id: enter
    text: Lower the wing on the side the wind comes from, and apply opposite rudder so that the nose swings away while the track stays on the centerline.
  - id: speed
    text: "Hold the attitude for your approach speed: {Vapp} with full flap, {VappFlapsUp} with none, and between them with partial flap."
    why: The airspeed indicator can misread in a slip, so trust the attitude. Recover at any buffet or warning.
  - id: steer
    text: Hold the track with aileron. More bank with more rudder steepens the descent, until the rudder reaches its stop.
  - id: recover
    text: On reaching the normal path, and before the round out, level the wings and release the rudder together. Keep any sideslip that the crosswind needs.
  - id: land
    text: Land normally with the nose straight. Go around if you are still high or fast.
tolerances:
  private:
    - Touch down on or within 400 ft beyond the chosen point, aligned over the centerline with no drift.
  cfi:
    - Touch down on or within 400 ft beyond the chosen point, with no drift, while explaining the slip.
errors:
  - Letting the nose drop, so that the height becomes speed.
  - Letting the nose rise with the controls crossed.
  - Releasing the rudder abruptly.
  - Touching down still sideways.
acs: [PA.IV.M, AI.VII.M]
handbooks:
  - { book: AFH, section: Forward Slip to a Landing, page: 9-15 }
  - { book: AFH, section: Intentional Slips, page: 9-12 }
pictures:
  - afh-3b-8-13-forward-slip.jpg
  - afh-3b-8-12-sideslip.jpg
questions:
  - id: flaps
    step: flaps
    prompt: What is the most flap you use for a forward slip in this airplane?
    answer:
      - when: { slips: flap-caution }
        text: "{flapsSecond}"
      - text: "{flapsFull}"
    typed: true
  - id: wing
    step: enter
    prompt: You need a forward slip with a crosswind from the right. How are the controls held?
    answer: Right wing low, left rudder
    wrong:
      - Left wing low, right rudder
      - Right wing low, right rudder
  - id: power
    step: idle
    prompt: Where is the throttle in a forward slip?
    answer: Closed
    wrong:
      - At approach power
      - At cruise power
  - id: attitude
    step: speed
    prompt: Why fly a slip by attitude?
    answer: The airspeed may misread
    wrong:
      - The altimeter freezes
      - The horn is disabled
  - id: speed
    step: speed
    prompt: What approach speed do you hold in a forward slip with the flaps up?
    answer: "{VappFlapsUp}"
    typed: true
