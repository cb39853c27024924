title: Soft-field landing
phase: landing
placements: { private: 2, commercial: 2, cfi: 1 }
keywords: [grass, turf, mud, rough field]
objective: Touch down as slowly and gently as you can, and keep the weight off the nosewheel.
setup:
  - Learn the state of the surface before you go, and that you can take off from it again.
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
    text: Fly base at {Vbase} with flaps {flapsSecond}.
  - id: confirm
    text:
      - when: { gear: retractable }
        text: On final, set the propeller control full forward and confirm three green lights again.
  - id: runway
    text: Confirm that it is the right runway, that it is clear, and that you are cleared to land or have announced. Hold a crosswind correction from here to the end of the roll.
  - id: final
    text: Set flaps {flapsFull} and trim for {Vapp}, plus half of any gust factor. Be stable by 300 ft AGL, or go around.
    why: "Carry no spare speed: it only adds float, and a soft field is often a short one."
  - id: flare
    text: Keep a little power in the flare. Hold the airplane a foot or two up until it settles on the main wheels.
    why: Power slows the sink and keeps air flowing over the tail.
  - id: nose
    text: Hold the nosewheel off as long as you can, with a little power if the surface drags, and let it down gently with the control wheel full back. Leave the flaps until you are on firm ground.
  - id: taxi
    text: Stay off the brakes, and keep rolling with power until you reach firm ground.
    why: Braking throws weight onto the nosewheel, which can dig in.
tolerances:
  private:
    - Hold the approach speed within +10/−5 knots, with the gust factor applied.
    - Touch down with minimum sink and no drift, and keep the nosewheel off.
  commercial:
    - Hold the approach speed within ±5 knots, with the gust factor applied.
    - Touch down with minimum sink and no drift, and keep the nosewheel off.
  cfi:
    - Hold the approach speed within ±5 knots, with the gust factor applied.
    - Touch down with minimum sink and no drift, and keep the nosewheel off.
errors:
  - Closing the throttle abruptly and dropping the nose.
  - Carrying so much power that the runway runs out.
  - Braking from habit.
acs: [PA.IV.D, CA.IV.D, AI.VII.D]
handbooks:
  - { book: AFH, section: Soft-Field Approach and Landing, page: 9-23 }
rules: [14 CFR 91.103(b)]
diagram: soft-landing
questions:
  - id: final
    step: final
    prompt: What is the final approach speed for a soft field, in calm air?
    answer: "{Vapp}"
    typed: true
  - id: final-2
    step: final
    certificate: commercial
    prompt: With what flap setting do you land on a soft field?
    answer: "{flapsFull}"
    typed: true
  - id: abeam
    step: abeam
    prompt: What power do you set abeam the touchdown point for a soft-field landing?
    answer: "{abeamPower}"
  - id: taxi
    step: taxi
    prompt: Why stay off the brakes on a soft field?
    answer: The nosewheel can dig in
    wrong:
      - The brakes overheat
      - The tail may strike the ground
  - id: flare
    step: flare
    certificate: commercial
    prompt: Why keep a little power in a soft-field flare?
    answer: It slows the sink and keeps air over the tail
