title: After landing, shutdown and securing
phase: postflight
placements: { private: 1, commercial: 1 }
keywords: [tie down, parking, post flight, squawk sheet]
objective: Leave the airplane cold, safe and ready for the next crew.
setup:
  - Touch nothing but the flight controls, throttle and brakes until you are off the runway.
steps:
  - id: clear
    text: Taxi until the whole airplane is past the hold line, and stop. Set {groundRpm}.
  - id: clean
    text: Look at the flap control, name it, then retract the flaps. Set trim for takeoff and lean for taxi.
    why:
      - when: { gear: retractable }
        text: Naming the control keeps your hand away from the gear handle.
      - text: The habit will protect you later, in an airplane whose wheels retract.
  - id: systems
    text:
      - when: { pump: takeoff-landing, induction: carburetor }
        text: Turn the electric fuel pump and carburetor heat off.
      - when: { pump: takeoff-landing }
        text: Turn the electric fuel pump off.
      - when: { induction: carburetor }
        text: Turn carburetor heat off.
  - id: taxi
    text: Call ground when the tower tells you to, or announce clear of the runway. Turn pitot heat off, taxi at a walking pace near other airplanes, and park where your propeller blast reaches nobody.
  - id: electrics
    text: Stopped with the nosewheel straight, listen on 121.5 for your ELT, then turn avionics and lights off, except the beacon.
  - id: cutoff
    text:
      - when: { panel: glass }
        text: Pull the mixture to cutoff. When the propeller stops, turn magnetos off, take the key out and turn the master and the standby battery off.
      - text: Pull the mixture to cutoff. When the propeller stops, turn magnetos off, take the key out and turn the master off.
    why: Stopping on the mixture leaves no fuel in the cylinders to fire if someone moves the propeller.
  - id: fuel
    text:
      - when: { selector: [both, both-with-shutoff] }
        text: Set the fuel selector to LEFT or RIGHT, so that fuel does not cross-feed on a slope.
  - id: secure
    text:
      - when: { wing: high }
        text: Fit the control lock and pitot cover, tie down wings and tail, and chock the wheels.
      - text: Secure the control wheel with a seat belt, fit the pitot cover, tie down wings and tail, and chock the wheels.
  - id: record
    text: Walk around for damage and leaks, record the times and any fault, and close your flight plan.
tolerances:
  private:
    - Park safely, complete the checklists, inspect the airplane, record discrepancies and secure it.
  commercial:
    - Park safely, complete the checklists, inspect the airplane, record discrepancies and secure it.
errors:
  - Cleaning up during the landing roll.
  - Leaving the master on.
  - Keeping quiet about a fault or a hard landing.
acs: [PA.XII.A, CA.XI.A]
handbooks:
  - { book: AFH, section: After Landing, page: 2-22 }
  - { book: AFH, section: Engine Shutdown, page: 2-23 }
rules: [AIM 4-3-21]
questions:
  - id: clear
    step: clear
    prompt: When do you start the after-landing checklist?
    answer: Stopped past the hold line
    wrong:
      - Once the nosewheel is down
      - While slowing on the runway
  - id: cutoff
    step: cutoff
    prompt: Why stop the engine with the mixture rather than the key?
    answer: It leaves no fuel in the cylinders
    wrong:
      - It saves the battery's charge
      - It lets the oil drain back
  - id: secure
    step: secure
    prompt: How do you secure the flight controls on the ramp?
    answer:
      - when: { wing: high }
        text: Fit the control lock
      - text: Strap the control wheel with a seat belt
  - id: electrics
    step: electrics
    certificate: commercial
    prompt: What do you listen for on 121.5 before shutdown?
    answer: Your own ELT
