title: Rejected takeoff
phase: emergency
placements: { private: 1, commercial: 1 }
keywords: [abort, aborted takeoff, RTO, reject, stop on the runway]
objective: Stop on the remaining runway, under control, as soon as a takeoff is in doubt.
setup:
  - Choose the reject point in the takeoff briefing, and keep a hand on the throttle through the roll.
  - Practice only with an instructor, on a long runway, after telling the tower or traffic.
steps:
  - id: decide
    text: While there is runway to stop on, reject for low power, roughness, a bad gauge, no airspeed, an open door, smoke, loss of direction or anything on the runway. Reject too if you reach your point without the speed you briefed; rotation is at {Vr}.
  - id: throttle
    memory: true
    text: Close the throttle.
    why: Every second of delay uses runway at your highest speed.
  - id: straight
    memory: true
    text: Keep straight with rudder, with aileron into the wind. If just airborne with runway ahead, lower the nose and land first.
  - id: brake
    memory: true
    text: Brake firmly, easing the wheel back as you slow. If a tire skids, ease the brakes and reapply them.
    why: A locked wheel stops less well, cannot steer and may burst its tire.
  - id: flaps
    text:
      - when: { gear: retractable }
        text: If the flaps are down, identify the flap lever and raise them. Leave the gear selector alone.
      - text: Raise the flaps if they are down.
    why: Less lift puts more weight on the braked wheels.
  - id: overrun
    memory: true
    text:
      - when: { selector: on-off }
        text: If you will leave the runway, set mixture to cutoff, fuel shutoff valve OFF, magnetos off and master off. Steer between obstacles.
      - when: { selector: both-with-shutoff, panel: glass }
        text: If you will leave the runway, set mixture to cutoff, fuel shutoff valve pulled out, magnetos off, and standby battery and master off. Steer between obstacles.
      - when: { selector: both-with-shutoff }
        text: If you will leave the runway, set mixture to cutoff, fuel shutoff valve pulled out, magnetos off and master off. Steer between obstacles.
      - text: If you will leave the runway, set mixture to cutoff, fuel selector OFF, magnetos off and master off. Steer between obstacles.
  - id: tell
    text: Once under control, tell the tower or traffic and leave the runway at taxi speed. For fire or smoke, stop, shut down and get out.
  - id: cause
    text: Find the cause and let the brakes cool before another attempt, from the full length.
tolerances:
  private:
    - Recognize the need to stop, and do so promptly with directional control.
  commercial:
    - Recognize the need to stop, and do so promptly with directional control.
errors:
  - Trying to diagnose the fault while still accelerating.
  - Braking with power still on.
  - Using the radio before the airplane is under control.
  - Reopening the throttle after deciding to stop.
acs: [PA.IV.A, CA.IV.A]
handbooks:
  - { book: AFH, section: Rejected Takeoff/Engine Failure, page: 6-14 }
rules: [14 CFR 91.3]
questions:
  - id: first
    step: throttle
    prompt: The engine runs rough halfway through the takeoff roll. What is your first action?
    answer: Close the throttle
    wrong:
      - Call the tower
      - Check each magneto in turn
  - id: speed
    step: decide
    prompt: You pass your reject point on a normal takeoff well short of rotation speed. What is that speed in this airplane?
    answer: "{Vr}"
    typed: true
  - id: flaps
    step: flaps
    prompt: Why raise the flaps in a rejected takeoff?
    answer: To put weight on the wheels
    wrong:
      - To add aerodynamic drag
      - To keep the nose from dropping
  - id: overrun
    step: overrun
    certificate: commercial
    prompt: A rejected takeoff will run off the end. What do you shut off?
    answer:
      - when: { selector: on-off }
        text: Mixture, fuel shutoff valve, magnetos and master
      - when: { selector: both-with-shutoff, panel: glass }
        text: Mixture, fuel shutoff valve, magnetos, standby battery and master
      - when: { selector: both-with-shutoff }
        text: Mixture, fuel shutoff valve, magnetos and master
      - text: Mixture, fuel selector, magnetos and master
  - id: skid
    step: brake
    certificate: commercial
    prompt: A tire starts to skid as you stop a rejected takeoff. What do you do?
    answer: Ease the brakes, then reapply
    wrong:
      - Press harder until it grips again
      - Push the wheel fully forward
