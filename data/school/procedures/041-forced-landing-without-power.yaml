title: Forced landing without power
phase: emergency
placements: { private: 1, commercial: 1 }
keywords:
  [engine out, dead stick, off airport, off field, emergency landing, mayday, field selection]
objective: Glide to a chosen field, secure the airplane and touch down into the wind, slowly and under control.
setup:
  - The restart has failed, or there is no height to try one.
  - In practice, only touch and name the shutdown controls. Away from a runway, go around in time to stay above 500 ft AGL and legally clear of people and structures.
steps:
  - id: glide
    memory: true
    text: Hold best glide, {Vg}, and trim.
  - id: field
    memory: true
    text: Choose a field well within reach. Judge wind, length, surface, slope and obstacles, and assume that wires run beside every road.
  - id: propeller
    when: { prop: constant-speed }
    text: If you need more distance, pull the propeller control to full decrease. In practice, return it to full forward before any go-around.
    why: A windmilling propeller makes less drag at a coarse pitch. The control works only while there is oil pressure.
  - id: mayday
    text: Squawk 7700 and call Mayday on the frequency in use or 121.5, giving call sign, position, problem and people aboard. Switch the ELT on if it has a panel switch.
    why: Call early, because radio range shrinks as you descend.
  - id: cabin
    text: Have everyone tighten belts and harnesses, set seat backs upright and stow loose items.
  - id: key
    text: Lose extra height by circling near the field. Arrive on downwind abeam the touchdown point at about 1,000 ft AGL, and aim a third of the way into the field.
    why: From there the picture is one you know. Turn in early if low; widen the base or slip if high.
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
  - id: gear
    when: { gear: retractable }
    memory: true
    text: For a firm, smooth surface, select gear down once the field is assured and check three greens. For water or soft, rough ground, leave it retracted.
    why: The gear steepens the glide sharply. An automatic extension system, if fitted, may lower it unless you override it.
  - id: flaps
    text:
      - when: { flapControl: electric }
        text: When the field is assured, extend flaps in stages to {flapsFull} and fly final in the upper half of {Vapp}.
      - text: When the field is assured, extend flaps in stages to {flapsFull} and fly final at {Vapp}.
    why: Flaps bring the touchdown nearer. You can always add drag, but you cannot get height back.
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
  - id: doors
    memory: true
    text:
      - when: { doors: one }
        text: Unlatch the cabin door, top and side, before touchdown, unless the handbook says otherwise.
      - text: Unlatch both doors before touchdown.
    why: A bent cabin frame can jam a latched door.
  - id: touchdown
    text: Touch down nose high and wings level, brake as the surface allows, and steer the cabin between obstacles. Get everyone out and upwind.
tolerances:
  private:
    - Hold best glide, {Vg}, within ±10 knots.
    - Plan and fly a pattern that reaches the chosen area, allowing for height, wind, terrain and obstacles.
  commercial:
    - Hold best glide, {Vg}, within ±10 knots.
    - Plan and fly a pattern that reaches the chosen area, allowing for height, wind, terrain and obstacles.
errors:
  - Choosing a distant field, or changing fields late without good reason.
  - Flying a wide pattern or a long final.
  - Adding flaps before the field is assured.
  - Pulling up to stretch the glide, or skidding the turn to final.
acs: [PA.IX.B, CA.IX.B]
handbooks:
  - { book: AFH, section: Emergency Approaches and Landings, page: 9-28 }
  - { book: AFH, section: Terrain Selection, page: 18-4 }
  - { book: AFH, section: Airplane Configuration, page: 18-4 }
rules: [14 CFR 91.3(b), 14 CFR 91.119, AIM 6-3-1, AIM 6-3-2]
pictures:
  - afh-3c-9-27-180-power-off-approach.jpg
questions:
  - id: glide
    step: glide
    prompt: You are gliding to a field with the engine stopped and flaps up. What speed do you hold?
    answer: "{Vg}"
    wrong:
      - "{Vg-7}"
      - "{Vg+12}"
      - "{Vg+20}"
  - id: code
    step: mayday
    prompt: What transponder code do you set during a forced landing?
    answer: 7700
    typed: true
  - id: key
    step: key
    prompt: Where do you aim to be at about 1,000 ft AGL in a forced landing?
    answer: Downwind, abeam the touchdown point
    wrong:
      - On a straight two-mile final
      - Over the far end, heading upwind
  - id: master
    step: master
    certificate: commercial
    prompt: In a forced landing, what must be done before the master switch goes off, apart from the radio call?
    answer:
      - when: { flapControl: electric }
        text: Set the flaps, because they are electric
      - when: { gear: retractable }
        text: Position the gear, because its pump is electric
      - text: Nothing else, because the flaps are manual and the gear is fixed
  - id: final
    step: flaps
    certificate: commercial
    prompt: Your forced-landing field is assured and you have full flap. What speed do you fly on final?
    answer:
      - when: { flapControl: electric }
        text: The upper half of {Vapp}
      - text: "{Vapp}"
  - id: doors
    step: doors
    prompt: Why unlatch the door before an off-airport touchdown?
    answer: A bent frame could jam it
    wrong:
      - It adds useful drag
      - It vents fuel vapor
      - It arms the ELT
