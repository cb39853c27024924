title: Low oil pressure and precautionary landing
phase: emergency
placements: { private: 1, commercial: 1 }
keywords: [oil, high oil temperature, off-airport landing with power]
objective: Judge whether the engine is about to fail, and land while it still gives you a choice of where.
setup:
  - Scan the engine gauges every few minutes, so that you see a trend before a warning.
steps:
  - id: confirm
    text: Read oil temperature at once, and look for oil on the cowling or windshield.
    why: Low pressure with a steady temperature may be the gauge. With a rising temperature, the engine is losing its oil.
  - id: divert
    text: Even if the temperature is normal, turn toward the nearest airport and land there.
  - id: power
    text: Use the least power that holds altitude, and avoid large throttle changes. Keep your height until a landing is assured.
    why: A change of load can be what makes a starved engine seize.
  - id: declare
    text: Tell ATC, or call on 121.5. If the temperature is rising, squawk 7700 and declare an emergency.
  - id: field
    text: Keep a landing site within gliding reach. If the engine stops, pitch for {Vg} and fly the forced landing.
  - id: decide
    text: If failure looks near and no airport is in reach, land in the best field now, with power. Check it for wires, slope and wind on the way down, and keep it within gliding reach.
    why: A landing under power lets you choose the field and the touchdown point. Do not spend the engine's last minutes on a low inspection pass.
  - id: final
    text:
      - when: { gear: retractable }
        text: "Decide on the gear: down below {VloDown} with three green lights for a firm surface, left retracted for water or very soft ground. Below {Vfe}, extend flaps in stages to {flapsFull}, and fly final at {Vshort}."
      - text: Below {Vfe}, extend flaps in stages to {flapsFull}, and fly final at {Vshort}.
    why:
      - when: { flapControl: electric }
        text: The flaps are electric, so set them before the master goes off.
  - id: secure
    text:
      - when: { panel: glass }
        text: With the landing assured, tighten belts, turn the standby battery and the master off, and unlatch a door unless the handbook says otherwise. Touch down tail-low, then mixture to cutoff and magnetos off.
      - text: With the landing assured, tighten belts, turn the master off, and unlatch a door unless the handbook says otherwise. Touch down tail-low, then mixture to cutoff and magnetos off.
tolerances:
  private:
    - Identify the malfunction, take the right action and complete the checklist while keeping control of the airplane.
  commercial:
    - Identify the malfunction, take the right action and complete the checklist while keeping control of the airplane.
errors:
  - Blaming the gauge and flying on.
  - Descending early and giving up gliding range.
  - Passing a good field for an airport that the engine may not reach.
acs: [PA.IX.C, CA.IX.C]
handbooks:
  - { book: AFH, section: Abnormal Engine Instrument Indication, page: 18-16 }
  - { book: AFH, section: Types of Emergency Landings, page: 18-1 }
rules: [14 CFR 91.7(b), AIM 6-3-1]
questions:
  - id: confirm
    step: confirm
    prompt: Oil pressure has dropped below the green. Which gauge do you read next?
    answer: Oil temperature
    wrong:
      - Fuel quantity, each tank
      - Exhaust gas temperature
      - Ammeter
  - id: divert
    step: divert
    prompt: Oil pressure reads low, but oil temperature is steady. What do you do?
    answer: Land at the nearest airport
    wrong:
      - Continue and report the gauge afterward
      - Add power to raise it
  - id: field
    step: field
    prompt: While you divert with low oil pressure, the engine seizes. What speed do you pitch for?
    answer: "{Vg}"
    typed: true
  - id: final
    step: final
    certificate: commercial
    prompt: What is the final approach speed for a precautionary landing in a field?
    answer: "{Vshort}"
    typed: true
  - id: power
    step: power
    certificate: commercial
    prompt: Why avoid large throttle changes with low oil pressure?
    answer: A change of load can make the engine seize
