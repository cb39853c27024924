title: Soft-field takeoff
phase: takeoff
placements: { private: 2, commercial: 2, cfi: 1 }
keywords: [grass, turf, mud, rough field, ground effect]
objective: Move the weight from wheels to wings early, and gain climb speed in ground effect.
setup:
  - Finish the run-up on firm ground.
  - Allow for a longer roll than on pavement, and choose a point at which to reject.
steps:
  - id: configure
    text:
      - when: { selector: left-right }
        text: Confirm fuel selector on the fuller tank, electric fuel pump on and mixture rich.
      - when: { selector: on-off }
        text: Confirm fuel shutoff valve ON and mixture rich.
      - text: Confirm fuel selector on BOTH and mixture rich.
    why: At a high density altitude, lean for best power as the handbook directs.
  - id: heat
    text:
      - when: { induction: carburetor }
        text: Confirm carburetor heat off.
      - when: { prop: constant-speed }
        text: Confirm propeller control full forward and alternate air closed.
  - id: flaps
    text: Set flaps {flapsSoft}.
    why: This is school technique. With an obstacle ahead, use the handbook's short-field setting.
  - id: runway
    text: Verify the runway, check that it and the final approach are clear, and make your radio call. Note the wind, and hold aileron into any crosswind.
  - id: roll
    text: Taxi onto the runway and line up without stopping, with the control wheel full back.
    why: A wheel that stops on soft ground may sink.
  - id: power
    text: Advance smoothly to full throttle, and confirm takeoff RPM and the engine gauges. As the nose rises, ease off the back pressure enough to hold the nosewheel just clear, with plenty of right rudder.
  - id: level
    text: Let the airplane lift off at the lowest speed it will, then lower the nose and accelerate level, a few feet above the surface, until you have climb speed.
    why: It leaves the ground too slow to climb. Ground effect cuts induced drag while it gains speed.
  - id: climb
    text:
      - when: { gear: retractable }
        text: Climb at {VxGearDown} with an obstacle, or {VyGearDown} without. With a positive rate and below {VloUp}, raise the gear.
      - text: Start the climb at {Vx} with an obstacle, or {Vy} without.
  - id: clean
    text: Clear of obstacles, retract the flaps gradually and climb at {Vy}.
  - id: after
    text:
      - when: { prop: constant-speed }
        text: At 1,000 ft AGL, set {climbPower}, turn the electric fuel pump off, check fuel pressure and complete the climb checklist.
      - when: { pump: takeoff-landing }
        text: At a safe height, turn the electric fuel pump off, check fuel pressure and complete the climb checklist.
      - text: At a safe height, complete the climb checklist.
tolerances:
  private:
    - Hold Vx or Vy, as fits, within +10/−5 knots.
  commercial:
    - Hold Vx or Vy, as fits, within ±5 knots.
  cfi:
    - Hold Vx or Vy, as fits, within ±5 knots.
errors:
  - Stopping or braking while lining up.
  - Striking the tail as power comes in.
  - Climbing out of ground effect too slowly, or settling back.
acs: [PA.IV.C, CA.IV.C, AI.VII.C]
handbooks:
  - { book: AFH, section: Soft/Rough-Field Takeoff and Climb, page: 6-13 }
  - { book: AFH, section: Ground Effect on Takeoff, page: 6-10 }
rules: [14 CFR 91.103(b)]
diagram: soft-takeoff
questions:
  - id: flaps
    step: flaps
    prompt: What flap setting does the school use for a soft-field takeoff?
    answer: "{flapsSoft}"
    typed: true
  - id: level
    step: level
    prompt: What do you do right after lift-off from a soft field?
    answer: Level off in ground effect
    wrong:
      - Pitch up to the normal climb attitude
      - Retract the flaps at once
  - id: climb
    step: climb
    certificate: commercial
    prompt: Leaving ground effect after a soft-field takeoff with an obstacle ahead, what speed do you climb at?
    answer:
      - when: { gear: retractable }
        text: "{VxGearDown}"
      - text: "{Vx}"
    typed: true
  - id: clean
    step: clean
    prompt: After a soft-field takeoff, with flaps retracted, what is your climb speed?
    answer: "{Vy}"
    typed: true
  - id: level-2
    step: level
    certificate: commercial
    prompt: Which drag does ground effect reduce?
    answer: Induced
    wrong:
      - Skin friction
      - Interference
      - Form
