title: Flight characteristics at various configurations and airspeeds
phase: maneuvers
placements: { cfi: 1 }
keywords:
  [
    minimum controllable airspeed,
    MCA,
    back side of the power curve,
    reversed command,
    drag demonstration,
  ]
objective: Show how pitch, power and control feel change from maneuvering speed to the edge of the stall, clean and in the landing configuration.
setup:
  - No lower than 1,500 ft AGL, with clearing turns and the pre-maneuver check done.
  - Unlike slow flight for the private or commercial test, this demonstration goes on into the stall warning.
steps:
  - id: va
    text: "Fly level and clean at Va for today's weight: {Va} at maximum weight, but {VaLighter}. Describe the pitch, power and trim."
    why: If full power cannot hold that speed level, say so and use the fastest speed that it can.
  - id: heat
    when: { carbHeat: routine }
    text: Use carburetor heat whenever the RPM is below the green arc, and turn it off as you add power.
  - id: prop
    when: { prop: constant-speed }
    text: As you slow, move the propeller control full forward.
  - id: glide
    text: Slow to {Vg}, hold altitude and note the power.
    why: Total drag is least near this speed, so level flight takes little power.
  - id: minimum
    text: Slow until any more angle of attack or load, or any less power, would stall the wing. Hold altitude there, call out the stall warning, and show the soft controls, the right rudder and the extra power.
    why: "This is the region of reversed command: induced drag grows so fast that flying slower takes more power."
  - id: accelerate
    text: Without touching the power, lower the nose and accelerate until the airplane flies level again. Note the new speed and the height lost.
    why: One power setting holds level flight at two speeds, one on each side of the power curve.
  - id: configure
    text:
      - when: { gear: retractable }
        text: Return to Va, then slow down. Below {VloDown}, lower the gear and confirm three green. Below {Vfe}, extend flaps in stages to {flapsFull}.
      - text: Return to Va, then slow down. Below {Vfe}, extend flaps in stages to {flapsFull}.
  - id: reference
    text: Hold level flight at {Vapp}, and compare the power with the clean figure.
  - id: repeat
    text: Slow again to the edge of the stall and call out the warning. With power unchanged, lower the nose, regain level flight, and note the speed and the height lost.
  - id: recover
    text:
      - when: { gear: retractable }
        text: Add full power and raise the flaps in stages. Raise the gear below {VloUp}, then return to {cruisePower}.
      - text: Add full power, raise the flaps in stages as speed builds, and return to {cruisePower}.
  - id: stall
    text: If the wing stalls at any point, reduce the angle of attack first, then level the wings and add power.
tolerances:
  cfi:
    - Altitude ±100 ft, airspeed +5/−0 knots, heading ±10° and bank ±5°.
    - Explain as you fly, acknowledge each stall warning, and stay at or above 1,500 ft AGL.
errors:
  - Adding power during the acceleration, which spoils the comparison.
  - Flying it well but in silence.
  - Letting the nose yaw left at high power.
  - Staying slow long enough to overheat the engine.
acs: [AI.X.B]
handbooks:
  - { book: AFH, section: Slow Flight, page: 5-9 }
  - { book: AFH, section: Angle of Attack, page: 5-8 }
pictures:
  - phak-25-5-5-coefficients-of-lift-and-drag-at-various.png
questions:
  - id: glide
    step: glide
    prompt: In the clean flight characteristics demonstration, at what speed do you pause after Va to note the power?
    answer: "{Vg}"
    typed: true
  - id: reversed
    step: minimum
    prompt: Why does level flight just above the stall take more power than at best glide speed?
    answer: Induced drag is much greater
    wrong:
      - Parasite drag is much greater
      - The wing makes more lift
      - The load factor is well above 1 G
  - id: accelerate
    step: accelerate
    prompt: In the flight characteristics demonstration, how do you leave level flight at the edge of the stall?
    answer: Lower the nose with power unchanged
    wrong:
      - Add full power and hold the pitch
      - Close the throttle and glide
      - Add flap and hold the altitude
  - id: flap-limit
    step: configure
    prompt: Setting up the landing-configuration demonstration, below what speed must you be for full flap?
    answer: "{Vfe}"
    typed: true
