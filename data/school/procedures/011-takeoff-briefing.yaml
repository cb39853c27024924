title: Takeoff briefing
phase: ground
placements: { private: 1, commercial: 1 }
keywords: [departure briefing, pre-takeoff brief, abort point, impossible turn, emergency brief]
objective: Decide aloud, before the roll, what you will do if the takeoff goes wrong.
setup:
  - Run-up complete and the airplane stopped.
  - Brief every takeoff, solo too, for this runway and this wind.
steps:
  - id: runway
    text: State the kind of takeoff, the runway, its length against the distance you need, and the wind.
  - id: speeds
    text:
      - when: { gear: retractable }
        text: State the speeds. For a normal takeoff, rotate at {Vr}, climb at {VyGearDown} until the gear is retracted and then at {Vy}. Best glide is {Vg}.
      - text: State the speeds. For a normal takeoff, rotate at {Vr} and climb at {Vy}. Best glide is {Vg}.
  - id: reject-point
    text: Name a reject point that you can see. Expect 70% of liftoff speed by the runway's midpoint at the very latest.
    why: On a long runway, or with obstacles ahead, you should have it much sooner.
  - id: on-runway
    text: "For any trouble on the roll: throttle idle, keep straight and brake."
  - id: runway-left
    text:
      - when: { gear: retractable }
        text: "For power loss with runway remaining: lower the nose, leave the gear down and land on it."
      - text: "For power loss with runway remaining: lower the nose and land on it."
  - id: low
    text: "For power loss low down with no runway left: lower the nose to hold flying speed and land ahead, with shallow turns only. Name the open ground that you would use."
    why: At a climb attitude the speed decays in seconds.
  - id: turn-back
    text: State the altitude below which you will not consider turning back, as read on the altimeter.
    why: No one height is safe. It depends on the airplane, weight, wind, runway and your practice.
  - id: departure
    text: State the first heading and altitude, any airspace to avoid, and who flies in an emergency.
tolerances:
  private:
    - Review takeoff performance and the plan for a failure before taking the runway.
  commercial:
    - Review takeoff performance and the plan for a failure before taking the runway.
errors:
  - Reciting the same words for every runway.
  - Briefing a height above ground without converting it to an altimeter reading.
  - Leaving it unclear who takes the controls.
acs: [PA.II.F, CA.II.F]
handbooks:
  - { book: AFH, section: Prior to Takeoff, page: 6-1 }
  - { book: AFH, section: Engine Failure After Takeoff (Single-Engine), page: 18-7 }
rules: [14 CFR 91.103(b), AIM 7-6-8]
questions:
  - id: glide
    step: speeds
    prompt: What best glide speed do you state in the takeoff briefing?
    answer: "{Vg}"
    typed: true
  - id: pair
    step: speeds
    prompt: For a normal takeoff, which speeds do you brief for rotation and for the best rate of climb once clean?
    answer: "{Vr}, then {Vy}"
    wrong:
      - "{Vr-10}, then {Vy}"
      - "{Vr}, then {Vy+12}"
      - "{Vr+12}, then {Vx}"
  - id: midpoint
    step: reject-point
    prompt: What percentage of liftoff speed must you have by the runway's midpoint, at the latest?
    answer: 70%
    typed: true
  - id: low
    step: low
    prompt: You brief an engine failure at 300 ft with no runway left. What is the first action?
    answer: Lower the nose
    wrong:
      - Turn back to the runway
      - Try a restart
  - id: turn-back
    step: turn-back
    certificate: commercial
    prompt: What decides the lowest altitude from which you would consider turning back after takeoff?
    answer: The airplane, its weight, the wind, the runway and your practice; no one height is safe
