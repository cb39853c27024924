title: IFR departure, en route and arrival
phase: navigation
placements: { instrument: 3 }
keywords:
  [ODP, SID, STAR, climb gradient, required reports, descend via, IFR cross-country, enroute]
objective: Fly a clearance from takeoff to the approach, clear of terrain and a step ahead of the airplane.
setup:
  - Clearance set up, instruments checked while taxiing, and an approach ready in case you must return.
steps:
  - id: obstacles
    text: Read the takeoff minimums and obstacle departure procedure (ODP). Fly the ODP unless ATC assigns a SID or vectors.
    why: ATC does not have to mention it, and obstacle clearance is yours until you are on a published route or a vector.
  - id: gradient
    text: "Turn the climb gradient into a rate: ft per NM times groundspeed, divided by 60. The standard is 200 ft per NM. Check that the airplane can do it all the way up."
  - id: climb
    text: Climb at {Vy}, on instruments before you reach the cloud. Make no turn below 400 ft above the runway's departure end unless the procedure or ATC calls for one.
  - id: contact
    text: When handed off, give departure your call sign, the altitude you are passing and the altitude assigned.
  - id: cruise
    text: Level off, set {cruisePower} and lean. Track the centerline, and meet any minimum crossing altitude before its fix.
  - id: monitor
    text: At each fix, check time, fuel, engine, outside temperature and the weather ahead.
  - id: reports
    text: Always report leaving an assigned altitude, being unable to climb or descend at 500 ft/min, a true airspeed change of 5% or 10 knots (whichever is greater), reaching or leaving a hold, a missed approach, lost equipment, unforecast weather and any threat to safety.
  - id: non-radar
    text: Out of radar contact, also report compulsory points, an estimate that is more than 2 minutes out, and the final approach fix inbound.
  - id: arrival
    text: Get the weather and brief the approach before descending. On a STAR, leave your altitude only when assigned a lower one or cleared to "descend via".
  - id: descend
    text: Start down promptly unless told "pilot's discretion". Fly the last 1,000 ft at 500 to 1,500 ft/min, enriching the mixture as you descend.
tolerances:
  instrument:
    - Altitude ±100 ft, airspeed ±10 knots and headings ±10°.
    - No more than ¾-scale deflection of the CDI.
errors:
  - Taking "radar contact" to mean that ATC now provides terrain clearance.
  - Reading a gradient in ft per NM as ft/min.
  - Turning on a clearance that you only expected.
  - Leaving the approach briefing until the descent.
acs: [IR.V.B]
handbooks:
  - { book: IFH, section: Obstacle Departure Procedures (ODP), page: 10-5 }
  - { book: IPH, section: Additional Reports, page: 2-46 }
  - { book: IPH, section: Standard Terminal Arrival Routes (STARs), page: 3-10 }
rules: [14 CFR 91.177, 14 CFR 91.181, 14 CFR 91.183, AIM 5-2-9, AIM 5-3-3, AIM 5-4-1, AIM 4-4-10]
pictures:
  - iph-16b-2-62-minimum-crossing-altitude-mca.jpg
  - iph-16b-2-42-changeover-points.jpg
questions:
  - id: rate
    step: gradient
    prompt: A departure needs 300 ft per NM and your groundspeed is 80 knots. What rate of climb do you need?
    answer: 400 ft/min
    typed: true
  - id: first-turn
    step: climb
    prompt: With no early turn specified, how high above the runway's departure end do you climb before turning on an IFR departure?
    answer: 400 ft
    typed: true
  - id: climb-speed
    step: climb
    prompt: What speed do you hold in the initial climb of an IFR departure?
    answer: "{Vy}"
    typed: true
  - id: star
    step: arrival
    prompt: You are cleared for a STAR that shows lower altitudes ahead, with no other instruction. What altitude do you fly?
    answer: The last one assigned
    wrong:
      - Each charted altitude in turn
      - The MEA of each segment
      - Any at or above the charted ones
  - id: report
    step: reports
    prompt: Which of these must you report to ATC even in radar contact?
    answer: Leaving an assigned altitude
    wrong:
      - Passing a compulsory reporting point
      - Entering forecast cloud
      - Changing over from one VOR to the next
  - id: cruise-power
    step: cruise
    prompt: What power do you set on leveling off at your IFR cruising altitude?
    answer: "{cruisePower}"
    typed: true
