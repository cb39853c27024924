title: Electrical fire, cabin smoke and carbon monoxide
phase: emergency
placements: { private: 1, commercial: 1 }
keywords:
  [smoke in cockpit, fumes, burning smell, co, exhaust leak, headache, cabin fire, extinguisher]
objective: Tell an electrical fire from an exhaust leak, remove the source, clear the air and land.
setup:
  - "Burning insulation smells sharp and acrid. Carbon monoxide has no smell: its signs are a detector warning, headache, drowsiness or dizziness, often with the heater on."
  - For smoke or fire, start at the first step. For carbon monoxide alone, go straight to its steps and leave the master switch on.
steps:
  - id: master
    memory: true
    text:
      - when: { panel: glass }
        text: For smoke or an electrical fire, turn the standby battery and the master switch off, and fly by the horizon and the standby instruments.
      - text: For smoke or an electrical fire, turn the master switch off. Leave the magnetos on.
    why: The magnetos make their own current, so the engine keeps running.
  - id: vents
    memory: true
    text:
      - when: { selector: left-right }
        text: Turn the cabin heat off and open the vents to clear smoke. If you see flames, close the vents until they are out.
      - text: Close the vents, cabin air and cabin heat.
    why: A draft feeds flames and scatters the extinguishing agent.
  - id: extinguish
    memory: true
    text: If anything is burning, discharge the extinguisher at its base.
  - id: ventilate
    memory: true
    text: Once you are sure that the fire is out, ventilate the cabin fully.
    why: Both the smoke and the agent are harmful in a closed cabin.
  - id: isolate
    text: Turn the avionics and every other electrical switch off. Leave any tripped circuit breaker out.
    why: The breaker has found the fault. Resetting it can light the fire again.
  - id: restore
    text: Only if you need power to land safely, turn the master on, then one essential item at a time, pausing after each. At any new smell, turn the master off.
  - id: co-heat
    memory: true
    text: For carbon monoxide, turn the cabin heat off and open every fresh-air vent.
    why: Cabin air is heated around the exhaust, so a crack there sends exhaust gas inside.
  - id: co-help
    text: With carbon monoxide, use oxygen if you have it, tell ATC while you can think clearly, and get medical care after landing.
  - id: land
    text:
      - when: { flapControl: electric }
        text: Land as soon as possible, off airport if a fire still burns. With the master off the flaps will not move, so fly final at {VappFlapsUp}.
      - when: { gear: retractable }
        text: Land as soon as possible, off airport if a fire still burns. With the master off, slow below {VgearEmergency}, put the gear selector down and lower the gear with the emergency lever. The gear lights and stall warning will be dead, but the flaps work, so fly final at {Vapp}.
      - text: Land as soon as possible, off airport if a fire still burns. With the master off there is no stall warning, but the flaps work, so fly final at the usual {Vapp}.
  - id: report
    text: Tell the school, and leave the airplane for a mechanic. After any fire in flight, the NTSB must be notified at once.
tolerances:
  private:
    - Identify the source, carry out the immediate actions from memory and complete the checklist.
  commercial:
    - Identify the source, carry out the immediate actions from memory and complete the checklist.
errors:
  - Resetting a breaker to see whether it trips again.
  - Opening the windows while flames are still alive.
  - Blaming a headache on tiredness and leaving the heater on.
  - Trusting a pulse oximeter, which reads normal in carbon monoxide poisoning.
acs: [PA.IX.C, CA.IX.C]
handbooks:
  - { book: AFH, section: Electrical Fires, page: 18-10 }
  - { book: AFH, section: Cabin Fire, page: 18-10 }
  - { book: PHAK, section: Carbon Monoxide (CO) Poisoning, page: 17-12 }
rules: [49 CFR 830.5(a), AIM 8-1-4]
questions:
  - id: first
    step: master
    prompt: Acrid smoke curls from behind the panel. What do you switch off first?
    answer:
      - when: { panel: glass }
        text: Standby battery and master
      - text: The master switch
    wrong:
      - The magnetos, one after the other
      - The fuel supply and then the mixture
      - The landing light and the strobes
  - id: engine
    step: master
    prompt: What does the engine do when you turn the master off for an electrical fire?
    answer: It keeps running
    wrong:
      - It stops within a few seconds
      - It runs on one magneto only
  - id: vents
    step: vents
    prompt: With electrical smoke in the cabin and the master off, what do you do with the vents and heat?
    answer:
      - when: { selector: left-right }
        text: Heat off and vents open, but closed while there are flames
      - text: Close them all until the fire is out
  - id: co
    step: co-heat
    prompt: On a cold day you and your passenger both grow drowsy and have headaches. What do you do first?
    answer: Heat off, vents open
    wrong:
      - Master off, vents closed
      - Lean the mixture and fly on
      - Turn up the heat
  - id: landing
    step: land
    certificate: commercial
    prompt: You must land with the master off after an electrical fire. How does that affect the approach?
    answer:
      - when: { flapControl: electric }
        text: No flaps, so fly final at {VappFlapsUp}
      - when: { gear: retractable }
        text: Gear selector down, then the emergency lever below {VgearEmergency}, with no gear lights
      - text: The flaps still work, so fly final at {Vapp}
  - id: breaker
    step: isolate
    certificate: commercial
    prompt: After smoke in the cabin clears, you find a tripped circuit breaker. What do you do with it?
    answer: Leave it out
    wrong:
      - Reset it once, after it cools
      - Hold it in while you test the circuit
