title: Go-around
phase: landing
placements: { private: 1, commercial: 1, cfi: 1 }
keywords: [go around, balked landing, rejected landing, wave off, aborted landing, goaround]
objective: "Turn an approach or a bad landing into a safe climb: power, attitude, then configuration."
setup:
  - - when: { gear: retractable }
      text: On final with gear down, three green lights and landing flap.
    - text: On final with landing flap.
  - Expect to go around on every approach, with a hand on the throttle.
steps:
  - id: decide
    text:
      - when: { gear: retractable }
        text: Go around if you do not have three green lights on final, the approach is unstable, the runway is not clear, or you will not touch down in its first third. Once you decide, do not change your mind.
      - text: Go around if the approach is unstable, the runway is not clear, or you will not touch down in its first third. Once you decide, do not change your mind.
  - id: power
    memory: true
    text:
      - when: { induction: carburetor }
        text: Apply full throttle and set carburetor heat off.
      - when: { prop: constant-speed }
        text: Set the propeller control full forward and apply full throttle.
      - text: Apply full throttle.
  - id: attitude
    memory: true
    text: Stop the descent and hold the nose near the horizon until there is speed to climb, with right rudder. Be ready to push.
    why: Landing trim and full power pitch the nose up toward a stall, and yaw it left.
  - when: { flapControl: electric }
    steps:
      - id: flaps
        memory: true
        text: If the flaps are beyond {flapsGoAround}, retract them to that setting at once.
        why: The last stage is mostly drag. Raising it all would dump lift near the ground.
      - id: climb
        memory: true
        text: Climb at {VgoAround} and trim off the worst of the pressure.
      - id: clean
        text: Clear of obstacles, climbing and at {Vx} or more, retract the remaining flap in stages.
  - when: { flapControl: manual }
    steps:
      - id: flaps
        memory: true
        text: With the descent stopped, retract the flaps one notch if they are fully down, to {flapsGoAround}.
        why: The last stage is mostly drag. Raising it all would dump lift near the ground.
      - id: climb
        memory: true
        text:
          - when: { gear: retractable }
            text: Climb at {VxGearDown} and trim off the worst of the pressure.
          - text: Climb at {Vx} and trim off the worst of the pressure.
      - id: gear
        when: { gear: retractable }
        memory: true
        text: With a positive rate of climb, raise the gear below {VloUp}.
        why: Until it is climbing, the airplane may still touch the runway.
      - id: clean
        text: Clear of obstacles and climbing, retract the remaining flap a notch at a time.
  - id: vy
    text: Accelerate to {Vy} and trim, correcting for drift to stay over the runway.
  - id: sidestep
    text: If an airplane is on the runway or departing, move to the side and fly parallel where you can see it, unless the tower directs otherwise.
  - id: call
    text: Tell the tower or traffic that you are going around, and complete the climb checklist.
tolerances:
  private:
    - Apply takeoff power at once, and climb at Vx or Vy as appropriate, +10/−5 knots.
    - Hold Vy, {Vy}, within +10/−5 knots to a safe maneuvering altitude.
  commercial:
    - Apply takeoff power at once, and climb at Vx or Vy as appropriate, ±5 knots.
    - Hold Vy, {Vy}, within ±5 knots to a safe maneuvering altitude.
  cfi:
    - Hold Vx or Vy within ±5 knots, while explaining the order of actions.
errors:
  - Deciding late.
  - Letting the trim pitch the nose up.
  - Raising all the flap at once.
  - Talking before the airplane is climbing.
acs: [PA.IV.N, CA.IV.N, AI.VII.N]
handbooks:
  - { book: AFH, section: Go-Arounds (Rejected Landings), page: 9-10 }
  - { book: AFH, section: "Power, Attitude, Configuration", page: 9-11 }
pictures:
  - afh-3c-9-12-go-around-procedure.jpg
questions:
  - id: order
    step: power
    prompt: You decide to go around. What is your first action?
    answer: Apply full power
    wrong:
      - Raise the flaps a stage
      - Tell the tower
  - id: controls
    step: power
    certificate: commercial
    prompt: Which engine controls do you move to start a go-around in this airplane?
    answer:
      - when: { induction: carburetor }
        text: Full throttle, carburetor heat off
      - when: { prop: constant-speed }
        text: Propeller full forward, full throttle
      - text: Full throttle
  - id: flaps
    step: flaps
    prompt: Going around with full flap, to what setting do you retract first?
    answer: "{flapsGoAround}"
    typed: true
  - id: speed
    step: climb
    prompt: What is the first climb speed in a go-around, with flap still down?
    answer:
      - when: { flapControl: electric }
        text: "{VgoAround}"
      - when: { gear: retractable }
        text: "{VxGearDown}"
      - text: "{Vx}"
    typed: true
  - id: trim
    step: attitude
    prompt: What does the nose do when you add full power with landing trim set?
    answer: Pitches up and yaws left
    wrong:
      - Pitches down and yaws left
      - Pitches up and yaws right
  - id: all-flap
    step: flaps
    certificate: commercial
    prompt: Why not raise all the flap at once in a go-around?
    answer: The airplane would sink
    wrong:
      - The flaps would jam
      - The RPM would rise
