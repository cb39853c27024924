title: DC SFRA departure, arrival and pattern work
phase: navigation
placements: { private: 1, commercial: 1 }
keywords: [SFRA, FRZ, ADIZ, Potomac, Washington, gate, squawk 1234, special flight rules]
objective: Leave, enter and fly the pattern in the Washington Special Flight Rules Area without a violation.
setup:
  - Read the current SFRA NOTAMs, which change these details, and carry the terminal area chart.
  - You need a working two-way radio and an altitude-reporting transponder.
steps:
  - id: training
    text: Complete the FAA's special awareness course before flying VFR as pilot in command within 60 NM of the DCA VOR/DME. That covers every school base, and solo students too. Keep its certificate, which you must show on request.
  - id: position
    text:
      - when: { base: [KHEF, KJYO] }
        text: Your base is inside the SFRA, which reaches 30 NM from DCA and from the surface up to but not including FL180. Every flight follows its rules.
      - when: { base: [KRMN, KHWY] }
        text: Your base is only a few miles outside the SFRA, which reaches 30 NM from DCA and from the surface up to but not including FL180. Plan each departure to stay clear.
      - text: Your base is outside the SFRA, which reaches 30 NM from DCA and from the surface up to but not including FL180.
  - id: file
    text: File one SFRA flight plan for the way out and another for the way in, naming the gate.
    why: A plan closes when you leave the SFRA or land inside it. It gives no search and rescue.
  - id: leesburg
    when: { base: KJYO }
    text: Leesburg's maneuvering area has its own procedures by NOTAM. Read it, check the tower's status, and use those procedures only as it allows.
  - id: depart
    text: Before takeoff inside the SFRA, get a discrete code from ATC and set it. Stay in two-way contact, and keep the code until you are outside.
  - id: arrive
    text: To enter, call Potomac Approach while well outside. Remain outside until you have two-way contact, are squawking your code and have been told to proceed.
  - id: code
    text: Never squawk 1200 inside the SFRA. Keep the assigned code until you have landed and parked.
  - id: airspace
    text: Stay out of Class B unless you hear a clearance into it, and stay out of the Flight Restricted Zone, about 13 to 15 NM around DCA.
    why: An SFRA code is not a clearance into either.
  - id: towered
    text: For pattern work with an operating tower, ask to remain in the pattern, squawk 1234 unless given another code, and stay in contact. If the airplane is equipped for it, you must also monitor 121.5.
  - id: non-towered
    text: For pattern work without an operating tower, file an SFRA plan for it, get and squawk a discrete code, announce on the CTAF and, if the airplane is equipped for it, monitor 121.5.
  - id: leave-pattern
    text: Before you leave the pattern, meet the rules for any other flight, with its SFRA plan, a discrete code and contact with ATC.
  - id: intercept
    text: If you are intercepted, follow the interceptor and call on 121.5. If alternating red and green lights are aimed at you, tell ATC at once. If you are not in contact, turn directly away from the center of the SFRA and call on 121.5.
tolerances:
  private:
    - Identify the special flight rules area and meet each of its requirements.
  commercial:
    - Identify the special flight rules area and meet each of its requirements.
errors:
  - Pressing the transponder's VFR button from habit.
  - Filing only the outbound plan.
  - Drifting over the boundary while waiting for a code.
  - Leaving the pattern on code 1234.
acs: [PA.I.E, CA.I.E]
rules:
  [14 CFR 91.161, 14 CFR 93.335, 14 CFR 93.339, 14 CFR 93.341, AIM 3-5-8, AIM 5-6-13, AIM 5-6-16]
questions:
  - id: course
    step: training
    prompt: Within how many NM of the DCA VOR/DME does VFR flight need the special awareness course?
    answer: 60 NM
    typed: true
  - id: base
    step: position
    prompt: Where does this airplane's base lie in relation to the DC SFRA?
    answer:
      - when: { base: [KHEF, KJYO] }
        text: Inside it
      - text: Outside it, but within the training ring
  - id: plans
    step: file
    prompt: You will leave the SFRA for the practice area and then return. How many SFRA flight plans do you file?
    answer: Two, one each way
    wrong:
      - One for both
      - None, if under an hour
  - id: pattern
    step: towered
    prompt: Unless given another, what code do you squawk for pattern work at a towered SFRA airport?
    answer: "1234"
    typed: true
  - id: bravo
    step: airspace
    certificate: commercial
    prompt: You have your SFRA code and Potomac says "transponder observed". May you enter Class B?
    answer: No, that needs its own clearance
    wrong:
      - Yes, the code is the clearance
      - Yes, on your filed route
  - id: change
    step: code
    certificate: commercial
    prompt: Inbound inside the SFRA, you are told to change to the advisory frequency. What do you squawk?
    answer: The assigned code
    wrong:
      - 1200, as service has ended
      - 1234, for the traffic pattern
