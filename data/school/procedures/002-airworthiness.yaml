title: Airworthiness, documents and inoperative equipment
phase: preflight
placements: { private: 1, commercial: 1 }
keywords: [ARROW documents, AV1ATE, inop, placard, MEL, squawk, annual, 100 hour, tomato flames]
objective: Show that the airplane is legal and safe to fly, and handle inoperative equipment correctly.
setup:
  - Have the dispatch record, the open discrepancies and the maintenance logbooks or their summary.
  - The pilot in command decides whether the airplane is in condition for safe flight.
steps:
  - id: documents
    text: Find the airworthiness certificate, displayed where those aboard can read it, the registration, the operating limitations and placards, and the current weight and balance data.
  - id: annual
    text: Check the annual inspection, due by the end of the 12th calendar month, and that every airworthiness directive is complied with, recurring ones included.
  - id: hundred
    text: Check the 100-hour inspection if the airplane carries people for hire or is provided for paid instruction. It may be overrun by up to 10 hours only to reach the place of inspection, and the excess counts toward the next 100.
  - id: avionics
    text: Check the transponder test within 24 calendar months, the ELT inspection within 12 calendar months, and the ELT battery date. For IFR, add the altimeter and static test within 24 calendar months and, to navigate by VOR, a VOR check within 30 days.
  - id: required
    text: If something does not work and there is no minimum equipment list, ask whether it is required by the day VFR type certification rules, the airplane's equipment list, 91.205 or another operating rule, or an airworthiness directive. If any requires it, do not fly.
  - id: equipment
    text:
      - when: { gear: retractable }
        text: Know the day VFR list in 91.205(b). Besides the airspeed indicator, altimeter and compass, its gauges here are the tachometer, oil pressure, oil temperature, a fuel gauge for each tank and the landing gear position indicator.
      - text: Know the day VFR list in 91.205(b). Besides the airspeed indicator, altimeter and compass, its gauges here are the tachometer, oil pressure, oil temperature and a fuel gauge for each tank.
    why:
      - when: { prop: constant-speed }
        text: That rule asks for a manifold pressure gauge only with an altitude engine, such as a turbocharged one. You still cannot fly without it, since the airplane's own equipment list requires it.
  - id: placard
    text: If it is not required, have it removed or deactivated and placarded "Inoperative", with any maintenance recorded. Then decide that its loss is no hazard to this flight.
  - id: permit
    text: Report every defect to dispatch. An airplane that is unairworthy but safe to fly needs a special flight permit to go for repair.
tolerances:
  private:
    - Find the required documents and inspections, and decide correctly about inoperative equipment.
  commercial:
    - Find the required documents and inspections, and decide correctly about inoperative equipment.
errors:
  - Checking 91.205 alone and missing the equipment list.
  - Placarding an item without deactivating it.
  - Planning a flight that will overrun a recurring airworthiness directive.
acs: [PA.I.B, CA.I.B]
handbooks:
  - { book: PHAK, section: Aircraft Inspections, page: 9-8 }
  - {
      book: PHAK,
      section: Minimum Equipment Lists (MEL) and Operations With Inoperative Equipment,
      page: 9-9,
    }
rules:
  [
    14 CFR 91.7,
    14 CFR 91.9,
    14 CFR 91.203,
    14 CFR 91.205(b),
    14 CFR 91.207(d),
    14 CFR 91.213(d),
    14 CFR 91.409,
    14 CFR 91.411,
    14 CFR 91.413,
    14 CFR 21.197,
  ]
questions:
  - id: aboard
    step: documents
    prompt: Which airplane documents must be aboard for a domestic flight?
    answer: Airworthiness certificate, registration, operating limitations, and weight and balance data
  - id: transponder
    step: avionics
    prompt: Within how many calendar months must the transponder have been tested?
    answer: 24 months
    typed: true
  - id: overrun
    step: hundred
    certificate: commercial
    prompt: When may an airplane used for hire overrun its 100-hour inspection by up to 10 hours?
    answer: To reach the place of inspection
    wrong:
      - To finish a booked lesson
      - Whenever it is in annual
  - id: gauges
    step: equipment
    prompt: Besides the tachometer, which engine and system indicators does 91.205 require in this airplane by day?
    answer:
      - when: { gear: retractable }
        text: Oil pressure, oil temperature, fuel gauges and gear position
      - text: Oil pressure, oil temperature and fuel gauges
  - id: inoperative
    step: placard
    prompt: An item that nothing requires has failed, and there is no MEL. What must happen before flight?
    answer: Deactivate or remove it, and placard it
    wrong:
      - Note it on the dispatch sheet only
      - Get a special flight permit
  - id: ferry
    step: permit
    certificate: commercial
    prompt: The annual has expired and the shop is at another airport. What lets you fly there?
    answer: A special flight permit
    wrong:
      - The 10-hour allowance
      - A mechanic's word
