title: Short-field landing
phase: landing
placements: { private: 2, commercial: 2, cfi: 1 }
keywords: [spot landing, obstacle, max braking, accuracy]
objective: Clear an obstacle, touch down on a chosen point and stop in the least distance.
setup:
  - Work out the landing distance for today.
  - Choose a touchdown point, an aiming point short of it and a point at which to go around.
steps:
  - id: check
    text:
      - when: { gear: retractable }
        text: "On downwind, complete the before-landing check: electric fuel pump on, fuel selector on the fuller tank, mixture rich, and gear down below {VloDown} with three green lights."
      - when: { selector: left-right }
        text: "On downwind, complete the before-landing check: electric fuel pump on, fuel selector on the fuller tank, mixture rich."
      - when: { selector: on-off }
        text: "On downwind, complete the before-landing check: fuel shutoff valve ON, mixture rich."
      - text: "On downwind, complete the before-landing check: fuel selector on BOTH, mixture rich."
  - id: abeam
    text:
      - when: { carbHeat: routine }
        text: Abeam the touchdown point, apply carburetor heat, then set {abeamPower}. Below {VfeFirst}, set flaps {flapsFirst} and descend at {Vabeam}.
      - text: Abeam the touchdown point, set {abeamPower}. Below {VfeFirst}, set flaps {flapsFirst} and descend at {Vabeam}.
  - id: base
    text: Turn base a little later than usual. Fly {Vbase} with flaps {flapsSecond}.
  - id: confirm
    text:
      - when: { gear: retractable }
        text: On final, set the propeller control full forward and confirm three green lights again.
  - id: runway
    text: Confirm that it is the right runway, that it is clear, and that you are cleared to land or have announced. Hold a crosswind correction from here to the end of the roll.
  - id: final
    text: Set flaps {flapsFull} and trim for {Vshort}, plus half of any gust factor. Be stable by 300 ft AGL, or go around.
    why: "The gust factor is the peak gust less the steady wind: 10 gusting 20 adds 5 knots."
  - id: path
    text: Hold the speed with pitch and the aiming point with power. Do not dive once past the obstacle.
    why: Ten percent too fast makes the landing about twenty percent longer.
  - id: touch
    text: Close the throttle as you flare, and touch down on the main wheels at the point, with little float. Go around rather than force it on, or if you would land short or long.
  - id: stop
    text: Lower the nose, retract the flaps, hold the control wheel back and brake hard without skidding.
    why:
      - when: { gear: retractable }
        text: Losing the lift puts weight on the brakes. Name the flap lever before you move it.
      - text: Losing the lift puts weight on the brakes.
tolerances:
  private:
    - Hold {Vshort} within +10/−5 knots, with the gust factor applied.
    - Touch down on the point or within 200 ft beyond it, on the centerline, with no drift.
  commercial:
    - Hold {Vshort} within ±5 knots, with the gust factor applied.
    - Touch down on the point or within 100 ft beyond it, on the centerline, with no drift.
  cfi:
    - Hold {Vshort} within ±5 knots, with the gust factor applied.
    - Touch down on the point or within 100 ft beyond it, on the centerline, with no drift.
errors:
  - Carrying extra speed and floating.
  - Dragging in low with high power.
  - Closing the throttle before the flare and dropping in.
  - Locking the wheels.
acs: [PA.IV.F, CA.IV.F, AI.VII.F]
handbooks:
  - { book: AFH, section: Short-Field Approach and Landing, page: 9-20 }
rules: [14 CFR 91.103(b)]
diagram: short-landing
questions:
  - id: final
    step: final
    prompt: What is the short-field final approach speed in calm air?
    answer: "{Vshort}"
    typed: true
  - id: final-2
    step: final
    prompt: What flap setting do you use on a short-field final?
    answer: "{flapsFull}"
    typed: true
  - id: final-3
    step: final
    certificate: commercial
    prompt: The wind is 10 knots gusting 20. What speed do you fly on a short-field final?
    answer: "{Vshort+5}"
    wrong:
      - "{Vshort}"
      - "{Vshort+10}"
      - "{Vshort+20}"
  - id: base
    step: base
    certificate: commercial
    prompt: What is your base-leg speed for a short-field landing?
    answer: "{Vbase}"
    typed: true
  - id: stop
    step: stop
    prompt: Why retract the flaps after a short-field touchdown?
    answer: To put weight on the brakes
    wrong:
      - To add drag for the roll
      - To hold the nosewheel off
  - id: path
    step: path
    certificate: commercial
    prompt: You cross the fence ten percent too fast. About how much longer is the landing?
    answer: 20 percent
    wrong:
      - 5 percent
      - 10 percent
      - 50 percent
