title: Landing from an instrument approach
phase: landing
placements: { instrument: 2 }
keywords:
  [
    breakout,
    break out,
    runway environment,
    visual transition,
    approach lights,
    duck under,
    cancel IFR,
  ]
objective: Change from instruments to outside references, and land in the touchdown zone without dipping below the path.
setup:
  - The runway's length, lighting and visual glideslope known from the briefing.
  - Pilot-controlled lights turned on before the final approach fix.
steps:
  - id: look
    text: Near minimums, add short glances outside to your scan. Look to the downwind side of the nose.
    why: You are crabbed into the wind, so the runway will not be straight ahead.
  - id: three
    text: Go below the DA or MDA only with the charted flight visibility, a required visual reference distinctly in sight, and a position from which a normal descent and normal maneuvers lead to a landing.
  - id: references
    text: The references are the approach lights; the threshold, its markings or lights; the runway end identifier lights; the visual glideslope; the touchdown zone, its markings or lights; and the runway, its markings or lights.
  - id: lights
    text: On the approach lights alone, go no lower than 100 ft above the touchdown zone elevation, unless you can also see the red terminating bars or red side row bars.
  - id: path
    text: Keep the heading and descent that brought you here, and stay on or above the glideslope or visual glideslope.
    why: Haze and rain on the windshield make you feel high, and the urge is to duck under.
  - id: gear
    when: { gear: retractable }
    text: Confirm gear down, three green.
  - id: configure
    text: With the landing assured, reduce power. Below {Vfe}, add flap in stages, trim and slow to {Vapp}.
    why: Flap added quickly can balloon you back into cloud. On a long runway with a low ceiling, land with the flap you have and a speed to suit it.
  - id: land
    text: Change from the crab to a wing-low slip, and touch down on the centerline in the touchdown zone.
  - id: go-around
    text: If you lose the references or cannot land normally, go around and tell ATC.
    why: Beyond the missed approach point and below minimums, the published missed approach no longer assures obstacle clearance. Plan a safe climb beforehand.
  - id: cancel
    text: Where no tower is operating, cancel your IFR flight plan by radio or telephone after landing. An operating tower closes it for you.
tolerances:
  instrument:
    - Make the transition at the DA, MDA or visual descent point so that a normal landing follows.
    - Keep positive control, and heed wind shear, wake and runway advisories.
errors:
  - Dropping the instrument scan at the first glimpse of the ground.
  - Turning to point at the runway and losing the wind correction.
  - Carrying approach speed into the flare.
  - Forgetting to cancel IFR.
acs: [IR.VI.E]
handbooks:
  - { book: IPH, section: Transition to a Visual Approach, page: 4-39 }
  - { book: IFH, section: Optical Illusions, page: 3-9 }
  - { book: IFH, section: Approach Lighting Systems (ALS), page: 9-38 }
rules: [14 CFR 91.175(c), 14 CFR 91.175(d), AIM 5-1-15, AIM 5-4-21]
pictures:
  - phak-25-17-7-runway-illusions.jpg
questions:
  - id: lights-only
    step: lights
    prompt: At DA you see only the white approach lights. How low may you go above the touchdown zone elevation on those alone?
    answer: 100 ft
    typed: true
  - id: where-look
    step: look
    prompt: You hold 10° of left crab on final in cloud. Where will the runway appear?
    answer: Right of the nose
    wrong:
      - Left of the nose
      - Straight over the nose
      - Under the left wingtip
  - id: which-visibility
    step: three
    prompt: Under Part 91, which visibility decides whether you may descend below minimums?
    answer: Flight visibility
    wrong:
      - The visibility in the latest METAR
      - The tower's prevailing visibility
      - The visibility forecast in the TAF
  - id: duck-under
    step: path
    prompt: You break out with rain on the windshield and feel high, though the glideslope is centered. What do you do?
    answer: Stay on the glideslope
    wrong:
      - Lower the nose
      - Close the throttle and slip to the threshold
      - Descend to three red lights on the PAPI
  - id: close-plan
    step: cancel
    prompt: You land under IFR after the tower has closed for the night. Who closes the flight plan?
    answer: You do
    wrong:
      - Approach control, when your target disappears
      - Flight Service, 30 minutes after your ETA
      - The center, when you change to the CTAF
  - id: flap-limit
    step: configure
    prompt: After breaking out on an approach, below what speed may you add full flap?
    answer: "{Vfe}"
    typed: true
