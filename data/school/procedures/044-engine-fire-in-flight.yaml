title: Engine fire in flight
phase: emergency
placements: { private: 1, commercial: 1 }
keywords: [fire, flames, smoke from cowling, burning, mayday]
objective: Starve the fire of fuel, keep its smoke out of the cabin and get on the ground without delay.
setup:
  - The signs are flames or smoke from the cowling, heat at your feet, or a smell of burning fuel or oil.
  - In practice, only touch and name the shutdown controls.
steps:
  - when: { selector: [on-off, both, both-with-shutoff] }
    steps:
      - id: mixture
        memory: true
        text: Pull the mixture to cutoff.
      - id: fuel
        memory: true
        text:
          - when: { selector: both }
            text: Set the fuel selector OFF.
          - when: { selector: both-with-shutoff }
            text: Pull the fuel shutoff valve out to OFF.
          - text: Set the fuel shutoff valve OFF.
      - id: pump
        when: { pump: priming }
        memory: true
        text: Turn the electric fuel pump off.
      - id: master
        memory: true
        text: Turn the master switch off.
        why: The electric flaps will not move with the master off, so be ready to land without them.
      - id: heat
        memory: true
        text: Close cabin heat and cabin air. Leave the overhead vents open.
        why: The heater duct comes through the firewall and would carry smoke and flame into the cabin.
  - when: { selector: left-right }
    steps:
      - id: fuel
        memory: true
        text: Set the fuel selector OFF.
      - id: throttle
        memory: true
        text: Close the throttle.
      - id: mixture
        memory: true
        text: Pull the mixture to cutoff.
      - id: pump
        memory: true
        text: Turn the electric fuel pump off.
      - id: heat
        memory: true
        text: Turn the heater and defroster off.
        why: The heater duct comes through the firewall and would carry smoke and flame into the cabin.
  - id: descend
    memory: true
    text: Lower the nose and descend fast toward a field. If the fire persists, add speed, staying below {Vno} unless the air is smooth and always below {Vne}.
    why: More airflow can make the mixture around the fire too lean to burn, and it gets you down sooner.
  - id: no-restart
    text: Do not restart the engine, even if the fire goes out.
    why: The leak that fed the fire is still there.
  - id: mayday
    text: If a radio is still powered and there is time, squawk 7700 and call Mayday.
  - id: land
    text:
      - when: { gear: retractable }
        text: Slow to {Vg} as you near the field and fly the forced landing. For a firm surface, select gear down once below {VloDown}, and check three greens.
      - when: { flapControl: electric }
        text: Slow to {Vg} as you near the field and fly the forced landing, keeping to the upper end of {VappFlapsUp} on final if the flaps stay up.
      - text: Slow to {Vg} as you near the field and fly the forced landing.
  - id: evacuate
    text: As soon as the airplane stops, get everyone out and upwind. Notify the school and the NTSB at once, as any fire in flight requires.
tolerances:
  private:
    - Carry out the immediate actions from memory, then confirm them with the checklist as time allows.
  commercial:
    - Carry out the immediate actions from memory, then confirm them with the checklist as time allows.
errors:
  - Keeping the engine running to reach an airport.
  - Descending at best glide while the airplane burns.
  - Leaving the cabin heat open.
  - Arriving at the field too fast to land in it.
acs: [PA.IX.C, CA.IX.C]
handbooks:
  - { book: AFH, section: Engine Fire, page: 18-9 }
  - { book: AFH, section: Emergency Descents, page: 18-8 }
rules: [14 CFR 91.3(b), 49 CFR 830.5(a), AIM 6-3-1]
questions:
  - id: items
    step: fuel
    prompt: Flames come from the cowling in cruise. What are the memory items before you descend, in order?
    answer:
      - when: { selector: left-right }
        text: Fuel selector OFF, throttle closed, mixture cutoff, pump off, heater and defroster off
      - when: { selector: both-with-shutoff }
        text: Mixture cutoff, shutoff valve OFF, electric pump off, master off, cabin heat and air off
      - when: { selector: on-off }
        text: Mixture cutoff, shutoff valve OFF, master off, cabin heat and air off
      - text: Mixture cutoff, fuel selector OFF, master off, cabin heat and air off
  - id: heat
    step: heat
    prompt: Why shut off the cabin heat in an engine fire?
    answer: Its duct would let smoke in
    wrong:
      - It loads the alternator
      - It robs cooling air
  - id: restart
    step: no-restart
    prompt: An engine fire goes out at 3,000 ft AGL, with an airport 8 NM away. What do you do?
    answer: Land without power
    wrong:
      - Restart and go on
      - Restart on one magneto and watch for smoke
  - id: rough-limit
    step: descend
    certificate: commercial
    prompt: You are diving to put out an engine fire. Above what speed may you go only in smooth air?
    answer: "{Vno}"
    typed: true
  - id: near-field
    step: land
    prompt: After a fast descent with an engine fire, what speed do you slow to as you set up for the field?
    answer: "{Vg}"
    wrong:
      - "{Vg+15}"
      - "{Vg+25}"
      - "{Vs1}"
  - id: report
    step: evacuate
    certificate: commercial
    prompt: An engine fire in flight ends in a safe landing with little damage. When must the NTSB be notified?
    answer: Immediately
    wrong:
      - Within 10 days
      - Only if it asks for a report
      - Only if someone was injured
