notes:
  - id: 49 CFR 830.2
    title: Accident or incident
    summary: An accident is a death, a serious injury or substantial damage in operating an aircraft, between boarding for flight and everyone getting off. Failure of one engine, damage to landing gear, wheels, tires, flaps, brakes or wingtips and ground damage to a propeller do not count as substantial.
    terms: NTSB definitions
    paragraphs:
      - at: Aircraft accident
        terms: accident versus incident
        questions: What is the difference between an accident and an incident?
      - at: Serious injury
        terms: serious injury, broken bone, hospital stay
        questions: What counts as a serious injury?
      - at: Substantial damage
        terms: substantial damage, prop strike, gear-up landing
        questions: Is a prop strike or a gear-up landing an accident? What is substantial damage?
  - id: 49 CFR 830.5
    title: What to tell the NTSB at once
    summary: The operator notifies the NTSB immediately of an accident, of an overdue aircraft believed to have had one, and of listed serious incidents, such as a flight control failure, an in-flight fire, a midair collision or damage to other property over $25,000.
    terms: NTSB notification, report a crash
    questions: When must I call the NTSB? Who do I call after a crash?
    paragraphs:
      - at: (a)
        terms: reportable incident
        questions: Which incidents need immediate notification? Do I report an in-flight fire or a flight control failure?
      - at: (a)(2)
        terms: crew incapacitation
      - at: (a)(4)
        terms: in-flight fire
      - at: (a)(5)
        terms: midair
      - at: (a)(6)
        terms: property damage
      - at: (b)
        terms: overdue aircraft
  - id: 49 CFR 830.6
    title: What the notification says
    summary: "Lists what to give the NTSB, if available: the aircraft, owner and pilot, the time and place, the route, people aboard and hurt, the weather and damage, and any dangerous articles."
    terms: NTSB phone call, accident details
    questions: What information do I give the NTSB? What goes in an accident notification? Must I mention dangerous cargo?
  - id: 49 CFR 830.10
    title: Preserving wreckage
    summary: The operator preserves wreckage and records until the NTSB takes or releases them. Move wreckage only to free people, protect it from more damage or protect the public, and record its position first if you can.
    terms: crash site, move the airplane, evidence
    questions: Can I move the wreckage after an accident? Who must protect the wreckage? Which records must be kept after a crash?
  - id: 49 CFR 830.15
    title: Written reports to the NTSB
    summary: The operator files a report within 10 days after an accident, or after 7 days if an overdue aircraft is still missing. An incident needs a report only on request.
    terms: accident report, NTSB form, report deadline
    questions: How long do I have to file an accident report? Does an incident need a written report? When is a report due for a missing aircraft?
  - id: 49 CFR 1552.3
    title: Flight training security terms
    summary: Defines the words of TSA's flight training rules, including who is a candidate, what counts as flight training and who is a provider.
    terms: TSA definitions, FTSP, discovery flight, alien flight student
    questions: Who counts as a candidate for TSA? Does a discovery flight need TSA approval? What training do the TSA rules cover?
  - id: 49 CFR 1552.7
    title: Checking a student's citizenship
    summary: Before giving flight training, a provider establishes that the student is a US citizen or national, is endorsed by the Department of Defense, or has a valid determination of eligibility from TSA.
    terms: proof of citizenship, TSA check, passport, birth certificate, foreign student, green card
    questions: Must I prove citizenship to take flying lessons? Can a foreign student start training? What must a CFI check before the first lesson?
  - id: 49 CFR 1552.13
    title: Security awareness training
    summary: Employees in direct contact with flight students take security awareness training within 60 days of hiring, and refresher training at least every 2 years.
    terms: TSA training for instructors, recurrent security training
    questions: Does a CFI need TSA security training? How often is security awareness training due? When must a new instructor take it?
  - id: 49 CFR 1552.15
    title: TSA records
    summary: A provider keeps proof of each citizenship check, which may be an endorsement in both the instructor's and the student's logbooks. Most records are kept at least 5 years after their use ends.
    terms: TSA endorsement, citizenship endorsement
    questions: How long do I keep citizenship records? What is the TSA logbook endorsement? Must I copy the student's passport?
  - id: 49 CFR 1552.31
    title: TSA approval for non-citizens
    summary: A candidate who is not a US citizen or national must pass TSA's security threat assessment and receive a determination of eligibility before flight training begins; applying is not enough. It lasts 5 years at most, and ends sooner if permission to stay in the country does.
    terms: AFSP, FTSP, international student, fingerprints, background check
    questions: How does a foreign student get TSA approval? Does a green card holder need a threat assessment? How long does TSA approval last?
