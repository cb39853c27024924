title: Practical test preparation and eligibility
phase: preflight
placements: { private: 3, instrument: 3, commercial: 3, cfi: 2 }
keywords: [checkride, dpe, iacra, oral]
objective: Arrive at the practical test eligible, with an airworthy airplane and the papers to prove both.
setup:
  - Pass the end-of-course check, and read the whole ACS for your test.
steps:
  - id: hours
    text: With your instructor, tab the logbook entry that meets each experience requirement.
  - id: knowledge
    text: Check that you passed the knowledge test within the 24 calendar months before the month of the practical test, and review each code that you missed.
  - id: endorsements
    text: "Get the endorsements: training within the 2 calendar months before the month in which you apply, readiness for the test, and review of the items missed on the knowledge test."
  - id: apply
    text: Complete and sign the application. Bring photo identification, your pilot certificate, medical qualification, logbook and knowledge test report, and a view-limiting device if the test has instrument tasks.
  - id: airplane
    text: Check the airplane's documents and any inoperative equipment. Tab the maintenance records for the annual and other inspections, and for airworthiness directives.
  - id: numbers
    text: Plan the assigned flight, with a weight at or under {maxWeight}. Know the limits by heart, among them Vne of {Vne} and Vno of {Vno}.
  - id: outcome
    text: If the test is discontinued or failed, you keep credit for what you passed provided that you pass the rest within 60 days. Bring the examiner's letter or notice and, after a failure, a new endorsement.
tolerances:
  private:
    - Show that you and the airplane meet every requirement for the test.
  instrument:
    - Show that you and the airplane meet every requirement for the test.
  commercial:
    - Show that you and the airplane meet every requirement for the test.
  cfi:
    - Show that you and the airplane meet every requirement for the test.
errors:
  - Finding a missing requirement on the day.
  - Opening the maintenance records for the first time with the examiner.
  - Guessing instead of looking it up.
acs: [PA.I.A, IR.I.A, CA.I.A, AI.III.A]
handbooks:
  - { book: PHAK, section: Practical Test, page: 1-22 }
rules: [14 CFR 61.39, 14 CFR 61.43, 14 CFR 61.45]
questions:
  - id: knowledge
    step: knowledge
    prompt: For how many calendar months is a knowledge test good?
    answer: 24 months
    typed: true
  - id: numbers
    step: numbers
    prompt: The examiner asks for this airplane's never-exceed speed. What is it?
    answer: "{Vne}"
    typed: true
  - id: endorsements
    step: endorsements
    certificate: commercial
    prompt: Your training for the practical test must fall within how many calendar months before the month in which you apply?
    answer: 2 months
    typed: true
  - id: numbers-3
    step: numbers
    certificate: commercial
    prompt: What is this airplane's maximum structural cruising speed?
    answer: "{Vno}"
    typed: true
  - id: outcome
    step: outcome
    certificate: instrument
    prompt: Weather stops your practical test. For how long do you keep credit for what you passed?
    answer: 60 days
    typed: true
