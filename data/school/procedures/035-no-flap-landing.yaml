title: No-flap landing
phase: landing
placements: { private: 1, cfi: 1 }
keywords: [flapless, zero flap, flaps up landing, flap failure, split flap]
objective: Land with the flaps up, allowing for a flatter approach, a higher speed and a longer roll.
setup:
  - Choose a runway with room for at least 50% more than the normal landing distance.
steps:
  - id: diagnose
    text:
      - when: { flapControl: electric }
        text: If the flaps will not move, check the circuit breaker and the electrical system away from the pattern. Then set the switch to match the flaps, so that they cannot move unexpectedly.
      - text: If the flap lever will not move or latch, do not force it. Leave the flaps up.
  - id: split
    text: If the airplane rolls as the flaps move, they are split. Hold the wings level and return the flap control to its last position.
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
    text: Abeam the touchdown point, set a little less than the usual {abeamPower}, and extend the downwind slightly.
    why: With less drag the airplane descends and slows reluctantly.
  - id: final
    text: Keep the turns shallow, and trim for {VappFlapsUp} on final, plus half of any gust factor. With flaps up the stall speed is about {Vs1}.
  - id: final-check
    when: { gear: retractable }
    text: On final, set the propeller control full forward and say aloud "gear down, three green".
  - id: picture
    text: Accept the higher nose attitude, and hold the path with power. If high, slip or go around.
    why: The nose-high view makes it tempting to push over, which only adds speed.
  - id: flare
    text: Close the throttle and round out gently. Let the airplane settle on its main wheels without a large flare.
    why: It is already near the landing attitude, so a normal pull balloons or strikes the tail.
  - id: rollout
    text: Go around if you will not touch down in the first third of the runway. Once down, lower the nosewheel and brake steadily.
tolerances:
  private:
    - Recognize the malfunction, complete the checklist and land from a stable approach.
  cfi:
    - Recognize the malfunction, complete the checklist and land from a stable approach.
errors:
  - Flying the full-flap speed.
  - Diving to lose height.
  - Forcing the airplane on during the float.
acs: [PA.IX.C, AI.XII.C]
handbooks:
  - { book: AFH, section: Total Flap Failure, page: 18-10 }
  - { book: AFH, section: Use of Flaps, page: 9-1 }
pictures:
  - afh-3b-8-3-effect-of-flaps-on-the-landing-point.jpg
diagram: no-flap-landing
questions:
  - id: speed
    step: final
    prompt: What is the final approach speed with the flaps up and no gusts?
    answer: "{VappFlapsUp}"
    typed: true
  - id: stall
    step: final
    prompt: On a no-flap approach, about what is the wings-level stall speed?
    answer: "{Vs1}"
    wrong:
      - "{Vs0}"
      - "{Vs1+9}"
  - id: picture
    step: picture
    prompt: How does a no-flap final look beside a normal one?
    answer: The nose is higher
    wrong:
      - The nose is much lower
      - The attitude is the same
  - id: high
    step: picture
    prompt: You are a little high on a no-flap final at idle. How do you lose the height?
    answer: Slip
    wrong:
      - Dive
      - Slow toward the stall
  - id: split
    step: split
    prompt: The airplane starts to roll as the flaps extend. What do you do with the flap control?
    answer: Return it to its last position
    wrong:
      - Move it straight to full flap
      - Cycle it until the roll stops
