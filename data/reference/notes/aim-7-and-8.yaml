notes:
  - id: AIM 7-1-2
    title: FAA weather services
    summary: Describes the observations, forecasts and briefings that the FAA makes available to pilots.
    terms: weather sources
    questions: Where do I get aviation weather? Which weather services does the FAA give? How do I get weather in flight?
  - id: AIM 7-1-4
    title: Graphical forecasts
    summary: The Graphical Forecasts for Aviation show observed and forecast clouds, weather, wind, icing and turbulence on a map.
    terms: GFA, area forecast
    questions: What is the GFA? What replaced the area forecast? Where do I find forecast cloud tops?
  - id: AIM 7-1-5
    title: Weather briefings
    summary: "A standard briefing is complete, and an abbreviated one updates what you have. An outlook, for a departure six or more hours away, is for planning only: get one of the others before you fly."
    terms: WX-BRIEF
    paragraphs:
      - at: (a)
        terms: types of briefing
        questions: What are the types of weather briefing?
      - at: (b)
        questions: What is in a standard briefing?
      - at: (b)(2)
        terms: VNR, VFR not recommended
      - at: (d)
        questions: When do I ask for an outlook briefing?
  - id: AIM 7-1-6
    title: AIRMETs and SIGMETs
    summary: SIGMETs warn all aircraft of hazards such as severe icing or turbulence, and convective SIGMETs of thunderstorms. AIRMETs cover lesser hazards, with Sierra for IFR and mountain obscuration, Tango for turbulence and wind, and Zulu for icing.
    questions: How do an AIRMET and a SIGMET differ?
    paragraphs:
      - at: (d)
        questions: How long is a SIGMET valid?
      - at: (e)
        terms: convective SIGMET
        questions: What triggers a convective SIGMET?
      - at: (f)
        terms: G-AIRMET, Sierra Tango Zulu
        questions: What is AIRMET Zulu?
      - at: (h)
        terms: CWA
  - id: AIM 7-1-7
    title: Flight categories
    summary: Marginal VFR is a ceiling of 1,000 to 3,000 feet or visibility of 3 to 5 miles. Below that is IFR, and a ceiling under 500 feet or visibility under 1 mile is low IFR.
    terms: MVFR, LIFR, marginal VFR
    questions: What is marginal VFR? What is low IFR? What ceiling counts as IFR?
  - id: AIM 7-1-9
    title: Weather in the cockpit
    summary: Datalink weather is for planning a wide route around hazards, and not for picking a way through them. It does not replace a preflight briefing, and its NOTAMs are incomplete.
    terms: NEXRAD delay, FIS-B, XM weather, latency
    questions: Can I use datalink radar to dodge storms? How old is cockpit weather? Which products does FIS-B carry?
  - id: AIM 7-1-10
    title: Automated weather stations
    summary: Describes manual and automated observations, and what each level of station reports.
    terms: AWOS, ASOS, one-minute weather
    questions: How do AWOS and ASOS differ? What can an automated station miss?
    paragraphs:
      - at: (b)(3)
        questions: What does an AWOS-3 report?
  - id: AIM 7-1-12
    title: ATC help around weather
    summary: Controllers describe precipitation as light, moderate, heavy or extreme, and approve deviations when they can. Their radar does not show turbulence or clouds.
    paragraphs:
      - at: (a)
        terms: precipitation intensity
        questions: Can ATC see thunderstorms? How does ATC describe precipitation?
      - at: (b)
        terms: weather deviation
        questions: How do I ask to deviate for weather?
  - id: AIM 7-1-13
    title: Runway visual range
    summary: RVR is an instrument's measure, in feet, of how far you can see along a runway.
    terms: RVR, transmissometer
    questions: What is RVR? How is RVR measured? Where along the runway is RVR reported?
  - id: AIM 7-1-14
    title: Ceilings
    summary: A ceiling is the lowest broken or overcast layer, or the vertical visibility into an obscuration, measured above the ground.
    terms: cloud base, BKN, OVC
    questions: What is a ceiling? Are cloud heights AGL or MSL? Is a scattered layer a ceiling?
  - id: AIM 7-1-15
    title: Prevailing visibility
    summary: Prevailing visibility is the greatest distance seen around at least half the horizon, in statute miles.
    terms: reported visibility, tower visibility
    questions: What is prevailing visibility? Is visibility in statute miles? When is tower visibility used?
  - id: AIM 7-1-18
    title: Pilot reports
    summary: Pilots are urged to report cloud bases and tops, visibility, icing, turbulence and other weather. A table gives the coded form.
    terms: PIREP
    paragraphs:
      - at: (a)
        questions: When does ATC ask for pilot reports?
      - at: (c)
        questions: How do I give a PIREP?
      - at: (e)
        terms: UA, UUA
        questions: How do I decode a PIREP?
  - id: AIM 7-1-19
    title: Reporting ice
    summary: Report icing as trace, light, moderate or severe, with its type. Ice adds drag and weight and takes away lift and thrust.
    terms: structural icing
    paragraphs:
      - at: (a)
        questions: What does ice do to an airplane?
      - at: (b)
        terms: icing intensity
        questions: What are the icing intensities? How do I report ice?
  - id: AIM 7-1-20
    title: Icing terms
    summary: Defines the kinds of ice and icing conditions.
    terms: rime ice, clear ice, mixed ice, known icing, freezing rain, SLD
    questions: How do rime and clear ice differ? What is known icing? What are supercooled large drops?
  - id: AIM 7-1-21
    title: Reporting turbulence
    summary: Report turbulence as light, moderate, severe or extreme, by its effect on the aircraft and those in it, and say how often it occurs.
    terms: chop, bumpy, turbulence intensity
    questions: What are the turbulence levels? What is moderate turbulence? How does chop differ from turbulence?
  - id: AIM 7-1-22
    title: Reporting wind shear
    summary: Report wind shear by the airspeed gained or lost and the altitude at which it happened.
    terms: windshear, LLWS
    questions: How do I report wind shear? Why avoid saying negative wind shear? What goes in a wind shear PIREP?
  - id: AIM 7-1-24
    title: Microbursts
    summary: A microburst is a small, intense downdraft of up to 6,000 feet per minute that spreads out at the ground, turning a headwind into a tailwind.
    terms: downburst, windshear
    questions: What is a microburst?
    paragraphs:
      - at: (d)(2)
        questions: How strong is a microburst?
      - at: (d)(3)
        terms: virga
      - at: (d)(4)
        questions: How long does a microburst last?
  - id: AIM 7-1-26
    title: Thunderstorm hazards
    summary: Turbulence, hail and lightning reach well outside a storm; severe turbulence can be expected up to 20 miles from a severe one.
    terms: CB, cumulonimbus, convective, hail
    questions: Can hail fall outside the cloud?
    paragraphs:
      - at: (a)
        questions: What are the hazards of a thunderstorm?
      - at: (b)
        questions: How far from a storm is turbulence found?
  - id: AIM 7-1-27
    title: Flying near thunderstorms
    summary: Avoid severe storms by at least 20 miles, and do not fly under one or take off or land as one approaches. If caught inside, slow to penetration speed and hold attitude, not altitude.
    terms: storm avoidance, t-storm
    paragraphs:
      - at: (a)(2)
        questions: Can I fly under a storm?
      - at: (a)(3)
        terms: anvil
      - at: (a)(4)
        terms: embedded thunderstorms
      - at: (a)(14)
        questions: How far should I stay from a thunderstorm?
      - at: (b)
        questions: What if I fly into a thunderstorm?
  - id: AIM 7-1-28
    title: METAR and TAF key
    summary: A key to the groups and abbreviations of weather reports and terminal forecasts.
    terms: decode METAR, decode TAF, weather codes, BR, TEMPO
    questions: How do I read a METAR? How do I read a TAF? What do the weather abbreviations mean?
  - id: AIM 7-1-29
    title: METAR and TAF in detail
    summary: Explains each group of a METAR and a TAF, with examples.
    paragraphs:
      - at: (b)
        questions: What does each part of a METAR mean?
      - at: (b)(1)
        terms: SPECI
      - at: (b)(4)
        terms: AO2
      - at: (b)(5)
        questions: Are METAR winds true or magnetic?
      - at: (b)(12)
        terms: remarks
      - at: (c)
        terms: terminal forecast
        questions: How long is a TAF valid?
      - at: (d)
        terms: PROB30
      - at: (e)(1)
        terms: FM
      - at: (e)(3)
        terms: TEMPO
        questions: What does TEMPO mean?
  - id: AIM 7-2-1
    title: What misleads an altimeter
    summary: Nonstandard pressure and temperature, and faults of the instrument, make indicated altitude differ from true altitude.
    terms: altimeter error, true altitude
    questions: Why is my altimeter wrong? How does temperature affect the altimeter? What kinds of altimeter error are there?
  - id: AIM 7-2-2
    title: Pressure beyond the altimeter's scale
    summary: If the pressure is above 31.00 inches and your altimeter cannot be set that high, you are higher than it shows. If it is below 28.00 and cannot be set, you are lower than it shows, and flight is not recommended.
    terms: very high pressure, very low pressure, Kollsman window limit
    questions: What if I cannot set the altimeter high enough? What if the pressure is below 28 inches?
  - id: AIM 7-2-3
    title: Altimeter errors
    summary: An altimeter that is off field elevation by 75 feet or more is suspect. Flying toward lower pressure or colder air, you are lower than it shows.
    paragraphs:
      - at: (a)
        terms: altimeter check, altimeter tolerance
        questions: How far off can my altimeter be?
      - at: (b)
        terms: high to low look out below
        questions: What happens flying from high to low pressure?
      - at: (c)(1)
        questions: What if the pressure is above 31 inches?
  - id: AIM 7-3-1
    title: Cold weather and the altimeter
    summary: In air colder than standard you are lower than the altimeter shows. A table gives the error by temperature and height above the airport.
    terms: cold temperature error, hot to cold
    questions: How does cold affect my altimeter? Am I higher or lower in cold air? How big is the cold temperature error?
  - id: AIM 7-3-4
    title: Cold temperature airports
    summary: A snowflake and a temperature on an approach chart mean that altitudes need correcting at or below that temperature. Tell ATC the corrected altitude on every segment but the final one.
    terms: CTA, snowflake symbol
    questions: What does the snowflake on a plate mean? What is a cold temperature airport? When must I correct approach altitudes?
  - id: AIM 7-4-3
    title: Wake strength
    summary: A wake is strongest behind an aircraft that is heavy, clean and slow, and can roll a small airplane faster than its controls can counter.
    terms: heavy clean slow, wingtip vortices, induced roll
    questions: When is wake turbulence strongest? Why is a wake dangerous? What sets vortex strength?
  - id: AIM 7-4-4
    title: How wakes move
    summary: Vortices begin at rotation and end at touchdown, sink behind the aircraft and drift with the wind. A light quartering tailwind calls for the most caution.
    terms: wingtip vortices
    questions: How does wake turbulence move?
    paragraphs:
      - at: (a)(3)
        terms: vortex sink
        questions: How far do vortices sink?
      - at: (b)
        terms: quartering tailwind
        questions: Which wind is worst for wake turbulence?
  - id: AIM 7-4-6
    title: Avoiding wakes
    summary: Landing behind a larger aircraft that landed, stay at or above its path and touch down beyond its touchdown point; behind one that departed, land well before its rotation point. Departing behind one, rotate before its rotation point and stay above its path until you turn clear. After its low approach, missed approach or touch-and-go, wait at least 2 minutes.
    terms: caution wake turbulence, behind a jet, behind a heavy
    paragraphs:
      - at: (b)
        questions: How do I avoid wake turbulence?
      - at: (b)(1)
        questions: Where do I land behind a big jet?
      - at: (b)(6)
        questions: How do I take off behind a heavy?
  - id: AIM 7-4-7
    title: Helicopter wakes
    summary: Keep at least three rotor diameters from a helicopter that is hovering or taxiing slowly. In forward flight it trails vortices as an airplane does.
    terms: rotor wash, downwash
    questions: How far should I stay from a hovering helicopter? Do helicopters make wake turbulence? What is rotor wash?
  - id: AIM 7-4-9
    title: Wake separation
    summary: Gives the distances and waiting times that ATC applies behind larger aircraft, and you may ask for more. A VFR aircraft gets the distances only with Class B, Class C or TRSA service or radar sequencing.
    terms: wake turbulence delay, wake hold, waive
    questions: Can I waive a wake delay?
    paragraphs:
      - at: (a)
        questions: How far behind a heavy will ATC keep me?
      - at: (b)
        questions: How long do I wait behind a heavy?
  - id: AIM 7-5-2
    title: Avoiding birds
    summary: Avoid known concentrations of birds and low flight during migration, and climb if you meet birds en route.
    terms: bird strike, geese, flock
    questions: How do I avoid a bird strike? Should I climb or dive for birds? Where are bird strikes most likely?
  - id: AIM 7-5-6
    title: Parks and refuges
    summary: Pilots are asked to stay at least 2,000 feet above national parks, wildlife refuges and wilderness areas.
    terms: national park, wildlife refuge, wilderness, noise sensitive
    questions: How low can I fly over a national park? Can I land in a wildlife refuge? What altitude is requested over wilderness?
  - id: AIM 7-6-1
    title: Common accident causes
    summary: Lists the most frequent pilot-related causes of general aviation accidents, starting with poor preflight preparation.
    terms: accident factors
    questions: What causes most accidents? What are the common pilot errors? When do midair collisions happen?
  - id: AIM 7-6-4
    title: Towers and wires
    summary: Many wires and towers below 200 feet AGL are unmarked and uncharted, and guy wires are hard to see, so pass at least 2,000 feet to the side of an antenna tower.
    questions: Are all obstacles charted? Why is low flying dangerous?
    paragraphs:
      - at: (b)
        terms: guy wires, antennas
        questions: How far should I stay from a tower?
      - at: (c)
        terms: power lines
      - at: (d)
        terms: wind turbines
  - id: AIM 7-6-7
    title: Mountain flying
    summary: Covers planning, ridges, downdrafts, mountain wave and density altitude. High, hot and humid air lengthens takeoff and weakens climb.
    paragraphs:
      - at: (f)
        terms: box canyon
      - at: (i)
        terms: density altitude, high and hot
        questions: What is density altitude? How does a high airport affect performance?
      - at: (j)
        terms: mountain wave
        questions: What is a mountain wave?
      - at: (j)(3)
        terms: ridge crossing
        questions: How do I cross a ridge?
  - id: AIM 7-6-13
    title: Lasers
    summary: A laser can dazzle or injure a pilot. Report any strike to ATC.
    terms: laser strike, laser pointer
    questions: What do I do if hit by a laser?
    paragraphs:
      - at: (c)
        questions: Can a laser harm my eyes?
      - at: (e)
        questions: How do I report a laser?
  - id: AIM 7-6-14
    title: Flat light and whiteout
    summary: Flat light, blowing dust and snow can take away depth perception and the horizon. Never fly past your last visual reference.
    questions: How do I land on featureless snow?
    paragraphs:
      - at: (a)
        questions: What is flat light?
      - at: (b)
        terms: brownout
      - at: (c)
        terms: whiteout
        questions: What is whiteout?
  - id: AIM 7-6-15
    title: Frost and ice on the ground
    summary: Even a thin layer of frost, ice or snow cuts lift and adds drag. Take off only with clean surfaces.
    terms: frost on wings, deicing, clean aircraft
    questions: How do I check for ice before flight?
    paragraphs:
      - at: (a)
        questions: How does frost affect lift?
      - at: (b)
        questions: Can I take off with frost?
  - id: AIM 7-7-1
    title: NASA safety reports
    summary: Anyone may report a safety problem through NASA. A report delivered or postmarked within 10 days of the incident can spare you certain penalties.
    terms: NASA form, ASRS, get out of jail free
    questions: What is a NASA report? How do I file an ASRS report? Does a report protect me from penalties?
  - id: AIM 7-7-2
    title: Reporting accidents
    summary: Restates which accidents and incidents go to the NTSB, what to say and when to file. Its list of incidents is shorter than the NTSB's own rule, which governs.
    terms: NTSB report, crash
    paragraphs:
      - at: (a)
        questions: Which incidents are reportable?
      - at: (b)
        questions: How do I report an accident?
      - at: (d)
        questions: When is the written report due?
  - id: AIM 7-7-3
    title: Near midair collisions
    summary: Passing within 500 feet of another aircraft with a chance of collision is a near midair. Tell ATC or Flight Service plainly that you wish to report one.
    terms: near miss, NMAC, close call
    paragraphs:
      - at: (b)
        questions: What counts as a near midair?
      - at: (d)
        questions: How do I report a near miss?
      - at: (f)
        questions: Who investigates a near midair?
  - id: AIM 8-1-1
    title: Fitness to fly
    summary: Check yourself for illness, medication, stress, alcohol, fatigue and emotion before each flight. The advice is to allow 12 to 24 hours after drinking, longer than the rule requires.
    paragraphs:
      - at: (c)
        terms: cold medicine, antihistamine
        questions: Can I fly on cold medicine?
      - at: (d)
        questions: How long should I wait after drinking?
      - at: (e)
        terms: tired
        questions: How does fatigue affect flying?
      - at: (i)
        terms: IMSAFE, I'M SAFE, personal checklist
        questions: What is IMSAFE?
  - id: AIM 8-1-2
    title: Hypoxia, ears and diving
    summary: Oxygen is encouraged above 10,000 feet by day and 5,000 at night. After scuba diving wait at least 12 hours, or 24 if the dive needed a controlled ascent or the flight goes above 8,000 feet.
    paragraphs:
      - at: (a)
        terms: hypoxia symptoms
        questions: What are the symptoms of hypoxia?
      - at: (a)(6)
        questions: When is oxygen recommended at night?
      - at: (b)
        terms: ear block, Valsalva
        questions: How do I clear my ears?
      - at: (c)
        terms: sinus block
      - at: (d)
        terms: scuba, the bends, decompression sickness
        questions: How long after scuba diving can I fly?
  - id: AIM 8-1-3
    title: Hyperventilation
    summary: Stress can make you overbreathe, causing dizziness and tingling that resemble hypoxia, and you can have both at once. If you are using oxygen, first set it to 100 percent and check the system; then slow your breathing.
    terms: breathing too fast, paper bag, lightheaded
    questions: What are the symptoms of hyperventilation? How do I treat hyperventilation? How does it differ from hypoxia?
  - id: AIM 8-1-4
    title: Carbon monoxide
    summary: Carbon monoxide has no smell, and can leak in with exhaust through the cabin heater, causing headache, drowsiness and dizziness. Turn off the heater and open the vents at once, and get treatment if symptoms are severe or last after landing.
    terms: CO poisoning, exhaust smell, cabin heat
    questions: What are the signs of carbon monoxide poisoning? What do I do if I smell exhaust? How does CO get into the cabin?
  - id: AIM 8-1-5
    title: Illusions
    summary: Motion and false visual cues can disorient you, so trust the instruments. A narrow or upsloping runway, or dark featureless ground, makes you feel high and fly low.
    terms: ICEFLAGS
    paragraphs:
      - at: (b)
        terms: spatial disorientation, vertigo
        questions: What is spatial disorientation?
      - at: (b)(2)
        terms: the leans
        questions: What are the leans?
      - at: (b)(2)(a)
        terms: Coriolis
      - at: (b)(2)(c)
        terms: graveyard spiral
      - at: (b)(2)(d)
        terms: somatogravic
      - at: (b)(2)(g)
        terms: false horizon
      - at: (b)(2)(h)
        terms: autokinesis
      - at: (b)(3)(b)
        questions: What illusion does a narrow runway cause?
      - at: (b)(3)(d)
        terms: black hole
        questions: What is a black hole approach?
  - id: AIM 8-1-6
    title: Vision
    summary: Full dark adaptation takes at least 30 minutes and bright light undoes it in seconds. Scan for traffic in steps of no more than 10 degrees, pausing at least 1 second on each.
    paragraphs:
      - at: (b)
        terms: night vision, red light
      - at: (b)(2)
        terms: dark adaptation
        questions: How long do my eyes take to adjust to the dark?
      - at: (c)
        terms: scanning
        questions: How do I scan for traffic?
      - at: (c)(5)
        terms: empty-field myopia
        questions: What is empty-field myopia?
  - id: AIM 8-1-7
    title: G forces
    summary: Positive G drains blood from the head, narrowing vision and finally causing unconsciousness; negative G forces blood into it.
    terms: G-LOC, blackout, grayout, redout
    questions: What do G forces do to the body? What is a grayout? What lowers G tolerance?
  - id: AIM 8-1-8
    title: Judging a collision course
    summary: An aircraft that stays in one place in your windshield and grows is on a collision course. Act at once.
    terms: midair, collision avoidance
    paragraphs:
      - at: (b)
        questions: How do I tell if traffic is above me?
      - at: (e)
        terms: no relative motion
        questions: How do I recognize a collision course?
      - at: (f)
        questions: Where is midair risk highest?
  - id: AIM 9-1-4
    title: Charts
    summary: Lists the FAA's charts and related publications.
    terms: chart types
    questions: Which charts does the FAA publish? Which charts are for VFR? Which charts are for IFR?
  - id: AIM 9-1-5
    title: What each chart shows
    summary: Describes sectional, terminal area, en route and procedure charts and the Chart Supplement, with their scales and revision cycles.
    terms: sectional, TAC, Chart Supplement, A/FD, chart expiration
    questions: How often are sectionals updated? What is the scale of a sectional? What is in the Chart Supplement?
