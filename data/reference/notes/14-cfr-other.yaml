notes:
  - id: 14 CFR 1.1
    title: General definitions
    summary: Defines the words used throughout the aviation regulations. Night here runs from the end of evening civil twilight to the beginning of morning civil twilight, which differs from the periods for lights and for passenger currency.
    terms: definition of night, logging night time, civil twilight, meaning of terms, category and class, flight time, operate, PIC definition
    questions: When can I log night time? What is the definition of night? What counts as flight time? What is a large aircraft? What does pilot in command mean?
  - id: 14 CFR 1.2
    title: Abbreviations and V-speeds
    summary: Spells out the abbreviations and symbols of the regulations, including the V-speeds.
    terms: V speeds, Vx, Vy, Va, Vne, Vno, Vfe, Vso, Vs1, Vle, Vlo, Vmc, acronyms
    questions: What do the V-speeds mean? What is Vx or Vy? What does Vso stand for?
  - id: 14 CFR 1.3
    title: How to read the rules
    summary: Shall is an order, may is permission, and "no person may" is a prohibition. A list after "includes" is not complete.
    terms: shall versus may, rules of construction
    questions: What does shall mean? What does may mean in the regulations? Does the singular include the plural?
  - id: 14 CFR 3.403
    title: False statements and records
    summary: Nobody may make a fraudulent or intentionally false statement in, or knowingly leave a material fact out of, an application or a record kept to show compliance, such as a medical application or a logbook. Doing so is grounds for denial, suspension or revocation of any certificate held, and for a civil penalty.
    terms: lying on MedXPress, falsification, false medical statement, padding a logbook, pencil whipping, forged endorsement
    questions: What if I lie on my medical application? Can a false answer cost my pilot certificate? What happens if I falsify my logbook?
  - id: 14 CFR 21.181
    title: How long an airworthiness certificate lasts
    summary: A standard airworthiness certificate stays effective as long as the aircraft is maintained as the rules require and is registered in the United States.
    terms: airworthiness certificate expiration
    questions: Does an airworthiness certificate expire? What keeps an airworthiness certificate valid? How long does a ferry permit last?
  - id: 14 CFR 21.197
    title: Special flight permits
    summary: A permit may be issued for an aircraft that does not meet airworthiness requirements but can fly safely, for purposes such as reaching a place of repair or storage.
    terms: ferry permit, ferry flight
    questions: What is a ferry permit?
    paragraphs:
      - at: (a)
        terms: out of annual
        questions: How do I fly an airplane that is out of annual? Can I fly an unairworthy airplane to a shop?
  - id: 14 CFR 39.3
    title: Airworthiness directives
    summary: Airworthiness directives are legally enforceable rules that apply to aircraft, engines, propellers and appliances.
    terms: AD, ADs, recall
    questions: What is an AD? Are airworthiness directives mandatory? Which products do ADs cover?
  - id: 14 CFR 39.7
    title: Flying without complying with a directive
    summary: Operating a product that does not meet an applicable airworthiness directive is a violation.
    terms: overdue AD, AD compliance
    questions: Can I overfly an AD? What if an AD has not been done? Is flying with an overdue AD illegal?
  - id: 14 CFR 43.3
    title: Who may do maintenance
    summary: Maintenance is for certificated mechanics and repair stations, and for people whom a mechanic supervises in person, who may not do required inspections. A certificated pilot may do only the listed preventive maintenance, on an aircraft that the pilot owns or operates outside air carrier service; a sport pilot only on a light-sport category aircraft.
    terms: A&P
    paragraphs:
      - at: (g)
        terms: owner maintenance, pilot maintenance, oil change, tire change
        questions: Can I work on my own airplane? Can a pilot change the oil? Who can do preventive maintenance?
      - at: (k)
        terms: GPS database update
        questions: Can I update the GPS database myself?
  - id: 14 CFR 43.5
    title: Before return to service
    summary: Work may be approved for return to service only after its record entry is made, any required repair or alteration form is completed, and changed limitations are revised.
    terms: sign-off after maintenance
    questions: What is needed before return to service? Must the logbook entry come first? What if an alteration changes the limitations?
  - id: 14 CFR 43.7
    title: Who may approve return to service
    summary: Says who may sign an aircraft back into service. A pilot with at least a private certificate may do so after the pilot's own preventive maintenance.
    questions: Who can return an airplane to service?
    paragraphs:
      - at: (b)
        terms: IA, inspection authorization, mechanic sign-off
      - at: (f)
        questions: Can a private pilot sign off an oil change? Can a student pilot sign off maintenance?
  - id: 14 CFR 43.9
    title: Maintenance entries
    summary: An entry describes the work and gives the completion date, and the signature, certificate number and kind of certificate of the person approving it.
    terms: maintenance logbook entry, preventive maintenance record
    questions: What do I write in the logbook after an oil change? What must a maintenance entry contain? Who signs the entry?
  - id: 14 CFR 43.11
    title: Inspection entries
    summary: An inspection entry gives its type, the date, total time in service, the signer's details and a statement on airworthiness. If the aircraft fails, the owner gets a signed list of discrepancies.
    terms: annual sign-off, failed annual
    questions: What does an annual logbook entry say? What if the airplane fails its annual? How do I tell that an inspection was signed off?
  - id: 14 CFR 43.15
    title: How inspections are done
    summary: An annual or 100-hour inspection follows a checklist, and includes running the engine before approval.
    paragraphs:
      - at: (c)(1)
        terms: inspection checklist
        questions: Must a mechanic use a checklist?
      - at: (c)(2)
        terms: run-up after annual
        questions: Is an engine run part of the annual?
      - at: (d)
        questions: What rules govern a progressive inspection?
  - id: 14 CFR 47.40
    title: Registration expiry
    summary: An aircraft registration expires seven years after the last day of the month in which it was issued, and may be renewed in the last six months.
    terms: registration renewal, N-number
    questions: How long is an aircraft registration good for? When do I renew the registration? Does a registration expire?
  - id: 14 CFR 67.103
    title: First-class vision
    summary: A first-class medical needs distant vision of 20/20 in each eye, corrected if need be, near vision of 20/40, and the color vision that flying requires.
    terms: airline eyesight, 1st class eye standards
    questions: What vision does an airline pilot need? Can I get a first class with glasses? Is color vision needed for a first class?
  - id: 14 CFR 67.203
    title: Second-class vision
    summary: A second-class medical needs distant vision of 20/20 in each eye, corrected if need be, near vision of 20/40, and the color vision that flying requires.
    terms: commercial eyesight, 2nd class eye standards
    questions: What vision does a commercial pilot need? Can I get a second class with contacts? Is color vision needed for a second class?
  - id: 14 CFR 67.303
    title: Third-class vision
    summary: A third-class medical needs 20/40 distant and near vision in each eye, corrected if need be, and the color vision that flying requires.
    terms: eyesight, glasses, contacts, color blind, colorblind
    questions: Can I fly with glasses? What vision does a private pilot need? Can I be a pilot if I am color blind?
  - id: 14 CFR 67.305
    title: Third-class hearing and balance
    summary: You must pass a hearing test, such as hearing a conversational voice at 6 feet with your back turned, and have no condition that causes vertigo or impairs speech.
    terms: hearing test, deaf, ears
    questions: What is the hearing standard for pilots? How is hearing tested? Is vertigo disqualifying?
  - id: 14 CFR 67.307
    title: Third-class mental standards
    summary: Without special issuance, a history of psychosis, bipolar disorder or a severe personality disorder is disqualifying, as is any other mental condition found to make flying unsafe. So is substance abuse in the last 2 years, and dependence unless the FAA accepts evidence of recovery with at least 2 years of abstinence.
    terms: mental health, depression, ADHD, alcoholism, disqualifying conditions
    questions: Which mental conditions are disqualifying? Can I get a medical after substance abuse? Is bipolar disorder disqualifying?
  - id: 14 CFR 67.311
    title: Third-class heart standards
    summary: A history of heart attack, angina, significant coronary disease, valve replacement, a pacemaker or heart replacement is disqualifying without special issuance.
    terms: heart attack, cardiac, stent
    questions: Can I fly after a heart attack? Which heart conditions are disqualifying? Can I get a medical with a pacemaker?
  - id: 14 CFR 67.313
    title: Third-class general health
    summary: Diabetes that needs insulin or another blood-sugar-lowering drug is disqualifying without special issuance, as is any disease or treatment found to make flying unsafe.
    terms: diabetic, insulin, medication
    questions: Can a diabetic get a medical? Can a medication disqualify me? What other conditions deny a third class?
  - id: 14 CFR 67.401
    title: Special issuance
    summary: A person who does not meet a medical standard may still be certificated through a time-limited authorization or, for a condition that does not progress, a statement of demonstrated ability.
    terms: medical waiver, medical flight test
    paragraphs:
      - at: (a)
        questions: What is a special issuance medical? Can I fly with a disqualifying condition?
      - at: (b)
        terms: SODA
        questions: What is a SODA?
  - id: 14 CFR 67.409
    title: Denied medical
    summary: A person denied a medical certificate may ask the Federal Air Surgeon in writing to reconsider within 30 days.
    terms: medical denial, appeal
    questions: What if my medical is denied? How do I appeal a denial? How long do I have to ask for reconsideration?
  - id: 14 CFR 68.1
    title: BasicMed
    summary: This part sets the medical course and examination for flying certain small aircraft without a medical certificate.
    terms: BasicMed, Basic Med, third class medical reform
    questions: What is BasicMed? Can I fly without a medical certificate? Which part covers BasicMed?
  - id: 14 CFR 68.3
    title: BasicMed course
    summary: Sets what the medical education course teaches, and the certifications that you give the FAA on finishing it.
    terms: BasicMed online course, medical self-assessment
    questions: What is in the BasicMed course? What do I submit after the BasicMed course? What certificate does the course give me?
  - id: 14 CFR 68.5
    title: BasicMed examination
    summary: You complete your part of the checklist, and a state-licensed physician examines you by it and completes the rest.
    terms: BasicMed physical, doctor
    questions: Who can do a BasicMed exam? Can my own doctor sign me off? What do I bring to the BasicMed physical?
  - id: 14 CFR 68.7
    title: BasicMed checklist
    summary: Sets the contents of the checklist that you and the physician complete and sign.
    terms: CMEC, BasicMed form
    questions: What is on the BasicMed checklist? What does the doctor examine for BasicMed? What must the physician sign?
  - id: 14 CFR 68.9
    title: BasicMed special issuance
    summary: Listed mental, neurological and heart conditions need a special issuance medical before you fly under BasicMed.
    terms: BasicMed disqualifying conditions
    questions: Which conditions rule out BasicMed? Can I use BasicMed after a heart attack? When does BasicMed need a special issuance?
  - id: 14 CFR 71.33
    title: Where Class A lies
    summary: Over the contiguous states, Class A runs from 18,000 feet MSL up to and including FL600.
    terms: Class Alpha floor, Class A altitude
    questions: Where does Class A start? How high does Class A go? Is there Class A over Hawaii?
  - id: 14 CFR 71.71
    title: Where Class E lies
    summary: Class E includes most airspace from 14,500 feet MSL up to Class A and above FL600, with designated surface areas, areas starting at 700 or 1,200 feet above the surface, and federal airways.
    terms: Class Echo floor, transition area
    questions: Where does Class E begin? What airspace is above Class A? Are airways Class E?
  - id: 14 CFR 73.3
    title: Special use airspace
    summary: Special use airspace has set dimensions, and confines certain activities or limits the aircraft that are not part of them.
    terms: SUA
    questions: What is special use airspace? How are its limits described? When is special use airspace in effect?
  - id: 14 CFR 73.13
    title: Restricted areas
    summary: Do not fly in a restricted area during its designated times and altitudes without advance permission from the using or controlling agency.
    terms: hot restricted area, R area
    questions: Who can let me into a restricted area? When is a restricted area off limits? Can I fly above a restricted area?
  - id: 14 CFR 73.83
    title: Prohibited areas
    summary: Do not fly in a prohibited area unless the using agency has authorized it.
    terms: P-40, P-56, no-fly zone
    questions: Can I ever enter a prohibited area? Who authorizes flight in a prohibited area? Which rule closes prohibited areas?
  - id: 14 CFR 93.335
    title: Washington, DC airspace terms
    summary: The Special Flight Rules Area covers a 30-mile radius of the DCA VOR/DME, from the surface up to but not including FL 180, with the Flight Restricted Zone inside it. An SFRA or FRZ flight plan is separate from a VFR flight plan and gives no search and rescue.
    terms: DC SFRA boundary, FRZ boundary, DC ADIZ
    questions: How big is the DC SFRA? What is a fringe airport? Is an SFRA flight plan a VFR flight plan?
  - id: 14 CFR 93.339
    title: Flying in the DC SFRA
    summary: Before operating in the area you normally need a flight plan, a discrete transponder code with altitude reporting, and two-way contact with ATC, none of which is a Class B clearance. Never squawk 1200 inside it. A VFR pilot's SFRA plan closes on leaving the area or landing in it. Pattern work with an operating tower uses 1234 unless another code is assigned, and without a tower needs a plan and a discrete code; NOTAMs add more.
    terms: Washington SFRA, SFRA squawk, SFRA pattern work, Potomac
    questions: How do I do pattern work in the SFRA?
    paragraphs:
      - at: (a)
        terms: SFRA flight plan
        questions: What do I need to enter the SFRA?
      - at: (a)(6)
        questions: Does an SFRA code clear me into Class B?
      - at: (d)
        questions: How do I do pattern work at a towered SFRA airport?
      - at: (c)
        questions: How do I do pattern work at a non-towered SFRA airport?
  - id: 14 CFR 93.341
    title: The DC Flight Restricted Zone
    summary: General aviation may not fly in the Flight Restricted Zone without specific FAA and TSA authorization.
    terms: FRZ, freeze
    questions: Can I fly in the FRZ? Can I fly over downtown Washington?
    paragraphs:
      - at: (c)
        questions: Who is allowed in the FRZ?
  - id: 14 CFR 93.343
    title: Airports inside the FRZ
    summary: Flying to or from the named Maryland airports takes compliance with TSA's security rules, a flight plan filed with Washington Center and a pilot identification code.
    terms: Maryland Three, MD3, College Park, Potomac Airfield, FRZ PIN
    questions: How do I fly into College Park? Do I need a PIN for the FRZ? With whom do I file a FRZ flight plan?
  - id: 14 CFR 93.345
    title: Leaving a fringe airport
    summary: You may leave a fringe airport without a flight plan by squawking 1205, exiting the area by the most direct route and monitoring 121.5. Arrivals follow the full procedures.
    terms: fringe airport departure
    questions: What do I squawk leaving a fringe airport? Do I need a flight plan from a fringe airport? Can I return to a fringe airport the same way?
  - id: 14 CFR 99.7
    title: Special security instructions
    summary: In an air defense identification zone or the Defense Area, pilots must follow the special security instructions that the FAA issues in the interest of national security.
    terms: security TFR, security NOTAM
    questions: What are special security instructions? Which rule is behind security TFRs? Must I follow a security NOTAM?
  - id: 14 CFR 119.1
    title: Paid flying without an operator certificate
    summary: Carrying people or property for hire generally takes an operator certificate. Exceptions include student instruction, ferry flights, certain local air tours and aerial work such as banner towing, crop dusting and photography.
    terms: common carriage, holding out, private carriage, charter
    paragraphs:
      - at: (a)
        questions: When do I need a part 135 certificate?
      - at: (e)
        terms: commercial pilot jobs
        questions: What jobs can a commercial pilot do without an operating certificate?
      - at: (e)(4)
        terms: banner tow
        questions: Is aerial photography allowed for hire?
  - id: 14 CFR 141.5
    title: Pilot school certificate
    summary: Sets what a school must show to be certificated, including a first-attempt pass rate of at least 80 percent.
    terms: 141 school requirements, pass rate
    questions: What does a school need to be part 141? What pass rate must a school have? How does a provisional school become certificated?
  - id: 14 CFR 141.35
    title: Chief instructor
    summary: Sets the certificates, recency and experience that a course's chief instructor needs, which rise with the level of the course.
    terms: chief CFI, chief pilot, chief flight instructor
    questions: What does a chief instructor need? How many hours must a chief instructor have? Who can be chief of an instrument course?
  - id: 14 CFR 141.37
    title: Check instructors
    summary: A check instructor is tested, designated in writing and approved to give stage checks and end-of-course tests. They may not test a student whose principal instructor they were, or whom they recommended for the check.
    terms: stage check, progress check, EOC
    questions: Who can give a stage check? Can my own instructor give my stage check? How is a check instructor approved?
  - id: 14 CFR 141.41
    title: Training devices at a school
    summary: A simulator or training device used in an approved course must be qualified or approved for the tasks taught in it.
    terms: sim, FTD, AATD
    questions: Can a 141 school use a simulator? Which training devices count in a course? What must training aids meet?
  - id: 14 CFR 141.55
    title: Course contents
    summary: A training course outline describes the rooms, aids, airports, aircraft and instructors, with a syllabus of lessons, standards and checks.
    terms: TCO, training course outline, 141 syllabus
    questions: What is a TCO? What must a 141 syllabus contain? Can a course be approved below the minimum hours?
  - id: 14 CFR 141.65
    title: Examining authority
    summary: A school with examining authority may recommend its graduates for certificates and ratings without the FAA knowledge or practical test.
    terms: self-examining, in-house checkride
    questions: What is examining authority? Can a school give its own checkrides? Do all graduates take an FAA test?
  - id: 14 CFR 141.75
    title: What a school airplane carries
    summary: Each aircraft used for training or solo carries a pretakeoff and prelanding checklist, and the manufacturer's handbook if there is one.
    terms: 141 checklist, school aircraft documents
    questions: Is a checklist required in a school airplane? Must the handbook be aboard for training? What extra items does part 141 require aboard?
  - id: 14 CFR 141.77
    title: Graduation and transfer credit
    summary: A student graduates only after the whole course and its final tests. After testing, earlier approved-school training may be credited for up to 50 percent of the course, and other training for up to 25 percent.
    paragraphs:
      - at: (a)
        questions: What must I finish to graduate?
      - at: (c)
        terms: transfer schools, switch from 61 to 141, credit for previous training
        questions: How many hours transfer to a 141 school? Does part 61 training count in a 141 course?
  - id: 14 CFR 141.79
    title: Flight training at a school
    summary: Only instructors qualified under the course outline may teach it. A student pilot's solo practice flight must be approved by an instructor who is present at that airport.
    terms: 141 solo dispatch, instructor standardization
    questions: Must an instructor be at the airport when I solo? Who can teach in a 141 course? Which checks does a 141 instructor need?
  - id: 14 CFR 141.93
    title: Enrollment
    summary: On enrolling you receive an enrollment certificate, the syllabus, and the school's safety procedures and practices.
    terms: enrollment certificate, school safety procedures
    questions: What must a school give me when I enroll? What do the school's safety procedures cover? What is an enrollment certificate?
  - id: 14 CFR 141.95
    title: Graduation certificate
    summary: A school issues a graduation certificate to each student who completes an approved course, with the contents listed here.
    terms: 141 graduation
    questions: What is on a graduation certificate? Who gets a graduation certificate? Does it list my cross-country training?
  - id: 14 CFR 141.101
    title: Training records
    summary: A school keeps each student's training record for at least 1 year after graduation, termination or transfer, and gives the student a copy on request. A logbook does not replace it.
    terms: student records
    questions: How long does a school keep my records? Can I get a copy of my training record? Is my logbook enough for the school's record?
