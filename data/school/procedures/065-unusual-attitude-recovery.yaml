title: Unusual attitude recovery
phase: maneuvers
placements: { private: 2, instrument: 1, cfi: 1 }
keywords: [upset, nose high, nose low, graveyard spiral]
objective: Recognize a nose-high or nose-low attitude from the instruments, and return to level flight without a stall or an overload.
setup:
  - Clear the area, at a height that allows recovery above 1,500 ft AGL.
  - Exchange the controls positively each time.
steps:
  - id: read
    memory: true
    text: Read the airspeed trend first, and confirm it on the altimeter. Falling speed is nose-high; rising speed is nose-low.
    why: The attitude indicator may be what failed.
  - id: high
    memory: true
    text: "Nose-high: add full power, lower the nose, then level the wings."
    why: Lowering the angle of attack comes before rolling, because the danger is a stall.
  - id: low
    memory: true
    text: "Nose-low: close the throttle, level the wings, then raise the nose smoothly."
    why: Pulling while banked tightens the spiral and adds load.
  - id: load
    text: Use no abrupt or full control movement above maneuvering speed, which is {Va} at maximum weight and less when lighter.
  - id: level
    text: The nose is near level when the airspeed and altimeter stop and reverse. Hold it there and center the ball.
  - id: resume
    text: Once the airspeed is normal, set {cruisePower}, check the attitude indicator against the other instruments, and return to your altitude and heading.
tolerances:
  private:
    - Recognize the attitude from the instruments, and apply coordinated control in the right order to return to level flight.
  instrument:
    - Recognize the attitude from the instruments, and apply coordinated control in the right order to return to level flight.
  cfi:
    - Recognize the attitude from the instruments, and apply coordinated control in the right order to return to level flight.
errors:
  - Recovering by feel.
  - Pulling before the wings are level.
  - Leaving power on in a dive.
acs: [PA.VIII.E, IR.IV.B, AI.XI.E]
handbooks:
  - { book: IFH, section: Recovery from Unusual Attitudes, page: 7-27 }
rules: [AIM 8-1-5]
questions:
  - id: high
    step: high
    prompt: Under the hood the airspeed is falling and the altimeter rising. What is the recovery?
    answer: Power, nose down, wings level
    wrong:
      - Wings level, idle power, nose down
      - Idle, nose up, wings level
  - id: low
    step: low
    certificate: instrument
    prompt: The airspeed is rising fast in a descending turn. What is the recovery?
    answer: Idle, wings level, nose up
    wrong:
      - Nose up, wings level, then idle
      - Full power, wings level, nose up
  - id: load
    step: load
    prompt: At maximum weight, above what speed must an upset recovery avoid full control movement?
    answer: "{Va}"
    typed: true
  - id: level
    step: level
    certificate: instrument
    prompt: Without the attitude indicator, what tells you that the nose is near level?
    answer: Airspeed and altimeter stop and reverse
  - id: resume
    step: resume
    certificate: instrument
    prompt: Level again after an unusual attitude, what power do you set?
    answer: "{cruisePower}"
