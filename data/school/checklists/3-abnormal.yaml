models: [C152, C172N, C172R, C172S, PA-28-161, PA-28R-201]
checklists:
  - id: difficult-start
    title: Cold, hot or flooded start
    kind: abnormal
    sections:
      - title: First
        items:
          - id: before
            challenge: Engine start checklist
            response: Done up to priming
          - id: clear
            challenge: Propeller area
            response: Look, call "Clear" and wait, before each try
            note: Then use the one case that fits, within the cranking limit at the end of this list.
      - title: If cold
        use: one-of
        procedure: hot-cold-flooded-start
        items:
          - id: preheat
            step: preheat
            challenge: Below freezing
            response: Preheat; oil breather free of ice
          - id: cold-prime
            step: cold
            challenge:
              - when: { induction: carburetor }
                text: Primer
              - text: Prime
            response:
              - when: { induction: carburetor }
                text: More strokes, as the handbook lists
              - text: With pump and mixture, as the handbook lists
            note:
              - when: { pump: priming }
                text: Then turn the electric fuel pump off.
          - id: cold-mixture
            step: cold
            challenge: Mixture
            response:
              - when: { induction: carburetor }
                text: Rich
              - text: Cutoff
          - id: cold-throttle
            step: cold
            when: { induction: carburetor }
            challenge: Throttle
            response: Barely open; do not pump it
          - id: cold
            step: cold
            challenge: Starter
            response:
              - when: { induction: carburetor }
                text: Engage at once; lock the primer once it runs
              - text: Engage; advance the mixture as it fires
      - title: If hot
        use: one-of
        procedure: hot-cold-flooded-start
        items:
          - id: hot-prime
            step: hot
            challenge: Prime
            response:
              - when: { induction: carburetor }
                text: None
              - text: None at first
          - id: hot-mixture
            step: hot
            challenge: Mixture
            response:
              - when: { induction: carburetor }
                text: Rich
              - text: Cutoff
          - id: hot-throttle
            step: hot
            challenge: Throttle
            response: Slightly open
          - id: hot
            step: hot
            challenge: Starter
            response:
              - when: { induction: carburetor }
                text: Engage
              - text: Engage; advance the mixture as it fires
      - title: If flooded
        use: one-of
        procedure: hot-cold-flooded-start
        items:
          - id: flooded-pump
            step: flooded
            when: { pump: [priming, takeoff-landing] }
            challenge: Electric fuel pump
            response: Off
          - id: flooded-mixture
            step: flooded
            challenge: Mixture
            response: Cutoff
          - id: flooded-throttle
            step: flooded
            challenge: Throttle
            response:
              - when: { induction: carburetor }
                text: Fully open
              - text: Well open
          - id: flooded
            step: flooded
            challenge: Starter
            response:
              - when: { pump: none }
                text: Engage for a few turns
              - text: Engage
            note:
              - when: { pump: none }
                text: If it does not fire, start normally without priming.
          - id: fires
            step: flooded
            challenge: As it fires
            response:
              - when: { induction: carburetor }
                text: Throttle back at once, mixture forward
              - text: Mixture forward, throttle back promptly
      - title: In every case
        procedure: hot-cold-flooded-start
        items:
          - id: starter
            step: starter
            challenge: Cranking
            response: 10 seconds at most, then rest the starter
            note: After three failures, get help. If fire breaks out, keep cranking and go to Engine fire during start.
          - id: idle
            step: running
            challenge: Throttle, once running
            response: "{groundRpm}"
          - id: oil
            step: running
            challenge: Oil pressure
            response: Rising

  - id: rough-engine
    title: Rough engine or induction icing
    kind: abnormal
    sections:
      - title: Fly
        procedure: engine-roughness-and-induction-icing
        items:
          - id: speed
            step: fly
            challenge: Airspeed
            response: No slower than {Vg}
          - id: fly
            step: fly
            challenge: Course
            response: Toward the nearest airport, a field in reach
          - id: recognize
            step: recognize
            challenge: Engine gauges
            response: Read
      - title: Find the cause
        procedure: engine-roughness-and-induction-icing
        items:
          - id: air
            step: air
            challenge:
              - when: { induction: carburetor }
                text: Carburetor heat
              - when: { alternateAir: lever }
                text: Alternate air
              - text: Icing conditions
            response:
              - when: { induction: carburetor }
                text: Full on until the engine is smooth
              - when: { alternateAir: lever }
                text: Open
              - text: Fly out of them; add throttle to hold RPM
            note:
              - when: { induction: carburetor }
                text: It may run worse before it runs better. Leave the heat on.
          - id: mixture
            step: mixture
            challenge: Mixture
            response: Adjust for smoothness, richer first
          - id: pump
            step: fuel
            when: { pump: takeoff-landing }
            challenge: Electric fuel pump
            response: On
          - id: fuel
            step: fuel
            challenge:
              - when: { selector: on-off }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: left-right }
                text: Other tank, if it holds fuel
              - when: { selector: on-off }
                text: ON
              - text: BOTH
          - id: shutoff
            step: fuel
            when: { selector: both-with-shutoff }
            challenge: Fuel shutoff valve
            response: ON
          - id: aux-pump
            step: fuel
            when: { pump: priming }
            challenge: Electric fuel pump
            response: On if fuel flow is low or wavering
          - id: fuel-gauge
            step: fuel
            when: { selector: [left-right, on-off, both] }
            challenge:
              - when: { selector: left-right }
                text: Fuel pressure
              - text: Fuel quantity
            response: Check
          - id: primer
            step: primer
            when: { induction: carburetor }
            challenge: Primer
            response: In and locked
          - id: magnetos
            step: magnetos
            challenge: Magnetos
            response: L, then R, then BOTH
            note: If it is smooth on only one, stay on that one with a rich mixture and reduced power.
      - title: Unless found and cured
        use: if-needed
        procedure: engine-roughness-and-induction-icing
        items:
          - id: tell
            step: land
            challenge: ATC
            response: Tell
          - id: land
            step: land
            challenge: Land
            response: At the nearest airport; stay high until you could glide to it

  - id: alternator-failure
    title: Alternator failure
    kind: abnormal
    sections:
      - title: Confirm and reset
        procedure: alternator-failure
        items:
          - id: recognize
            step: recognize
            challenge: Indications
            response:
              - when: { panel: glass }
                text: LOW VOLTS, falling voltage, battery discharging
              - when: { selector: left-right }
                text: Alternator light on, ammeter at zero under load
              - text: Voltage light on, ammeter discharging
          - id: breaker
            step: breaker
            challenge: Alternator switch and circuit breakers
            response: Check
            note: At any smell of burning, reset nothing and go to Electrical fire or cabin smoke.
          - id: load
            step: reset
            challenge: Electrical load
            response: Reduce
          - id: reset
            step: reset
            challenge: Alternator
            response: Off, then on, once only
            note: Some handbooks call for the radios off first, and for both sides of the master switch.
      - title: If it does not stay on line
        use: if-needed
        procedure: alternator-failure
        items:
          - id: off
            step: off
            challenge: Master switch
            response: Alternator side off, battery side on
          - id: shed
            step: shed
            challenge: Equipment that you can spare
            response: Off; keep one radio and the transponder
          - id: standby
            step: standby
            when: { panel: glass }
            challenge: Standby battery
            response: ARM
          - id: tell
            step: tell
            challenge: ATC
            response: Tell that you may lose radio and transponder
            note: At night or in cloud, declare an emergency.
          - id: divert
            step: divert
            challenge: Land
            response: At the nearest suitable airport
            note:
              - when: { base: [KHEF, KJYO] }
                text: If you are outside the SFRA, choose one that is outside it too.
              - text: Keep clear of the SFRA.
          - id: flaps
            step: configure
            when: { flapControl: electric }
            challenge: Flaps
            response: Do not move them until the landing is assured
            note: If the battery is flat, land without them at {VappFlapsUp}.
          - id: gear
            step: configure
            when: { gear: retractable }
            challenge: Gear
            response: Down early, below {VloDown}; three green
            note: If the battery is flat, use the emergency extension below {VgearEmergency}.
          - id: final
            step: configure
            when: { flapControl: manual, gear: fixed }
            challenge: Final approach
            response: "{Vapp}"
            note: A flat battery leaves you without the electric fuel pump and stall warning.

  - id: low-oil-pressure
    title: Low oil pressure
    kind: abnormal
    sections:
      - title: At once
        procedure: low-oil-pressure-and-precautionary-landing
        items:
          - id: confirm
            step: confirm
            challenge: Oil temperature
            response: Read; look for oil outside
            note: A rising temperature means that the engine is losing its oil.
          - id: divert
            step: divert
            challenge: Course
            response: Nearest airport, and land there
          - id: power
            step: power
            challenge: Power
            response: Least that holds altitude; no large changes
          - id: declare
            step: declare
            challenge: ATC or 121.5
            response: Tell
            note: If the temperature is rising, squawk 7700 and declare an emergency.
          - id: field
            step: field
            challenge: Landing site
            response: Keep one in gliding reach
            note: If the engine stops, pitch for {Vg} and go to Forced landing.
      - title: If failure is near and no airport is in reach
        use: if-needed
        procedure: low-oil-pressure-and-precautionary-landing
        items:
          - id: decide
            step: decide
            challenge: Field
            response: Choose; check wires, slope and wind
          - id: gear
            step: final
            when: { gear: retractable }
            challenge: Gear
            response: Down with three green for a firm surface
            note: Leave it retracted for water or very soft ground.
          - id: flaps
            step: final
            challenge: Flaps
            response: In stages to {flapsFull}, once in the white arc
          - id: final
            step: final
            challenge: Final approach
            response: "{Vshort}"
          - id: belts
            step: secure
            challenge: Belts and harnesses
            response: Tight
          - id: master
            step: secure
            challenge:
              - when: { panel: glass }
                text: Standby battery and master switch
              - text: Master switch
            response: Off, with the landing assured
          - id: door
            step: secure
            challenge: Door
            response: Unlatch, unless the handbook says otherwise
          - id: touchdown
            step: secure
            challenge: Touchdown
            response: Tail low
          - id: mixture
            step: secure
            challenge: Mixture
            response: Cutoff, after touchdown
          - id: magnetos
            step: secure
            challenge: Magnetos
            response: Off

  - id: door-open
    title: Door open in flight
    kind: abnormal
    sections:
      - title: In the air
        procedure: door-open-in-flight
        items:
          - id: fly
            step: fly
            challenge: Airplane
            response: Fly it first
            note: Still on the runway with room to stop, reject the takeoff.
          - id: climb
            step: climb
            challenge: Climb
            response: "{Vy} to pattern altitude"
          - id: belts
            step: belts
            challenge: Belts and loose papers
            response: Fastened and stowed
            note: Do not reach for the door near the ground.
          - id: tell
            step: land
            challenge: Tower or traffic
            response: Tell
          - id: check
            step: land
            challenge: Before-landing check
            response:
              - when: { gear: retractable }
                text: All of it, with three green
              - text: All of it
          - id: land
            step: land
            challenge: Final approach
            response: "{Vapp}"
      - title: Stopped clear of the runway
        procedure: door-open-in-flight
        items:
          - id: close
            step: close
            challenge: Door
            response:
              - when: { doors: one }
                text: Close; side latch, then upper latch
              - text: Shut, lock and push to check

  - id: gear-extension
    title: Emergency gear extension
    kind: abnormal
    when: { gear: retractable }
    sections:
      - title: Look for the cause
        procedure: emergency-gear-extension-and-gear-up-landing
        items:
          - id: climb
            step: climb
            challenge: Safe height
            response: Leave the pattern, climb and trim
          - id: tell
            step: climb
            challenge: Fuel and ATC
            response: Check and tell
          - id: master
            step: electrical
            challenge: Master switch
            response: On
          - id: breakers
            step: electrical
            challenge: Gear circuit breakers
            response: In
          - id: lights
            step: lights
            challenge: Navigation and panel lights
            response: Off by day
          - id: bulb
            step: lights
            challenge: A green light that is out
            response: Swap its bulb with one that works
      - title: If there are still not three green
        use: if-needed
        procedure: emergency-gear-extension-and-gear-up-landing
        items:
          - id: slow
            step: slow
            challenge: Airspeed
            response: Below {VgearEmergency}
          - id: selector
            step: selector
            challenge: Gear selector
            response: Down
          - id: lever
            step: lever
            challenge: Emergency gear lever
            response: Emergency down, and hold
          - id: yaw
            step: yaw
            challenge: Rudder
            response: Yaw from side to side if a leg does not lock
          - id: greens
            step: yaw
            challenge: Gear lights
            response: Three green; leave the gear down and land
            note: If it still will not lock, go to Gear-up landing.
