title: Inadvertent icing encounter
phase: emergency
placements: { instrument: 3 }
keywords:
  [
    ice,
    rime,
    clear ice,
    freezing rain,
    airframe icing,
    structural icing,
    pitot heat,
    tailplane stall,
  ]
objective: Leave icing at the first trace, and land an airplane whose stall speed you no longer know.
setup:
  - This airplane is not approved for flight in icing conditions.
  - Before entering cloud, know the freezing level, bases and tops, and which way is out.
steps:
  - id: notice
    text: In visible moisture near or below freezing, watch the temperature probe and other thin edges, and watch for a loss of airspeed.
    why: Small, sharp shapes collect ice before the wing does.
  - id: pitot
    text: Turn pitot heat on, and cabin heat and defroster to full.
  - id: autopilot
    when: { autopilot: fitted }
    text: Hold the wheel firmly, disconnect the autopilot and hand-fly.
    why: It hides the growing trim change until it lets go, perhaps close to the stall.
  - id: exit
    text: Turn back or change altitude at once, to warmer or clear air. Tell ATC, and declare an emergency if the clearance is slow to come.
    why: Freezing rain means warmer air above, but it can build ice faster than a trainer can climb. The air behind you is the one known way out.
  - id: engine
    text:
      - when: { induction: carburetor }
        text: Add power, and apply full carburetor heat if power falls. Lean for smooth running.
      - when: { alternateAir: lever }
        text: Add power, and open the alternate air if power falls.
      - text: Add power to limit ice on the propeller. If the intake filter ices, the alternate air door opens by itself with some loss of power; adjust throttle and mixture for the best RPM.
  - id: static
    text: If the altimeter and VSI freeze, open the alternate static source and apply the handbook's corrections.
  - id: divert
    text: Head for the nearest suitable airport, keeping your speed up and your banks shallow. If you cannot hold altitude, descend rather than slow down.
    why: Ice raises the stall speed, and the wing may stall before the warning sounds.
  - id: flaps
    text: Leave the flaps up for landing.
    why: Flap increases the downwash on an iced tail, which can stall and pitch the nose down.
  - id: land
    text: "Fly final with power. The flaps-up speed without ice is {VappFlapsUp}: hold its fast end, and more with more ice as the handbook directs. Land in a level attitude, and avoid needing a go-around."
  - id: report
    text: "Give a pilot report: place, altitude, type and intensity of ice, and temperature."
tolerances:
  instrument:
    - Know the manufacturer's icing procedure and what each item of ice protection can and cannot do.
errors:
  - Waiting to see whether it gets worse.
  - Holding altitude while the airspeed decays.
  - Lowering flap from habit.
  - Closing the throttle before the wheels are near the runway.
acs: [IR.II.A]
handbooks:
  - { book: IFH, section: Inadvertent Icing Encounter, page: 11-2 }
  - { book: IFH, section: General Effects of Icing on Airfoils, page: 4-14 }
  - { book: IFH, section: Tailplane Stall Symptoms, page: 4-16 }
rules: [14 CFR 91.9(a), 14 CFR 91.3(b), 14 CFR 91.183, AIM 7-1-19]
questions:
  - id: first-trace
    step: exit
    prompt: A trace of rime appears in cloud and pitot heat is on. What next?
    answer: Turn back or change altitude now
    wrong:
      - Wait until it is thicker
      - Slow down to collect less
      - Lower some flap for lift
  - id: flaps
    step: flaps
    prompt: What flap do you use to land with ice on the airframe?
    answer: None
    wrong:
      - The first stop only
      - Full flap, lowered early
      - Full flap on short final
  - id: horn
    step: divert
    prompt: Why can you not rely on the stall warning with ice on the wing?
    answer: The wing may stall before it sounds
    wrong:
      - It sounds constantly in the cold
      - Pitot heat takes its power
      - It works only with flaps down
  - id: first-sign
    step: notice
    prompt: Where does airframe ice usually show first?
    answer: On small, thin parts
    wrong:
      - On the thick root of the wing
      - On the top of the engine cowling
      - On the sides of the rear fuselage
  - id: static
    step: static
    prompt: In icing, the altimeter and VSI stay fixed although you are descending. What do you do?
    answer: Open the alternate static source
    wrong:
      - Reset the altimeter by GPS
      - Cycle the pitot heat
      - Check the suction gauge
  - id: hand-fly
    step: autopilot
    prompt: Why hand-fly when ice is forming?
    answer: The autopilot hides the trim change, then may let go near the stall
  - id: cannot-hold
    step: divert
    prompt: Iced up at full throttle, you can hold altitude only by letting the airspeed decay. What do you do?
    answer: Keep the speed, accept a descent and tell ATC
