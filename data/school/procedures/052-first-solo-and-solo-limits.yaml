title: First solo and solo limits
phase: preflight
placements: { private: 1 }
keywords: [solo endorsement, pre-solo, student limitations]
objective: Fly alone only with the right papers, within the limits that your instructor wrote.
setup:
  - Pass the pre-solo written test and the pre-solo check.
  - Brief the flight with your instructor on the day.
steps:
  - id: papers
    text: Carry your student pilot certificate, medical qualification and photo identification. Check your logbook for the pre-solo knowledge test and pre-solo flight training endorsements.
  - id: endorsement
    text: Confirm a solo endorsement for this make and model, given within the last 90 days.
  - id: awareness
    text: Hold the certificate of the FAA's DC special awareness course.
    why: Every school base is within 60 NM of the DCA VOR, where a VFR pilot in command needs it. Solo, that is you.
  - id: limits
    text: Compare the wind, ceiling and visibility with the limits in that endorsement. They bind you as a regulation does. Your crosswind limit is the one written there, not the airplane's demonstrated {crosswind}.
  - id: rules
    text: Carry no passenger, and do not fly for hire or for a business. Do not fly with flight or surface visibility under 3 statute miles by day or 5 at night, or without sight of the surface.
  - id: area
    text: Stay within 25 NM of the airport and land nowhere else, unless you are endorsed for it. Night and Class B each need their own endorsement.
  - id: light
    text: Expect a shorter roll, a faster climb and more float without the instructor's weight. Still rotate at {Vr} and fly final at {Vapp}.
  - id: fly
    text: Say "student pilot" on your first call, and fly the briefed landings to a full stop. Go around whenever an approach is not right.
tolerances:
  private:
    - State the privileges and limitations of a student pilot, and the documents to carry.
errors:
  - Flying on an expired endorsement.
  - Treating the instructor's limits as advice.
  - Trying to save a poor landing because people are watching.
acs: [PA.I.A]
handbooks:
  - { book: AFH, section: Role of the FAA, page: 1-2 }
rules: [14 CFR 61.87, 14 CFR 61.89, 14 CFR 61.93(a), 14 CFR 61.95, 14 CFR 91.161]
questions:
  - id: endorsement
    step: endorsement
    prompt: For how long is a student's solo endorsement for a make and model good?
    answer: 90 days
    typed: true
  - id: rules
    step: rules
    prompt: What is the least visibility in which a student may solo by day?
    answer: 3 statute miles
    wrong:
      - 1 statute mile
      - 5 statute miles
  - id: limits
    step: limits
    prompt: What is this airplane's demonstrated crosswind?
    answer: "{crosswind}"
    typed: true
  - id: light
    step: light
    prompt: On your first solo the airplane is lighter. What speed do you fly on final?
    answer: "{Vapp}"
    typed: true
  - id: area
    step: area
    prompt: How far from the airport may a student fly solo without a cross-country endorsement?
    answer: 25 NM
    typed: true
  - id: awareness
    step: awareness
    prompt: What training does a student need to fly solo within 60 NM of the DCA VOR?
    answer: The DC special awareness course
    wrong:
      - None, if the flight stays outside the SFRA
      - None, until the private certificate is issued
