notes:
  - id: 14 CFR 61.1
    title: Pilot certification terms
    summary: Defines the words of pilot certification. Cross-country time needs a landing at another point; toward an airplane private or commercial certificate or instrument rating, that landing must be more than 50 nautical miles in a straight line from where you first departed.
    paragraphs:
      - at: (b) Authorized instructor
        terms: authorized instructor
        questions: Who is an authorized instructor?
      - at: (b) Aviation training device
        terms: aviation training device, ATD
      - at: (b) Complex airplane
        terms: complex airplane
        questions: What is a complex airplane?
      - at: (b) Cross-country time
        terms: cross-country definition, XC time
        questions: What counts as cross-country time? How far must I fly to log cross-country?
      - at: (b) Pilot time
        terms: pilot time
      - at: (b) Technically advanced airplane (TAA)
        terms: TAA
  - id: 14 CFR 61.2
    title: When a certificate may be used
    summary: You may not use a certificate, rating or endorsement that is surrendered, suspended, revoked or expired, nor without the medical and recent experience that the operation needs.
    terms: valid certificate, suspended license, revoked license
    questions: Can I fly on a suspended certificate? When are my privileges valid? Can I fly with an expired medical?
  - id: 14 CFR 61.3
    title: Documents a pilot carries
    summary: A required pilot has a pilot certificate, photo identification and, where one is required, a medical certificate at hand, and shows them when the FAA, NTSB, TSA or law enforcement asks. Acting as pilot in command under IFR, or in weather below VFR minimums, needs an instrument rating.
    paragraphs:
      - at: (a)
        terms: pilot license, personal documents, wallet
        questions: What documents must I carry as a pilot?
      - at: (a)(2)
        terms: photo ID, driver's license, passport
        questions: Do I need photo ID to fly?
      - at: (e)
        questions: Do I need an instrument rating to fly IFR?
      - at: (l)
        terms: ramp check
        questions: Who can ask to see my license? What do I show in a ramp check?
  - id: 14 CFR 61.5
    title: Certificates and ratings
    summary: Lists the pilot and instructor certificates, and the category, class, type and instrument ratings that can be placed on them.
    terms: category and class, ASEL, AMEL, ASES, kinds of pilot license
    questions: What pilot certificates are there? What are the airplane class ratings? What is category, class and type for a pilot?
  - id: 14 CFR 61.15
    title: Alcohol and drug offenses
    summary: An alcohol- or drug-related motor vehicle action must be reported to the FAA in writing within 60 days. Drug convictions, or a second such action within 3 years, can cost you a certificate.
    paragraphs:
      - at: (a)
        terms: drug conviction
        questions: Can a drug conviction cost me my certificate?
      - at: (c)
        terms: motor vehicle action, license suspension
      - at: (e)
        terms: DUI, DWI, drunk driving
        questions: Do I have to report a DUI to the FAA? How long do I have to report drunk driving?
  - id: 14 CFR 61.16
    title: Refusing an alcohol test
    summary: Refusing an alcohol test, or refusing to release its results, is grounds for suspension or revocation, and for denial of an application for up to 1 year.
    terms: breathalyzer, refusal, blood test
    questions: What if I refuse a breathalyzer? Must I give the FAA my alcohol test results? What is the penalty for refusing a test?
  - id: 14 CFR 61.17
    title: Temporary certificate
    summary: A temporary certificate lasts up to 120 days, and ends sooner when the permanent one or a notice of denial or revocation arrives.
    terms: temp certificate, paper license, temporary airman certificate
    questions: How long is a temporary certificate good for? Can I fly on the paper from my checkride? When does my temporary license expire?
  - id: 14 CFR 61.19
    title: How long certificates last
    summary: Pilot certificates, including student certificates issued today, have no expiration date. Nor do flight instructor certificates issued on or after December 1, 2024, though using one takes recent experience.
    paragraphs:
      - at: (c)
        terms: license expiration, certificate expiry, student certificate duration
        questions: Does a pilot license expire? How long is a student pilot certificate valid?
      - at: (d)
        questions: Does a CFI certificate expire?
  - id: 14 CFR 61.23
    title: Which medical, and for how long
    summary: Student and private airplane flying needs a third-class medical or BasicMed, commercial privileges a second-class, and airline transport pilot-in-command privileges a first-class. For private privileges a medical lasts to the end of the 60th month after the exam if you were under 40 that day, otherwise the 24th; for commercial privileges a first- or second-class lasts to the end of the 12th.
    terms: 3rd class, 2nd class, 1st class, flight physical
    paragraphs:
      - at: (a)
        questions: What class of medical does a commercial pilot need? Does a student need a medical to solo? Does a CFI need a medical?
      - at: (c)
        terms: BasicMed, driver's license medical
        questions: Can a sport pilot fly with a driver's license? What do I need for BasicMed?
      - at: (d)
        terms: medical duration, medical expiration, medical validity
        questions: How long is a third class medical good for? When does my medical expire if I am over 40? How long does a first class medical last?
  - id: 14 CFR 61.25
    title: Change of name
    summary: To change the name on a certificate, apply with the certificate and a copy of the marriage license, court order or other proof.
    terms: name change, married, divorce
    questions: How do I change the name on my license? What do I send the FAA after getting married? Do I get my documents back after a name change?
  - id: 14 CFR 61.29
    title: Replacing a lost certificate
    summary: Ask the FAA to replace a lost pilot certificate, medical or knowledge test report. A document from the FAA confirming it serves in the meantime, for up to 60 days.
    terms: duplicate, replacement
    paragraphs:
      - at: (a)
        terms: lost license, stolen certificate
        questions: What if I lose my pilot certificate?
      - at: (b)
        terms: lost medical
        questions: How do I replace a lost medical?
      - at: (e)
        questions: Can I fly while waiting for a replacement?
  - id: 14 CFR 61.31
    title: Type ratings and extra endorsements
    summary: Complex, high-performance (an engine of more than 200 horsepower), tailwheel and high-altitude pressurized airplanes each need training and an endorsement before you act as pilot in command. Large aircraft and turbojets need a type rating.
    terms: sign-off
    paragraphs:
      - at: (a)
        terms: jet type rating
        questions: When is a type rating required?
      - at: (d)
        questions: Can I solo a class I am not rated in?
      - at: (e)
        terms: complex endorsement, retract
        questions: Do I need an endorsement for retractable gear?
      - at: (f)
        terms: high performance endorsement
        questions: What is a high performance airplane?
      - at: (g)
        terms: high altitude endorsement
        questions: When do I need a high altitude endorsement?
      - at: (i)
        terms: taildragger, tailwheel endorsement
        questions: What do I need to fly a taildragger?
  - id: 14 CFR 61.35
    title: Taking the knowledge test
    summary: For the knowledge test you need an instructor's endorsement, where the certificate calls for one, and identification with photo, signature, date of birth and address. The FAA sets the passing grade.
    terms: written test, written exam, FAA written, passing score, test endorsement
    questions: What do I need to take the written test? Do I need an endorsement for the written? What ID do I bring to the testing center?
  - id: 14 CFR 61.37
    title: Cheating on a knowledge test
    summary: Copying a test, giving or taking help, or using unauthorized aids bars you from applying or testing for 1 year, and can cost the certificates you hold.
    terms: cheating, written test misconduct
    questions: What happens if I cheat on the written? Can I bring notes into the test? May I copy test questions?
  - id: 14 CFR 61.39
    title: Before the checkride
    summary: You need the knowledge test passed within the preceding 24 calendar months, the required training and experience, a medical if one is required, and an application. Your instructor endorses that you trained within the preceding 2 calendar months, are prepared, and know the subjects you missed.
    terms: check ride
    paragraphs:
      - at: (a)
        terms: checkride prerequisites
        questions: What do I need before my checkride?
      - at: (a)(1)
        terms: written test expiration
        questions: How long is my written test good for?
      - at: (a)(6)
        terms: practical test endorsement
        questions: Which endorsements does a checkride need?
      - at: (a)(7)
        terms: IACRA, 8710
      - at: (g)
        questions: How long do I have to finish a discontinued checkride?
  - id: 14 CFR 61.43
    title: How a checkride is judged
    summary: You pass by performing the tasks to the standard with mastery and sound judgment; failing any area of operation fails the test. After a failure or discontinuance, credit for areas passed lasts 60 days.
    terms: checkride, check ride
    paragraphs:
      - at: (a)
        terms: ACS standards
        questions: What does it take to pass a practical test?
      - at: (e)
        questions: What happens if my checkride is stopped for weather?
      - at: (f)
        terms: letter of discontinuance, notice of disapproval, pink slip, bust
        questions: Do I keep credit for what I passed?
  - id: 14 CFR 61.45
    title: The airplane for a checkride
    summary: You supply a suitable, airworthy aircraft of the category and class sought, with the equipment and controls for every task, and a view-limiting device where instrument tasks are tested.
    paragraphs:
      - at: (a)
        terms: checkride airplane
        questions: What airplane can I use for my checkride? Can I take a checkride in an experimental?
      - at: (c)
        terms: dual controls
      - at: (d)
        terms: hood, foggles
        questions: Must I bring a hood to the checkride?
  - id: 14 CFR 61.47
    title: The examiner's role
    summary: The examiner observes and is not pilot in command unless that was agreed beforehand. Passenger-carrying rules do not apply between applicant and examiner.
    terms: DPE, designated pilot examiner, checkride PIC
    questions: Who is PIC on a checkride? Is the examiner a passenger? Can the DPE act as pilot in command?
  - id: 14 CFR 61.49
    title: Retesting
    summary: After failing a knowledge or practical test you need more training, and an endorsement from the instructor who gave it, before you try again. An instructor applicant who failed on stalls or spins must teach spins on the retest, in an aircraft certificated for them.
    terms: failed checkride, failed written, retake, retest, bust
    questions: What if I fail my checkride? How do I retake the written test? Do I need a new endorsement after failing?
  - id: 14 CFR 61.51
    title: Logging time
    summary: Log the training and experience that you use for a certificate, rating, flight review or currency. A certificated pilot's ways to log pilot-in-command time include being sole manipulator of an aircraft for which the pilot is rated, its sole occupant, or the instructor giving training. A student logs it only when solo and endorsed, and carries the logbook and student certificate on solo cross-country flights.
    terms: logging time
    paragraphs:
      - at: (a)
        questions: Do I have to log every flight?
      - at: (b)
        terms: logbook entries
        questions: What must a logbook entry contain?
      - at: (e)
        terms: log PIC, sole manipulator
        questions: When can I log PIC time?
      - at: (e)(1)
        terms: safety pilot time
        questions: Can a safety pilot log time?
      - at: (e)(3)
        questions: Can a CFI log PIC while instructing?
      - at: (e)(4)
        questions: Can a student log PIC?
      - at: (f)
        terms: SIC time
        questions: When can I log second in command?
      - at: (g)
        terms: hood time, actual instrument
        questions: When can I log instrument time?
      - at: (g)(3)
        questions: How do I log an approach?
      - at: (h)
        terms: dual received
      - at: (i)
        questions: Do I have to carry my logbook?
  - id: 14 CFR 61.53
    title: Flying while unfit
    summary: Do not act as pilot in command or required crew when you know, or have reason to know, of a condition, medication or treatment that leaves you unable to meet your medical standard or to fly safely.
    terms: self-grounding, sick, illness, medication, medicine, medically unfit
    questions: Can I fly when I am sick? Can I fly while taking medication? When must I ground myself?
  - id: 14 CFR 61.55
    title: Second in command
    summary: Sets the certificate, ratings and recent familiarization that a second in command needs where the aircraft or operation requires more than one pilot.
    terms: SIC, copilot, first officer
    questions: Does a copilot need a type rating?
    paragraphs:
      - at: (a)
        questions: What do I need to be second in command?
      - at: (d)
        terms: SIC type rating
      - at: (f)(4)
        questions: Do SIC training rules apply to a safety pilot?
  - id: 14 CFR 61.56
    title: Flight review
    summary: To act as pilot in command you need a flight review, of at least 1 hour of ground and 1 hour of flight training, within the preceding 24 calendar months. A student in training with a current solo endorsement is exempt. A passed checkride or a phase of the FAA's proficiency program takes its place.
    terms: BFR, biennial flight review, biannual, rusty pilot
    paragraphs:
      - at: (a)
        questions: What does a BFR consist of?
      - at: (c)
        terms: every two years
        questions: How often do I need a flight review?
      - at: (d)
        questions: Does a checkride count as a flight review?
      - at: (e)
        terms: WINGS
        questions: Does WINGS replace a flight review?
      - at: (g)
        questions: Does a student need a flight review?
  - id: 14 CFR 61.57
    title: Currency
    summary: To carry people you need three takeoffs and landings as sole manipulator of the controls in the same category and class (and type, if required) within 90 days, to a full stop in a tailwheel airplane; to carry them from 1 hour after sunset to 1 hour before sunrise, those must be full-stop and in that period. IFR needs six approaches, holding, and intercepting and tracking within the preceding 6 calendar months; once that has lapsed for more than 6 calendar months, only an instrument proficiency check restores it.
    terms: recency, stay current
    paragraphs:
      - at: (a)
        terms: passenger currency, 90 day rule, tailwheel currency
        questions: How many landings do I need to carry passengers? Do touch and goes count for currency?
      - at: (b)
        terms: night currency
        questions: What do I need to take passengers at night? Must night landings be to a full stop, or do touch and goes count?
      - at: (c)
        terms: instrument currency, IFR currency, 6 HITS, 66HIT
        questions: How do I stay instrument current?
      - at: (c)(2)
        questions: Can I use a simulator for instrument currency?
      - at: (d)
        terms: IPC, instrument proficiency check
        questions: When do I need an IPC? What if my instrument currency has lapsed?
  - id: 14 CFR 61.60
    title: Change of address
    summary: After a change of permanent mailing address you may not use your certificate beyond 30 days unless you have told the FAA in writing.
    terms: moved, moving, new address, address update
    questions: How long do I have to tell the FAA I moved? Can I fly after moving house? Can I use a PO box as my address?
  - id: 14 CFR 61.63
    title: Adding a category, class or type
    summary: An added rating takes training, an endorsement and a practical test. An added class normally needs no set hours; an added category needs that category's experience.
    terms: add-on rating
    questions: Do I need another written for an add-on?
    paragraphs:
      - at: (c)
        terms: multi add-on, multiengine rating, seaplane rating, twin
        questions: How do I add a multi-engine rating? How many hours does a seaplane rating take?
  - id: 14 CFR 61.65
    title: Instrument rating
    summary: The airplane rating needs 50 hours of cross-country as pilot in command and 40 hours of actual or simulated instrument time, 15 of them with an instrument instructor. That includes 3 hours of training within 2 calendar months before the checkride, and a dual IFR cross-country of 250 nautical miles with an approach at each airport and three different kinds of approach in all.
    terms: IFR rating, instrument ticket
    paragraphs:
      - at: (a)
        questions: Who is eligible for an instrument rating?
      - at: (d)
        terms: instrument hours
        questions: How many hours do I need for an instrument rating?
      - at: (d)(2)(ii)
        terms: long IFR cross-country
        questions: What is the long IFR cross-country?
      - at: (h)
        terms: simulator credit
        questions: How much simulator time counts toward the instrument rating?
      - at: (i)
        terms: BATD, AATD
  - id: 14 CFR 61.69
    title: Towing gliders
    summary: A tow pilot needs at least a private certificate, 100 hours as pilot in command in that category, class and type, towing training with endorsements, and recent tows.
    terms: tow pilot, glider tow, aerotow
    paragraphs:
      - at: (a)
        questions: What do I need to tow gliders? Can a private pilot tow a glider?
      - at: (a)(6)
        questions: How does a tow pilot stay current?
  - id: 14 CFR 61.71
    title: Graduates of approved courses
    summary: A graduate of an approved school course is taken to meet this part's experience and training requirements if the practical test is passed within 60 days of graduating.
    terms: 141 graduate, graduation certificate validity
    questions: How long is my graduation certificate good for? Do I need part 61 hours after a 141 course? When must a graduate take the checkride?
  - id: 14 CFR 61.75
    title: Certificate based on a foreign license
    summary: The holder of a foreign license at private level or above may be issued a US private certificate that rests on it and carries its limits.
    terms: foreign license conversion, validation, piggyback, ICAO license
    questions: Can I fly in the US on a foreign license? How do I convert my license? Does my foreign instrument rating carry over?
  - id: 14 CFR 61.83
    title: Student pilot eligibility
    summary: A student pilot must be at least 16 (14 for gliders and balloons) and able to read, speak, write and understand English.
    terms: minimum age to solo, student age
    questions: How old do I have to be to solo? Who can get a student pilot certificate? Must a student speak English?
  - id: 14 CFR 61.85
    title: Applying as a student
    summary: Apply for a student pilot certificate through a Flight Standards office, an examiner, a school's certification representative or a flight instructor.
    terms: IACRA, student license application
    questions: How do I get a student pilot certificate? Can my instructor take my application? Where do I apply as a student?
  - id: 14 CFR 61.87
    title: Solo requirements
    summary: Before solo a student passes the instructor's knowledge test and is trained to proficiency in the listed maneuvers. The endorsement is for a make and model and must be from the preceding 90 days; night solo needs its own training and endorsement.
    terms: first solo, presolo
    questions: What do I need before my first solo?
    paragraphs:
      - at: (b)
        terms: pre-solo written
        questions: What is on the pre-solo test?
      - at: (d)
        questions: Which maneuvers must I learn before solo?
      - at: (n)
        terms: 90 day solo endorsement, solo sign-off
        questions: How long is a solo endorsement good for?
      - at: (o)
        terms: night solo
        questions: Can a student solo at night?
  - id: 14 CFR 61.89
    title: What a student may not do
    summary: A student may not be pilot in command with a passenger, for pay or business, or without sight of the surface. Visibility must be at least 3 statute miles by day and 5 at night, and the instructor's logbook limits are binding.
    terms: student pilot limitations, student restrictions
    paragraphs:
      - at: (a)(1)
        questions: Can a student pilot carry passengers?
      - at: (a)(5)
        questions: Can a student fly to another country?
      - at: (a)(6)
        terms: student weather minimums, solo visibility
        questions: What visibility does a student need?
      - at: (a)(7)
        questions: Can a student fly above a cloud layer?
  - id: 14 CFR 61.93
    title: Solo cross-country
    summary: A student needs cross-country training and endorsements to fly more than 25 nautical miles from the home airport or to land at any other airport, and an instructor reviews the planning of each cross-country. Separate endorsements allow practice at an airport within 25 nautical miles, or repeated trips to one within 50.
    terms: solo XC
    paragraphs:
      - at: (a)(1)
        questions: How far can a student fly solo?
      - at: (b)(1)
        terms: solo to another airport
        questions: Can I land solo at another airport?
      - at: (b)(2)
        terms: repeated solo cross-country
      - at: (c)
        terms: student cross-country endorsement
        questions: What endorsements do I need for a solo cross-country?
      - at: (c)(3)
        questions: Must my instructor check my flight planning each time?
  - id: 14 CFR 61.95
    title: Students in Class B
    summary: To solo in Class B airspace, or at an airport in it, a student needs ground and flight training for that specific place and an endorsement from the preceding 90 days.
    terms: Bravo endorsement, student in Bravo
    questions: Can a student pilot fly in Class B? How long is a Class B endorsement good for? Can a student land at a Class B airport?
  - id: 14 CFR 61.101
    title: Recreational pilot limits
    summary: A recreational pilot carries at most one passenger, by day, and stays within 50 nautical miles of the departure airport unless further trained and endorsed.
    terms: recreational privileges, rec pilot
    questions: What can a recreational pilot do?
    paragraphs:
      - at: (b)
        questions: How far can a recreational pilot fly?
      - at: (e)
        questions: Can a recreational pilot fly at night?
  - id: 14 CFR 61.103
    title: Private pilot eligibility
    summary: For airplanes you must be 17, use English, hold a student, sport or recreational certificate, have the endorsements and experience, and pass the knowledge and practical tests.
    terms: PPL requirements, private pilot age, private license
    questions: How old do I have to be for a private license? What are the requirements to become a private pilot? Must I hold a student certificate first?
  - id: 14 CFR 61.105
    title: Private pilot knowledge areas
    summary: Lists the subjects that a private applicant learns in ground training or home study, from regulations and weather to performance and decision making.
    terms: PPL ground school, private written subjects
    questions: What is on the private pilot written? Is ground school required? Can I study at home for the private test?
  - id: 14 CFR 61.107
    title: Private pilot flight training areas
    summary: Lists the areas of operation in which a private applicant must receive and log ground and flight training.
    questions: What flight training does the private require?
    paragraphs:
      - at: (b)(1)
        terms: PPL maneuvers, areas of operation
        questions: Which maneuvers must a private pilot learn? What are the private areas of operation?
  - id: 14 CFR 61.109
    title: Private pilot hours
    summary: "Single-engine airplane: 40 hours, with 20 of instruction and 10 solo. Instruction includes 3 hours each of cross-country, instrument, recent test preparation and night, the last with a cross-country of over 100 nautical miles in total and 10 takeoffs and full-stop landings. Solo includes 5 hours of cross-country, a trip of 150 nautical miles with full-stop landings at three points and one leg of more than 50, and three takeoffs and full-stop landings with a tower operating."
    paragraphs:
      - at: (a)
        terms: PPL hours, minimum hours, dual
        questions: How many hours do I need for a private license?
      - at: (a)(2)
        terms: night cross-country
        questions: How much night training does a private pilot need? How many night landings do I need for the private?
      - at: (a)(3)
        terms: hood time
        questions: How much instrument time does the private need?
      - at: (a)(5)
        questions: How much solo time do I need?
      - at: (a)(5)(ii)
        terms: long solo cross-country
        questions: How long is the long solo cross-country?
      - at: (a)(5)(iii)
        terms: towered landings
        questions: How many solo landings at a towered airport?
      - at: (k)
        questions: Does simulator time count toward the private?
  - id: 14 CFR 61.110
    title: Night training exceptions
    summary: A person who trains and lives in Alaska may be certificated without the night training, with night flying prohibited, and must complete it within 12 calendar months.
    terms: Alaska, night flying prohibited
    questions: Can I get a private without night training? How is a night limitation removed? What is the Alaska night exception?
  - id: 14 CFR 61.113
    title: Private privileges and BasicMed limits
    summary: Apart from listed exceptions, a private pilot may not fly for pay and must pay at least a pro rata share of fuel, oil, airport and rental costs. BasicMed flying is limited to aircraft of up to 7 occupants and 12,500 pounds, 6 passengers, 18,000 feet MSL and 250 knots.
    paragraphs:
      - at: (a)
        terms: get paid, compensation
        questions: Can a private pilot be paid to fly?
      - at: (b)
        terms: business flying
        questions: Can I fly for my job?
      - at: (c)
        terms: cost sharing, split costs, share expenses, pro rata
        questions: Can I split costs with my passengers? Can friends pay for the fuel?
      - at: (d)
        questions: Can a private pilot fly for charity?
      - at: (i)
        terms: BasicMed limitations
        questions: What can I fly under BasicMed?
  - id: 14 CFR 61.123
    title: Commercial eligibility
    summary: You must be 18, use English, hold at least a private certificate, have the endorsements and experience, and pass the knowledge and practical tests.
    terms: CPL requirements, commercial age
    questions: How old must a commercial pilot be? Who is eligible for a commercial license? Do I need a private before the commercial?
  - id: 14 CFR 61.125
    title: Commercial knowledge areas
    summary: Lists the subjects that a commercial applicant learns in ground training or home study.
    terms: CPL ground school, commercial written subjects
    questions: What is on the commercial written? What ground training does the commercial need? Can I home study for the commercial?
  - id: 14 CFR 61.127
    title: Commercial flight training areas
    summary: Lists the areas of operation in which a commercial applicant must receive and log training.
    questions: What flight training does a commercial pilot need?
    paragraphs:
      - at: (b)(1)
        terms: CPL maneuvers, commercial areas of operation
        questions: Which maneuvers does the commercial cover? Are high-altitude operations part of commercial training?
  - id: 14 CFR 61.129
    title: Commercial hours
    summary: "Single-engine airplane: 250 hours, with 100 as pilot in command (50 cross-country) and 20 of training, including 10 instrument and 10 in a complex, turbine or technically advanced airplane. Training also includes test preparation and a day and a night cross-country, each of 2 hours and more than 100 nautical miles from the start. Another 10 hours, solo or doing the pilot in command's duties with an instructor aboard, include 5 at night with 10 takeoffs and landings at a towered airport, and a trip of at least 300 nautical miles with landings at three points, one at least 250 from the start."
    paragraphs:
      - at: (a)
        terms: CPL hours
        questions: How many hours do I need for a commercial license?
      - at: (a)(3)(ii)
        terms: TAA, complex time
        questions: Can I use a TAA instead of a complex airplane?
      - at: (a)(4)
        terms: PDPIC, commercial night requirement
        questions: What night time does the commercial need?
      - at: (a)(4)(i)
        terms: commercial long cross-country
        questions: What is the commercial long cross-country?
      - at: (j)
        questions: What is a technically advanced airplane?
  - id: 14 CFR 61.133
    title: Commercial privileges
    summary: A commercial pilot may fly for pay when also qualified under the rules for that operation. Without an instrument rating, an airplane pilot may not carry passengers for hire at night or on cross-country flights beyond 50 nautical miles.
    paragraphs:
      - at: (a)(1)
        terms: fly for hire, get paid, CPL privileges
        questions: What can a commercial pilot do? Can I charge passengers?
      - at: (b)(1)
        terms: commercial limitations
        questions: What if I have a commercial without an instrument rating?
  - id: 14 CFR 61.153
    title: Airline transport pilot eligibility
    summary: The unrestricted certificate needs age 23 and the restricted one 21, with good moral character, the experience and the tests; most applicants come with a commercial certificate and instrument rating.
    terms: ATP age, airline pilot requirements
    questions: How old must I be for an ATP? Who is eligible for an ATP? What do I need to be an airline pilot?
  - id: 14 CFR 61.159
    title: Airline transport pilot hours
    summary: The airplane certificate needs 1,500 hours, including 500 cross-country, 100 at night, 75 instrument, 50 in the class sought and 250 as pilot in command.
    paragraphs:
      - at: (a)
        terms: ATP minimums, 1500 hour rule, airline hours
        questions: How many hours do I need for an ATP?
      - at: (a)(1)
        questions: How much cross-country does the ATP need?
      - at: (a)(2)
        questions: How much night time do airlines require?
  - id: 14 CFR 61.160
    title: Restricted airline transport pilot
    summary: Military pilots may qualify at 750 hours, and graduates of authorized aviation degree programs at 1,000 or 1,250, depending on the degree and credits.
    terms: R-ATP, RATP, restricted ATP
    questions: How many hours for a restricted ATP? Who qualifies for an R-ATP?
    paragraphs:
      - at: (b)
        questions: Does a degree lower the ATP minimums?
  - id: 14 CFR 61.183
    title: Flight instructor eligibility
    summary: An airplane instructor must be 18, hold a commercial or airline transport certificate with instrument privileges, pass the knowledge and practical tests, have a stall and spin endorsement, and have 15 hours as pilot in command in the category and class.
    terms: CFI requirements, become an instructor
    questions: What do I need to become a CFI?
    paragraphs:
      - at: (a)
        questions: How old must a flight instructor be?
      - at: (e)
        terms: FOI
        questions: Who is exempt from the FOI test?
      - at: (i)
        terms: spin endorsement, spin training
        questions: Is spin training required?
  - id: 14 CFR 61.185
    title: Instructor knowledge areas
    summary: An instructor applicant logs ground training in the fundamentals of instructing and in the subjects to be taught. Certain teachers and existing instructors are excused from the fundamentals.
    terms: FOI, CFI ground training, FIA
    questions: What are the fundamentals of instructing? What ground training does a CFI need? Do teachers need FOI training?
  - id: 14 CFR 61.187
    title: Instructor flight training areas
    summary: An instructor applicant needs training, and an endorsement of proficiency, in the listed areas of operation.
    terms: CFI areas of operation, CFI training
    questions: What flight training does a CFI applicant need? What does the CFI checkride cover? Which endorsement shows CFI proficiency?
  - id: 14 CFR 61.189
    title: Instructor records
    summary: An instructor signs the logbook of everyone taught, and keeps for at least 3 years a record of solo endorsements and of test endorsements with their results.
    terms: CFI records, recordkeeping
    questions: How long must a CFI keep records? What records does an instructor keep? Must the instructor sign my logbook?
  - id: 14 CFR 61.191
    title: Added instructor ratings
    summary: An added instructor rating needs the eligibility requirements for that rating, but no new test on the fundamentals of instructing.
    terms: CFII, MEI, instructor add-on
    questions: How do I add a CFII? What do I need for an MEI? Do I retake the FOI for an add-on?
  - id: 14 CFR 61.193
    title: Instructor privileges
    summary: Within their ratings, instructors may train and endorse for certificates, ratings, flight reviews, recency and tests, and may accept student pilot applications.
    terms: CFI privileges
    questions: What can a CFI endorse? What may a flight instructor do? Can a CFI process a student application?
  - id: 14 CFR 61.195
    title: Instructor limits
    summary: An instructor may give at most 8 hours of flight training in any 24 consecutive hours, and only with the proper ratings. Training for a multiengine rating takes 5 hours as pilot in command in the make and model, and teaching first-time instructor applicants takes added qualifications.
    terms: CFI limitations
    paragraphs:
      - at: (a)
        terms: instructor duty time
        questions: How many hours a day can a CFI teach?
      - at: (c)
        terms: CFII required
        questions: Do I need a CFII to give instrument training?
      - at: (f)
        questions: How much time in type does an MEI need?
      - at: (h)
        terms: two year CFI
        questions: Who can train an initial CFI applicant?
      - at: (i)
        terms: self-endorsement
        questions: Can an instructor endorse himself?
  - id: 14 CFR 61.197
    title: Instructor recent experience
    summary: To instruct you need a qualifying event within the preceding 24 calendar months, such as an instructor practical test, a refresher course, or at least 5 applicants endorsed with at least 80 percent passing first time. A course or a pass record must be documented to the FAA, a course within 3 calendar months.
    terms: CFI currency, CFI recency
    paragraphs:
      - at: (a)
        questions: How often do I need a FIRC?
      - at: (b)
        terms: CFI renewal, FIRC
        questions: How do I renew my CFI? What pass rate keeps an instructor current?
  - id: 14 CFR 61.199
    title: Reinstating instructor privileges
    summary: Within 3 calendar months after the recent experience period ends, a refresher course and an application restore your privileges; you may not instruct in the meantime. After that a civilian instructor needs a practical test.
    terms: expired CFI, lapsed CFI, CFI reinstatement
    paragraphs:
      - at: (a)
        questions: What if my CFI has lapsed?
      - at: (a)(1)
        terms: grace period
        questions: Is there a grace period for instructors? Can a FIRC reinstate my CFI?
  - id: 14 CFR 61.213
    title: Ground instructor eligibility
    summary: A ground instructor must be 18, use English and pass knowledge tests on the subjects of the rating and, unless excused, the fundamentals of instructing.
    terms: AGI, BGI, IGI
    questions: How do I become a ground instructor? Which tests does an AGI take? Must a ground instructor be a pilot?
  - id: 14 CFR 61.215
    title: Ground instructor privileges
    summary: Says which ground training, and which knowledge test recommendations, the basic, advanced and instrument ground instructor ratings allow.
    terms: AGI privileges, BGI, IGI
    questions: What can an AGI do? Can a ground instructor sign me off for the written? Can a ground instructor give the ground part of a flight review?
  - id: 14 CFR 61.315
    title: Sport pilot limits
    summary: A sport pilot may carry one passenger and share expenses, paying at least half, but may not fly for pay or business. Other limits cover altitude, visibility, airspace and night, some of which further training lifts.
    terms: sport pilot privileges, light sport, LSA, MOSAIC
    questions: What can a sport pilot do? How high can a sport pilot fly? Can a sport pilot carry passengers?
  - id: 14 CFR 61.316
    title: What a sport pilot may fly
    summary: Sets the stall speed, seating and design limits of the aircraft that a sport pilot may fly.
    terms: MOSAIC, light sport aircraft, LSA
    questions: Which airplanes can a sport pilot fly? What is the sport pilot stall speed limit? Can a sport pilot fly a four-seat airplane?
