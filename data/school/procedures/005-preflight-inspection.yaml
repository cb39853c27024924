title: Preflight inspection
phase: preflight
placements: { private: 1, commercial: 1 }
keywords: [walkaround, walk around, sump, fuel sample, oil check, pre-flight]
objective: Find anything that makes the airplane unsafe while it is still on the ground, by the same route every time.
setup:
  - Carry the checklist, a fuel sampler, a fuel stick and a flashlight.
  - As you walk up, look for leaks, a leaning stance and damage.
steps:
  - id: cabin
    text: Check the documents, remove the control lock or belt, and confirm magnetos off with the key out, mixture at cutoff and avionics off.
  - id: gear-switch
    when: { gear: retractable }
    text: Confirm the gear selector is down before the master switch goes on, then look for three green lights.
    why: Only a squat switch stands between a raised selector and a retraction on the ramp.
  - id: master
    text:
      - when: { wing: high }
        text: With the master on, read the fuel gauges and test the lights and pitot heat. Then turn the master off.
      - text: With the master on, read the fuel gauges, test the lights and pitot heat, and lift the stall warning vane to hear it sound. Then turn the master off.
  - id: flaps
    text:
      - when: { flapControl: manual }
        text: Extend the flaps with the lever and inspect their hinges and rods. The right flap is a safe step only when fully up.
      - text: Run the flaps down, using the master briefly, and inspect their tracks and rods.
  - id: surfaces
    text: Walk around the wings and tail. Check skin, hinges, fasteners and free movement, and that the pitot opening, static ports and fuel vents are clear. Remove all frost, ice and snow.
    why: Even thin frost spoils the airflow, so the wing stalls sooner.
  - id: stall-horn
    when: { wing: high }
    text: Check that the stall warning opening in the left wing is clear, and test the horn with gentle suction.
    why: This horn works on airflow alone, so the master switch tells you nothing about it.
  - id: tail
    text:
      - when: { pitchControl: stabilator }
        text: Check that the stabilator moves freely and that its tab moves the same way as its trailing edge.
      - text: Check the elevator, rudder, their cables and the trim tab.
  - id: quantity
    text: Look into each tank, measure the fuel and secure the caps. Full tanks hold {usableFuel} usable.
  - id: sample
    text:
      - when: { selector: both-with-shutoff }
        text: "Sample all 13 drains: five under each wing and three under the nose. Drain until the fuel is blue and free of water and dirt."
      - text: Sample each tank drain, the fuel strainer and any other drain fitted. Drain until the fuel is blue and free of water and dirt.
    why: Water is heavier than fuel and settles at the bottom. A clear or straw-colored oily sample may be jet fuel.
  - id: nose
    text: Check the oil against the handbook's minimum and secure the dipstick. Inspect the propeller, spinner, belt, air filter and cowl inlets. Treat the propeller as live.
    why: A broken magneto ground wire lets the engine fire with the key off.
  - id: wheels
    text:
      - when: { gear: retractable }
        text: Check tires, brakes and struts, then the wheel wells, doors, downlocks, switches and hydraulic lines.
      - text: Check the tires for wear and inflation, the brakes for pad thickness and leaks, and strut extension.
  - id: last-look
    text:
      - when: { flapControl: manual }
        text: Remove tie-downs, chocks, covers and the tow bar, latch the baggage door, and stand back for one last look. Raise the flaps before anyone steps on the right one.
      - text: Remove tie-downs, chocks, covers and the tow bar, latch the baggage door, and stand back for one last look.
tolerances:
  private:
    - Inspect by the checklist, and confirm that the airplane is airworthy and safe to fly.
  commercial:
    - Inspect by the checklist, and confirm that the airplane is airworthy and safe to fly.
errors:
  - Trusting the fuel gauges without looking in the tanks.
  - Resuming after an interruption without going back a few items.
  - Leaving a fuel cap loose or the tow bar attached.
acs: [PA.II.A, CA.II.A]
handbooks:
  - { book: AFH, section: Visual Preflight Assessment, page: 2-4 }
  - { book: AFH, section: Fuel and Oil, page: 2-7 }
  - { book: AFH, section: Engine and Propeller, page: 2-11 }
rules: [14 CFR 91.7(b)]
questions:
  - id: drains
    step: sample
    prompt: Where do you take fuel samples on this airplane's walkaround?
    answer:
      - when: { selector: both-with-shutoff }
        text: At 13 drains, five under each wing and three under the nose
      - text: At each tank drain, the strainer and any other drain fitted
  - id: water
    step: sample
    prompt: A fuel sample has a clear bubble at the bottom. What do you do?
    answer: Drain until no more appears
    wrong:
      - Trust the fuel strainer
      - Top off to dilute it
  - id: full
    step: quantity
    prompt: On the walkaround you find the tanks full. How much of that fuel is usable?
    answer: "{usableFuel}"
    typed: true
  - id: frost
    step: surfaces
    prompt: There is thin frost on the wings at preflight. What do you do?
    answer: Remove all of it
    wrong:
      - Polish it smooth and go
      - Add speed at rotation
  - id: live
    step: nose
    certificate: commercial
    prompt: Why treat the propeller as live with the key out?
    answer: A magneto ground wire may be broken
    wrong:
      - The battery feeds the plugs
      - The alternator holds a charge
  - id: wheels
    step: wheels
    certificate: commercial
    prompt: What do you inspect on this airplane's undercarriage before flight?
    answer:
      - when: { gear: retractable }
        text: Tires, brakes, struts, wheel wells, doors, downlocks, switches and hydraulic lines
      - text: Tires, brakes and strut extension
