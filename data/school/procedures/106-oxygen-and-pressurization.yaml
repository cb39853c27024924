title: Oxygen and pressurization
phase: climb-cruise
placements: { commercial: 3 }
keywords:
  [
    hypoxia,
    supplemental oxygen,
    high altitude,
    cannula,
    decompression,
    cabin altitude,
    time of useful consciousness,
  ]
objective: Know when oxygen is needed, use a portable system safely, and explain how a pressurized cabin works and fails.
setup:
  - This airplane is not pressurized, so its cabin altitude is its own pressure altitude. The pressurization steps are for ground study.
  - Use aviator's breathing oxygen, in a secured bottle.
steps:
  - id: crew
    text: The required crew must use oxygen for any time beyond 30 minutes at cabin pressure altitudes above 12,500 ft up to 14,000 ft, and all the time above 14,000 ft.
  - id: passengers
    text: Above 15,000 ft, every occupant must be provided with oxygen.
  - id: earlier
    text: "Start sooner than the rule demands: above 10,000 ft by day and 5,000 ft at night."
    why: Night vision is among the first things that a lack of oxygen takes.
  - id: check
    text: Before flight, check pressure, regulator, flow indicator, connections and masks. Use the maker's duration chart for your altitude and number of users.
  - id: brief
    text: Show passengers how to fit the mask and see the flow. Allow no smoking, and keep oil and grease away from the equipment. A cannula serves only up to 18,000 ft.
    why: Oil and grease can ignite in oxygen under pressure.
  - id: hypoxia
    text: In flight, check flow and a pulse oximeter often. At any headache, euphoria, tingling, blue nails or slow thinking, use oxygen, descend below 10,000 ft and tell ATC.
  - id: pressurization
    text: In a pressurized airplane, compressed air flows in steadily and an outflow valve sets the cabin altitude. A safety valve limits the differential pressure. Monitor cabin altitude, cabin rate and differential.
  - id: decompression
    text: If the cabin loses pressure, put your own mask on first, confirm flow, then make an emergency descent and see to the passengers.
    why: Useful consciousness lasts 3 to 5 minutes at 25,000 ft and 1 to 2 minutes at 30,000 ft, and a rapid decompression shortens it.
tolerances:
  commercial:
    - Work out the oxygen needed for a scenario, and brief passengers on its use.
    - Operate the equipment, and respond to a pressurization fault, where it is installed.
errors:
  - Waiting for symptoms, which hypoxia keeps you from noticing.
  - Taking bottle pressure as proof of flow.
  - Trusting a pulse oximeter when carbon monoxide is suspected.
  - Helping others before fitting your own mask.
acs: [CA.VIII.A, CA.VIII.B]
handbooks:
  - { book: PHAK, section: Oxygen Systems, page: 7-37 }
  - { book: PHAK, section: Pressurized Aircraft, page: 7-34 }
  - { book: PHAK, section: Hypoxia, page: 17-3 }
rules: [14 CFR 91.211, 14 CFR 61.31(g), AIM 8-1-2]
questions:
  - id: time-limit
    step: crew
    prompt: For how long may you fly at a cabin pressure altitude of 13,500 ft without using oxygen?
    answer: 30 minutes
    typed: true
  - id: always
    step: crew
    prompt: Above what cabin pressure altitude must the required crew use oxygen all the time?
    answer: 14,000 ft
    typed: true
  - id: passengers
    step: passengers
    prompt: Above what cabin pressure altitude must every occupant be provided with oxygen?
    answer: 15,000 ft
    wrong:
      - 12,500 ft
      - 14,000 ft
      - 18,000 ft
  - id: night
    step: earlier
    prompt: Above what altitude is oxygen advised at night?
    answer: 5,000 ft
    typed: true
  - id: outflow
    step: pressurization
    prompt: What regulates cabin altitude in a pressurized airplane?
    answer: The outflow valve
    wrong:
      - The oxygen regulator
      - The alternate static valve
      - The cabin heat control
  - id: decompression
    step: decompression
    prompt: A pressurized cabin suddenly loses pressure at 25,000 ft. What do you do first?
    answer: Put on your oxygen mask
    wrong:
      - Begin an emergency descent
      - Declare an emergency to ATC
      - Help the passengers with their masks
