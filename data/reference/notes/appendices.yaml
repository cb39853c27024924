notes:
  - id: 14 CFR 43 Appendix A
    title: Preventive maintenance and major work
    summary: Lists what counts as a major alteration, a major repair and preventive maintenance. Preventive maintenance is only the listed work, such as changing tires, spark plugs, batteries, oil filters and landing or position light bulbs, and only where it needs no complex assembly.
    questions: Is a repair major or minor?
    paragraphs:
      - at: (a)
        terms: major alteration
      - at: (b)
        terms: major repair
      - at: (c)
        terms: owner maintenance, pilot maintenance, preventative maintenance list, oil change
        questions: What maintenance can a pilot do? What is on the preventive maintenance list? Can I change the oil, a tire or a spark plug myself?
  - id: 14 CFR 43 Appendix D
    title: What an annual or 100-hour covers
    summary: Annual and 100-hour inspections share one list of items, covering the fuselage, cabin, engine, landing gear, wings, tail, propeller and radios. The aircraft is opened up and cleaned first, and the engine check includes cylinder compression.
    terms: annual checklist, inspection scope, compression check
    questions: What is checked in an annual inspection? What does a 100-hour inspection include?
  - id: 14 CFR 91 Appendix D
    title: Airports with special restrictions
    summary: Lists the airports with a 30-nautical-mile ring where a transponder and ADS-B Out are required below 10,000 feet MSL, those closed to fixed-wing special VFR, and those closed to solo student, sport and recreational pilots. Washington National and Andrews are on each list, Baltimore on the first and second, and Dulles on the first only.
    terms: busiest Class B airports
    paragraphs:
      - at: Section 1
        terms: Mode C veil airports
        questions: Which airports have a Mode C veil?
      - at: Section 3
        terms: NO SVFR airports
        questions: Where is special VFR prohibited?
      - at: Section 4
        terms: no student pilot airports
        questions: At which Class B airports may a student not solo?
  - id: 14 CFR 141 Appendix B
    title: Part 141 private course
    summary: A single-engine airplane course has at least 35 hours of ground and 35 of flight training, including 20 dual and 5 solo. The dual includes 3 hours each of cross-country, night, instrument flying and test preparation, the last within 60 days before the test. The solo includes a 100-nautical-mile cross-country with landings at three points and a leg of more than 50, and three takeoffs and full-stop landings at an airport with an operating tower.
    terms: 141 PPL, private pilot syllabus
    paragraphs:
      - at: (4)(a)
        terms: 141 private hours, 35 hour private
        questions: How many hours does a part 141 private take?
      - at: (4)(b)(1)
        questions: What night training does a 141 private course need?
      - at: (4)(c)
        terms: 141 simulator credit
      - at: (5)(a)
        terms: 141 long solo
        questions: How long is the solo cross-country under part 141?
  - id: 14 CFR 141 Appendix C
    title: Part 141 instrument course
    summary: An initial instrument course has at least 30 hours of ground and 35 of instrument training, and you need a private certificate before its flying begins. The airplane course includes a dual IFR cross-country of at least 250 nautical miles along airways or ATC routing, with a straight-line leg of at least 100, an approach at each airport and three kinds of approach.
    terms: 141 IFR, instrument syllabus
    paragraphs:
      - at: (4)(a)
        terms: 141 instrument hours
        questions: How many hours does a part 141 instrument rating take?
      - at: (4)(b)
        terms: 141 sim time, AATD credit, BATD credit
        questions: How much simulator time counts in a 141 instrument course?
      - at: (4)(c)(1)
        terms: 141 long IFR cross-country
        questions: What is the IFR cross-country under part 141?
  - id: 14 CFR 141 Appendix D
    title: Part 141 commercial course
    summary: A single-engine airplane course has at least 35 hours of ground and 120 of flight training, including 55 dual and 10 solo or performing the duties of pilot in command with an instructor aboard. The dual includes 10 hours of instrument training and 10 in a complex, turbine or technically advanced airplane. Outside Hawaii, the long cross-country has landings at three points and one straight-line leg of at least 250 nautical miles.
    terms: 141 CPL, commercial syllabus
    questions: What cross-countries does a 141 commercial course need?
    paragraphs:
      - at: (2)
        questions: Do I need an instrument rating to enroll in a 141 commercial course?
      - at: (4)(a)
        terms: 141 commercial hours, 120 hour commercial
        questions: How many hours does a part 141 commercial take?
      - at: (5)(a)
        terms: 141 long commercial cross-country
  - id: 14 CFR 141 Appendix F
    title: Part 141 instructor course
    summary: An initial airplane instructor course has at least 40 hours of ground and 25 of flight training, and you need a commercial or airline transport certificate before its flying begins. It includes a spin training endorsement and showing that you can teach stalls and spins.
    terms: 141 CFI hours, CFI academy, CFI syllabus, CFI initial course
    questions: How many hours does a part 141 CFI course take? Who may enroll in a 141 flight instructor course?
  - id: 14 CFR 141 Appendix G
    title: Part 141 instrument instructor course
    summary: The course has at least 15 hours of ground and 15 of flight training. Before its flying begins you need a commercial or airline transport certificate with instrument privileges.
    terms: 141 CFII hours, double I course, CFII syllabus
    questions: How many hours does a part 141 CFII course take?
  - id: AIM Appendix 1
    title: Wildlife strike form
    summary: The place of the FAA's form for reporting a strike by a bird or other wildlife.
    terms: bird strike form, deer strike
    questions: Which form reports a bird strike?
  - id: AIM Appendix 3
    title: AIM abbreviations
    summary: Spells out the abbreviations and acronyms that the AIM uses.
    terms: acronym list, abbreviation list
    questions: Where is the list of aviation acronyms?
  - id: AIM Appendix 4
    title: The ICAO flight plan form
    summary: Explains each item of the international flight plan form, with its equipment and surveillance codes. Civil pilots use it for domestic VFR, IFR and SFRA plans too, since Flight Service takes the older form only for military and stereo route plans.
    terms: ICAO flight plan, equipment codes, equipment suffix, surveillance codes, PBN codes, item 10, item 18
    questions: How do I fill out an ICAO flight plan? Which equipment codes do I file? What is my ADS-B code on a flight plan?
