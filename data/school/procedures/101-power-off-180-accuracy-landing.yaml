title: Power-off 180° accuracy landing
phase: landing
placements: { commercial: 2, cfi: 1 }
keywords: [power off 180, PO180, short approach, spot landing, glide approach, key position]
objective: Glide from downwind to touch down on a chosen point, or no more than 200 ft beyond it.
setup:
  - A touchdown point far enough down the runway that landing short of it is still safe.
  - A short approach approved by the tower or announced, with no traffic to cut off.
steps:
  - id: downwind
    text: Fly a close downwind, no higher than 1,000 ft AGL, at {Vdownwind}. Judge the wind, and complete the before-landing checklist.
  - id: pump
    when: { pump: takeoff-landing }
    text: Confirm the electric fuel pump on, the fuller tank and mixture rich.
  - id: gear
    when: { gear: retractable }
    text: Below {VloDown}, lower the gear and confirm three green. Set the propeller control full forward as the power comes off.
    why: With the gear down this airplane sinks quickly, so plan to turn base almost at once.
  - id: throttle
    text:
      - when: { carbHeat: routine }
        text: Apply full carburetor heat and, abeam the point, close the throttle.
      - when: { carbHeat: if-icing }
        text: Abeam the point, close the throttle. Use carburetor heat only if icing is suspected.
      - text: Abeam the point, close the throttle.
  - id: glide
    text: Hold altitude until the speed falls to {Vg}, then glide and trim.
  - id: base
    text: Turn base early in a strong wind, later in a light one. Plan to arrive slightly high.
    why: You can always get rid of height, but cannot get it back.
  - id: key
    text: At the key position on base, judge the glide. If low, turn straight for the runway and leave the flaps up. If high, square the turn or add flaps {flapsFirst}.
  - id: final
    text: On final, aim short of the point to allow for the float. Add flap in stages only when the point is assured, and slow to {Vapp} with full flap.
    why: Raising the nose or the flaps to stretch a glide only adds to the sink.
  - id: slip
    text:
      - when: { slips: flap-caution }
        text: If still high, slip, preferably before the last flap goes down. Heed the handbook's caution about slips with flaps extended.
      - text: If still high, use a forward slip, and take it out before the flare.
  - id: gear-final
    when: { gear: retractable }
    text: On short final, confirm three green again.
  - id: touchdown
    text: Touch down on the main wheels, nose high, on the centerline and without drift. Go around if it would take a steep low turn, a stretched glide or a forced touchdown.
    why: "On the practical test, a go-around because you would miss the point fails the task. Go around anyway: forcing the landing fails it too."
tolerances:
  commercial:
    - Touch down on the point or within 200 ft beyond it, at a proper pitch attitude.
    - No side drift, and aligned with and over the centerline.
  cfi:
    - Touch down on the point or within 200 ft beyond it, at a proper pitch attitude.
    - No side drift, and aligned with and over the centerline.
    - Explain the maneuver as you fly it, and analyze and correct common errors.
errors:
  - Flying the usual wide downwind.
  - Adding flap by habit rather than by need.
  - Skidding the turn to final.
  - Pushing the airplane onto the point, nosewheel first.
acs: [CA.IV.M, AI.VII.O]
handbooks:
  - { book: AFH, section: 90° and 180° Power-Off Approaches, page: 9-25 }
  - { book: AFH, section: Intentional Slips, page: 9-12 }
pictures:
  - afh-3c-9-27-180-power-off-approach.jpg
questions:
  - id: glide
    step: glide
    prompt: After closing the throttle for a power-off 180, at what speed do you glide?
    answer: "{Vg}"
    typed: true
  - id: tolerance
    step: touchdown
    prompt: In a power-off 180 on the commercial test, how far beyond the chosen point may you touch down?
    answer: 200 ft
    typed: true
  - id: low
    step: key
    prompt: At the key position of a power-off 180 you are low. What do you do?
    answer: Turn straight for the runway
    wrong:
      - Add flap for more lift
      - Raise the nose to stretch the glide
      - Square the base leg and then slip
  - id: strong-wind
    step: base
    prompt: How does a strong headwind on final change a power-off 180?
    answer: Turn base earlier
    wrong:
      - Extend the downwind leg
      - Lower full flap on downwind
      - Glide slower than best glide
  - id: final-speed
    step: final
    prompt: With the point assured and full flap down in a power-off 180, what speed do you fly?
    answer: "{Vapp}"
    typed: true
  - id: aim
    step: final
    prompt: Why aim short of the touchdown point in a power-off 180?
    answer: The flare and float carry you beyond the aiming point
