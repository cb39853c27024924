title: Simulating emergencies safely
phase: emergency
placements: { cfi: 2 }
keywords:
  [
    simulated engine failure,
    simulated engine out,
    pull the power,
    practice forced landing,
    touch drill,
  ]
objective: Give a learner a convincing emergency without creating a real one.
setup:
  - Brief that every drill begins with the word "simulated", and that anything else is real.
  - Agree who handles the throttle, who calls the go-around, and that you will take over in a real emergency.
steps:
  - id: site
    text: Before you start, have a field within gliding range that you could really land in. Look for traffic, wires, houses and livestock.
  - id: pump
    when: { pump: takeoff-landing }
    text: Turn the electric fuel pump on, then select the fuller tank.
  - id: fail
    text:
      - when: { carbHeat: routine }
        text: Apply full carburetor heat, close the throttle smoothly and say "simulated engine failure".
      - when: { carbHeat: if-icing }
        text: Close the throttle smoothly and say "simulated engine failure". Use carburetor heat if icing is suspected.
      - text: Close the throttle smoothly and say "simulated engine failure".
  - id: throttle-only
    text: Fail the engine with the throttle only, never with the mixture, fuel valve or magnetos. Have the learner touch and name those controls without moving them, and speak the mayday without transmitting.
    why: An engine that is only idling is far more likely to answer when you need it.
  - id: monitor
    text: Watch for {Vg}, a sound choice of field and the checklist. Guard against a skidding turn or a stretched glide.
  - id: clear-engine
    text: Open the throttle briefly about every 500 ft of descent.
    why: This keeps the plugs clear, and proves that the engine will respond while you still have height.
  - id: gear
    when: { gear: retractable }
    text: If the drill will end on a runway, confirm three green yourself.
    why: A horn that has sounded all through the glide no longer warns anyone.
  - id: floor
    text: Away from a runway, call the go-around in time to stay above 500 ft AGL. Do not practice over a congested area, and keep 500 ft from any person, vessel, vehicle or structure.
  - id: go-around
    text:
      - when: { carbHeat: [routine, if-icing] }
        text: Go around with full throttle and carburetor heat off, and raise the flaps in stages. Climb at {Vy}.
      - when: { gear: retractable }
        text: Go around with the propeller control full forward and full throttle. Raise the flaps in stages, and the gear once climbing. Climb at {Vy}.
      - text: Go around with full throttle, and raise the flaps in stages. Climb at {Vy}.
  - id: systems
    text: For system failures, describe the symptom or cover the instrument, one failure at a time. Practice engine failures after takeoff at altitude, never as a low turn back.
  - id: restore
    text: Say "simulation over", and run the checklist to confirm that every control is back where it belongs.
tolerances:
  cfi:
    - Best glide speed ±10 knots, with a suitable field and a planned path to it.
    - Analyze and correct the learner's errors.
errors:
  - Starting with no field in reach.
  - Going lower to see whether it would have worked.
  - Piling on failures until nothing is learned.
  - Teaching so intently that nobody looks outside.
acs: [AI.XII.B, AI.XII.C]
handbooks:
  - { book: AFH, section: Emergency Approaches and Landings, page: 9-28 }
  - { book: AFH, section: Engine Failure After Takeoff (Single-Engine), page: 18-7 }
rules: [14 CFR 91.119, 14 CFR 91.13]
pictures:
  - afh-3c-3-24-best-glide-speed-provides-the-greatest-f.jpg
questions:
  - id: which-control
    step: throttle-only
    prompt: Which control do you use to simulate an engine failure?
    answer: The throttle
    wrong:
      - The mixture
      - The fuel selector or valve
      - The magneto switch
  - id: floor
    step: floor
    prompt: In a simulated forced landing away from a runway, what height above the ground does the school keep you above?
    answer: 500 ft
    typed: true
  - id: glide
    step: monitor
    prompt: What speed should your learner set after you simulate an engine failure in cruise?
    answer: "{Vg}"
    typed: true
  - id: why-clear
    step: clear-engine
    prompt: Why open the throttle now and then during a simulated forced landing?
    answer: To keep the plugs clear and prove that the engine will respond
