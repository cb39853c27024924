title: Endorsements and records
phase: preflight
placements: { cfi: 2 }
keywords:
  [sign-off, logbook, AC 61-65, solo endorsement, 90 day, IACRA, flight review, instructor records]
objective: Give each endorsement only when it is earned, word it correctly, and keep the records that the rules require.
setup:
  - The current edition of AC 61-65 for wording, and the regulation that each endorsement cites.
  - The learner's certificate, medical qualification, photo identification and logbook.
steps:
  - id: eligibility
    text: Before giving flight training, examine and record proof that the learner is a U.S. citizen or national, or confirm TSA's determination of eligibility for one who is not.
  - id: log
    text: Sign the logbook for every flight and ground lesson, with a description of the training, its length, and your certificate number and its expiration or recent-experience end date.
  - id: solo
    text: Before a first solo, give and review the pre-solo knowledge test and complete the pre-solo flight training. Endorse both, then endorse solo flight in the make and model, with your limits.
  - id: awareness
    text: Before any solo, see the learner's certificate for the DC special awareness course.
    why: Every school base is within 60 NM of the DCA VOR.
  - id: ninety
    text: Renew the solo endorsement, after training, every 90 days. Night solo, Class B and landings at other airports each need their own endorsement, and those for night and Class B also last 90 days.
  - id: cross-country
    text: For solo cross-country, endorse the training for the category and for the make and model. Then review and endorse the planning for each flight on the day.
    why: The planning endorsement states that the learner is ready for that route in the known conditions.
  - id: practical
    text: For a practical test, certify training within the 2 calendar months before the month of application, readiness for the test, and knowledge of the areas missed on the knowledge test. Add the certificate's own endorsements, and sign the application.
  - id: retest
    text: After a failed test, give the needed training and a new endorsement before the retest.
  - id: others
    text: Endorse a flight review or complex-airplane proficiency only when it is satisfactory. Otherwise log the time as training, with no entry of failure.
  - id: records
    text: In your own record, list each solo endorsement by name and date, and each knowledge or practical test endorsement by name, kind of test, date and result.
  - id: retain
    text: Keep those records for at least 3 years.
tolerances:
  cfi:
    - Describe and prepare the logbook entries or endorsements for at least two events.
errors:
  - Copying wording from an old logbook.
  - Letting a solo endorsement lapse unnoticed.
  - Leaving out the make and model.
  - Endorsing training that you did not give or verify.
acs: [AI.II.K]
handbooks:
  - { book: AFH, section: Role of the Flight Instructor, page: 1-6 }
rules:
  [
    14 CFR 61.189,
    14 CFR 61.195(d),
    14 CFR 61.87(n),
    14 CFR 61.93(c),
    14 CFR 61.39(a),
    14 CFR 61.49,
    14 CFR 61.95,
    14 CFR 91.161,
    14 CFR 61.51(h),
    49 CFR 1552,
  ]
questions:
  - id: solo-days
    step: ninety
    prompt: For how long is a student's solo endorsement good?
    answer: 90 days
    typed: true
  - id: keep
    step: retain
    prompt: For how long must an instructor keep the record of solo and test endorsements?
    answer: 3 years
    typed: true
  - id: window
    step: practical
    prompt: Within what period before the month of application must training for a practical test be logged?
    answer: 2 calendar months
    wrong:
      - 3 calendar months
      - 6 calendar months
      - 24 calendar months
  - id: each-flight
    step: cross-country
    prompt: A student has the solo cross-country training endorsement. What more is needed for a trip to a new airport 70 NM away?
    answer: An endorsement of that flight's planning
    wrong:
      - Nothing more for the next 90 days
      - A new pre-solo knowledge test for the route
      - A dual flight over the route in both directions
