title: Steep turns
phase: maneuvers
placements: { private: 1, commercial: 2, cfi: 1 }
keywords: [steeps, 45 degree bank, 50 degree bank, 360, load factor, overbanking]
objective: Fly a full circle each way at a steep bank, holding altitude and speed, and roll out on the entry heading.
setup:
  - Pre-maneuver check and clearing turns complete, at least 1,500 ft AGL.
  - Choose a landmark on the horizon and note the heading.
steps:
  - id: speed
    text: Trim level at {Vmaneuver}, or less if maneuvering speed at today's weight is lower.
    why: Below maneuvering speed the wing stalls before one full pull can overstress it.
  - id: roll
    text: Roll in with coordinated controls to 45° of bank for Private, or 50° for Commercial and CFI.
  - id: load
    text: Passing 30°, add back pressure and a little power.
    why: A level turn pulls about 1.4 G at 45° and 1.6 G at 50°, and the extra lift costs drag.
  - id: hold
    text: Hold the horizon at one place on the cowling, glancing at the altimeter and airspeed. Use a little opposite aileron to stop the bank from steepening.
    why: The outer wing moves faster and makes more lift.
  - id: margin
    text: Ease the pull and the bank at any stall warning. The clean stall speed of {Vs1} rises by about 19% at 45° and 25% at 50°.
  - id: correct
    text: If the nose drops, reduce the bank first, raise the nose, then restore the bank.
    why: Pulling alone tightens the turn into a spiral.
  - id: rollout
    text: Start the rollout half the bank angle before the entry heading. Release the back pressure and the added power as the wings level.
  - id: reverse
    text: Repeat in the other direction. For Commercial, roll straight from one turn into the other.
tolerances:
  private:
    - Bank 45° ±5°, altitude ±100 ft, airspeed ±10 knots, and rollout within ±10° of the entry heading.
  commercial:
    - Bank 50° ±5°, altitude ±100 ft, airspeed ±10 knots, and rollout within ±10° of the entry heading.
  cfi:
    - Bank 50° ±5°, altitude ±100 ft, airspeed ±10 knots and rollout ±10°, while explaining the maneuver.
errors:
  - Pulling too early and climbing in the entry.
  - Staring at the altimeter.
  - Ballooning in the rollout.
acs: [PA.V.A, CA.V.A, AI.IX.A]
handbooks:
  - { book: AFH, section: Steep Turns, page: 10-1 }
  - { book: PHAK, section: Load Factors in Steep Turns, page: 5-34 }
pictures:
  - phak-25-5-53-angle-of-bank-changes-load-factor-in-lev.png
  - afh-3c-3-15-overbanking-tendency.jpg
questions:
  - id: entry
    step: speed
    prompt: What is the school's entry speed for a steep turn?
    answer: "{Vmaneuver}"
    typed: true
  - id: private
    step: roll
    prompt: What bank does a Private steep turn use?
    answer: 45°
    typed: true
  - id: commercial
    step: roll
    certificate: commercial
    prompt: What bank do you aim for in a Commercial steep turn?
    answer: 50°
    wrong:
      - 40°
      - 60°
      - 30°
  - id: low
    step: correct
    prompt: You are losing altitude in a steep turn with the nose low. What do you do first?
    answer: Reduce the bank
    wrong:
      - Pull back harder
      - Add top rudder
  - id: stall
    step: margin
    prompt: A 45° level turn adds about 19% to the clean stall speed. What is that speed with the wings level?
    answer: "{Vs1}"
    typed: true
  - id: overbank
    step: hold
    certificate: commercial
    prompt: Why does the bank tend to increase in a steep turn?
    answer: The outer wing moves faster
    wrong:
      - The inner wing lifts more
      - Fuel runs to the low tank
