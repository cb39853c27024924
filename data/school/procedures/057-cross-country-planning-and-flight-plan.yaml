title: Cross-country planning and flight plan
phase: preflight
placements: { private: 2, commercial: 1 }
keywords: [nav log, flight planning, fuel reserve, e6b]
objective: Plan a route, altitude and fuel load that you can check in flight, and leave a plan behind.
setup:
  - Have current charts, the Chart Supplement, a briefing and today's weight and balance.
steps:
  - id: weather
    text: Check the forecast for the whole route and the time of your return. Name the flight's risks, and decide beforehand what would make you turn back.
  - id: route
    text: Start from an approved route. Check each leg for airspace, terrain and places to land, and mark a checkpoint every 10 to 15 NM.
  - id: altitude
    text: Choose an altitude that clears terrain and cloud. More than 3,000 ft above the surface, fly odd thousands plus 500 ft on magnetic courses 0° to 179°, and even thousands plus 500 ft on 180° to 359°.
  - id: heading
    text: Plan on {cruiseSpeed} at {cruisePower}, and confirm it in the handbook's cruise table. Correct true course for wind, then variation, then deviation.
    why: Winds aloft are given in degrees true, so wind comes before variation.
  - id: fuel
    text: Figure {fuelBurn}, and add taxi and climb. Full tanks hold {usableFuel} usable, if the load allows them.
  - id: reserve
    text: Add the school's reserve, which each approved route shows. The legal minimum under VFR is 30 minutes by day and 45 at night, at normal cruise, after reaching the first landing.
  - id: airports
    text: For each airport and an alternate, note runways, pattern, frequencies and NOTAMs, and work out the takeoff and landing distances.
  - id: file
    text: File a VFR flight plan, open it after takeoff and close it after landing. The DC SFRA needs a separate plan, which gives no search and rescue.
    why: A tower does not close a VFR plan. A search starts 30 minutes after you are due.
tolerances:
  private:
    - Present and explain a plan with headings, times and fuel, and revise it for a changed scenario.
  commercial:
    - Present and explain a plan with headings, times and fuel, and revise it for a changed scenario.
errors:
  - Choosing an altitude by heading instead of course.
  - Planning on full tanks that the load does not allow.
  - Forgetting to close the flight plan.
acs: [PA.I.D, CA.I.D]
handbooks:
  - { book: PHAK, section: Flight Planning, page: 16-17 }
  - { book: PHAK, section: Filing a VFR Flight Plan, page: 16-21 }
rules: [14 CFR 91.103, 14 CFR 91.151, 14 CFR 91.159, AIM 5-1-14]
questions:
  - id: heading
    step: heading
    prompt: What true airspeed does the school plan on for this airplane?
    answer: "{cruiseSpeed}"
    typed: true
  - id: fuel
    step: fuel
    prompt: What fuel burn does the school plan on for this airplane?
    answer: "{fuelBurn}"
    typed: true
  - id: fuel-2
    step: fuel
    certificate: commercial
    prompt: How much usable fuel do this airplane's full tanks hold?
    answer: "{usableFuel}"
    typed: true
  - id: reserve
    step: reserve
    prompt: What is the least VFR fuel reserve that the regulations allow at night?
    answer: 45 minutes
    wrong:
      - 30 minutes
      - 60 minutes
      - 20 minutes
  - id: altitude
    step: altitude
    certificate: commercial
    prompt: Your magnetic course is 200°, well over 3,000 ft above the surface. Which is a VFR cruising altitude?
    answer: 6,500 ft
    wrong:
      - 5,500 ft
      - 6,000 ft
      - 7,500 ft
