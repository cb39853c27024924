notes:
  - id: AIM 1-1-2
    title: NDB
    summary: A nondirectional beacon gives a bearing to an ADF receiver. Lightning, static and distant stations at night disturb it and there is no warning flag, so keep listening to its identifier.
    terms: ADF, compass locator, homing beacon
    questions: How does an NDB work? What causes ADF errors? Why monitor the NDB identifier?
  - id: AIM 1-1-3
    title: VOR
    summary: VORs transmit from 108.0 to 117.95 MHz and are limited to line of sight. Identify a station by its Morse code or recorded voice identifier before using it.
    terms: omni, radial
    questions: How does a VOR work?
    paragraphs:
      - at: (a)
        questions: What frequencies do VORs use?
      - at: (c)
        terms: Morse ident
        questions: How do I identify a VOR?
      - at: (f)
        terms: VOR MON, minimum operational network
        questions: What is the VOR MON?
  - id: AIM 1-1-4
    title: Checking a VOR receiver
    summary: On a VOT, a centered needle should show 0 degrees FROM or 180 degrees TO. Do not fly IFR with an error over 4 degrees on a ground check or 6 degrees on an airborne one.
    terms: VOR test
    paragraphs:
      - at: (b)
        terms: VOT
        questions: How do I do a VOT check?
      - at: (f)
        terms: VOR checkpoint
        questions: Where do I find VOR checkpoints?
      - at: (f)(1)
        questions: How much VOR error is allowed?
      - at: (f)(3)
        terms: dual VOR check
  - id: AIM 1-1-7
    title: DME
    summary: DME gives slant-range distance in nautical miles, by line of sight, so it reads more than the ground distance when you are high and close.
    terms: distance measuring
    paragraphs:
      - at: (a)
        questions: How does DME work?
      - at: (b)
        terms: slant range error
        questions: What is slant range? How accurate is DME?
  - id: AIM 1-1-8
    title: Navaid range
    summary: Gives the standard altitudes and distances within which each class of VOR, DME and NDB is usable. Terrain can still block the signal, and a station's own restrictions are in NOTAMs and the Chart Supplement.
    terms: SSV
    paragraphs:
      - at: (c)
        terms: VOR service volume, VOR range, terminal low high
        questions: How far away can I receive a VOR? What are the VOR service volumes? What is the range of a low VOR?
  - id: AIM 1-1-9
    title: ILS
    summary: An ILS gives lateral guidance from a localizer and vertical guidance from a glide slope, normally 3 degrees. Beware of false glide slopes, reverse sensing on the back course and interference in the critical areas.
    paragraphs:
      - at: (a)
        questions: What are the parts of an ILS?
      - at: (b)
        terms: LOC, back course
        questions: How wide is the localizer course?
      - at: (c)
        terms: LDA
      - at: (d)
        terms: glideslope
      - at: (d)(4)
        questions: What is a false glideslope?
      - at: (f)
        terms: marker beacons, outer marker
        questions: What do the marker beacons indicate?
      - at: (i)
        terms: CAT I
      - at: (j)(2)
        questions: What if the glideslope fails?
      - at: (k)
        terms: ILS critical area
  - id: AIM 1-1-17
    title: GPS
    summary: Covers GPS under VFR and IFR, including integrity monitoring, databases and approaches. Handheld and VFR units are not approved for IFR navigation.
    terms: GNSS
    paragraphs:
      - at: (a)(2)
        terms: satellites
        questions: How many satellites do I need?
      - at: (a)(3)
        terms: RAIM
        questions: What is RAIM?
      - at: (b)(1)
        terms: handheld GPS
        questions: Can I use a handheld GPS for IFR?
      - at: (b)(1)(e)
        terms: VFR waypoints
      - at: (b)(2)(b)
        terms: expired database
        questions: Can I fly IFR with an expired database?
      - at: (b)(5)
        terms: CDI sensitivity
        questions: Can my alternate have only a GPS approach?
  - id: AIM 1-1-18
    title: WAAS
    summary: WAAS improves the accuracy and integrity of GPS, and allows approaches with vertical guidance such as LPV.
    paragraphs:
      - at: (a)
        terms: SBAS
        questions: What is WAAS?
      - at: (b)(1)
        terms: LNAV/VNAV
      - at: (b)(2)
        terms: LPV
        questions: What is an LPV approach?
      - at: (b)(3)
        terms: LP
      - at: (c)(9)
        questions: How do I plan an alternate with WAAS?
  - id: AIM 1-2-1
    title: Area navigation
    summary: RNAV lets an aircraft fly any path within the coverage of its navigation sources, by waypoints and leg types. RNP adds onboard monitoring and alerting.
    paragraphs:
      - at: (a)
        terms: PBN
        questions: What is performance-based navigation?
      - at: (b)
        questions: What is RNAV?
      - at: (b)(2)(a)
        terms: fly-by waypoint, fly-over waypoint
        questions: How do fly-by and fly-over waypoints differ?
  - id: AIM 1-2-2
    title: Required navigation performance
    summary: An RNP value is the lateral accuracy, in nautical miles, that the aircraft must hold and monitor for a procedure.
    paragraphs:
      - at: (a)
        questions: What is RNP? How does RNP differ from RNAV?
      - at: (b)(1)(a)
        terms: RNP APCH, RNP levels
        questions: Which RNP applies on an approach?
  - id: AIM 1-2-3
    title: GPS in place of ground aids
    summary: A suitable IFR-approved RNAV system may stand in for VOR, DME or ADF in many uses. On the final segment of a VOR or NDB approach the station must be working and monitored, unless the title says "or GPS", and a localizer course always needs the raw localizer signal.
    paragraphs:
      - at: (c)
        terms: GPS in lieu of DME, GPS substitution
        questions: Can I use GPS instead of DME? Can I fly a VOR approach with GPS? Can GPS replace an ADF?
  - id: AIM 1-2-4
    title: GPS interference
    summary: Describes how to recognize jamming or spoofing, navigate without GPS, and report it.
    terms: GPS outage, spoofing, jamming
    questions: What do I do if I lose GPS? How do I recognize spoofing? How do I report GPS interference?
  - id: AIM 2-1-1
    title: Approach lights
    summary: Approach lights lead from the approach area to the threshold, to help the change from instruments to visual flight.
    terms: ALS, MALSR, ALSF, the rabbit, sequenced flashers
    questions: What are approach lights for? How long is an approach light system? What is the rabbit?
  - id: AIM 2-1-2
    title: VASI and PAPI
    summary: "On a two-bar VASI, red over white is on the glide path, all red is low and all white is high. A PAPI shows the same with a single row of lights, with more red as you sink lower. Do not descend on either until lined up: obstacle clearance holds only within 10 degrees of the centerline, to 4 NM for a VASI and typically 3.4 NM for a PAPI, and may be less locally."
    terms: glide path lights
    paragraphs:
      - at: (a)
        terms: red over white
        questions: What does red over white mean? How far out does a VASI clear obstacles?
      - at: (b)
        terms: four reds
        questions: How do I read a PAPI?
      - at: (c)
        terms: tri-color
      - at: (d)
        terms: pulsating VASI
  - id: AIM 2-1-3
    title: Runway end identifier lights
    summary: A pair of synchronized flashing lights marks the approach end of a runway.
    terms: REIL, threshold strobes
    questions: What are REILs? What are the flashing lights at the threshold? Why does a runway have end identifier lights?
  - id: AIM 2-1-4
    title: Runway edge lights
    summary: Edge lights are white, turning yellow on instrument runways for the last 2,000 feet or half the length, whichever is less. End lights show red toward the runway and green outward.
    terms: HIRL, MIRL, LIRL, runway light colors, threshold lights
    questions: What color are runway lights? Why do edge lights turn yellow? What color are threshold lights?
  - id: AIM 2-1-5
    title: Lights in the runway
    summary: Centerline lights are white until the last 3,000 feet, then alternate red and white, and are all red for the last 1,000 feet. Touchdown zone, lead-off and hold-short lights are also covered.
    paragraphs:
      - at: (a)
        terms: centerline lights
        questions: What do red centerline lights mean?
      - at: (b)
        terms: TDZL
        questions: What are touchdown zone lights?
      - at: (c)
        terms: lead-off lights
        questions: What are the green and yellow lights leaving the runway?
  - id: AIM 2-1-6
    title: Runway status lights
    summary: Red lights in the pavement warn automatically that it is unsafe to enter a runway or take off. Even with a clearance, stop if you safely can and tell ATC. Their going out is not a clearance.
    terms: RWSL
    questions: What are runway status lights?
    paragraphs:
      - at: (b)
        terms: runway entrance lights
      - at: (c)
        terms: takeoff hold lights
        questions: What are takeoff hold lights?
      - at: (d)
        questions: What if the red lights conflict with my clearance?
  - id: AIM 2-1-8
    title: Pilot-controlled lighting
    summary: Key the microphone 7 times within 5 seconds for the brightest setting, then 5 or 3 times to dim where the system allows. The lights stay on for 15 minutes.
    terms: PCL, click the lights on
    paragraphs:
      - at: (b)
        terms: mic clicks
        questions: How many clicks for high intensity?
      - at: (c)
        questions: How do I turn on the runway lights? How long do the lights stay on?
  - id: AIM 2-1-9
    title: Airport beacons
    summary: White and green marks a lighted land airport, and two quick whites between greens a military one. A beacon lit by day in a controlled surface area often means visibility under 3 miles or a ceiling under 1,000 feet.
    terms: rotating beacon, heliport beacon
    paragraphs:
      - at: (b)
        terms: beacon colors
        questions: What do airport beacon colors mean?
      - at: (c)
        questions: What does a military beacon look like?
      - at: (d)
        questions: Why is the beacon on during the day?
  - id: AIM 2-1-10
    title: Taxiway lights
    summary: Taxiway edge lights are blue and centerline lights green. Yellow guard lights mark a runway entrance; never cross a lit red stop bar.
    questions: What color are taxiway lights?
    paragraphs:
      - at: (a)
        terms: blue lights
      - at: (d)
        terms: wig-wag, runway guard lights
        questions: What are the flashing yellow lights?
      - at: (e)
        terms: stop bar
        questions: Can I cross a red stop bar?
  - id: AIM 2-2-3
    title: Obstruction lights
    summary: Obstructions are marked with orange and white paint, red lights or flashing white lights.
    terms: tower lights, antenna lights, catenary
    questions: How are towers lighted? What do flashing red lights on a tower mean? How are power line supports marked?
  - id: AIM 2-3-3
    title: Runway markings
    summary: Runway markings are white and show the number, threshold, aiming point and touchdown zone. Pavement before a displaced threshold may be used for taxi, takeoff and rollout but not touchdown; pavement with yellow chevrons is unusable.
    paragraphs:
      - at: (b)
        terms: runway numbers
        questions: How are runways numbered?
      - at: (d)
        terms: thousand footers
        questions: How far down are the aiming point markers?
      - at: (e)
        terms: touchdown zone bars
      - at: (h)
        terms: piano keys, threshold stripes
        questions: What do the stripes at the threshold tell me?
      - at: (h)(2)
        terms: displaced threshold, white arrows, arrowheads
        questions: Can I land on a displaced threshold? What do arrows painted on a runway mean?
      - at: (i)
        terms: demarcation bar
      - at: (i)(1)
        terms: blast pad, chevrons, overrun
        questions: What do yellow chevrons mean?
      - at: (j)
        terms: threshold bar
  - id: AIM 2-3-4
    title: Taxiway markings
    summary: Taxiway markings are yellow. An enhanced centerline, with dashes on both sides, warns that a runway holding position is ahead.
    terms: yellow line
    paragraphs:
      - at: (b)(2)
        terms: enhanced centerline
        questions: What do dashes beside the taxiway centerline mean?
      - at: (c)
        terms: taxiway edge
      - at: (c)(1)
        terms: double yellow line
        questions: Can I cross a double yellow edge line?
      - at: (c)(2)
        terms: dashed yellow edge
      - at: (d)
        terms: shoulder stripes
      - at: (e)
        questions: What do painted taxiway signs show?
      - at: (g)
        terms: pink spot
  - id: AIM 2-3-5
    title: Hold lines
    summary: A runway holding position is two solid and two dashed yellow lines. Hold on the solid side until the tower clears you onto or across the runway or, with no tower, until you have made sure that it is clear. Leaving a runway, you are clear only when the whole aircraft is past the marking.
    paragraphs:
      - at: (a)
        terms: hold short line, hold bars, solid and dashed yellow lines
        questions: Which side of the hold short line do I stop on? When am I clear of the runway?
      - at: (b)
        terms: ILS hold line, ladder marking
        questions: What does the ILS hold marking look like?
      - at: (c)
        terms: single dashed yellow line
  - id: AIM 2-3-6
    title: Other markings
    summary: Covers VOR checkpoints, vehicle roads, the boundary of the movement area, and the yellow X of a closed runway or taxiway.
    paragraphs:
      - at: (a)
        terms: zipper marking
      - at: (b)
        terms: painted circle with an arrow
        questions: How is a VOR checkpoint marked?
      - at: (c)
        terms: non-movement area boundary
        questions: What is the non-movement area line?
      - at: (d)
        terms: closed runway, X on runway, yellow cross
        questions: What does an X on a runway mean?
      - at: (e)
        terms: lighted X
  - id: AIM 2-3-8
    title: Red signs
    summary: White on red marks the entrance to a runway or critical area, or a place where aircraft may not enter.
    paragraphs:
      - at: (a)
        terms: mandatory sign
        questions: What does a red sign with white numbers mean?
      - at: (b)(1)
        terms: runway holding position sign
      - at: (b)(2)
        questions: What does an APCH sign mean?
      - at: (b)(4)
        terms: no entry sign
        questions: What does the no entry sign look like?
  - id: AIM 2-3-9
    title: Location signs
    summary: Yellow on black names the taxiway or runway that you are on.
    terms: black square you're there, runway boundary sign
    questions: What does a black sign with a yellow letter mean? How do I know which taxiway I am on? What is a runway boundary sign?
  - id: AIM 2-3-10
    title: Direction signs
    summary: Black on yellow, with an arrow, names a taxiway leading out of the intersection ahead.
    terms: yellow sign, taxiway arrow
    questions: What does a yellow sign with an arrow mean? How are direction signs arranged? Which sign shows where a taxiway leads?
  - id: AIM 2-3-13
    title: Distance remaining signs
    summary: A white number on black gives the runway remaining in thousands of feet.
    terms: runway remaining markers
    questions: What are the black signs with white numbers? How do I know how much runway is left? Where is the last distance sign?
  - id: AIM 3-1-3
    title: Overlapping airspace
    summary: Where classes of airspace overlap, the rules of the more restrictive one apply.
    terms: airspace hierarchy
    questions: Which rules apply where airspace overlaps? Which class is most restrictive? Does Class C override Class D?
  - id: AIM 3-1-4
    title: VFR minimums table
    summary: Tabulates the visibility and distance from clouds that VFR needs in each class of airspace. VFR beneath the ceiling in an airport's surface area also needs a ceiling of at least 1,000 feet, unless under special VFR, and student pilots have stricter limits of their own.
    terms: cloud clearance chart, 3-152
    questions: What are the VFR cloud clearances? What visibility does each class need? What are the Class G minimums?
  - id: AIM 3-1-5
    title: VFR cruising altitudes table
    summary: Tabulates VFR cruising altitudes by magnetic course.
    terms: hemispheric rule, east odd west even
    questions: Which VFR altitude fits my course? What do I fly eastbound? What do I fly westbound?
  - id: AIM 3-2-1
    title: Controlled airspace
    summary: Controlled airspace is Classes A to E. IFR there needs a flight plan and clearance, and a VFR pilot must meet each class's entry requirements.
    paragraphs:
      - at: (a)
        terms: airspace classes
        questions: What is controlled airspace? Which classes are controlled?
      - at: (d)
        questions: Who must see that entry requirements are met?
  - id: AIM 3-2-2
    title: Class A
    summary: Class A generally runs from 18,000 feet MSL through FL 600, is flown under IFR and is not charted.
    terms: Alpha airspace
    questions: What is Class A airspace? Where does Class A begin? Is Class A on the chart?
  - id: AIM 3-2-3
    title: Class B
    summary: Class B surrounds the busiest airports, generally from the surface to 10,000 feet MSL, in tailored layers. Everyone needs a clearance to enter, and a Mode C veil extends 30 nautical miles.
    terms: Bravo airspace
    questions: What is Class B airspace?
    paragraphs:
      - at: (a)
        terms: upside-down wedding cake
        questions: How high does Class B go?
      - at: (b)
        terms: cleared into the Bravo
        questions: What do I need to fly in the Bravo?
      - at: (b)(2)
        questions: Which Class B airports bar students?
      - at: (b)(6)
        terms: Mode C veil
      - at: (c)
        terms: solid blue line
  - id: AIM 3-2-4
    title: Class C
    summary: Class C is usually a 5 NM core from the surface and a 10 NM shelf, both up to 4,000 feet above the airport. You have the radio contact needed to enter once the controller answers with your call sign, unless told to stay out.
    terms: Charlie airspace, outer area
    paragraphs:
      - at: (a)
        questions: What are the dimensions of Class C?
      - at: (b)
        terms: solid magenta line
      - at: (c)(3)
        terms: standby
        questions: Can I enter if ATC says my call sign and standby?
      - at: (d)
        questions: What services do I get in Class C?
  - id: AIM 3-2-5
    title: Class D
    summary: Class D generally reaches 2,500 feet above a towered airport and needs two-way radio contact before entry. When a part-time tower closes, it becomes Class E or G.
    terms: Delta airspace
    paragraphs:
      - at: (a)
        questions: What are the dimensions of Class D?
      - at: (a)(2)
        terms: tower closed
        questions: What happens when the tower closes?
      - at: (b)(3)
        questions: When is two-way communication established?
      - at: (c)
        terms: dashed blue line
  - id: AIM 3-2-6
    title: Class E
    summary: Class E is the controlled airspace that is not A, B, C or D. It commonly starts at 700 or 1,200 feet AGL, or at the surface around some airports, and VFR needs no clearance in it.
    terms: Echo airspace
    paragraphs:
      - at: (d)
        questions: Where does Class E start?
      - at: (e)(1)
        terms: dashed magenta line
        questions: What is a Class E surface area?
      - at: (e)(3)
        terms: magenta shading, vignette, transition area
        questions: What does magenta shading mean?
  - id: AIM 3-3-1
    title: Class G
    summary: Class G is uncontrolled airspace, which is whatever has not been designated as another class.
    terms: Golf airspace, uncontrolled airspace
    questions: What is Class G airspace? Where is uncontrolled airspace? Does ATC control Class G?
  - id: AIM 3-4-1
    title: Special use airspace
    summary: Introduces the areas that confine an activity or limit other aircraft. Prohibited and restricted areas are regulatory, and the rest are not.
    terms: SUA, MCPRAWN, types of special use airspace
    questions: What are the kinds of special use airspace? Which special use airspace is charted? Which kinds are regulatory?
  - id: AIM 3-4-2
    title: Prohibited areas
    summary: Flight is forbidden in these charted areas, for security or the national welfare.
    terms: no-fly zone, P area
    questions: What is a prohibited area? Why are prohibited areas set up? Are prohibited areas charted?
  - id: AIM 3-4-3
    title: Restricted areas
    summary: These hold unusual and often invisible hazards such as gunnery or missiles. While one is in use, entering needs permission from the using or controlling agency. Temporary ones are not charted.
    terms: hot or cold, R area
    questions: What is a restricted area? Can I cross a restricted area that is not active?
    paragraphs:
      - at: (b)
        questions: Will ATC route me through one under IFR?
  - id: AIM 3-4-4
    title: Warning areas
    summary: These lie from three nautical miles off the coast outward, and hold activity that may endanger other aircraft.
    terms: offshore, W area, whiskey area
    questions: What is a warning area? Can I fly through a warning area? Where are warning areas?
  - id: AIM 3-4-5
    title: Military operations areas
    summary: An MOA separates military training from IFR traffic. VFR flight is allowed with extreme caution; ask Flight Service about activity and the controlling agency for advisories.
    terms: MOA, military training airspace
    questions: Can I fly through an MOA? Do I need permission for an MOA? How do I know if an MOA is active?
  - id: AIM 3-4-6
    title: Alert areas
    summary: These chart heavy pilot training or unusual aerial activity. Everyone in them is equally responsible for avoiding collisions.
    terms: A area, intensive training
    questions: What is an alert area? Do I need permission for an alert area? Who avoids collisions in an alert area?
  - id: AIM 3-4-7
    title: Controlled firing areas
    summary: Firing stops when an aircraft is seen approaching, so these areas are not charted.
    terms: CFA
    questions: What is a controlled firing area? Why are CFAs not charted? Must I avoid a controlled firing area?
  - id: AIM 3-4-8
    title: National security areas
    summary: Pilots are asked to avoid these voluntarily, and flight in them may be prohibited temporarily by NOTAM.
    terms: NSA
    questions: What is a national security area? Must I avoid an NSA? Can an NSA be closed?
  - id: AIM 3-5-2
    title: Military training routes
    summary: Military aircraft fly these routes low and fast. A route with no segment above 1,500 feet AGL has a four-digit number, and one with a segment above that has three digits.
    terms: MTR, gray lines
    questions: What is a military training route?
    paragraphs:
      - at: (c)
        terms: IR route, VR route
        questions: How do IR and VR routes differ?
      - at: (d)(1)
        questions: What do the MTR numbers mean?
  - id: AIM 3-5-3
    title: Temporary flight restrictions
    summary: Explains why TFRs are issued and who may fly in them. They are published by NOTAM, so check before each flight.
    terms: TFR, stadium, VIP, wildfire
    questions: What is a TFR? How do I find TFRs? Who may fly in a TFR?
  - id: AIM 3-5-4
    title: Parachute jumping
    summary: Jump areas are listed in the Chart Supplement. At an airport without a tower, the jump pilot should announce the drop on the CTAF and should not release jumpers in a pattern that has traffic.
    terms: skydiving, drop zone, jumpers away
    questions: Where are parachute areas listed? How do I avoid skydivers? What does a jump pilot announce?
  - id: AIM 3-5-5
    title: VFR routes near Class B
    summary: A flyway keeps you outside Class B and a corridor is an opening through it. Neither needs a clearance, but a flyway through a Class C or D surface area still needs radio contact. A transition route needs a clearance in Class B, and radio contact in Class C or D.
    paragraphs:
      - at: (a)
        terms: VFR flyway
        questions: Do I need a clearance for a flyway?
      - at: (b)
        terms: VFR corridor
        questions: What is a VFR corridor?
      - at: (c)
        terms: transition route
        questions: What is a Class B transition route?
  - id: AIM 3-5-6
    title: TRSA
    summary: A terminal radar service area offers radar service that is voluntary for VFR pilots. The airport at its center is Class D.
    terms: terminal radar service area, solid black line
    questions: What is a TRSA? Must I talk to approach in a TRSA? How is a TRSA charted?
  - id: AIM 3-5-7
    title: Special flight rules areas
    summary: Some areas have their own air traffic rules, which you must follow unless ATC authorizes otherwise.
    terms: SFRA, SATR
    questions: What is an SFRA? Where are special air traffic rules published? How is an SFRA charted?
  - id: AIM 3-5-8
    title: Washington, DC SFRA
    summary: Flying in the Washington area takes compliance with its operating rule, the awareness training rule and the security NOTAMs.
    terms: DC SFRA, FRZ
    questions: Which rules apply in the DC SFRA? Where is the SFRA training? Do NOTAMs add to the SFRA rules?
