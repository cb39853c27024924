title: Normal takeoff
phase: takeoff
placements: { private: 1, commercial: 1, cfi: 1 }
keywords: [departure, rotate, rotation, liftoff, climb out, touch and go]
objective: Leave a firm runway in light wind on the centerline, and settle into a climb at the best-rate speed.
setup:
  - Before-takeoff check and takeoff briefing complete, with a point chosen at which to reject.
  - Flaps up and trim set for takeoff.
steps:
  - id: configure
    text:
      - when: { selector: left-right }
        text: Confirm fuel selector on the fuller tank, electric fuel pump on and mixture rich.
      - when: { selector: on-off }
        text: Confirm fuel shutoff valve ON and mixture rich.
      - text: Confirm fuel selector on BOTH and mixture rich.
    why: At a high density altitude, lean for takeoff as the airplane's handbook directs.
  - id: carb-heat
    when: { induction: carburetor }
    text: Confirm carburetor heat off.
    why: Heated air is thinner and unfiltered, so it costs takeoff power and lets dust into the engine.
  - id: propeller
    when: { prop: constant-speed }
    text: Confirm propeller control full forward and alternate air closed.
  - id: line-up
    text: Get the takeoff clearance or announce the departure, look along final and the runway, then line up with the whole runway ahead. Check its number against the heading, read the windsock and hold aileron into any crosswind.
  - id: power
    text: With your heels on the floor, advance smoothly to full throttle and hold the centerline with right rudder.
    why: Torque, slipstream and P-factor all pull the nose left, most of all at high power and low speed.
  - id: gauges
    text: Call "power set, gauges green, airspeed alive". Reject the takeoff if you cannot say all three.
  - id: rotate
    text: At {Vr}, ease back to the climb attitude and let the airplane fly itself off.
    why: Forcing it off early adds drag and leaves it close to the stall as it climbs out of ground effect.
  - id: gear
    when: { gear: retractable }
    text: Climb at {VyGearDown}. With a positive rate and no runway left to land on, tap the brakes and raise the gear, staying below {VloUp}.
  - id: climb
    text: Pitch for Vy, {Vy}, and trim. Keep the ball centered and track the extended centerline.
    why: Vy gains the most height each minute, and height is what gives you choices if the engine stops.
  - id: climb-power
    when: { prop: constant-speed }
    text: At 1,000 ft AGL, set {climbPower}, throttle first and then propeller.
  - id: pump-off
    when: { pump: takeoff-landing }
    text: Above 1,000 ft AGL, if leaving the pattern, turn the electric fuel pump off and check that fuel pressure holds.
  - id: checklist
    text: At a safe height, complete the climb checklist and follow any noise abatement procedure. Lower the nose now and then to look for traffic.
tolerances:
  private:
    - Hold Vy, {Vy}, within +10/−5 knots to a safe maneuvering altitude.
    - Keep directional control and correct for drift throughout.
  commercial:
    - Hold Vy, {Vy}, within ±5 knots to a safe maneuvering altitude.
    - Keep directional control and correct for drift throughout.
  cfi:
    - Hold Vy, {Vy}, within ±5 knots while explaining the maneuver, and correct a learner's common errors.
errors:
  - Riding the brakes during the roll.
  - Too little right rudder, so that the airplane drifts left and climbs out of balance.
  - Pulling the airplane off before {Vr}, or over-rotating.
  - Chasing the airspeed instead of holding an attitude and waiting.
acs: [PA.IV.A, CA.IV.A, AI.VII.A]
handbooks:
  - { book: AFH, section: Normal Takeoff, page: 6-3 }
  - { book: AFH, section: Ground Effect on Takeoff, page: 6-10 }
rules: [14 CFR 91.103(b), AIM 4-3-3]
pictures: [afh-3b-5-7-takeoff-in-ground-effect-area.jpg]
diagram: normal-takeoff
questions:
  - id: rotation-speed
    step: rotate
    prompt: At what speed do you rotate on a normal takeoff?
    answer: "{Vr}"
    typed: true
  - id: climb-speed
    step: climb
    prompt: You are airborne and clean after a normal takeoff, with no obstacle ahead. What speed gives the best rate of climb?
    answer: "{Vy}"
    wrong: ["{Vx}", "{Vy+6}", "{Vy-5}"]
  - id: fuel-setting
    step: configure
    prompt: How must the fuel be selected before you take the runway?
    answer:
      - when: { selector: left-right }
        text: On the fuller tank, with the electric pump on
      - when: { selector: on-off }
        text: Shutoff valve ON
      - text: Selector on BOTH
  - id: early-liftoff
    step: rotate
    prompt: Why not pull the airplane off the runway before rotation speed?
    answer: It may stall as it leaves ground effect
    wrong:
      - The tires are not rated for a nose-high roll
      - The propeller cannot yet reach full RPM
      - The rudder has no authority yet
  - id: abort-call
    step: gauges
    certificate: commercial
    prompt: Early in the takeoff roll the airspeed indicator has not moved. What do you do?
    answer: Reject the takeoff
    wrong: [Rotate by feel, Turn on pitot heat and continue, Open the alternate static source]
