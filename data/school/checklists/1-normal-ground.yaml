models: [C152, C172N, C172R, C172S, PA-28-161, PA-28R-201]
checklists:
  - id: preflight
    title: Preflight
    kind: normal
    phase: preflight
    sections:
      - title: Cabin
        procedure: preflight-inspection
        items:
          - id: documents
            step: cabin
            challenge: Documents
            response: On board and current
          - id: control-lock
            step: cabin
            challenge:
              - when: { wing: high }
                text: Control lock
              - text: Belt on the control wheel
            response: Removed
          - id: magnetos
            step: cabin
            challenge: Magnetos
            response: Off, key out
          - id: mixture
            step: cabin
            challenge: Mixture
            response: Cutoff
          - id: avionics
            step: cabin
            challenge: Avionics
            response: Off
          - id: gear-switch
            step: gear-switch
            when: { gear: retractable }
            challenge: Gear selector
            response: Down
            note: Before the master goes on.
          - id: master-on
            step: master
            challenge: Master switch
            response:
              - when: { gear: retractable }
                text: On, three green lights
              - text: On
          - id: fuel-gauges
            step: master
            challenge: Fuel gauges
            response: Read
          - id: lights
            step: master
            challenge:
              - when: { wing: high }
                text: Lights and pitot heat
              - text: Lights, pitot heat and stall warning
            response: Tested
          - id: master-off
            step: master
            challenge: Master switch
            response: Off
          - id: flaps
            step: flaps
            challenge: Flaps
            response:
              - when: { flapControl: manual }
                text: Extended; hinges and rods inspected
              - text: Run down with the master briefly on; tracks and rods inspected
            note:
              - when: { flapControl: manual }
                text: "The right flap is a safe step only when fully up: keep off it."
      - title: Walk-around
        procedure: preflight-inspection
        items:
          - id: surfaces
            step: surfaces
            challenge: Wings and control surfaces
            response: Undamaged, secure and free
          - id: openings
            step: surfaces
            challenge: Pitot opening, static ports and fuel vents
            response: Clear
          - id: frost
            step: surfaces
            challenge: Frost, ice and snow
            response: All removed
          - id: stall-horn
            step: stall-horn
            when: { wing: high }
            challenge: Stall warning opening
            response: Clear; horn sounds with suction
          - id: tail
            step: tail
            challenge:
              - when: { pitchControl: stabilator }
                text: Stabilator and tab
              - text: Elevator, rudder and trim tab
            response:
              - when: { pitchControl: stabilator }
                text: Free; tab moves with the trailing edge
              - text: Free; cables secure
          - id: quantity
            step: quantity
            challenge: Fuel quantity
            response: Measured in each tank
            note: Full tanks hold {usableFuel} usable.
          - id: caps
            step: quantity
            challenge: Fuel caps
            response: Secure
          - id: sample
            step: sample
            challenge:
              - when: { selector: both-with-shutoff }
                text: Fuel drains, all 13
              - text: Tank drains, strainer and any other drain
            response: Blue, no water or dirt
          - id: oil
            step: nose
            challenge: Oil
            response: At or above the handbook's minimum; dipstick secure
          - id: propeller
            step: nose
            challenge: Propeller, spinner and belt
            response: Inspected
            note: Treat the propeller as live.
          - id: inlets
            step: nose
            challenge: Air filter and cowl inlets
            response: Clear
          - id: wheels
            step: wheels
            challenge: Tires, brakes and struts
            response: Inspected
          - id: wells
            step: wheels
            when: { gear: retractable }
            challenge: Wheel wells, doors, downlocks, switches and lines
            response: Inspected
          - id: tie-downs
            step: last-look
            challenge: Tie-downs, chocks, covers and tow bar
            response: Removed
          - id: baggage
            step: last-look
            challenge: Baggage door
            response: Latched
          - id: last-look
            step: last-look
            challenge: Last look
            response: Taken from a distance
          - id: flaps-up
            step: last-look
            when: { flapControl: manual }
            challenge: Flaps
            response: Up before anyone steps on the right one

  - id: start-and-taxi
    title: Engine start and taxi
    kind: normal
    phase: preflight
    sections:
      - title: Before start
        procedure: flight-deck-and-briefing
        items:
          - id: seat
            step: seat
            challenge: Seats
            response: Adjusted and locked
          - id: organize
            step: organize
            challenge: Loose items and charts
            response: Secured; charts in reach
          - id: belts
            step: belts
            challenge: Belts and harnesses
            response: Fastened
          - id: briefing
            step: exits
            challenge: Passenger briefing
            response: Belts, exits, extinguisher, propeller, emergencies and quiet times
          - id: exchange
            step: exchange
            challenge: Pilot in command and exchange of controls
            response: Agreed
          - id: autopilot
            step: autopilot
            when: { autopilot: fitted }
            challenge: Autopilot disconnect and breaker
            response: Located
      - title: Start
        procedure: engine-start
        items:
          - id: brakes
            step: prepare
            challenge: Brakes
            response: Set and held
          - id: breakers
            step: prepare
            challenge: Circuit breakers
            response: In
          - id: avionics-off
            step: prepare
            challenge: Avionics
            response: Off
          - id: standby
            step: standby
            when: { panel: glass }
            challenge: Standby battery
            response: Tested, then ARM
          - id: fuel
            step: fuel
            challenge:
              - when: { selector: on-off }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: left-right }
                text: Tank with less fuel
              - when: { selector: on-off }
                text: ON
              - text: BOTH
          - id: shutoff
            step: fuel
            when: { selector: both-with-shutoff }
            challenge: Fuel shutoff valve
            response: ON, pushed in
          - id: propeller
            step: propeller
            when: { prop: constant-speed }
            challenge: Propeller control
            response: Full forward
          - id: alternate-air
            step: propeller
            when: { prop: constant-speed }
            challenge: Alternate air
            response: Closed
          - id: gear
            step: propeller
            when: { gear: retractable }
            challenge: Gear selector
            response: Down
          - when: { induction: carburetor }
            items:
              - id: mixture
                step: mixture
                challenge: Mixture
                response: Rich
              - id: carb-heat
                step: mixture
                challenge: Carburetor heat
                response: Off
              - id: master
                step: power
                challenge: Master switch and beacon
                response: On
              - id: pump-on
                step: power
                when: { pump: takeoff-landing }
                challenge: Electric fuel pump
                response: On, pressure checked
              - id: prime
                step: prime
                challenge: Primer
                response: As needed, then in and locked
              - id: throttle
                step: prime
                challenge: Throttle
                response: Slightly open
              - id: clear
                step: clear
                challenge: Propeller area
                response: Look, call "Clear" and wait
              - id: crank
                step: crank
                challenge: Starter
                response: Engage; release as it fires
          - when: { induction: injected }
            items:
              - id: throttle
                step: power
                challenge: Throttle
                response: Slightly open
              - id: mixture
                step: power
                challenge: Mixture
                response: Cutoff
              - id: master
                step: power
                challenge: Master switch and beacon
                response: On
              - id: pump-on
                step: prime
                challenge: Electric fuel pump
                response: On
                note: "Do not prime a warm engine: skip this item and the next."
              - id: prime
                step: prime
                challenge: Mixture
                response: Advance until fuel flow is steady, then cutoff
              - id: prime-pump-off
                step: prime-pump-off
                when: { pump: priming }
                challenge: Electric fuel pump
                response: Off
              - id: clear
                step: clear
                challenge: Propeller area
                response: Look, call "Clear" and wait
              - id: crank
                step: crank
                challenge: Starter
                response: Engage; release as it fires
              - id: rich
                step: crank
                challenge: Mixture
                response: Smoothly to rich as it fires
      - title: After start
        procedure: engine-start
        items:
          - id: idle
            step: idle
            challenge: Throttle
            response: "{groundRpm}"
          - id: oil
            step: oil
            challenge: Oil pressure
            response: Rising within 30 seconds, or shut down
          - id: pump-off
            step: pump-off
            when: { pump: takeoff-landing }
            challenge: Electric fuel pump
            response: Off, pressure holds
          - id: alternator
            step: after
            challenge: Alternator
            response: Charging
          - id: avionics-on
            step: after
            challenge: Avionics
            response: On
          - id: flaps
            step: after
            challenge: Flaps
            response: Up
          - id: lean
            step: after
            challenge: Mixture
            response: Leaned for taxi
      - title: Taxi
        procedure: taxi
        items:
          - id: weather
            step: weather
            challenge: Weather and altimeter
            response: Received and set
          - id: transponder
            step: weather
            challenge: Transponder
            response: Code set, reporting altitude
          - id: clearance
            step: clearance
            challenge: Taxi route
            response: Cleared and read back, or announced
          - id: brake-test
            step: brakes
            challenge: Brakes
            response: Tested
          - id: instruments
            step: instruments
            challenge: Flight instruments
            response: Checked in turns

  - id: before-takeoff
    title: Run-up and before takeoff
    kind: normal
    phase: preflight
    sections:
      - title: Run-up
        procedure: run-up
        items:
          - id: brakes
            challenge: Brakes
            response: Set and held
          - id: controls
            step: controls
            challenge: Flight controls
            response: Free and correct
          - id: altimeter
            step: instruments
            challenge: Altimeter
            response: Set, within 75 ft of field elevation
          - id: instruments
            step: instruments
            challenge: Heading and attitude
            response: Agrees with the compass; erect
          - id: fuel
            step: fuel
            challenge:
              - when: { selector: on-off }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: left-right }
                text: Fuller tank
              - when: { selector: on-off }
                text: ON
              - text: BOTH
            note:
              - when: { selector: left-right }
                text: Do not change tanks after the run-up.
          - id: mixture
            step: fuel
            challenge: Mixture
            response: Rich
          - id: power
            step: power
            challenge: Throttle
            response: "{runupRpm}"
          - id: magnetos
            step: magnetos
            challenge: Magnetos
            response: Each in turn, then BOTH
            note: A smooth drop of no more than {magDrop}, with no more than {magDifference} between the two.
          - id: propeller
            step: propeller
            when: { prop: constant-speed }
            challenge: Propeller control
            response: Cycled, then full forward
            note: Three times if the engine is cold.
          - id: carb-heat
            step: induction
            when: { induction: carburetor }
            challenge: Carburetor heat
            response: On, small RPM drop, then off
          - id: alternate-air
            step: induction
            when: { alternateAir: lever }
            challenge: Alternate air
            response: Open, engine smooth, then closed
          - id: oil
            step: gauges
            challenge: Oil pressure and temperature
            response: Green
          - id: alternator
            step: gauges
            challenge: Alternator and annunciators
            response: Carries a load; no warnings
          - id: suction
            step: gauges
            challenge: Suction
            response:
              - when: { panel: glass }
                text: Green, where fitted
              - text: Green
          - id: idle
            step: idle
            challenge: Throttle
            response: Idle steady, then {groundRpm}
      - title: Before takeoff
        procedure: run-up
        items:
          - id: pump
            step: configure
            when: { pump: [priming, takeoff-landing] }
            challenge: Electric fuel pump
            response:
              - when: { pump: takeoff-landing }
                text: On
              - text: Off
          - id: trim
            step: configure
            challenge: Trim
            response: Set for takeoff
          - id: flaps
            step: configure
            challenge: Flaps
            response: Up for a normal takeoff
          - id: primer
            step: configure
            when: { induction: carburetor }
            challenge: Primer
            response: In and locked
          - id: autopilot
            step: autopilot
            when: { autopilot: fitted }
            challenge: Autopilot
            response: Tested, then off; trim rechecked
          - id: radios
            step: final
            challenge: Radios and transponder
            response: Set
          - id: doors
            step: final
            challenge:
              - when: { doors: one }
                text: Door and window
              - text: Doors and windows
            response:
              - when: { doors: one }
                text: Closed, both door latches fastened
              - text: Latched
          - id: belts
            step: final
            challenge: Belts and harnesses
            response: Fastened
          - id: lights
            step: final
            challenge: Lights
            response: On as needed
          - id: briefing
            step: final
            challenge: Takeoff briefing
            response: Given
