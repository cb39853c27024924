title: Towered airport communications and light signals
phase: ground
placements: { private: 1, commercial: 1 }
keywords: [radio calls, ATC, tower, ATIS, light gun, class D, readback, line up and wait]
objective: Exchange short, correct calls with ground and tower, and understand light signals if the radio fails.
setup:
  - Set the ATIS, ground and tower frequencies from the current Chart Supplement.
  - Listen before you transmit, and have something to write on.
steps:
  - id: atis
    text: Copy the ATIS and set the altimeter.
  - id: call
    text: Call ground with who you are calling, who you are, where you are and what you want, and the ATIS letter. A solo student adds "student pilot" to the first call to each controller.
  - id: readback
    text: Read back runway assignments, hold-short instructions and takeoff and landing clearances, with your call sign. If in doubt, say "say again"; if you cannot comply safely, say "unable".
  - id: takeoff
    text: Call the tower when ready at the holding line. "Line up and wait" lets you onto the runway but is not a takeoff clearance.
  - id: inbound
    text: Inbound, copy the ATIS and call about 15 miles out. Enter Class D only after the controller answers with your call sign.
    why: '"Aircraft calling, stand by" does not establish communication; your call sign and "stand by" does.'
  - id: landing
    text: Fly the entry that the tower gives, and land only when cleared. Without a clearance on short final, ask for it or go around. A student declines any clearance to land and hold short.
  - id: exit
    text: After landing, taxi wholly past the holding marking, and change to ground when told to.
  - id: failure
    text: If the radio fails, check volume, frequency and plugs, then squawk 7600. Stay outside or above Class D until you see the traffic flow, join it and watch the tower. The DC SFRA has its own radio failure rules.
  - id: lights-air
    text: In flight, steady green is cleared to land; flashing green, return for landing; steady red, give way and keep circling; flashing red, airport unsafe, do not land.
  - id: lights-ground
    text: On the ground, steady green is cleared for takeoff; flashing green, cleared to taxi; steady red, stop; flashing red, taxi clear of the runway; flashing white, return to your starting point.
  - id: acknowledge
    text: Alternating red and green always means use extreme caution. Acknowledge by rocking the wings in flight, moving the ailerons or rudder on the ground, or flashing a light at night.
tolerances:
  private:
    - Use the right frequencies and standard phrases, and read back and follow instructions.
  commercial:
    - Use the right frequencies and standard phrases, and read back and follow instructions.
errors:
  - Answering a hold-short instruction with "roger".
  - Acting on the clearance you expected, or on one for a similar call sign.
  - Talking when the airplane needs flying.
acs: [PA.III.A, CA.III.A]
handbooks:
  - { book: PHAK, section: Using Proper Radio Procedures, page: 14-22 }
  - { book: PHAK, section: Towered Airport, page: 14-2 }
rules:
  [
    14 CFR 91.123,
    14 CFR 91.125,
    14 CFR 91.129,
    AIM 4-3-2,
    AIM 4-2-4,
    AIM 4-2-13,
    AIM 4-3-11,
    AIM 4-3-13,
    AIM 4-3-21,
  ]
pictures:
  - phak-25-14-42-light-gun-signals.png
questions:
  - id: first-call
    step: call
    prompt: What goes into a first call to ground control?
    answer: Who you are calling, who you are, where you are, what you want, and the ATIS letter
  - id: line-up
    step: takeoff
    prompt: The tower says "line up and wait". What may you do?
    answer: Enter the runway and stop
    wrong:
      - Take off when ready
      - Move up to the holding line only
  - id: standby
    step: inbound
    certificate: commercial
    prompt: The tower answers your first call with your call sign and "stand by". May you enter Class D?
    answer: Yes, communication is established
    wrong:
      - No, you need a clearance to enter
      - No, you need a pattern entry first
  - id: red
    step: lights-air
    prompt: In flight you see a steady red light from the tower. What does it mean?
    answer: Give way and keep circling
    wrong:
      - Airport unsafe, do not land
      - Return to the airport for landing
  - id: white
    step: lights-ground
    prompt: While taxiing you see a flashing white light from the tower. What does it mean?
    answer: Return to your starting point
    wrong:
      - Taxi clear of the runway
      - Continue taxiing with extreme caution
  - id: code
    step: failure
    certificate: commercial
    prompt: What transponder code reports a radio failure?
    answer: "7600"
    typed: true
