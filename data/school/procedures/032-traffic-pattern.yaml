title: "Traffic pattern: entry, circuit and departure"
phase: pattern
placements: { private: 1, commercial: 1, cfi: 1 }
keywords: [circuit, downwind, base, final, crosswind leg, TPA, GUMPS, touch and go, closed traffic]
objective: Join, fly and leave a standard pattern at the right height and speed, ready to land from a stable final.
setup:
  - Know the runway, the wind, the direction of turns and the pattern altitude, normally 1,000 ft AGL.
  - A tower's instructions replace the standard entry and departure.
steps:
  - id: entry
    text: Join level at pattern altitude, at 45° to the downwind abeam midfield. Report as the tower asks, or without one announce each leg.
  - id: downwind
    text: Fly downwind half a mile to a mile from the runway, crabbing to stay parallel. Set {downwindPower} for {Vdownwind}.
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
    text: Look along final, then turn with no more than 30° of bank, rolling out at least a quarter mile from the runway. With the runway assured, select flaps {flapsFull} and fly {Vapp}.
    why: If you overshoot the centerline, go around. Tightening the turn with rudder invites a spin.
  - id: final-check
    when: { gear: retractable }
    text: On final, set the propeller control full forward and say aloud "gear down, three green".
  - id: circuit
    text: After takeoff, climb at {Vy}. To stay in the pattern, turn crosswind beyond the runway's end and within 300 ft of pattern altitude.
  - id: depart
    text: To leave, continue straight out, or turn 45° toward the pattern side after reaching pattern altitude.
tolerances:
  private:
    - Hold pattern altitude within ±100 ft and airspeed within ±10 knots.
    - Correct for drift and keep your spacing from other traffic.
  commercial:
    - Hold pattern altitude within ±100 ft and airspeed within ±10 knots.
    - Correct for drift and keep your spacing from other traffic.
  cfi:
    - Hold pattern altitude within ±100 ft and airspeed within ±10 knots.
    - Correct for drift and keep your spacing from other traffic.
errors:
  - Descending into the downwind.
  - Letting the wind push the downwind in, so that base is too short.
  - Turning base before the airplane ahead has passed on final.
acs: [PA.III.B, CA.III.B, AI.VI.B]
handbooks:
  - { book: AFH, section: Standard Airport Traffic Patterns, page: 8-1 }
rules: [14 CFR 91.126(b), 14 CFR 91.113(g), AIM 4-3-3]
pictures:
  - afh-3-x-left-hand-traffic-pattern.jpg
diagram: pattern
questions:
  - id: downwind
    step: downwind
    prompt: What speed do you fly on downwind?
    answer: "{Vdownwind}"
    typed: true
  - id: abeam
    step: abeam
    prompt: What power do you set abeam the touchdown point?
    answer: "{abeamPower}"
  - id: base
    step: base
    prompt: What speed do you fly on base in a normal pattern?
    answer: "{Vbase}"
    wrong:
      - "{Vbase+15}"
      - "{Vbase-12}"
      - "{Vbase+8}"
  - id: overshoot
    step: final
    prompt: You overshoot the centerline turning final, already at 30° of bank. What do you do?
    answer: Go around
    wrong:
      - Add inside rudder
      - Bank more and pull
  - id: crosswind
    step: circuit
    certificate: commercial
    prompt: Staying in the pattern, within how many feet of pattern altitude may you turn crosswind?
    answer: 300 ft
    typed: true
  - id: check
    step: check
    certificate: commercial
    prompt: How is the fuel set in the before-landing check on downwind?
    answer:
      - when: { selector: left-right }
        text: Electric pump on, fuller tank
      - when: { selector: on-off }
        text: Shutoff valve ON
      - text: Selector on BOTH
