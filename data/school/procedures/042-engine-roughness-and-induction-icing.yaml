title: Engine roughness and induction icing
phase: emergency
placements: { private: 1, commercial: 1 }
keywords: [carb ice, rough engine, partial power, fouled plug, bad mag, rpm drop, vibration]
objective: Find whether air, fuel or ignition is making the engine run badly, changing one thing at a time, while heading for somewhere to land.
setup:
  - - when: { induction: carburetor }
      text: Carburetor ice is most likely below 70 °F with humidity above 80%, but it can form at 100 °F and at 50% humidity.
    - text: An injected engine has no carburetor to ice, but snow, ice or debris can block its air filter.
steps:
  - id: fly
    text: Hold altitude if you can, but fly no slower than {Vg}. Turn toward the nearest airport and keep a field in reach.
  - id: recognize
    text:
      - when: { prop: constant-speed }
        text: Read the gauges. A blocked intake shows as falling manifold pressure, while the governor holds the RPM.
      - text: Read the gauges. A restricted intake shows as a gradual loss of RPM, often followed by roughness.
  - id: air
    text:
      - when: { induction: carburetor }
        text: Apply full carburetor heat and leave it on until the engine runs smoothly.
      - when: { alternateAir: lever }
        text: Open the alternate air.
      - text: Leave icing conditions and add throttle to hold RPM. The alternate air door opens by itself if the filter is blocked.
    why:
      - when: { induction: carburetor }
        text: Partial heat can warm the air into the icing range instead of melting the ice.
      - text: Alternate air bypasses the filter, at some cost in power.
  - id: wait
    when: { induction: carburetor }
    text: Expect a further RPM drop and perhaps worse roughness, then a rise as the ice melts. If ice returns, keep full heat on and lean for smoothness.
    why: The engine is swallowing meltwater. Removing the heat now lets the ice build again.
  - id: mixture
    text: Adjust the mixture for smoothest running, trying richer first.
  - id: fuel
    text:
      - when: { selector: left-right }
        text: Turn the electric fuel pump on, switch to the other tank if it holds fuel, and check fuel pressure.
      - when: { selector: both-with-shutoff }
        text: Confirm fuel selector on BOTH and shutoff valve ON. If fuel flow is low or wavering, turn the electric fuel pump on.
      - when: { selector: on-off }
        text: Confirm fuel shutoff valve ON and check the fuel quantity.
      - text: Confirm fuel selector on BOTH and check the fuel quantity.
  - id: primer
    when: { induction: carburetor }
    text: Check that the primer is in and locked.
    why: An unlocked primer feeds extra fuel to the cylinders.
  - id: magnetos
    text: Try the magnetos on L, then R, then BOTH. If the engine is smooth on only one, stay on that one with a rich mixture and reduced power.
    why: A magneto that fires at the wrong time upsets an engine that would run well on the other alone.
  - id: land
    text: Unless the cause is found and cured, tell ATC and land at the nearest airport. Stay high until you could glide to the runway. With low oil pressure too, expect the engine to stop.
tolerances:
  private:
    - Recognize the malfunction, take the right action and complete the checklist.
  commercial:
    - Recognize the malfunction, take the right action and complete the checklist.
errors:
  - when: { induction: carburetor }
    text: Turning carburetor heat off because the engine runs worse at first.
  - Adding throttle again and again without asking why power keeps falling.
  - Changing several things at once.
  - Carrying on to the destination on one magneto.
acs: [PA.IX.C, CA.IX.C]
handbooks:
  - { book: PHAK, section: Induction Systems, page: 7-7 }
  - { book: PHAK, section: Ignition System, page: 7-15 }
  - { book: AFH, section: Abnormal Engine Instrument Indication, page: 18-16 }
rules: [14 CFR 91.7(b), AIM 6-1-2]
questions:
  - id: sign
    step: recognize
    prompt: In cruise, what is the first gauge indication of ice restricting the engine's intake?
    answer:
      - when: { prop: constant-speed }
        text: Falling manifold pressure
      - text: Falling RPM
    wrong:
      - Rising oil temperature
      - Falling oil pressure
      - Rising cylinder head temperature
  - id: air
    step: air
    prompt: You suspect induction ice in cruise. What do you do about the engine's air supply?
    answer:
      - when: { induction: carburetor }
        text: Apply full carburetor heat and leave it on
      - when: { alternateAir: lever }
        text: Open the alternate air
      - text: Leave the icing and add throttle; the alternate air door opens by itself
  - id: worse
    step: wait
    prompt: You apply carburetor heat for suspected ice and the engine runs rougher. What now?
    answer: Leave full heat on
    wrong:
      - Turn the heat off
      - Reduce to about half heat
      - Cycle the heat on and off
  - id: slowest
    step: fly
    prompt: A rough engine can no longer hold altitude. To what speed do you let the airplane slow before accepting a descent?
    answer: "{Vg}"
    typed: true
  - id: one-mag
    step: magnetos
    certificate: commercial
    prompt: A rough engine runs smoothly only on the left magneto. Where do you leave the key while you divert?
    answer: On L
    wrong:
      - On R
      - On BOTH
  - id: arrival
    step: land
    certificate: commercial
    prompt: How do you plan the arrival with an engine that is still running rough?
    answer: Stay high until within gliding range
    wrong:
      - Descend early to cool the engine
      - Fly a long, shallow final
