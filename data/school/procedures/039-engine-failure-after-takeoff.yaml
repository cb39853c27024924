title: Engine failure after takeoff
phase: emergency
placements: { private: 1, commercial: 1 }
keywords: [engine out, efato, power loss, impossible turn, turn back, engine quit]
objective: Keep the wing flying after a power loss close to the ground, and land under control on the best surface ahead.
setup:
  - Before every takeoff, brief where you will go and the lowest height at which you would consider turning back.
  - Practice only with an instructor, at a safe altitude above an imagined runway.
steps:
  - id: pitch
    memory: true
    text: Lower the nose at once to the glide attitude and hold {Vg}.
    why: In a climb attitude without thrust, speed is gone in seconds. It takes a firm push, and the ground will fill the windshield.
  - id: runway
    memory: true
    text:
      - when: { gear: retractable }
        text: If enough runway remains, close the throttle, confirm gear down and land on it.
      - text: If enough runway remains, close the throttle and land on it.
  - id: ahead
    memory: true
    text: Otherwise choose the best surface ahead, within about 30° of the nose, and use only shallow turns to miss obstacles.
    why: No turn-back height suits every airplane, pilot, wind and runway. A steep turn at low speed near the ground invites a spin.
  - id: restart
    when: { selector: left-right }
    memory: true
    text:
      - when: { induction: carburetor }
        text: Only if height allows, switch to the other tank, confirm electric fuel pump on and mixture rich, and apply carburetor heat.
      - text: Only if height allows, switch to the other tank, confirm electric fuel pump on and mixture rich, and open the alternate air.
  - id: secure
    memory: true
    text:
      - when: { selector: left-right }
        text: Once committed, close the throttle and set mixture to cutoff, fuel selector OFF, electric fuel pump off and magnetos off.
      - when: { selector: both }
        text: Once committed, set mixture to cutoff, fuel selector OFF and magnetos off.
      - when: { selector: both-with-shutoff }
        text: Once committed, set mixture to cutoff, pull the fuel shutoff valve out to OFF and turn the magnetos off.
      - text: Once committed, set mixture to cutoff, fuel shutoff valve OFF and magnetos off.
    why: Cutting fuel and ignition lowers the risk of fire. If there is time for only one thing, fly the airplane.
  - id: gear
    when: { gear: retractable }
    memory: true
    text: For a firm, smooth surface, select gear down and check three greens. For water or soft, rough ground, leave it retracted.
  - id: flaps
    memory: true
    text:
      - when: { flapControl: electric }
        text: Extend flaps as needed, to {flapsFull} once the landing area is assured, and keep to the upper half of {Vapp}.
      - text: Extend flaps as needed, to {flapsFull} once the landing area is assured, and fly {Vapp}.
    why: Without power, speed is all that you have for the flare.
  - id: master
    memory: true
    text:
      - when: { panel: glass }
        text: With the flaps set, turn the standby battery and the master switch off.
      - when: { flapControl: electric }
        text: With the flaps set, turn the master switch off.
      - when: { gear: retractable }
        text: Once the gear is where you want it, turn the master switch off.
      - text: Turn the master switch off.
    why:
      - when: { flapControl: electric }
        text: The flaps are electric and will not move with the master off.
      - when: { gear: retractable }
        text: The gear pump and position lights need electrical power.
  - id: land
    memory: true
    text:
      - when: { doors: one }
        text: Unlatch the door, unless the handbook says otherwise, and touch down wings level at the lowest speed that keeps full control.
      - text: Unlatch the doors, and touch down wings level at the lowest speed that keeps full control.
tolerances:
  private:
    - Establish best glide, {Vg}, and hold it within ±10 knots.
    - Choose a landing area that suits the height, wind, terrain and obstacles.
  commercial:
    - Establish best glide, {Vg}, and hold it within ±10 knots.
    - Choose a landing area that suits the height, wind, terrain and obstacles.
errors:
  - Holding the climb attitude while working out what happened.
  - Turning back from too low, or hurrying the turn with rudder.
  - Troubleshooting or talking on the radio instead of flying.
  - Raising the nose to stretch the glide.
acs: [PA.IX.B, PA.IX.C, CA.IX.B, CA.IX.C]
handbooks:
  - { book: AFH, section: Engine Failure After Takeoff (Single-Engine), page: 18-7 }
  - { book: AFH, section: Rejected Takeoff/Engine Failure, page: 6-14 }
rules: [14 CFR 91.3(b)]
questions:
  - id: first
    step: pitch
    prompt: The engine quits at 300 ft AGL on climb-out. What do you do first?
    answer: Lower the nose
    wrong:
      - Turn back to the runway
      - Make a Mayday call
      - Try the starter
  - id: speed
    step: pitch
    prompt: The engine fails just after takeoff, with the flaps up. What speed do you pitch for?
    answer: "{Vg}"
    typed: true
  - id: where
    step: ahead
    prompt: You lose all power at 400 ft AGL with no runway left. Where do you land?
    answer: Ahead, with only shallow turns
    wrong:
      - Back on the departure runway
      - In the best field behind you
  - id: fuel
    step: secure
    prompt: You are committed to landing ahead after an engine failure on takeoff. With the mixture at cutoff, how do you shut off the fuel supply?
    answer:
      - when: { selector: left-right }
        text: Selector OFF and electric pump off
      - when: { selector: both }
        text: Selector OFF
      - text: Shutoff valve OFF
  - id: final
    step: flaps
    certificate: commercial
    prompt: After an engine failure on takeoff, your field is assured. What flap setting and speed do you finish with?
    answer:
      - when: { flapControl: electric }
        text: "{flapsFull}, in the upper half of {Vapp}"
      - text: "{flapsFull} at {Vapp}"
  - id: turn-back
    step: ahead
    certificate: commercial
    prompt: From what height is a turn back to the runway always safe after an engine failure?
    answer: There is no such height
    wrong:
      - 500 ft AGL
      - 700 ft AGL, if you turn into the wind
      - Pattern altitude, in any trainer
