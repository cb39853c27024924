title: Solo cross-country dispatch and unplanned landing
phase: preflight
placements: { private: 2 }
keywords: [solo xc, dispatch release, endorsement]
objective: Leave on a solo cross-country properly endorsed, and know what to do if you land somewhere else.
setup:
  - Choose an approved route, and bring the finished plan to your instructor on the day.
steps:
  - id: endorsements
    text: "Check your endorsements: solo in this make and model within 90 days, solo cross-country for airplanes and for this make and model, and an instructor's review of this flight's planning in today's conditions."
    why: Only a repeated route within 50 NM, with its own endorsement, is excused the review of each flight.
  - id: carry
    text: Carry your logbook, student pilot certificate, medical qualification and photo identification.
  - id: weather
    text: Check the weather for the whole trip against the school's limits and your own, and plan to be home before sunset.
  - id: fuel
    text: Look in the tanks. Full, they hold {usableFuel} usable, and you plan on {fuelBurn}. Confirm that the trip leaves the school's reserve.
  - id: sfra
    text:
      - when: { base: [KHEF, KJYO] }
        text: Carry your DC special awareness course certificate, and file two SFRA flight plans, one out and one back. Never squawk 1200 inside the SFRA.
      - text: Carry your DC special awareness course certificate, and keep the route outside the SFRA unless you are briefed and filed for it.
  - id: class-b
    text: Stay out of Class B unless you are endorsed for that airspace and cleared into it.
  - id: report
    text: Leave your route and times with dispatch, open the flight plan and report after each landing.
  - id: unplanned
    text: If safety calls for it, land anywhere suitable. Secure the airplane, amend or close the flight plan and call dispatch. Do not take off again until an instructor has reviewed and endorsed the new flight.
tolerances:
  private:
    - Show the endorsements and documents that the flight needs, and explain its plan.
errors:
  - Relying on yesterday's endorsement.
  - Pressing on because the alternate is not in the logbook.
  - Leaving an unplanned stop without calling.
acs: [PA.I.A, PA.I.D]
handbooks:
  - { book: PHAK, section: Flight Planning, page: 16-17 }
rules: [14 CFR 61.93(c), 14 CFR 61.51(i), 14 CFR 91.161, 14 CFR 61.95]
questions:
  - id: unplanned
    step: unplanned
    prompt: Weather made you land at an airport that is not on your solo route. What do you need before leaving?
    answer: An instructor's new endorsement
    wrong:
      - Only a fresh weather briefing and fuel
      - Only an amended VFR flight plan
  - id: fuel
    step: fuel
    prompt: Before a solo cross-country you find the tanks full. How much can you use?
    answer: "{usableFuel}"
    typed: true
  - id: carry
    step: carry
    prompt: What must a student carry on a solo cross-country that can stay behind on a local solo?
    answer: The logbook, with its endorsements
  - id: endorsements
    step: endorsements
    prompt: For solo trips to airports more than 50 NM away, how often must an instructor endorse your planning?
    answer: For each flight
    wrong:
      - Every 90 days
      - Once for each make and model
