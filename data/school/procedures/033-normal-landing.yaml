title: Normal landing
phase: landing
placements: { private: 1, commercial: 1, cfi: 1 }
keywords:
  [flare, round out, stabilized approach, touch and go, full stop, aim point, final approach]
objective: Fly a stable approach and touch down on the main wheels, on the centerline, at a chosen point.
setup:
  - On downwind at pattern altitude and {Vdownwind}.
  - Choose a touchdown point, an aiming point a little short of it, and a point at which to go around.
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
  - id: abeam
    text: Abeam the touchdown point, set {abeamPower}. Below {VfeFirst}, select flaps {flapsFirst} and descend at {Vabeam}.
  - id: base
    text: With the touchdown point 45° behind the wing, turn base. Below {Vfe}, select flaps {flapsSecond} and slow to {Vbase}.
  - id: final
    text: On final, confirm that it is the right runway, that it is clear, and that you are cleared to land or have announced. Select flaps {flapsFull} and trim for {Vapp}, plus half of any gust factor.
  - id: final-check
    when: { gear: retractable }
    text: On final, set the propeller control full forward and say aloud "gear down, three green".
  - id: stable
    text: Hold the aiming point still in the windshield with small changes of pitch and power. Go around unless you are on speed, on path, aligned and configured by 300 ft AGL.
    why: A point that moves up the windshield means that you will be short of it.
  - id: flare
    text: At 10 to 20 ft, ease the throttle closed and begin the round out, looking well down the runway.
  - id: touchdown
    text: Hold the airplane just off with increasing back pressure until the main wheels touch, close to the stall. Lower the nosewheel gently.
  - id: rollout
    text: Keep straight with rudder, brake as needed and slow to taxi speed before turning off. Clean up once clear and stopped.
  - id: touch-and-go
    text:
      - when: { induction: carburetor }
        text: "For a touch and go, with enough runway and your instructor's approval: keep straight, raise the flaps and see that they are up, trim for takeoff, carburetor heat off, then full throttle."
      - when: { gear: retractable }
        text: "For a touch and go, with enough runway and your instructor's approval: keep straight, identify the flap lever before raising the flaps, trim for takeoff, then full throttle."
      - text: "For a touch and go, with enough runway and your instructor's approval: keep straight, raise the flaps and see that they are up, trim for takeoff, then full throttle."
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
  - Carrying extra speed and floating.
  - Looking just over the nose in the flare.
  - Raising the nose, without power, to fix a low approach.
  - Letting go of the back pressure at touchdown.
acs: [PA.IV.B, CA.IV.B, AI.VII.B]
handbooks:
  - { book: AFH, section: Normal Approach and Landing, page: 9-2 }
  - { book: AFH, section: Stabilized Approach Concept, page: 9-4 }
rules: [14 CFR 91.103(b), AIM 4-3-21]
pictures:
  - afh-3b-8-9-stabilized-approach.jpg
  - afh-3b-8-10-runway-shape-during-stabilized-approach.jpg
  - afh-3b-8-8-a-well-executed-roundout-results-in-atta.jpg
diagram: normal-landing
questions:
  - id: speed
    step: final
    prompt: What is the final approach speed for a normal landing with full flap and no gusts?
    answer: "{Vapp}"
    typed: true
  - id: flaps
    step: final
    prompt: What flap setting do you use on final for a normal landing?
    answer: "{flapsFull}"
    typed: true
  - id: first-flap
    step: abeam
    prompt: Abeam the touchdown point, what speed must you be below for the first stage of flap?
    answer: "{VfeFirst}"
    typed: true
  - id: aim
    step: stable
    prompt: On final, the aiming point moves up the windshield. What does that mean?
    answer: You will be short
    wrong:
      - You will land long
      - You are on the right path
  - id: unstable
    step: stable
    certificate: commercial
    prompt: At 300 ft AGL on final you are 15 knots fast and high. What do you do?
    answer: Go around
    wrong:
      - Dive for the aiming point
      - Continue and brake harder
  - id: flare
    step: flare
    certificate: commercial
    prompt: Where do you look during the round out?
    answer: Well down the runway
    wrong:
      - At the cowling
      - At the airspeed indicator
