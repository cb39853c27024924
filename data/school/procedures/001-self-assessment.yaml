title: Pilot self-assessment and go/no-go
phase: preflight
placements: { private: 1, commercial: 1 }
keywords: [IMSAFE, PAVE, personal minimums, FRAT, risk, ADM, fit to fly]
objective: Decide whether this pilot, in this airplane, should make this flight today, against limits set beforehand.
setup:
  - Have your written personal minimums, your logbook and the forecast at hand.
  - Start before you leave home, while canceling is still easy.
steps:
  - id: imsafe
    text: "Check yourself with IMSAFE: illness, medication, stress, alcohol, fatigue, and emotion and eating."
    why: The pilot is the one part of the flight that nobody else inspects.
  - id: alcohol
    text: Do not fly within 8 hours of a drink, with an alcohol concentration of 0.04 or more, or while affected by alcohol or any drug.
    why: A hangover impairs you after the alcohol has gone, and many cold and allergy remedies sedate.
  - id: currency
    text: Check your recency. To act as pilot in command you need a flight review within 24 calendar months. A student needs instead a solo endorsement for the make and model within 90 days, and may carry no passenger.
  - id: carrying
    text: To carry anyone, you need three takeoffs and landings within 90 days in the category and class. From an hour after sunset to an hour before sunrise, they must have been made in those hours, with each landing to a full stop.
  - id: papers
    text: Carry your pilot certificate, photo identification and proof of a current medical qualification. On a solo cross-country, a student also carries the endorsed logbook.
  - id: aircraft
    text: Ask whether the airplane suits the trip. It holds {usableFuel} of usable fuel and the school plans on {fuelBurn}. The legal VFR reserve is 30 minutes by day and 45 at night; plan to land with an hour.
  - id: environment
    text: Compare ceiling, visibility, wind, terrain and daylight with your minimums. The demonstrated crosswind is {crosswind}; your own limit may be much lower.
  - id: pressures
    text: Name the external pressures, such as a waiting passenger or a test date, and arrange a way out of each.
    why: Pressure to finish a flight makes every other risk look smaller.
  - id: decide
    text: Score the flight on the risk assessment, reduce what you can, and decide. If any one item is outside your minimums, change the plan or stay on the ground.
  - id: triggers
    text: Set the conditions that will turn you back, and repeat the decision at the run-up and in flight.
tolerances:
  private:
    - Assess your own fitness, name the day's hazards and explain your decision.
  commercial:
    - Assess your own fitness, name the day's hazards and explain your decision.
errors:
  - Lowering a personal minimum on the day to fit the weather.
  - Treating legal currency as proficiency.
  - Accepting several marginal items because no single one is over the limit.
acs: [PA.I.H, CA.I.H]
handbooks:
  - { book: PHAK, section: The PAVE Checklist, page: 2-8 }
  - { book: PHAK, section: Hazardous Attitudes and Antidotes, page: 2-5 }
rules:
  [
    14 CFR 91.17(a),
    14 CFR 61.3,
    14 CFR 61.53,
    14 CFR 61.56(c),
    14 CFR 61.57,
    14 CFR 61.87(n),
    14 CFR 61.89(a),
    14 CFR 91.151(a),
    AIM 8-1-1,
  ]
questions:
  - id: imsafe
    step: imsafe
    prompt: What does IMSAFE ask you to check before a flight?
    answer: Illness, medication, stress, alcohol, fatigue, and emotion and eating
  - id: bottle
    step: alcohol
    prompt: By regulation, how many hours at least must pass between a drink and flying as a crewmember?
    answer: 8 hours
    typed: true
  - id: burn
    step: aircraft
    prompt: In a go/no-go decision, what hourly fuel burn do you plan on for this airplane?
    answer: "{fuelBurn}"
    typed: true
  - id: fuel
    step: aircraft
    certificate: commercial
    prompt: You are judging whether a long trip needs a fuel stop. How much usable fuel do full tanks hold?
    answer: "{usableFuel}"
    typed: true
  - id: crosswind
    step: environment
    prompt: You are setting a personal wind limit. What crosswind was demonstrated for this airplane?
    answer: "{crosswind}"
    wrong:
      - "{crosswind+5}"
      - "{crosswind-4}"
      - "{crosswind+8}"
  - id: one-item
    step: decide
    certificate: commercial
    prompt: The risk score is low, but the ceiling is under your personal minimum and a customer is waiting. What do you do?
    answer: Change the plan or cancel
    wrong:
      - Go, as the score is low
      - Go if it is legal VFR
      - Lower your minimum
