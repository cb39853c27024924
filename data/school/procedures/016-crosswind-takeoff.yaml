title: Crosswind takeoff
phase: takeoff
placements: { private: 1, commercial: 1, cfi: 1 }
keywords: [xwind, x-wind, cross wind, crab, aileron into the wind, gusts]
objective: Hold the centerline through a takeoff in a crosswind, leave the ground cleanly and climb along the extended centerline.
setup:
  - Before-takeoff check and briefing complete, flaps up and trim set.
steps:
  - id: component
    text: Work out the crosswind with gusts, and compare it with your own limit. The demonstrated crosswind is {crosswind}.
    why: That figure is what was shown in certification. It is not a limitation, and not a promise about your skill.
  - id: configure
    text:
      - when: { selector: left-right, prop: constant-speed }
        text: Confirm the fuller tank, electric fuel pump on, mixture rich and propeller control full forward.
      - when: { selector: left-right }
        text: Confirm the fuller tank, electric fuel pump on, mixture rich and carburetor heat off.
      - when: { selector: on-off }
        text: Confirm fuel shutoff valve ON, mixture rich and carburetor heat off.
      - when: { induction: carburetor }
        text: Confirm fuel selector on BOTH, mixture rich and carburetor heat off.
      - text: Confirm fuel selector on BOTH and mixture rich.
  - id: aileron
    text: Check final, line up, read the windsock and turn the wheel fully into the wind.
    why: Otherwise the upwind wing lifts first and the airplane skips sideways.
  - id: power
    text: Advance smoothly to full throttle and check the gauges and airspeed. Keep straight with rudder as the nose tries to swing into the wind.
  - id: ease
    text: As the ailerons take effect, ease off to just enough to hold the upwind wing down.
  - id: rotate
    text: Keep the airplane on the ground until slightly above the normal rotation speed of {Vr}, then lift off positively.
    why: Settling back while drifting puts a side load on the wheels.
  - id: crab
    text: Once clear of the runway, make a coordinated turn into the wind, level the wings and center the ball.
  - id: gear
    when: { gear: retractable }
    text: Climb at {VyGearDown}. With a positive rate and no runway left to land on, raise the gear below {VloUp}.
  - id: climb
    text: Climb at {Vy}, adjusting the crab to track the extended centerline. At a safe height, complete the climb checklist.
tolerances:
  private:
    - Hold Vy, {Vy}, within +10/−5 knots to a safe maneuvering altitude.
    - Keep directional control and correct for drift throughout.
  commercial:
    - Hold Vy, {Vy}, within ±5 knots to a safe maneuvering altitude.
    - Keep directional control and correct for drift throughout.
  cfi:
    - Hold Vy, {Vy}, within ±5 knots while explaining the drift correction.
errors:
  - Centering the ailerons as soon as the roll begins.
  - Still holding full aileron at liftoff, so that the wing dips.
  - Holding runway heading in the climb and drifting downwind.
acs: [PA.IV.A, CA.IV.A, AI.VII.A]
handbooks:
  - { book: AFH, section: Crosswind Takeoff, page: 6-6 }
  - { book: PHAK, section: Crosswind and Headwind Component Chart, page: 11-25 }
rules: [AIM 4-3-3]
pictures:
  - afh-3b-5-5-crosswind-effect.jpg
  - afh-3b-5-6-crosswind-climb-flightpath.jpg
diagram: normal-takeoff
questions:
  - id: demonstrated
    step: component
    prompt: Planning a crosswind takeoff, what is this airplane's demonstrated crosswind?
    answer: "{crosswind}"
    typed: true
  - id: status
    step: component
    certificate: commercial
    prompt: What does a demonstrated crosswind figure tell you?
    answer: What was shown in certification
    wrong:
      - The legal limit for takeoff
      - Where the rudder stalls
  - id: aileron
    step: aileron
    prompt: The wind is from the right as you start the takeoff roll. Where is the wheel?
    answer: Fully right
    wrong:
      - Fully left
      - Centered until rotation
  - id: liftoff
    step: rotate
    prompt: In a crosswind, when do you lift off?
    answer: Slightly above {Vr}
    wrong:
      - Slightly below {Vr}
      - As soon as you pass {Vs0}
  - id: crab
    step: crab
    prompt: How do you hold the extended centerline after a crosswind takeoff?
    answer: Crab with the wings level
    wrong:
      - Hold the runway's heading
      - Keep a wing low with opposite rudder
  - id: climb
    step: climb
    certificate: commercial
    prompt: Established in the crab and clean after a crosswind takeoff, what speed do you climb at?
    answer: "{Vy}"
    typed: true
