title: Night preparation, takeoff and landing
phase: landing
placements: { private: 2, commercial: 1 }
keywords: [night currency, black hole, pilot controlled lighting]
objective: Fly the same pattern as by day, with the instruments and lights standing in for what you cannot see.
setup:
  - Carry two flashlights, and avoid bright light for 30 minutes before the flight.
  - Check every light during the preflight, and the airport's lighting in the Chart Supplement.
steps:
  - id: current
    text: To carry anyone from one hour after sunset to one hour before sunrise, have three takeoffs and three full-stop landings in those hours within the last 90 days, flown by you alone on the controls in the same category and class. A student needs a night endorsement to solo, and carries nobody.
  - id: lights
    text: Add position lights to the anticollision light from sunset to sunrise, dim the panel and taxi slowly. Where the airport's lights are pilot-controlled, key the microphone seven times within 5 seconds.
    why: They go out after 15 minutes, so key them again before you land.
  - id: takeoff
    text:
      - when: { gear: retractable }
        text: Complete the before-takeoff check. Rotate at {Vr} and climb on the attitude indicator. With a positive rate, no runway left to land on and below {VloUp}, raise the gear and climb at {Vy}.
      - text: Complete the before-takeoff check. Rotate at {Vr} and climb at {Vy} on the attitude indicator, confirming a positive rate.
    why: Acceleration in the dark feels like pitching up, and tempts you to push toward the ground.
  - id: check
    text:
      - when: { gear: retractable }
        text: "On downwind, complete the before-landing check: electric fuel pump on, fuel selector on the fuller tank, mixture rich, and gear down below {VloDown} with three green lights."
      - when: { selector: left-right }
        text: "On downwind, complete the before-landing check: electric fuel pump on, fuel selector on the fuller tank, mixture rich."
      - when: { selector: on-off }
        text: "On downwind, complete the before-landing check: fuel shutoff valve ON, mixture rich."
      - text: "On downwind, complete the before-landing check: fuel selector on BOTH, mixture rich."
  - id: dim
    text:
      - when: { gear: retractable }
        text: "Look closely for three green lights: the navigation light switch dims them."
  - id: abeam
    text:
      - when: { carbHeat: routine }
        text: Abeam the touchdown point, apply carburetor heat, then set {abeamPower}. Below {VfeFirst}, set flaps {flapsFirst} and descend at {Vabeam}.
      - text: Abeam the touchdown point, set {abeamPower}. Below {VfeFirst}, set flaps {flapsFirst} and descend at {Vabeam}.
  - id: base
    text: Fly base at {Vbase} with flaps {flapsSecond}, checking the altimeter. Turn the landing light on, and key any pilot-controlled lights again.
  - id: final
    text:
      - when: { gear: retractable }
        text: On final, set the propeller control full forward and confirm three green lights again. Fly {Vapp} with flaps {flapsFull}, on or above the PAPI or VASI path.
      - text: Fly final at {Vapp} with flaps {flapsFull}, on or above the PAPI or VASI path.
    why: Over dark ground you feel higher than you are, and fly too low.
  - id: go-around
    text: If the runway lights blink or vanish on final, climb at once and go around.
    why: Something, whether trees, terrain or fog, is between you and the runway.
  - id: flare
    text: Start the flare when the landing light shows tire marks, looking toward the far end of the runway.
tolerances:
  private:
    - Explain night vision, illusions, lighting and equipment. The test covers night by questions only; the school expects daytime standards in the air.
  commercial:
    - The commercial test has no night task. The school expects daytime standards in the air.
errors:
  - Settling after takeoff into a dark area.
  - A low, flat final.
  - Staring into the landing light's beam.
acs: [PA.XI.A]
handbooks:
  - { book: AFH, section: Night Operations, page: 11-1 }
  - { book: AFH, section: Night Illusions, page: 11-4 }
rules: [14 CFR 61.57(b), 14 CFR 91.205(c), 14 CFR 91.209, 14 CFR 61.87(o), AIM 2-1-8]
questions:
  - id: current
    step: current
    prompt: What landings in the last 90 days let you carry passengers at night?
    answer: Three, to a full stop
    wrong:
      - Three, touch-and-go allowed
      - One, to a full stop
  - id: takeoff
    step: takeoff
    prompt: Climbing into darkness after takeoff, what speed do you hold?
    answer: "{Vy}"
    typed: true
  - id: final
    step: final
    certificate: commercial
    prompt: What does an approach over dark ground tempt you to do?
    answer: Fly too low
    wrong:
      - Fly too high
      - Drift left of the centerline
  - id: final-2
    step: final
    prompt: What is your final approach speed at night?
    answer: "{Vapp}"
    typed: true
