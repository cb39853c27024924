title: Short-field takeoff
phase: takeoff
placements: { private: 2, commercial: 2, cfi: 1 }
keywords: [max performance, obstacle, 50 foot obstacle]
objective: Use the least runway and clear an obstacle at its end.
setup:
  - Work out the ground roll and the distance over 50 ft for today, add a margin, and choose a point at which to reject.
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
    text:
      - when: { shortTakeoff: flaps-up }
        text: "Leave the flaps up: this airplane's short-field setting is {flapsShort}."
      - text: Set flaps {flapsShort} and look at them.
  - id: runway
    text: Verify the runway, check that it and the final approach are clear, and make your radio call. Note the wind, and hold aileron into any crosswind.
  - id: power
    text: Line up at the very start of the runway. Hold the brakes, apply full throttle, and confirm takeoff RPM and the engine gauges before you release. Check that the airspeed comes alive.
    why: On gravel, roll as you add power, to spare the propeller.
  - id: liftoff
    text:
      - when: { pitchControl: stabilator }
        text: Roll with the control wheel neutral, then raise the nose to lift off at {Vliftoff}.
      - text: Roll slightly tail-low, and lift off just below {Vobstacle}.
    why: Raising the nose early adds drag and lengthens the roll.
  - id: obstacle
    text:
      - when: { gear: retractable }
        text: Accelerate to {Vobstacle}, the speed for passing 50 ft.
      - text: Hold {Vobstacle} until the obstacle is behind you.
    why: The handbook's takeoff distances assume this speed and flap setting. Vx with the airplane clean, {Vx}, is a separate figure, for a longer climb over distant obstacles.
  - id: gear
    text:
      - when: { gear: retractable }
        text: With a positive climb and below {VloUp}, raise the gear and accelerate to {Vx}.
  - id: clean
    text:
      - when: { shortTakeoff: flaps-up }
        text: Clear of the obstacle, lower the nose and accelerate to {Vy}.
      - when: { flapControl: electric }
        text: Clear of the obstacle, accelerate through {Vx+5}, retract the flaps gradually and climb at {Vy}.
      - text: Clear of the obstacle, accelerate through {Vx}, retract the flaps gradually and climb at {Vy}.
  - id: after
    text:
      - when: { prop: constant-speed }
        text: At 1,000 ft AGL, set {climbPower}, turn the electric fuel pump off, check fuel pressure and complete the climb checklist.
      - when: { pump: takeoff-landing }
        text: At a safe height, turn the electric fuel pump off, check fuel pressure and complete the climb checklist.
      - text: At a safe height, complete the climb checklist.
tolerances:
  private:
    - Hold the obstacle speed or Vx, and then Vy, within +10/−5 knots.
  commercial:
    - Hold the obstacle speed or Vx, and then Vy, within ±5 knots.
  cfi:
    - Hold the obstacle speed or Vx, and then Vy, within ±5 knots.
errors:
  - Leaving runway behind you.
  - Pulling harder as the obstacle nears, and losing speed.
  - Retracting flap before the obstacle is cleared.
acs: [PA.IV.E, CA.IV.E, AI.VII.E]
handbooks:
  - { book: AFH, section: Short-Field Takeoff and Max Performance Climb, page: 6-11 }
rules: [14 CFR 91.103(b)]
diagram: short-takeoff
questions:
  - id: flaps
    step: flaps
    prompt: What flap setting does a short-field takeoff use?
    answer: "{flapsShort}"
    typed: true
  - id: obstacle
    step: obstacle
    prompt: On a short-field takeoff, at what speed do you pass 50 ft?
    answer: "{Vobstacle}"
    typed: true
  - id: clean
    step: clean
    certificate: commercial
    prompt: The obstacle is behind you after a short-field takeoff, and the airplane is clean. What is your climb speed?
    answer: "{Vy}"
    wrong:
      - "{Vx}"
      - "{Vy+8}"
      - "{Vy-6}"
  - id: obstacle-2
    step: obstacle
    certificate: commercial
    prompt: What is Vx with the airplane clean?
    answer: "{Vx}"
    typed: true
  - id: liftoff
    step: liftoff
    prompt: Why not raise the nose early on a short field?
    answer: The drag lengthens the roll
    wrong:
      - The nosewheel steering disconnects
      - The airspeed indicator reads too high
  - id: liftoff-2
    step: liftoff
    certificate: commercial
    prompt: How do you time lift-off on a short field?
    answer:
      - when: { pitchControl: stabilator }
        text: Lift off at {Vliftoff}
      - text: Tail-low, just below {Vobstacle}
