title: Engine failure in flight and restart
phase: emergency
placements: { private: 1, commercial: 1 }
keywords: [engine out, engine quit, power loss, air start, abc, best glide, fuel starvation]
objective: Trade no more height than you must after a power loss, head for a landing site, and restore power if fuel, air or ignition is the cause.
setup:
  - In practice the instructor simulates the failure with the throttle only, clears the engine during the glide and names the go-around height.
steps:
  - id: glide
    memory: true
    text:
      - when: { gear: retractable }
        text: Pitch for best glide, {Vg}, with flaps and gear retracted, and trim. Automatic gear extension, if fitted, may lower the gear unless you override it.
      - text: Pitch for best glide, {Vg}, with flaps up, and trim.
    why: Hold altitude while any extra speed bleeds off. Flying faster or slower than best glide shortens the distance you can cover.
  - id: field
    memory: true
    text: Choose a landing site and turn toward it. In still air expect about {glideRange}, and less into a wind.
    why: Look below and behind as well as ahead. If you are low, skip the restart and land.
  - when: { induction: carburetor, selector: [on-off, both, both-with-shutoff] }
    steps:
      - id: air
        memory: true
        text: Apply full carburetor heat.
        why: The heat comes from the exhaust, which cools quickly once the engine stops firing.
      - id: fuel
        memory: true
        text:
          - when: { selector: on-off }
            text: Confirm fuel shutoff valve ON.
          - text: Set the fuel selector to BOTH.
      - id: mixture
        memory: true
        text: Set mixture rich.
      - id: primer
        memory: true
        text: Check that the primer is in and locked.
  - when: { selector: both-with-shutoff }
    steps:
      - id: fuel
        memory: true
        text: Confirm fuel shutoff valve ON, pushed fully in, and fuel selector on BOTH.
      - id: pump
        memory: true
        text: Turn the electric fuel pump on.
        why: It supplies the injectors if the engine-driven pump has failed.
      - id: mixture
        memory: true
        text: Set mixture rich if the engine has not restarted.
  - when: { selector: left-right }
    steps:
      - id: fuel
        memory: true
        text: Switch the fuel selector to the other tank, provided that it holds fuel.
        why: After a tank runs dry, the lines may need up to ten seconds to refill.
      - id: pump
        memory: true
        text: Turn the electric fuel pump on.
      - id: mixture
        memory: true
        text: Set mixture rich.
      - id: air
        memory: true
        text:
          - when: { induction: carburetor }
            text: Apply full carburetor heat.
          - text: Open the alternate air.
      - id: primer
        when: { induction: carburetor }
        memory: true
        text: Check that the primer is in and locked.
  - id: magnetos
    memory: true
    text: Check magnetos on BOTH. If the propeller has stopped, turn the key to START.
    why: A windmilling propeller already turns the engine, so it needs no starter.
  - id: verify
    text: If height allows, read the engine gauges and confirm each action against the checklist.
  - id: restored
    text:
      - when: { pump: priming }
        text: If power returns, turn the electric fuel pump off, and back on if fuel flow drops. Land at the nearest suitable airport.
      - when: { selector: [on-off, both] }
        text: If power returns, keep the settings that restored it and land at the nearest suitable airport.
      - text: If power returns, keep the tank and settings that restored it and land at the nearest suitable airport.
  - id: declare
    text: If it does not, squawk 7700, call Mayday on the frequency in use or 121.5, and fly the forced landing. Stop troubleshooting by 1,000 ft AGL.
tolerances:
  private:
    - Hold best glide, {Vg}, within ±10 knots.
    - Choose a suitable landing area, plan a path to it and complete the checklist.
  commercial:
    - Hold best glide, {Vg}, within ±10 knots.
    - Choose a suitable landing area, plan a path to it and complete the checklist.
errors:
  - Reaching for switches before setting the glide and trimming.
  - Gliding away from the only good field while troubleshooting.
  - Touching each control without checking its position.
  - Passing an airport after the engine restarts.
acs: [PA.IX.B, CA.IX.B]
handbooks:
  - { book: AFH, section: Emergency Approaches and Landings, page: 9-28 }
  - { book: AFH, section: Glides, page: 3-21 }
rules: [14 CFR 91.3(b), AIM 6-2-2, AIM 6-3-1]
pictures:
  - afh-3c-3-24-best-glide-speed-provides-the-greatest-f.jpg
questions:
  - id: glide
    step: glide
    prompt: The engine fails in cruise. What speed gives the longest glide at maximum weight?
    answer: "{Vg}"
    typed: true
  - id: order
    step: field
    prompt: The engine has failed at 4,000 ft AGL and you are trimmed for best glide. What comes next?
    answer: Turn toward a landing site
    wrong:
      - Read the restart list
      - Make a Mayday call
      - Shut off the fuel
  - id: fuel
    step: fuel
    prompt: How do you set the fuel supply when trying to restart in flight?
    answer:
      - when: { selector: left-right }
        text: Selector to the other tank, if it holds fuel
      - when: { selector: on-off }
        text: Shutoff valve ON
      - when: { selector: both }
        text: Selector on BOTH
      - text: Shutoff valve ON and selector on BOTH
  - id: flow
    step: mixture
    certificate: commercial
    prompt: Gliding toward a field after an engine failure, what is your restart flow, in order?
    answer:
      - when: { induction: carburetor, selector: [on-off, both, both-with-shutoff] }
        text: Carburetor heat, fuel, mixture, primer, magnetos
      - when: { selector: both-with-shutoff }
        text: Shutoff valve, selector, electric pump, mixture, magnetos
      - when: { induction: carburetor }
        text: Other tank, pump, mixture, carburetor heat, primer, magnetos
      - text: Other tank, pump, mixture, alternate air, magnetos
  - id: starter
    step: magnetos
    prompt: When does a restart in flight need the starter?
    answer: When the propeller has stopped
    wrong:
      - Whenever it is windmilling
      - After any fuel change
  - id: tolerance
    step: glide
    certificate: commercial
    prompt: On the Commercial test, how closely must you hold best glide after a simulated engine failure?
    answer: ±10 knots
    wrong:
      - ±5 knots
      - +10/−5 knots
      - ±15 knots
