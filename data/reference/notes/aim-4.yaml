notes:
  - id: AIM 4-1-3
    title: Flight Service
    summary: Flight Service gives briefings, handles flight plans, relays clearances, helps lost aircraft and starts search and rescue.
    terms: FSS, Leidos, WX-BRIEF, radio
    questions: What does Flight Service do? Who opens my flight plan? What is an FSS?
  - id: AIM 4-1-9
    title: Airports without a tower
    summary: Monitor and announce on the common traffic advisory frequency from 10 miles out, and report downwind, base, final and leaving the runway. Departing, call before taxiing and before taking the runway.
    terms: CTAF, non-towered, nontowered, uncontrolled field, radio calls, UNICOM
    questions: What radio calls do I make at an uncontrolled airport?
    paragraphs:
      - at: (c)
        questions: When do I make my first CTAF call?
      - at: (g)
        terms: self-announce
        questions: How do I self-announce?
      - at: (g)(1)
        terms: any traffic please advise
      - at: (g)(3)
        terms: MULTICOM
        questions: What frequency do I use with no tower or UNICOM?
  - id: AIM 4-1-11
    title: UNICOM and air-to-air frequencies
    summary: Lists the UNICOM and MULTICOM frequencies. Private airplanes talk air to air on 122.75.
    terms: air-to-air, plane to plane, 122.9, 122.8
    questions: What is the air-to-air frequency? What is the MULTICOM frequency? Which frequencies does UNICOM use?
  - id: AIM 4-1-13
    title: ATIS
    summary: ATIS repeats an airport's weather, runways and notices under a letter. Listen first, and give the letter on your first call.
    terms: information alpha, airport broadcast
    questions: When is the ATIS updated?
    paragraphs:
      - at: (b)
        questions: What is in the ATIS? What does it mean if the ATIS omits the ceiling?
      - at: (h)
        terms: have numbers
  - id: AIM 4-1-15
    title: Traffic advisories
    summary: Controllers call radar traffic by clock position relative to your ground track, as workload allows. You must still see and avoid.
    terms: flight following, traffic calls, VFR advisories
    questions: What is flight following?
    paragraphs:
      - at: (b)
        questions: Will ATC call all traffic?
      - at: (c)
        terms: o'clock
        questions: What does traffic at two o'clock mean?
  - id: AIM 4-1-16
    title: Safety alerts
    summary: A controller who sees you dangerously near terrain, obstacles or another aircraft issues an alert. What to do about it is your decision.
    questions: Can VFR aircraft get altitude monitoring?
    paragraphs:
      - at: (a)
        terms: low altitude alert
        questions: What is a low altitude alert?
      - at: (a)(2)
        terms: MSAW
      - at: (b)
        terms: traffic alert
        questions: What do I do on a traffic alert?
  - id: AIM 4-1-17
    title: Radar help for VFR
    summary: ATC can give vectors to VFR aircraft, but you remain responsible for staying legal and clear of clouds. Say so if a heading will not allow that.
    terms: VFR vectors, flight following
    questions: Can I get vectors under VFR? What if a vector takes me into a cloud? Is radar assistance guaranteed?
  - id: AIM 4-1-18
    title: Terminal radar service
    summary: Describes basic radar service and the added sequencing and separation that VFR aircraft get in a TRSA, Class C and Class B.
    terms: flight following, approach control, radar service terminated
    questions: Does ATC separate VFR aircraft?
    paragraphs:
      - at: (a)
        questions: What is basic radar service?
      - at: (a)(3)
        questions: How do I ask approach for advisories?
      - at: (a)(5)
        terms: sequencing
  - id: AIM 4-1-20
    title: Using the transponder
    summary: Run the transponder with altitude reporting, and ADS-B Out, in flight and when moving on the airport. Squawk 1200 under VFR unless given a code, ident only when asked, and avoid passing through 7500, 7600 or 7700.
    terms: squawk codes, Mode C, ALT mode, beacon code
    paragraphs:
      - at: (a)(3)
        questions: Should the transponder be on while taxiing?
      - at: (a)(5)
        terms: squawk VFR
        questions: What do I squawk VFR?
      - at: (d)
        terms: ident
        questions: When do I press ident?
      - at: (e)
        questions: Which codes must I avoid?
      - at: (f)
        questions: Where is Mode C required?
      - at: (f)(5)
        questions: How do I get a waiver for a broken transponder?
      - at: (g)(4)
        terms: standby
        questions: What does squawk standby mean?
      - at: (g)(7)
        terms: stop altitude squawk
        questions: What does stop altitude squawk mean?
  - id: AIM 4-2-2
    title: Radio technique
    summary: Listen before you transmit, think before you key, and check the volume and for a stuck microphone when the frequency seems quiet.
    terms: radio etiquette
    questions: How do I talk on the radio?
    paragraphs:
      - at: (a)
        terms: stepping on
      - at: (d)
        questions: How long do I wait before calling again?
      - at: (e)
        terms: stuck mic
        questions: What is a stuck mic?
  - id: AIM 4-2-3
    title: Calling ATC
    summary: A first call gives the facility's name, your full call sign, your position if on the surface, and your request if it is short.
    terms: check in
    questions: How do I call Flight Service?
    paragraphs:
      - at: (a)
        terms: initial call-up, who where what
        questions: What do I say on initial contact?
      - at: (d)
        terms: frequency change
        questions: How do I acknowledge a frequency change?
  - id: AIM 4-2-4
    title: Call signs
    summary: Use your full call sign on first contact and until the controller shortens it, and never shorten it when a similar one is on the frequency. A student should say "student pilot" on first contact to get extra help.
    terms: callsign, tail number
    paragraphs:
      - at: (a)(1)
        questions: What if another call sign sounds like mine?
      - at: (a)(2)
        terms: abbreviated call sign
        questions: When can I shorten my call sign?
      - at: (b)
        terms: MEDEVAC
      - at: (c)
        questions: Should I say that I am a student pilot?
  - id: AIM 4-2-7
    title: Phonetic alphabet
    summary: Gives the spoken word and the Morse code for each letter and digit.
    terms: alpha bravo charlie, niner, Morse code, NATO alphabet
    questions: What is the phonetic alphabet? How do I pronounce numbers? What is the Morse code for a letter?
  - id: AIM 4-2-8
    title: Saying numbers
    summary: Round hundreds and thousands up to 9,900 are spoken as such; above that, say each digit before "thousand", as in "one zero thousand". Airway numbers are grouped, and other numbers go digit by digit, with "point" for a decimal.
    terms: pronounce frequency
    questions: How do I say a frequency? How do I say numbers on the radio? How do I say an airway number?
  - id: AIM 4-2-9
    title: Saying altitudes
    summary: Below 18,000 feet MSL say the digits of the thousands, then the hundreds. From there up say "flight level" and the digits.
    terms: altitude phraseology
    questions: How do I say an altitude? How do I say a flight level? When do flight levels start?
  - id: AIM 4-2-12
    title: Time
    summary: Aviation uses Coordinated Universal Time on the 24-hour clock. A table converts from US time zones.
    terms: Zulu time, UTC, GMT
    questions: How do I convert to Zulu time? What is UTC? How does daylight time change the conversion?
  - id: AIM 4-2-13
    title: Radio failure at a towered airport
    summary: Arriving, stay outside or above Class D until you know the traffic flow, then join the pattern and watch for light signals, transmitting your position or listening if either half of the radio works. In flight, acknowledge by rocking your wings by day or blinking your lights at night.
    terms: NORDO, lost comms VFR, dead radio
    questions: How do I land at a towered airport with no radio? How do I acknowledge light signals? What if I can hear but not transmit?
  - id: AIM 4-3-2
    title: Towered airports
    summary: Call the tower about 15 miles out and keep contact within its airspace. The paragraph also names the legs of the traffic pattern.
    terms: controlled airport
    paragraphs:
      - at: (a)
        questions: When do I call the tower?
      - at: (c)
        terms: upwind, crosswind, downwind, base, final, pattern legs
        questions: What are the legs of the traffic pattern? How do upwind and departure differ?
  - id: AIM 4-3-3
    title: Traffic patterns
    summary: Unless another altitude is published or cloud clearance requires it, propeller airplanes enter the pattern at 1,000 feet AGL. Turns are to the left unless right traffic is shown.
    terms: 45 entry, pattern entry, straight-in, circuit
    questions: How do I enter the traffic pattern? How do I depart the pattern? When do I turn crosswind?
    paragraphs:
      - at: (a)
        terms: TPA, pattern altitude
        questions: What is the standard pattern altitude?
      - at: (d)
        terms: RP
        questions: What does RP mean on a chart?
  - id: AIM 4-3-4
    title: Segmented circle
    summary: The segmented circle shows the wind, the landing direction and the direction of pattern turns at an airport without a tower.
    paragraphs:
      - at: (b)
        questions: How do I read a segmented circle?
      - at: (b)(2)
        terms: windsock, wind cone, wind tee
      - at: (b)(3)
        terms: tetrahedron
        questions: Which way does a tetrahedron point?
      - at: (b)(5)
        questions: How do I see the pattern direction from the air?
  - id: AIM 4-3-5
    title: Unexpected maneuvers in the pattern
    summary: Small spacing turns are expected, but do not fly a full circle in a controlled pattern without telling the controller, except in an emergency.
    terms: 360 for spacing, S-turns
    questions: Can I do a 360 in the pattern? Can I make S-turns on final? Must I tell the tower before maneuvering?
  - id: AIM 4-3-6
    title: Runway use and declared distances
    summary: Explains how runways are assigned, and the declared distances for takeoff and landing, which may be shorter than the pavement.
    paragraphs:
      - at: (b)
        terms: calm wind runway
      - at: (c)
        questions: Can I ask for another runway?
      - at: (d)
        terms: TORA, TODA, ASDA, LDA
        questions: What are declared distances? What is landing distance available?
  - id: AIM 4-3-8
    title: Braking action
    summary: Pilots report braking on a scale from good through medium and poor to nil, and say where on the runway it applies.
    terms: slippery runway, icy runway
    questions: How do I report braking action? What does nil braking mean? When are braking advisories in effect?
  - id: AIM 4-3-9
    title: Runway condition codes
    summary: Runway condition codes run from 1, which is poor, to 6, which is dry. A code of 0 means nil braking and is never given in a field condition NOTAM.
    terms: RwyCC, RCAM, FICON, contaminated runway
    questions: What do runway condition codes mean? How do I read a FICON? What is the RCAM?
  - id: AIM 4-3-10
    title: Intersection takeoffs
    summary: You may ask for, or decline, a takeoff from an intersection, and ask for the distance left; accept only if it is enough for your takeoff. Expect a wake turbulence delay behind larger aircraft.
    terms: intersection departure, full length
    paragraphs:
      - at: (b)
        questions: Can I refuse an intersection takeoff?
      - at: (c)
        questions: How much runway is left from an intersection?
      - at: (f)
        questions: Is there a wake delay at an intersection?
  - id: AIM 4-3-11
    title: Land and hold short
    summary: Accept a land and hold short clearance only if you can stop within the available landing distance. The pilot in command may decline it, and student pilots should not take part. Once you accept, read it back and comply; it does not rule out a go-around.
    terms: LAHSO
    paragraphs:
      - at: (a)
        questions: What is LAHSO?
      - at: (b)(2)
        questions: Can a student pilot accept LAHSO?
      - at: (b)(3)
        questions: Must I accept a LAHSO clearance?
      - at: (b)(4)
        terms: available landing distance, ALD
  - id: AIM 4-3-12
    title: Low approach
    summary: A low approach passes over the runway without touching it. At a towered airport, ask before starting the final approach.
    terms: low pass, flyby
    questions: What is a low approach? Do I need approval for a low pass? What do I announce with no tower?
  - id: AIM 4-3-13
    title: Light gun signals
    summary: The tower directs aircraft without radio by green, red and white lights, whose meanings differ on the ground and in flight. By day, acknowledge by moving the ailerons or rudder, which in flight means rocking your wings; at night, blink the landing or navigation lights.
    terms: light gun, NORDO, steady green, flashing red, alternating red and green
    questions: What do the tower's light signals mean? What does a flashing green light mean? How do I acknowledge a light gun?
  - id: AIM 4-3-14
    title: Ground and tower frequencies
    summary: Call ground for taxi, and change to the tower when ready for takeoff. After landing, stay with the tower until told to change.
    terms: ground control
    paragraphs:
      - at: (a)
        terms: clearance delivery
        questions: When do I switch to tower?
      - at: (c)
        questions: When do I switch to ground?
      - at: (d)
        terms: ground point seven
        questions: What does ground point seven mean?
  - id: AIM 4-3-18
    title: Taxiing
    summary: At a towered airport you need a clearance to taxi on the movement area, and a specific one to cross each runway. Read back the runway assignment and every instruction to enter or hold short of a runway.
    terms: taxi clearance, runway incursion
    paragraphs:
      - at: (a)(5)
        terms: runway crossing
        questions: Do I need a clearance to cross a runway?
      - at: (a)(9)
        terms: hold short readback
        questions: Which taxi instructions must I read back?
      - at: (b)(3)
        terms: progressive taxi
        questions: What is a progressive taxi?
  - id: AIM 4-3-21
    title: Leaving the runway
    summary: Exit at the first available taxiway or as told, taxi wholly past the hold line, and wait for instructions. Do not turn onto another runway or reverse course without approval.
    terms: clear of the runway, after landing, back taxi
    questions: Where do I stop after landing? When am I clear of the runway? Can I exit onto another runway?
  - id: AIM 4-3-22
    title: Practice approaches
    summary: Practicing approaches under VFR, you stay VFR and see and avoid. You need separate approval to fly the published missed approach.
    terms: VFR practice approach, no separation services
    questions: How do I ask for a practice approach? Can I fly the missed on a practice approach? Does ATC separate practice approaches?
  - id: AIM 4-3-23
    title: Cleared for the option
    summary: With the tower's approval, the option lets you make a touch-and-go, low approach, missed approach, stop-and-go or full stop. Tell the tower as soon as you can of any delay on the runway.
    terms: the option, touch and go, stop and go
    questions: What does cleared for the option mean? When do I ask for the option? Can I stop and go on an option clearance?
  - id: AIM 4-3-24
    title: Using aircraft lights
    summary: Covers when to show position, anticollision and landing lights. Landing lights are encouraged below 10,000 feet, especially within 10 miles of an airport.
    terms: Operation Lights On, strobes, landing light
    questions: When should I use my landing light? Should strobes be on while taxiing? When do I turn on the beacon?
  - id: AIM 4-3-26
    title: Hand signals
    summary: Shows the signals that ground crew use to direct an aircraft.
    terms: marshaller, marshalling, ramp signals, lineman
    questions: What do the marshaller's signals mean? What is the signal to stop? What is the signal to cut the engine?
  - id: AIM 4-4-1
    title: What a clearance is
    summary: A clearance lets you proceed under set conditions, and never authorizes breaking a rule or flying unsafely. Ask for another if it would.
    terms: unable, refuse a clearance
    questions: What is an ATC clearance? Can I refuse a clearance? Does a clearance excuse a violation?
  - id: AIM 4-4-3
    title: Parts of a clearance
    summary: An IFR clearance gives the limit, departure procedure, route, altitude and any holding, in that order.
    terms: CRAFT
    questions: What is in an IFR clearance?
    paragraphs:
      - at: (a)
        terms: clearance limit
        questions: What is a clearance limit?
      - at: (d)(3)
        terms: cruise clearance
        questions: What is a cruise clearance?
  - id: AIM 4-4-6
    title: Special VFR clearances
    summary: You must ask for special VFR, then stay clear of clouds with at least 1 statute mile of visibility. Between sunset and sunrise the pilot must be instrument rated and the airplane equipped for IFR.
    terms: SVFR
    paragraphs:
      - at: (b)
        questions: How do I ask for special VFR?
      - at: (e)
        terms: NO SVFR
        questions: Where is special VFR not allowed?
      - at: (g)
        questions: Can I get special VFR after sunset?
  - id: AIM 4-4-7
    title: Readbacks
    summary: Write down your clearance, and read back altitudes, restrictions, vectors and runway assignments with your call sign. Accepting or refusing it is up to you.
    terms: read back, copy clearance
    questions: What must I read back? Should I write down a clearance? Who decides whether to accept a clearance?
  - id: AIM 4-4-8
    title: VFR-on-top
    summary: This IFR clearance lets you choose VFR altitudes in VFR conditions while still following the IFR rules. It is not allowed in Class A.
    terms: VFR on top, OTP
    questions: What is VFR-on-top? Which rules apply VFR-on-top? Do I get separation on top?
  - id: AIM 4-4-10
    title: Following a clearance
    summary: Comply promptly. Climb or descend at the best rate until 1,000 feet from the assigned altitude, then at 500 to 1,500 fpm; "pilot's discretion" lets you choose when and how fast, but not return to an altitude you have left.
    terms: immediately
    paragraphs:
      - at: (c)
        terms: pilot's discretion
        questions: What does at pilot's discretion mean?
      - at: (d)
        questions: What climb rate does ATC expect? What if I cannot keep the climb rate?
      - at: (e)
        terms: crossing restriction
      - at: (i)
        terms: expedite
  - id: AIM 4-4-12
    title: Speed adjustments
    summary: Hold an assigned speed within 10 knots, and refuse one that is unsafe.
    terms: assigned speed
    paragraphs:
      - at: (c)
        questions: How closely must I hold an assigned speed?
      - at: (f)(1)
        terms: resume normal speed
        questions: What does resume normal speed mean?
      - at: (h)
        questions: Can I refuse a speed?
  - id: AIM 4-4-14
    title: Visual separation
    summary: Accepting an instruction to follow or keep visual separation from an aircraft makes you responsible for avoiding it and its wake. Tell ATC if you lose sight of it.
    terms: traffic in sight
    questions: What if I lose sight of the traffic?
    paragraphs:
      - at: (b)
        terms: maintain visual separation
        questions: What does maintain visual separation mean? Who avoids the wake when I follow traffic?
  - id: AIM 4-4-15
    title: Clearing and scanning
    summary: Look for traffic before taking the runway, in climbs and descents, and with clearing turns before maneuvers.
    terms: traffic scan, blind spots
    paragraphs:
      - at: (a)
        questions: How do I look for traffic before takeoff?
      - at: (b)
        questions: How do I clear the area in a climb?
      - at: (f)(4)
        terms: clearing turns
        questions: When should I make clearing turns?
  - id: AIM 4-5-7
    title: How ADS-B works
    summary: ADS-B Out broadcasts your satellite-derived position on 1090 ES or 978 UAT, and ADS-B In receives traffic and other services.
    terms: ADSB
    questions: How does ADS-B work?
    paragraphs:
      - at: (a)(2)
        terms: UAT, extended squitter
      - at: (a)(3)
        questions: How do ADS-B In and Out differ?
      - at: (a)(4)
        questions: Do I need 1090 or 978?
      - at: (c)(2)
        terms: flight ID
  - id: AIM 4-5-9
    title: Datalink weather
    summary: FIS-B broadcasts weather and aeronautical information over the 978 MHz link. It is advisory and does not replace a preflight briefing.
    terms: FIS-B, ADS-B weather, in-cockpit weather
    questions: What is FIS-B? Which weather products come over ADS-B? How often is FIS-B radar updated?
