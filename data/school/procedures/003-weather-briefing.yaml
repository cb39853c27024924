title: Weather briefing and NOTAMs
phase: preflight
placements: { private: 1, commercial: 1 }
keywords: [wx, METAR, TAF, TFR, PIREP, AIRMET, SIGMET, flight service, standard briefing]
objective: Build a picture of the weather and airspace for the whole flight, and turn it into a decision and a way out.
setup:
  - Know your route, altitude, times in UTC and possible alternates.
  - Brief yourself from an official source or call Flight Service, and keep a record.
steps:
  - id: type
    text: Get a standard briefing for the flight. Use an outlook briefing when departure is 6 or more hours away, and an abbreviated one to update what you have.
  - id: hazards
    text: "Start with adverse conditions: convective SIGMETs, SIGMETs, AIRMETs and center weather advisories. Then find the fronts and how they are moving."
    why: The large picture tells you which way the forecast is likely to be wrong.
  - id: current
    text: Read METARs, pilot reports and radar along the route. A ceiling is the lowest broken or overcast layer, or the vertical visibility. A closing temperature and dew point spread warns of fog.
  - id: forecast
    text: Read TAFs and the graphical forecasts from an hour before departure to an hour after arrival. Note the freezing level, and plan to stay 20 miles from severe thunderstorms.
  - id: minimums
    text: Compare the ceilings and visibility with your own minimums and with those of the airspace. In Class C, D and E below 10,000 ft MSL, VFR needs 3 statute miles, and 500 ft below, 1,000 ft above and 2,000 ft to the side of cloud.
  - id: winds
    text: Apply the winds aloft to a cruise speed of {cruiseSpeed} and recompute time and fuel. Written winds are true; the tower and ATIS give magnetic.
  - id: surface
    text: Work out the crosswind, gusts included, for each runway. Compare it with your own limit and the demonstrated {crosswind}.
  - id: icing
    text:
      - when: { induction: carburetor }
        text: Note the humidity. Carburetor ice is most likely below 70 °F with humidity over 80%, and can form on much warmer days.
      - text: Note visible moisture near freezing. It can ice over the air filter as well as the airframe.
  - id: notams
    text: "Read the NOTAMs for every airport and the route: closures, lighting, navigation outages, special use airspace and TFRs. Check TFRs again just before engine start."
    why: A TFR can appear or grow at short notice, above all around Washington.
  - id: decide
    text: Decide, and name the direction in which better weather lies and the airport you would divert to.
tolerances:
  private:
    - Get a complete briefing, relate it to the flight and make a sound go or no-go decision.
  commercial:
    - Get a complete briefing, relate it to the flight and make a sound go or no-go decision.
errors:
  - Reading only the METARs at each end.
  - Confusing UTC with local time, or cloud heights above ground with altitudes above sea level.
  - Using delayed datalink radar to pick a way between storms.
acs: [PA.I.C, CA.I.C]
handbooks:
  - { book: PHAK, section: Weather Briefings, page: 13-5 }
  - { book: PHAK, section: Aviation Routine Weather Report (METAR), page: 13-6 }
  - { book: PHAK, section: Notices to Airmen (NOTAM), page: 14-4 }
rules: [14 CFR 91.103(a), 14 CFR 91.155, AIM 7-1-5, AIM 7-1-27, AIM 5-1-3, AIM 3-5-3]
questions:
  - id: outlook
    step: type
    prompt: You depart in 10 hours. Which briefing do you ask for now?
    answer: Outlook
    wrong:
      - Abbreviated
      - In-flight
  - id: ceiling
    step: current
    prompt: A METAR reads FEW008 SCT015 BKN030 OVC060. What is the ceiling, in feet?
    answer: 3,000 ft
    typed: true
  - id: speed
    step: winds
    prompt: To what planning true airspeed do you apply the winds aloft in this airplane?
    answer: "{cruiseSpeed}"
    typed: true
  - id: gusts
    step: surface
    certificate: commercial
    prompt: Your briefing shows a gusty wind across the runway. What demonstrated figure do you compare it with?
    answer: "{crosswind}"
    typed: true
  - id: induction
    step: icing
    prompt: What weather in a briefing warns of induction icing in this airplane?
    answer:
      - when: { induction: carburetor }
        text: High humidity, above all below 70 °F, even in clear air
      - text: Visible moisture near freezing, which can block the air filter
  - id: tfr
    step: notams
    certificate: commercial
    prompt: You briefed three hours ago and the sky is still clear. Why check NOTAMs again before start?
    answer: A TFR can appear at short notice
    wrong:
      - A briefing expires in two hours
      - NOTAMs are reissued hourly
