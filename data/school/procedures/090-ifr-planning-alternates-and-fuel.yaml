title: IFR planning, alternates and fuel
phase: preflight
placements: { instrument: 3 }
keywords: [1-2-3 rule, alternate minimums, IFR reserve, file IFR, MEA, currency, six HITS]
objective: Plan an IFR flight that is legal, clear of ice and thunderstorms, and has somewhere to go if the approach fails.
setup:
  - A full weather briefing, NOTAMs and current charts.
  - An IFR-equipped airplane, with altimeter, static and transponder tests within 24 calendar months and a VOR check within 30 days.
steps:
  - id: current
    text: To be pilot in command under IFR, check that since the start of the sixth calendar month before this one you have logged six approaches, holding, and intercepting and tracking, or passed a proficiency check or the practical test.
  - id: weather
    text: Find the freezing level, cloud tops, convection and the nearest visual weather. Do not plan into cloud at or below freezing, or into embedded thunderstorms.
  - id: route
    text: "Look for a preferred route and a departure procedure. Choose an altitude at or above the MEA: odd thousands on magnetic courses of 0° to 179°, even thousands otherwise."
  - id: need-alternate
    text: File an alternate unless the destination has an instrument approach and, from 1 hour before to 1 hour after your ETA, the forecast ceiling is at least 2,000 ft above the airport and the visibility at least 3 statute miles.
  - id: alternate-weather
    text: At your ETA there, the alternate needs its published alternate minimums, or else 600 ft and 2 miles with a precision approach and 800 ft and 2 miles with a nonprecision one. With no approach, you must be able to descend from the MEA and land in basic VFR.
    why: These are for planning. If you divert, the approach's own minimums apply.
  - id: gps
    text: Check that the alternate's approach is not marked NA for alternates. Without WAAS, plan on a GPS approach at the destination or the alternate, not both. With WAAS, plan a GPS approach at the alternate on its LNAV or circling line, with nonprecision alternate minimums.
  - id: fuel
    text: Carry fuel to the destination, then to the alternate if one is required, then for 45 minutes at normal cruise. Plan on {fuelBurn} from at most {usableFuel} usable, and add taxi, climb and approaches.
  - id: decision
    text: Write down the fuel at which you will leave for the alternate.
  - id: file
    text: File at least 30 minutes before departure, with the airplane's equipment and surveillance codes.
tolerances:
  instrument:
    - Present a plan made with real weather, with time, fuel and a risk analysis.
    - Recalculate the reserve when the scenario changes.
errors:
  - Choosing an alternate under the same weather as the destination.
  - Overlooking a TEMPO group or nonstandard alternate minimums.
  - Counting on full tanks that the load does not allow.
  - Taking legal currency for proficiency.
acs: [IR.I.C, IR.I.B]
handbooks:
  - { book: IFH, section: IFR Flight Plan, page: 10-2 }
  - { book: IPH, section: Weather Requirements and Part 91 Operators, page: 4-6 }
  - { book: IPH, section: IFR En Route Altitudes, page: 2-35 }
rules:
  [
    14 CFR 91.167,
    14 CFR 91.169,
    14 CFR 91.179,
    14 CFR 61.57(c),
    14 CFR 91.411,
    14 CFR 91.413,
    AIM 5-1-6,
    AIM 1-1-18,
  ]
questions:
  - id: need
    step: need-alternate
    prompt: Your destination has an ILS and is forecast to be 1,500 ft overcast with 6 miles at your ETA. Must you file an alternate?
    answer: Yes, the ceiling is too low
    wrong:
      - No, the visibility is above 3 miles
      - No, it has an ILS
      - No, the forecast is above basic VFR minimums
  - id: reserve
    step: fuel
    prompt: Under IFR, for how long at normal cruise must you be able to fly after reaching the alternate?
    answer: 45 minutes
    typed: true
  - id: burn
    step: fuel
    prompt: What hourly fuel burn does the school plan on for an IFR cross-country in this airplane?
    answer: "{fuelBurn}"
    typed: true
  - id: standard-minimums
    step: alternate-weather
    prompt: An alternate has only a VOR approach, with standard alternate minimums. What must its forecast be at your ETA?
    answer: 800 ft and 2 miles
    wrong:
      - 600 ft and 2 miles
      - 1,000 ft and 3 miles
      - 2,000 ft and 3 miles
  - id: altitude
    step: route
    prompt: Your IFR magnetic course is 210° and the MEA is 4,500 ft. What is the lowest standard cruising altitude to file?
    answer: 6,000 ft
    wrong:
      - 4,500 ft
      - 5,000 ft
      - 6,500 ft
  - id: currency
    step: current
    prompt: What must you have logged in the preceding 6 calendar months to stay instrument current?
    answer: Six approaches, holding, and intercepting and tracking courses
